import type { Settlement } from './settlement';

export * from './calculateSettlement';
export * from './settlement';

export interface SettlementCollections {
  settlements: Settlement;
}

export interface SettlementActions {}

export type SettlementErrorCode = never;
