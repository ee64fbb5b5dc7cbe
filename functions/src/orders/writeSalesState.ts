import {
  calculateDailySalesDeltas,
  updateOrderSummary,
  type OrderSummary,
  type SalesState,
} from '@dangol/domain';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { getCollection, setDocument } from '../core/documents';
import type { ServerContext } from '../core/serverContext';

function listChangedDocuments<Document>(
  before: ReadonlyMap<string, Document>,
  after: ReadonlyMap<string, Document>,
): Document[] {
  return [...after].filter(([id, document]) => document !== before.get(id)).map(([, document]) => document);
}

/** Writes each document that differs between the two states once, however many requests changed it. */
export function writeSalesState(
  context: ServerContext,
  transaction: Transaction,
  summary: OrderSummary,
  before: SalesState,
  after: SalesState,
): void {
  const orderChanges = listChangedDocuments(before.orders, after.orders).map((order) => ({
    before: before.orders.get(order.id),
    after: order,
  }));
  if (orderChanges.length === 0) return;

  for (const change of orderChanges) setDocument(context, transaction, 'orders', change.after);
  for (const product of listChangedDocuments(before.products, after.products))
    setDocument(context, transaction, 'products', product);
  for (const member of listChangedDocuments(before.members, after.members))
    setDocument(context, transaction, 'members', member);
  for (const entry of after.newLedgerEntries) setDocument(context, transaction, 'point_ledger', entry);
  for (const phoneHash of after.claimedPhoneHashes) {
    if (!before.claimedPhoneHashes.has(phoneHash))
      setDocument(context, transaction, 'invite_claims', { id: phoneHash, store_id: summary.store_id });
  }

  setDocument(context, transaction, 'order_summaries', updateOrderSummary(summary, orderChanges));
  for (const delta of calculateDailySalesDeltas(orderChanges)) {
    transaction.set(
      getCollection(context, 'daily_sales').doc(delta.id),
      {
        ...delta,
        order_count: FieldValue.increment(delta.order_count),
        revenue_krw: FieldValue.increment(delta.revenue_krw),
      },
      { merge: true },
    );
  }
}
