import type { Product } from '@dangol/domain';
import { useEffect, useState } from 'react';
import { useIsOffline } from '../useConnection';
import { useStoreDatabase } from '../useQuery';

/** Counted on the server, again whenever the listed products or their statuses change. Null until known. */
export function useOnSaleCount(listedProducts: readonly Product[]): number | null {
  const database = useStoreDatabase();
  const isOffline = useIsOffline();
  const [count, setCount] = useState<number | null>(null);
  const listSignature = listedProducts.map(({ id, status }) => id + status).join();

  useEffect(() => {
    if (isOffline) return undefined;
    let isCurrent = true;
    void database
      .fetchCount({ collection: 'products', filters: [['status', '==', 'on_sale']] })
      .catch(() => null)
      .then((fetchedCount) => isCurrent && setCount(fetchedCount));
    return () => {
      isCurrent = false;
    };
  }, [database, isOffline, listSignature]);

  return count;
}
