import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { getErrorMessage } from '../locales';
import { openJoinedSource, openPagedSource } from '../services/database/listSources';
import { createLiveList, IDLE_LIST, type LiveList } from '../services/database/liveList';
import { createStoreDatabase, type StoreDatabase } from '../services/database/storeDatabase';
import type {
  DocumentOf,
  QueryFilter,
  ReadableCollection,
  StoreQuery,
} from '../services/database/storeQuery';
import { listenerDropChanged } from '../state/connectionSlice';
import { useAppDispatch, useAppSelector } from './useAppState';
import { useServices } from './useServices';
import { useStrings } from './useStrings';

const DEFAULT_PAGE_SIZE = 30;
/** A client filter may discard most rows, so its later pages are larger. */
const FILTERED_PAGE_SIZE = 250;
/** Firestore's limit for the `in` operator. */
const MAX_VALUES_PER_QUERY = 30;

export interface QueryState {
  /** True until there is a result, cached or live, or an error. */
  isLoading: boolean;
  /** True while the result is the device's copy, which omits secret fields. */
  isFromCache: boolean;
  cachedAtMs: number | null;
  errorMessage: string | null;
  retry: () => void;
}

export interface QueryResult<Document> extends QueryState {
  documents: Document[];
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

interface QueryOptions {
  /** Set to false for results that are not worth keeping offline, such as searches. */
  isCached?: boolean;
}

interface PagedQueryOptions<Document> extends QueryOptions {
  pageSize?: number;
  /** Applied on the device. Pages keep loading until `pageSize` rows pass. */
  filter?: (document: Document) => boolean;
}

export function useStoreDatabase(): StoreDatabase {
  const { firestore } = useServices();
  const dispatch = useAppDispatch();
  const storeId = useAppSelector((state) => state.session.store?.id);
  if (!storeId) throw new Error('useStoreDatabase was called while the session has no store');
  return useMemo(
    () => createStoreDatabase(firestore, storeId, (isDropped) => dispatch(listenerDropChanged(isDropped))),
    [firestore, storeId, dispatch],
  );
}

function useLiveList<Document>(list: LiveList<Document>, pageSize: number): QueryResult<Document> {
  const strings = useStrings();
  const { origin, errorCode, ...state } = useSyncExternalStore(list.subscribe, list.getState);
  return {
    ...state,
    isLoading: list !== IDLE_LIST && origin === 'none' && errorCode === null,
    isFromCache: origin === 'cache',
    errorMessage: errorCode && getErrorMessage(strings, errorCode),
    retry: list.retry,
    loadMore: () => list.loadMore(pageSize),
  };
}

function useJoinedQueries<Name extends ReadableCollection>(
  queries: readonly StoreQuery<Name>[],
  { isCached = true }: QueryOptions,
): QueryResult<DocumentOf<Name>> {
  const database = useStoreDatabase();
  // Callers build queries inline, so the list is keyed by their value rather than their identity.
  const queriesJson = JSON.stringify(queries);
  const list = useMemo((): LiveList<DocumentOf<Name>> => {
    const parsedQueries = JSON.parse(queriesJson) as StoreQuery<Name>[];
    if (parsedQueries.length === 0) return IDLE_LIST;
    return createLiveList(isCached ? database.storeId + queriesJson : null, (observer) =>
      openJoinedSource(database, parsedQueries, observer),
    );
  }, [database, queriesJson, isCached]);
  return useLiveList(list, 0);
}

/** A live result of a bounded query. A null `query` switches it off. */
export function useQuery<Name extends ReadableCollection>(
  query: StoreQuery<Name> | null,
  options: QueryOptions = {},
): QueryResult<DocumentOf<Name>> {
  return useJoinedQueries(query ? [query] : [], options);
}

/** The live documents whose `field` has one of `values`, in no order. */
export function useDocumentsByField<Name extends ReadableCollection>(
  collection: Name,
  field: QueryFilter<Name>[0],
  values: readonly string[],
  options: QueryOptions = {},
): QueryResult<DocumentOf<Name>> {
  const sortedValues = [...new Set(values)].sort();
  const queryCount = Math.ceil(sortedValues.length / MAX_VALUES_PER_QUERY);
  const queries = Array.from({ length: queryCount }, (_, queryIndex): StoreQuery<Name> => {
    const startIndex = queryIndex * MAX_VALUES_PER_QUERY;
    return {
      collection,
      filters: [[field, 'in', sortedValues.slice(startIndex, startIndex + MAX_VALUES_PER_QUERY)]],
    };
  });
  return useJoinedQueries(queries, options);
}

/** The live documents with the given ids, in that order. Missing documents are left out. */
export function useDocuments<Name extends ReadableCollection>(
  collection: Name,
  ids: readonly string[],
  options: QueryOptions = {},
): QueryResult<DocumentOf<Name>> {
  const result = useDocumentsByField(collection, 'id', ids, options);
  const documentsById = new Map(result.documents.map((document) => [document.id, document]));
  return { ...result, documents: ids.flatMap((id) => documentsById.get(id) ?? []) };
}

/** A live document, or null while it is loading or does not exist. A missing `id` switches it off. */
export function useDocument<Name extends ReadableCollection>(
  collection: Name,
  id: string | null | undefined,
  options: QueryOptions = {},
): QueryState & { document: DocumentOf<Name> | null } {
  const result = useDocuments(collection, id ? [id] : [], options);
  return { ...result, document: result.documents[0] ?? null };
}

/** A live, paged result. A null `query` switches it off. */
export function usePagedQuery<Name extends ReadableCollection>(
  query: Omit<StoreQuery<Name>, 'limit'> | null,
  { pageSize = DEFAULT_PAGE_SIZE, filter, isCached = true }: PagedQueryOptions<DocumentOf<Name>> = {},
): QueryResult<DocumentOf<Name>> {
  const database = useStoreDatabase();
  const queryJson = JSON.stringify(query);
  const list = useMemo((): LiveList<DocumentOf<Name>> => {
    const parsedQuery = JSON.parse(queryJson) as StoreQuery<Name> | null;
    if (!parsedQuery) return IDLE_LIST;
    return createLiveList(isCached ? database.storeId + queryJson : null, (observer) =>
      openPagedSource(database, parsedQuery, pageSize, observer),
    );
  }, [database, queryJson, pageSize, isCached]);
  const result = useLiveList(list, pageSize);

  const [rowTarget, setRowTarget] = useState({ list, rowCount: pageSize });
  const documents = filter ? result.documents.filter(filter) : result.documents;
  const isPageUnfilled =
    filter !== undefined &&
    result.hasMore &&
    documents.length < (rowTarget.list === list ? rowTarget.rowCount : pageSize);

  useEffect(() => {
    if (isPageUnfilled) list.loadMore(FILTERED_PAGE_SIZE);
  }, [list, isPageUnfilled, result.documents]);

  if (!filter) return result;
  const isLoadingMore = result.isLoadingMore || isPageUnfilled;
  return {
    ...result,
    documents,
    isLoading: result.isLoading || (documents.length === 0 && isLoadingMore),
    isLoadingMore,
    loadMore: () => setRowTarget({ list, rowCount: documents.length + pageSize }),
  };
}
