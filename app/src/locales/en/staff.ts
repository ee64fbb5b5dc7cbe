import { MAX_STAFF_MEMBERS } from '@dangol/domain';
import type { ErrorMessages } from '../errorMessages';

export const staff = {
  title: 'Staff',
  subtitle: 'Who helps run your store',
  emptyTitle: 'Get a hand on air',
  emptyMessage: 'Staff answer chat and confirm orders from their own phones while you sell.',
  members: (count: number): string => `Team · ${count}`,
  invites: (count: number): string => `Invited · ${count}`,
  expiresIn: (dayCount: number): string =>
    `Not joined yet · ${dayCount} ${dayCount === 1 ? 'day' : 'days'} left`,
  expired: 'Invite expired · resend it',
  optionsFor: (name: string): string => `Options for ${name}`,
  permissionsTitle: 'What staff can do',
  allowed: [
    'Run the live console and answer chat',
    'Add and edit products',
    'Confirm and ship orders, and read statements',
  ],
  ownerOnly: ['Only you can change the plan, staff, payments and channels, or export and delete data'],
  invite: 'Invite staff',
  emailLabel: 'Their e-mail',
  emailHint: 'They join as soon as they sign in with this address.',
  sendInvite: 'Send invite',
  inviteSent: 'Invite sent',
  sentTo: (email: string): string => `An e-mail is on its way to ${email}.`,
  codeHint: 'For signing in by phone or with another address. It works once, within 7 days.',
  shareCode: 'Share code',
  shareMessage: (storeName: string, code: string): string =>
    `Join ${storeName} on Dangol. Sign in to the app and enter this invite code: ${code}`,
  resend: 'Resend invite',
  withdraw: 'Withdraw invite',
  remove: 'Remove from store',
  keep: 'Keep',
  removal: {
    title: (name: string): string => `Remove ${name}?`,
    message:
      'They lose access right away. Scheduled broadcasts get new stream keys, so update your broadcasting software.',
    confirm: 'Remove',
    done: 'Removed from your store',
  },
  withdrawal: {
    title: (email: string): string => `Withdraw the invite to ${email}?`,
    message: 'The e-mail and its code will stop working.',
    confirm: 'Withdraw',
    done: 'Invite withdrawn',
  },
  join: {
    title: 'Join a store',
    subtitle: 'For invited staff',
    heading: 'Enter your code',
    message: "It's in the invite e-mail from the store.",
    codeLabel: 'Invite code',
    codePlaceholder: 'XXXXX-XXXXX',
    codeLength: (length: number): string => `An invite code has ${length} letters and numbers.`,
    nameLabel: 'Your name',
    nameHint: 'The team sees it beside the orders you handle.',
    noCode: 'No code? Ask the owner to invite you in Settings, under Staff.',
    submit: 'Join store',
  },
  errors: {
    already_staff: 'This person is already on your team.',
    staff_limit_reached: `A store can have ${MAX_STAFF_MEMBERS} people, invites included. Remove someone first.`,
    staff_invite_invalid: 'This code is wrong, expired or already used. Ask the owner for a new one.',
  } satisfies ErrorMessages,
};
