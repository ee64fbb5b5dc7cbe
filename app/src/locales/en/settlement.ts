import { formatInteger, STATEMENT_LABELS } from '@dangol/domain';
import type { ErrorMessages } from '../errorMessages';

export const settlement = {
  title: 'Settlement',
  labels: STATEMENT_LABELS.en,
  received: (amount: string): string => `${amount} received`,
  pending: (amount: string): string => `${amount} to be paid`,
  bestSeller: 'Best seller',
  chartSummary: (time: string, amount: string): string => `Sales were highest from ${time}, at ${amount}`,
  allProducts: (count: number): string => `See all ${formatInteger(count)}`,
  reviewUnpaid: (count: number): string =>
    `Review ${formatInteger(count)} unpaid ${count === 1 ? 'order' : 'orders'}`,
  viewOrders: 'View orders',
  showingStatement:
    'These are the figures of the last statement. Later payments and cancellations are not included.',
  changedTitle: 'Orders changed since the statement',
  changedMessage: 'This screen shows the current figures. The statement stays as it was sent.',
  statementColumn: 'Statement',
  currentColumn: 'Now',
  sendRevision: (revision: number): string => `Send revision ${revision}`,
  revisionIssued: (revision: number): string => `Revision ${revision} is on its way`,
  statements: 'Statements',
  statementName: (revision: number): string => (revision === 1 ? 'First statement' : `Revision ${revision}`),
  preparingStatement: 'Preparing the statement',
  preparingMessage: 'It will be e-mailed in a moment',
  mailStatuses: {
    sending: 'Sending the statement',
    sent: 'Statement e-mailed',
    failed: 'Statement not delivered',
  },
  resend: 'Resend',
  replayStatuses: {
    none: { title: 'No replay', message: 'This broadcast was not recorded' },
    processing: { title: 'Saving the replay', message: 'You can leave this screen meanwhile' },
    saved: { title: 'Replay saved', message: 'On your store now' },
    failed: {
      title: 'Replay processing failed — retry',
      message: 'Your sales are not affected',
    },
  },
  watch: 'Watch',
  notEndedTitle: 'No settlement yet',
  notEndedMessage: 'It is built and e-mailed as soon as this broadcast ends.',
  errors: {
    settlement_not_ready: 'The first statement is still being prepared.',
    settlement_unchanged: 'The latest statement already has these figures.',
  } satisfies ErrorMessages,
};
