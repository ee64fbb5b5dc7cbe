import type { ReactElement } from 'react';
import { useIsOffline } from '../../hooks/useConnection';
import type { QueryState } from '../../hooks/useQuery';
import { useStrings } from '../../hooks/useStrings';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './Skeleton';

interface QueryFallbackProps {
  query: QueryState;
  skeleton?: ReactElement;
  /** Shown when the query succeeded without a result. Defaults to a "not found" state. */
  empty?: ReactElement;
}

/** What a screen shows while a query has no data: skeleton, offline, error or empty. */
export function QueryFallback({ query, skeleton, empty }: QueryFallbackProps): ReactElement {
  const { common } = useStrings();
  const isOffline = useIsOffline();
  if (query.isLoading && isOffline) {
    return (
      <ErrorState icon="cloud-offline-outline" title={common.noCacheTitle} message={common.noCacheMessage} />
    );
  }
  if (query.errorMessage) return <ErrorState message={query.errorMessage} onRetry={query.retry} />;
  if (query.isLoading) return skeleton ?? <SkeletonList />;
  return (
    empty ?? (
      <EmptyState icon="search-outline" title={common.notFoundTitle} message={common.notFoundMessage} />
    )
  );
}
