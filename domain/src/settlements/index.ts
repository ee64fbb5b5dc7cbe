import type { EmptyObject } from '../common';
import type { Settlement } from './settlement';

export * from './buildStatement';
export * from './calculateSettlement';
export * from './salesBreakdown';
export * from './settlement';
export * from './statementText';

export interface SettlementCollections {
  settlements: Settlement;
}

export interface SettlementActions {
  /** Issues and mails the next numbered statement, from the orders as they are now. */
  reviseSettlement: { input: { broadcastId: string }; output: { revision: number } };
  /** Mails a statement again, to the store's current statement address. */
  resendSettlement: { input: { settlementId: string }; output: EmptyObject };
}

export type SettlementErrorCode = 'settlement_not_ready' | 'settlement_unchanged';
