import type { alerts as english } from '../en/alerts';

export const alerts: typeof english = {
  title: '알림',
  subtitle: '최근 30일',
  unread: '새 알림',
  emptyTitle: '새로운 알림이 없어요',
  emptyMessage: '채널, 다시보기, 요금제에 확인할 일이 생기면 알려 드릴게요.',
  errors: {},
};
