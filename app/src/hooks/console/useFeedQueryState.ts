import { getErrorMessage } from '../../locales';
import { useAppSelector } from '../useAppState';
import type { QueryState } from '../useQuery';
import { useStrings } from '../useStrings';

/** A feed's loading and error state, in the form that QueryFallback takes. */
export function useFeedQueryState(feedName: 'chatFeed' | 'orderFeed', retry: () => void): QueryState {
  const strings = useStrings();
  const origin = useAppSelector((state) => state.console[feedName].origin);
  const errorCode = useAppSelector((state) => state.console[feedName].errorCode);
  return {
    isLoading: origin === 'none' && errorCode === null,
    isFromCache: origin === 'cache',
    cachedAtMs: null,
    errorMessage: errorCode && getErrorMessage(strings, errorCode),
    retry,
  };
}
