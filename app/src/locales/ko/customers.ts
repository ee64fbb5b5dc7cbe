import { formatInteger, MAX_POINT_ADJUSTMENT, MAX_POINT_NOTE_LENGTH } from '@dangol/domain';
import type { customers as english } from '../en/customers';

export const customers: typeof english = {
  title: '고객',
  memberCount: (count) => `내 스토어 고객 ${formatInteger(count)}명`,
  searchPlaceholder: '이름 또는 전화번호',
  sorts: { newest: '최근 가입순', spent: '구매액순', points: '포인트순', name: '이름순' },
  paidOrderCount: (count) => `구매 ${formatInteger(count)}회`,
  points: (points) => `${formatInteger(points)}P`,
  exportCsv: 'CSV 내보내기',
  exporting: 'CSV 파일을 만드는 중',
  fileName: '고객',
  empty: {
    title: '아직 고객이 없어요',
    message: '스토어에 가입한 고객이 여기에 모여요. 고객 명단은 온전히 사장님 것이에요.',
  },
  planBroadcast: '방송 만들기',
  noMatches: { title: '검색 결과가 없어요', message: '이름의 일부나 전화번호 뒤 네 자리로 찾아보세요.' },
  detail: {
    title: '고객',
    joined: (date) => `${date} 가입`,
    totalSpent: '누적 구매액',
    paidOrders: '결제 건수',
    points: '포인트',
    phone: '전화번호',
    call: '전화 걸기',
    address: '최근 배송지',
    inviteCode: '초대 코드',
    shareInviteCode: '초대 코드 공유',
    invitedBy: '추천인',
    negativeBalance:
      '이미 사용한 초대 포인트가 회수되었어요. 마이너스 잔액이 채워질 때까지 포인트를 쓸 수 없어요.',
    erasedOn: (date) => `${date}에 개인정보를 삭제했어요. 주문은 거래 기록으로 남아 있어요.`,
    ordersTab: '주문 내역',
    pointsTab: '포인트 내역',
    noOrders: '아직 주문이 없어요.',
    noPoints: '아직 적립하거나 사용한 포인트가 없어요.',
    ledgerReasons: {
      invite: '친구 초대 적립',
      redeem: '주문에 사용',
      adjust: '스토어에서 조정',
      returned: '주문 취소로 복구',
      reversed: '초대 적립 회수',
    },
  },
  adjust: {
    title: '포인트 조정',
    balance: (points) => `현재 잔액 ${points}`,
    directions: { add: '지급', deduct: '차감' },
    amount: '포인트',
    note: '메모 (선택)',
    notePlaceholder: '예: 배송 지연 보상',
    saved: (points) => `잔액이 ${points}로 바뀌었어요`,
    problems: {
      invalid_amount: `1부터 ${formatInteger(MAX_POINT_ADJUSTMENT)}까지의 숫자를 입력해 주세요.`,
      exceeds_balance: '고객의 잔액보다 많이 차감할 수 없어요.',
      note_too_long: `${MAX_POINT_NOTE_LENGTH}자 이하로 입력해 주세요.`,
    },
  },
  erase: {
    action: '개인정보 삭제',
    title: (name) => `${name} 님의 정보를 삭제할까요?`,
    message:
      '이름, 전화번호, 주소, 채팅이 영구히 삭제되고 포인트도 쓸 수 없게 돼요. 주문 상품과 금액은 거래 기록으로 남아요.',
    confirm: '삭제',
    done: '개인정보를 삭제했어요',
  },
  errors: {
    member_erased: '개인정보가 삭제된 고객이에요.',
    member_has_open_orders: '아직 끝나지 않은 주문이 있어요. 발송, 취소 또는 환불을 먼저 처리해 주세요.',
  },
};
