import type { Product } from '@dangol/domain';
import { useFetchedCount } from '../useFetchedCount';

/** Counted on the server, again whenever the listed products or their statuses change. */
export function useOnSaleCount(listedProducts: readonly Product[]): number | undefined {
  const revision = listedProducts.map(({ id, status }) => id + status).join();
  return useFetchedCount({ collection: 'products', filters: [['status', '==', 'on_sale']] }, null, revision);
}
