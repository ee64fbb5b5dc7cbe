import type { ErrorMessages } from '../errorMessages';

export const home = {
  greeting: (seoulHour: number, name: string): string => {
    const period = seoulHour < 5 || seoulHour >= 18 ? 'evening' : seoulHour < 12 ? 'morning' : 'afternoon';
    return name ? `Good ${period}, ${name}` : `Good ${period}`;
  },
  freeTrial: 'Free trial',
  daysLeft: (dayCount: number): string => `${dayCount} ${dayCount === 1 ? 'day' : 'days'} left`,
  seePlans: 'See plans',
  trialEnded: 'Your free trial has ended',
  planEnded: 'Your plan has ended',
  suspendedForOwner: 'Choose a plan to go live again. Your products and orders are safe.',
  suspendedForStaff: 'Ask the owner to choose a plan to go live again.',
  deletionRequested: 'This store is set to be deleted',
  deletionRequestedMessage: 'Broadcasts and new orders are paused.',
  review: 'Review',
  nextBroadcast: 'Next broadcast',
  startsIn: (duration: string): string => `in ${duration}`,
  startsNow: 'ready to start',
  liveNow: 'Live now',
  startedAt: (time: string): string => `Since ${time}`,
  productCount: (count: number): string => `${count} ${count === 1 ? 'product' : 'products'}`,
  noBroadcastTitle: 'No broadcast planned',
  noBroadcastMessage: 'Pick your products and get a stream key in a minute.',
  goLive: 'Go live',
  today: 'Today',
  revenue: 'Revenue',
  orders: 'Orders',
  pendingActions: { pending: 'To be paid', paid: 'To confirm', confirmed: 'To ship' },
  refundsDue: (count: number): string => `${count} ${count === 1 ? 'refund is' : 'refunds are'} due`,
  chartTitle: (dayCount: number): string => `Last ${dayCount} days`,
  chartSummary: (dayCount: number, total: string): string =>
    `Daily revenue, ${total} in the last ${dayCount} days`,
  checklistTitle: 'Get ready for your first sale',
  checklistProgress: (doneCount: number, stepCount: number): string => `${doneCount} of ${stepCount} done`,
  stepDone: 'Done',
  steps: {
    product: { title: 'Add a product', subtitle: 'A name, a price and stock are enough' },
    payment: { title: 'Add your bank account', subtitle: 'Customers pay you directly' },
    channel: { title: 'Connect a channel', subtitle: 'YouTube, Facebook or Instagram' },
    broadcast: { title: 'Plan a broadcast', subtitle: 'Get your stream key' },
  },
  shareStore: 'Share your store',
  shareStoreSubtitle: 'Send the link to your regulars',
  errors: {} satisfies ErrorMessages,
};
