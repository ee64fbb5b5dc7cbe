import { formatInteger, MAX_POINT_ADJUSTMENT, MAX_POINT_NOTE_LENGTH } from '@dangol/domain';
import type { ErrorMessages } from '../errorMessages';

export const customers = {
  title: 'Customers',
  memberCount: (count: number): string =>
    `${formatInteger(count)} ${count === 1 ? 'customer' : 'customers'}, all yours`,
  searchPlaceholder: 'Name or phone',
  sorts: { newest: 'Newest', spent: 'Top spenders', points: 'Most points', name: 'Name' },
  paidOrderCount: (count: number): string => `${formatInteger(count)} ${count === 1 ? 'order' : 'orders'}`,
  points: (points: number): string => `${formatInteger(points)} P`,
  exportCsv: 'Export CSV',
  exporting: 'Preparing the CSV',
  fileName: 'customers',
  empty: {
    title: 'No customers yet',
    message: 'Everyone who joins your store appears here, and the list is yours to keep.',
  },
  planBroadcast: 'Plan a broadcast',
  noMatches: {
    title: 'No matching customers',
    message: 'Try part of a name or the last four digits of a phone.',
  },
  detail: {
    title: 'Customer',
    joined: (date: string): string => `Joined ${date}`,
    totalSpent: 'Total spent',
    paidOrders: 'Paid orders',
    points: 'Points',
    phone: 'Phone',
    call: 'Call',
    address: 'Latest address',
    inviteCode: 'Invite code',
    shareInviteCode: 'Share invite code',
    invitedBy: 'Invited by',
    negativeBalance:
      'An invite reward was taken back after it was spent. Points cannot be used until the balance is above zero.',
    erasedOn: (date: string): string =>
      `Personal data was erased on ${date}. Orders remain as trade records.`,
    ordersTab: 'Orders',
    pointsTab: 'Points history',
    noOrders: 'No orders yet.',
    noPoints: 'No points earned or spent yet.',
    ledgerReasons: {
      invite: 'Invite reward',
      redeem: 'Used on an order',
      adjust: 'Adjusted by the store',
      returned: 'Returned after a cancellation',
      reversed: 'Invite reward reversed',
    },
  },
  adjust: {
    title: 'Adjust points',
    balance: (points: string): string => `Current balance: ${points}`,
    directions: { add: 'Give', deduct: 'Deduct' },
    amount: 'Points',
    note: 'Note (optional)',
    notePlaceholder: 'e.g. Sorry for the late delivery',
    saved: (points: string): string => `The balance is now ${points}`,
    problems: {
      invalid_amount: `Enter a whole number from 1 to ${formatInteger(MAX_POINT_ADJUSTMENT)}.`,
      exceeds_balance: "That is more than the customer's balance.",
      note_too_long: `Use ${MAX_POINT_NOTE_LENGTH} characters or fewer.`,
    },
  },
  erase: {
    action: 'Erase personal data',
    title: (name: string): string => `Erase ${name}'s data?`,
    message:
      'Their name, phone, addresses and chat messages are removed for good, and their points can no longer be used. Items and amounts stay as trade records.',
    confirm: 'Erase',
    done: 'Personal data erased',
  },
  errors: {
    member_erased: "This customer's data has been erased.",
    member_has_open_orders:
      'This customer has orders that are not finished. Ship, cancel or refund them first.',
  } satisfies ErrorMessages,
};
