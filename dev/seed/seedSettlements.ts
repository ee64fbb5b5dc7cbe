import {
  buildStatement,
  getSettlementId,
  SECOND_MS,
  type Broadcast,
  type Order,
  type Store,
} from '@dangol/domain';
import { setDocument } from '../../functions/src/core/documents';
import type { SeedContext } from './seedContext';

/** Writes the mailed statement of each ended broadcast, and records it on the broadcast. */
export function seedSettlements(
  { context, batch }: SeedContext,
  store: Store,
  broadcasts: Broadcast[],
  orders: Order[],
): void {
  for (const broadcast of broadcasts) {
    if (broadcast.ended_at === null) continue;
    const broadcastOrders = orders.filter((order) => order.broadcast_id === broadcast.id);
    const statement = buildStatement(broadcast, broadcastOrders, broadcast.ended_at);
    const { revision, order_count, net_krw } = statement;
    broadcast.latest_statement = { revision, order_count, net_krw };
    setDocument(context, batch, 'broadcasts', broadcast);
    setDocument(context, batch, 'settlements', {
      ...statement,
      id: getSettlementId(broadcast.id, revision),
      store_id: store.id,
      broadcast_id: broadcast.id,
      sent_to: store.statement_email,
      sent_at: broadcast.ended_at + 5 * SECOND_MS,
      mail_status: 'sent',
    });
  }
}
