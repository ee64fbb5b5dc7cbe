import type { EmptyObject, StoreDocument } from '../common';

export type AlertKind =
  | 'channel_error'
  | 'broadcast_failed'
  | 'broadcast_idle_ended'
  | 'replay_failed'
  | 'statement_failed'
  | 'store_suspended'
  | 'payment_failed';

export interface Alert extends StoreDocument {
  kind: AlertKind;
  /** What the alert names: a platform name, a broadcast title or the store name. */
  subject: string;
  broadcast_id: string | null;
  read: boolean;
  created_at: number;
  expires_at: number;
}

export interface AlertCollections {
  alerts: Alert;
}

export interface AlertActions {
  markAlertsRead: { input: EmptyObject; output: EmptyObject };
}

export * from './alertText';
