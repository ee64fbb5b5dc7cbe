import type { more as english } from '../en/more';

export const more: typeof english = {
  subtitle: '고객, 마케팅, 설정',
  growSection: '스토어 키우기',
  manageSection: '관리',
  customers: { title: '고객', subtitle: '연락처, 주문 내역, 포인트' },
  marketing: { title: '마케팅', subtitle: '숏클립, 초대 포인트, 메인 페이지' },
  channels: { title: '채널', subtitle: '유튜브, 페이스북, 인스타그램, 메신저' },
  plans: { title: '요금제', subtitle: '동시 시청자 한도와 결제 · 판매 수수료 0원' },
  ownerSettings: { title: '설정', subtitle: '브랜딩, 결제 수단, 스태프, 데이터' },
  staffSettings: { title: '설정', subtitle: '언어와 내 계정' },
  errors: {},
};
