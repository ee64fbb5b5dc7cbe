import type { StoreDocument } from '../common';
import type { SettlementTotals } from './calculateSettlement';
import type { ProductSales, SalesInterval } from './salesBreakdown';

/** An immutable statement. Only its mail fields change. */
export interface Settlement extends StoreDocument, SettlementTotals {
  broadcast_id: string;
  /** 1 for the statement built when the broadcast ends. */
  revision: number;
  broadcast_title: string;
  started_at: number;
  ended_at: number;
  peak_viewers: number;
  sales_over_time: SalesInterval[];
  /** Adds up to `net_krw` plus `points_krw`. */
  sales_by_product: ProductSales[];
  points_krw: number;
  sent_to: string;
  sent_at: number | null;
  mail_status: 'sending' | 'sent' | 'failed';
  created_at: number;
}

const TOTAL_NAMES: readonly (keyof SettlementTotals)[] = [
  'order_count',
  'cancelled_count',
  'gross_krw',
  'cancelled_krw',
  'net_krw',
  'received_krw',
  'pending_krw',
];

export function getSettlementId(broadcastId: string, revision: number): string {
  return `${broadcastId}_${revision}`;
}

export function areSettlementTotalsEqual(first: SettlementTotals, second: SettlementTotals): boolean {
  return TOTAL_NAMES.every((totalName) => first[totalName] === second[totalName]);
}
