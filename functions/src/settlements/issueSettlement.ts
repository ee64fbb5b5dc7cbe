import {
  buildStatement,
  getSettlementId,
  STATEMENT_ORDER_FIELDS,
  type Broadcast,
  type Settlement,
  type StatementOrder,
} from '@dangol/domain';
import type { Transaction } from 'firebase-admin/firestore';
import {
  findDocument,
  getCollection,
  getStore,
  listDocuments,
  queryStoreDocuments,
  setDocument,
} from '../core/documents';
import { processIndependently, SCHEDULED_JOB_PAGE_SIZE } from '../core/scheduledJob';
import type { ServerContext } from '../core/serverContext';
import { enqueueOutboxMessage } from '../outbox/enqueueOutboxMessage';
import { sendStatementHandler } from './sendStatementHandler';

/** Builds an ended broadcast's next settlement. One query reads the orders at a single point in time. */
export async function buildNextSettlement(context: ServerContext, broadcast: Broadcast): Promise<Settlement> {
  const [store, orderSnapshots] = await Promise.all([
    getStore(context, broadcast.store_id),
    queryStoreDocuments(context, 'orders', broadcast.store_id)
      .where('broadcast_id', '==', broadcast.id)
      .select(...STATEMENT_ORDER_FIELDS)
      .get(),
  ]);
  const orders = orderSnapshots.docs.map((snapshot) => snapshot.data() as StatementOrder);
  const statement = buildStatement(broadcast, orders, context.clock.getNowMs());
  return {
    ...statement,
    id: getSettlementId(broadcast.id, statement.revision),
    store_id: store.id,
    broadcast_id: broadcast.id,
    sent_to: store.statement_email,
    sent_at: null,
    mail_status: 'sending',
  };
}

/** Stores and mails `settlement`, unless a concurrent caller has issued its revision number. Reads, then writes. */
export async function writeSettlement(
  context: ServerContext,
  transaction: Transaction,
  settlement: Settlement,
): Promise<void> {
  if (await findDocument(context, 'settlements', settlement.id, transaction)) return;
  const { revision, order_count, net_krw } = settlement;
  setDocument(context, transaction, 'settlements', settlement);
  transaction.update(getCollection(context, 'broadcasts').doc(settlement.broadcast_id), {
    latest_statement: { revision, order_count, net_krw },
  });
  enqueueOutboxMessage(context, transaction, sendStatementHandler, settlement.store_id, {
    settlementId: settlement.id,
  });
}

/** Idempotent. */
export async function issueFirstSettlement(context: ServerContext, endedBroadcast: Broadcast): Promise<void> {
  if (endedBroadcast.latest_statement !== null) return;
  const settlement = await buildNextSettlement(context, endedBroadcast);
  await context.firestore.runTransaction((transaction) => writeSettlement(context, transaction, settlement));
}

/** Recovers from a crash between a broadcast's end and its statement. */
export async function issueMissingSettlements(context: ServerContext): Promise<void> {
  const broadcasts = await listDocuments(
    getCollection(context, 'broadcasts')
      .where('state', '==', 'ended')
      .where('latest_statement', '==', null)
      .limit(SCHEDULED_JOB_PAGE_SIZE),
  );
  await processIndependently(broadcasts, (broadcast) => issueFirstSettlement(context, broadcast));
}
