import { useEffect, useState } from 'react';
import type { ReadableCollection, StoreQuery } from '../services/database/storeQuery';
import { useIsOffline } from './useConnection';
import { useStoreDatabase } from './useQuery';

/**
 * Counts the result of `query` on the server, again whenever `query` or `revision` changes.
 * The previous count stays while `scope` is the same. Undefined until known, or for a null `query`.
 */
export function useFetchedCount<Name extends ReadableCollection>(
  query: StoreQuery<Name> | null,
  scope: unknown = null,
  revision: unknown = null,
): number | undefined {
  const database = useStoreDatabase();
  const isOffline = useIsOffline();
  const [result, setResult] = useState<{ scope: unknown; count: number } | null>(null);
  const queryJson = JSON.stringify(query);

  useEffect(() => {
    const parsedQuery = JSON.parse(queryJson) as StoreQuery<Name> | null;
    if (!parsedQuery || isOffline) return undefined;
    let isCurrent = true;
    // A count only decorates a label, and the list beside it reports the same failure.
    database.fetchCount(parsedQuery).then(
      (count) => isCurrent && setResult({ scope, count }),
      () => undefined,
    );
    return () => {
      isCurrent = false;
    };
  }, [database, queryJson, scope, revision, isOffline]);

  return query && result && result.scope === scope ? result.count : undefined;
}
