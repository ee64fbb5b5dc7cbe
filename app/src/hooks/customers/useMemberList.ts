import { getMemberSearchTexts, type Member } from '@dangol/domain';
import { usePagedQuery, type QueryResult } from '../useQuery';
import { buildMemberListQuery, MEMBER_PAGE_SIZE, type MemberSort } from './memberQueries';
import { useCustomerSearch } from './useCustomerSearch';

export function useMemberList(
  sort: MemberSort,
  searchText: string,
): { query: QueryResult<Member>; isSearching: boolean } {
  const search = useCustomerSearch(searchText);
  const result = usePagedQuery(buildMemberListQuery(sort, search.token), {
    pageSize: MEMBER_PAGE_SIZE,
    filter: search.isActive ? (member) => search.matches(member.id, getMemberSearchTexts(member)) : undefined,
    isCached: !search.token,
  });
  return { query: search.withLookupState(result), isSearching: search.isActive };
}
