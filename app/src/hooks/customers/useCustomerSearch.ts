import { getSearchToken, matchesSearchQuery, normalizeText } from '@dangol/domain';
import { useIsOffline } from '../useConnection';
import { useDebouncedValue } from '../useDebouncedValue';
import type { QueryResult } from '../useQuery';
import { useSellerQuery } from '../useSellerQuery';

const WHOLE_PHONE_NUMBER_PATTERN = /^\+?\d{10,15}$/;

export interface CustomerSearch {
  isActive: boolean;
  /** The `search_tokens` entry to query for. Null offline, where the cached list is filtered instead. */
  token: string | null;
  matches: (memberId: string, searchTexts: readonly string[]) => boolean;
  /** Adds the state of the phone lookup to the result of the list query. */
  withLookupState: <Document>(result: QueryResult<Document>) => QueryResult<Document>;
}

/** Interprets a search of orders or members. A whole phone number is looked up on the server. */
export function useCustomerSearch(searchText: string): CustomerSearch {
  const isOffline = useIsOffline();
  const term = normalizeText(useDebouncedValue(searchText)).replace(/^#/, '');
  const digits = term.replace(/[-.()]/g, '');
  const isPhoneNumber = WHOLE_PHONE_NUMBER_PATTERN.test(digits);
  const isLookedUp = isPhoneNumber && !isOffline;
  const lookup = useSellerQuery('findMemberByPhone', isLookedUp ? { phoneNumber: digits } : null);
  // Documents hold only the last four digits of a phone in the clear.
  const indexedTerm = isPhoneNumber ? digits.slice(-4) : term;

  return {
    isActive: term !== '',
    token: isOffline ? null : getSearchToken(indexedTerm),
    matches: (memberId, searchTexts) =>
      isLookedUp ? memberId === lookup.output?.memberId : matchesSearchQuery(searchTexts, indexedTerm),
    withLookupState: (result) =>
      lookup.errorMessage
        ? { ...result, errorMessage: lookup.errorMessage, retry: lookup.retry }
        : { ...result, isLoading: result.isLoading || lookup.isLoading },
  };
}
