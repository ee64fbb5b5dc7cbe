import type { home as english } from '../en/home';

export const home: typeof english = {
  greeting: (seoulHour, name) => {
    const greeting =
      seoulHour < 5 || seoulHour >= 18
        ? '오늘 밤도 완판하세요'
        : seoulHour < 12
          ? '좋은 아침이에요'
          : '오늘도 완판하세요';
    return name ? `${name} 님, ${greeting}` : greeting;
  },
  freeTrial: '무료 체험',
  daysLeft: (dayCount) => `${dayCount}일 남음`,
  seePlans: '요금제 보기',
  trialEnded: '무료 체험이 끝났어요',
  planEnded: '요금제 이용 기간이 끝났어요',
  suspendedForOwner: '요금제를 선택하면 다시 방송할 수 있어요. 상품과 주문은 그대로 있어요.',
  suspendedForStaff: '다시 방송하려면 사장님께 요금제 선택을 요청해 주세요.',
  deletionRequested: '삭제 예정인 스토어예요',
  deletionRequestedMessage: '방송과 새 주문이 중지된 상태예요.',
  review: '확인하기',
  nextBroadcast: '다음 방송',
  startsIn: (duration) => `${duration} 후`,
  startsNow: '시작 대기',
  liveNow: '지금 방송 중',
  startedAt: (time) => `${time} 시작`,
  productCount: (count) => `상품 ${count}개`,
  noBroadcastTitle: '예정된 방송이 없어요',
  noBroadcastMessage: '상품을 고르면 바로 스트림 키가 나와요.',
  goLive: '방송 시작',
  today: '오늘',
  revenue: '매출',
  orders: '주문',
  pendingActions: { pending: '입금 대기', paid: '확정 대기', confirmed: '발송 대기' },
  refundsDue: (count) => `환불할 주문이 ${count}건 있어요`,
  chartTitle: (dayCount) => `최근 ${dayCount}일`,
  chartSummary: (dayCount, total) => `일별 매출, 최근 ${dayCount}일 합계 ${total}`,
  checklistTitle: '첫 판매를 준비해 볼까요?',
  checklistProgress: (doneCount, stepCount) => `${stepCount}개 중 ${doneCount}개 완료`,
  stepDone: '완료',
  steps: {
    product: { title: '상품 등록하기', subtitle: '상품명, 가격, 재고만 있으면 돼요' },
    payment: { title: '입금 계좌 등록하기', subtitle: '판매 대금을 직접 받아요' },
    channel: { title: '채널 연결하기', subtitle: '유튜브, 페이스북, 인스타그램' },
    broadcast: { title: '방송 만들기', subtitle: '스트림 키를 받아요' },
  },
  shareStore: '내 스토어 공유하기',
  shareStoreSubtitle: '단골에게 스토어 링크를 보내 보세요',
  errors: {},
};
