import {
  buildStatement,
  MINUTE_MS,
  type Broadcast,
  type Settlement,
  type StatementContent,
} from '@dangol/domain';
import { useDocument, useQuery, type QueryState } from '../useQuery';
import { useServerNow } from '../useServerNow';

interface SettlementState {
  broadcast: Broadcast | null;
  /** Newest first. */
  settlements: Settlement[];
  /** What the next revision would say. Null until the orders have loaded. */
  currentStatement: StatementContent | null;
  unpaidOrderCount: number;
  broadcastQuery: QueryState;
  settlementQuery: QueryState;
  orderQuery: QueryState;
}

export function useSettlement(broadcastId: string): SettlementState {
  const nowMs = useServerNow(MINUTE_MS);
  const broadcastQuery = useDocument('broadcasts', broadcastId);
  const filters = [['broadcast_id', '==', broadcastId]] as const;
  const settlementQuery = useQuery({ collection: 'settlements', filters });
  // The device keeps only the start of a long list, and totals from part of the orders would be wrong.
  const orderQuery = useQuery({ collection: 'orders', filters }, { isCached: false });
  const broadcast = broadcastQuery.document;
  const hasOrders = !orderQuery.isLoading && orderQuery.errorMessage === null;

  return {
    broadcast,
    settlements: [...settlementQuery.documents].sort((first, second) => second.revision - first.revision),
    currentStatement: broadcast && hasOrders ? buildStatement(broadcast, orderQuery.documents, nowMs) : null,
    unpaidOrderCount: orderQuery.documents.filter((order) => order.state === 'pending').length,
    broadcastQuery,
    settlementQuery,
    orderQuery,
  };
}
