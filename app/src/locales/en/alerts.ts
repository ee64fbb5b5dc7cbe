import type { ErrorMessages } from '../errorMessages';

export const alerts = {
  title: 'Alerts',
  subtitle: 'The last 30 days',
  unread: 'New',
  emptyTitle: 'All quiet',
  emptyMessage: 'If a channel, a replay or your plan needs you, it shows up here.',
  errors: {} satisfies ErrorMessages,
};
