import type { OrderSummary } from '@dangol/domain';
import { useDocument, useStoreDatabase } from './useQuery';

/** The store's order counters, or null while they load and before the first order. */
export function useOrderSummary(): OrderSummary | null {
  return useDocument('order_summaries', useStoreDatabase().storeId).document;
}
