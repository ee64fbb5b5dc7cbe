import * as logger from 'firebase-functions/logger';
import type { ServerContext } from './serverContext';

/** Runs every minute. Runs may overlap, so a job rechecks its condition inside its transaction. */
export type ScheduledJob = (context: ServerContext) => Promise<void>;

/** The most documents that one job takes in one run. The next run takes the rest. */
export const SCHEDULED_JOB_PAGE_SIZE = 100;

/** Processes `items` concurrently and logs each failure, so that one store's fault delays no other. */
export async function processIndependently<Item>(
  items: readonly Item[],
  processItem: (item: Item) => Promise<unknown>,
): Promise<void> {
  const results = await Promise.allSettled(items.map(processItem));
  for (const result of results) {
    if (result.status === 'rejected') logger.error('Background task failed', result.reason);
  }
}
