import type { ReactElement } from 'react';
import type { QueryState } from '../../hooks/useQuery';
import { useStrings } from '../../hooks/useStrings';
import { Banner } from './Banner';

interface QueryErrorBannerProps {
  query: Pick<QueryState, 'errorMessage' | 'retry'> | undefined;
  title?: string;
}

/** The cause of a failed query with Retry, above data that stays on screen. Renders nothing without an error. */
export function QueryErrorBanner({ query, title }: QueryErrorBannerProps): ReactElement | null {
  const { common } = useStrings();
  if (!query?.errorMessage) return null;
  return (
    <Banner
      tone="danger"
      title={title}
      message={query.errorMessage}
      action={{ label: common.retry, onPress: query.retry }}
    />
  );
}
