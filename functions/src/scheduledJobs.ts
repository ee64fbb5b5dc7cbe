import { billingJobs } from './billing/scheduledJobs';
import { broadcastJobs } from './broadcasts/scheduledJobs';
import { refreshAccountNames } from './channels/refreshAccountNames';
import { relayJobs } from './relay/scheduledJobs';
import { storeJobs } from './stores/scheduledJobs';
import { deleteExpiredDocuments } from './core/deleteExpiredDocuments';
import { processIndependently, type ScheduledJob } from './core/scheduledJob';
import type { ServerContext } from './core/serverContext';
import { deliverDueOutboxMessages } from './outbox/deliverOutboxMessage';

export const SCHEDULED_JOBS: readonly ScheduledJob[] = [
  ...billingJobs,
  ...broadcastJobs,
  ...relayJobs,
  ...storeJobs,
  refreshAccountNames,
  deliverDueOutboxMessages,
  deleteExpiredDocuments,
];

export function runScheduledJobs(context: ServerContext): Promise<void> {
  return processIndependently(SCHEDULED_JOBS, (job) => job(context));
}
