import type { StoreDocument } from '../common';
import type { SettlementTotals } from './calculateSettlement';

/** An immutable statement. Only its mail fields change. */
export interface Settlement extends StoreDocument, SettlementTotals {
  broadcast_id: string;
  /** 1 for the statement built when the broadcast ends. */
  revision: number;
  sent_to: string;
  sent_at: number | null;
  mail_status: 'sending' | 'sent' | 'failed';
  created_at: number;
}
