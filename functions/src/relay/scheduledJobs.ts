import { FieldValue } from 'firebase-admin/firestore';
import { getCollection, listDocuments } from '../core/documents';
import { processIndependently, SCHEDULED_JOB_PAGE_SIZE, type ScheduledJob } from '../core/scheduledJob';
import type { ServerContext } from '../core/serverContext';

/** Invokes `relayChat` for each relay whose invocation crashed, whose trigger was lost or whose backoff is over. */
async function restartDueRelays(context: ServerContext): Promise<void> {
  const dueLeases = await listDocuments(
    getCollection(context, 'chat_relay_leases')
      .where('available_at', '<=', context.clock.getNowMs())
      .limit(SCHEDULED_JOB_PAGE_SIZE),
  );
  await processIndependently(dueLeases, (lease) =>
    getCollection(context, 'chat_relays')
      .doc(lease.id)
      .update({ restart_count: FieldValue.increment(1) }),
  );
}

export const relayJobs: ScheduledJob[] = [restartDueRelays];
