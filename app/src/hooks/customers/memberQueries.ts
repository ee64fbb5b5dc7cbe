import type { QueryFilter, StoreQuery } from '../../services/database/storeQuery';

export const MEMBER_PAGE_SIZE = 30;

const SORT_ORDERS = {
  newest: ['joined_at', 'desc'],
  spent: ['total_spent_krw', 'desc'],
  points: ['points', 'desc'],
  name: ['name', 'asc'],
} as const;

export type MemberSort = keyof typeof SORT_ORDERS;

export const MEMBER_SORTS = Object.keys(SORT_ORDERS) as MemberSort[];

const NOT_ERASED: QueryFilter<'members'> = ['erased_at', '==', null];

export const MEMBER_COUNT_QUERY: StoreQuery<'members'> = { collection: 'members', filters: [NOT_ERASED] };

export function buildMemberListQuery(sort: MemberSort, searchToken: string | null): StoreQuery<'members'> {
  return {
    collection: 'members',
    filters: searchToken ? [NOT_ERASED, ['search_tokens', 'array-contains', searchToken]] : [NOT_ERASED],
    orderBy: [SORT_ORDERS[sort]],
  };
}
