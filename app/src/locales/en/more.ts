import type { ErrorMessages } from '../errorMessages';

export const more = {
  subtitle: 'Customers, marketing and settings',
  growSection: 'Grow your store',
  manageSection: 'Manage',
  customers: { title: 'Customers', subtitle: 'Contacts, orders and points' },
  marketing: { title: 'Marketing', subtitle: 'Clips, invite points, main page' },
  channels: { title: 'Channels', subtitle: 'YouTube, Facebook and more' },
  plans: { title: 'Plan', subtitle: 'Viewer cap and billing' },
  ownerSettings: { title: 'Settings', subtitle: 'Branding, payments, staff and data' },
  staffSettings: { title: 'Settings', subtitle: 'Language and your account' },
  errors: {} satisfies ErrorMessages,
};
