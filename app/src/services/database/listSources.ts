import type { AppError } from '../../lib/appError';
import type { StoreDatabase } from './storeDatabase';
import {
  getQueryCursor,
  type DocumentOf,
  type QueryRange,
  type ReadableCollection,
  type StoreQuery,
} from './storeQuery';

export interface ListUpdate<Document> {
  documents: Document[];
  hasMore: boolean;
  isLoadingMore: boolean;
}

export interface ListObserver<Document> {
  onUpdate: (update: ListUpdate<Document>) => void;
  onError: (error: AppError) => void;
}

export interface ListSource {
  loadMore: (pageSize: number) => void;
  close: () => void;
}

interface Page<Document> {
  range: QueryRange;
  size: number;
  /** Null until the page's first result. */
  documents: Document[] | null;
  unsubscribe: () => void;
}

/** Joins the results of `queries`, once each has answered. */
export function openJoinedSource<Name extends ReadableCollection>(
  database: StoreDatabase,
  queries: readonly StoreQuery<Name>[],
  observer: ListObserver<DocumentOf<Name>>,
): ListSource {
  const results: (DocumentOf<Name>[] | null)[] = queries.map(() => null);
  const unsubscribers = queries.map((query, queryIndex) =>
    database.subscribeToQuery(query, {
      onUpdate({ documents }) {
        results[queryIndex] = documents;
        if (results.includes(null)) return;
        observer.onUpdate({
          documents: results.flatMap((result) => result ?? []),
          hasMore: false,
          isLoadingMore: false,
        });
      },
      onError: observer.onError,
    }),
  );
  return { loadMore: () => undefined, close: () => unsubscribers.forEach((unsubscribe) => unsubscribe()) };
}

/**
 * Pages through `query` with one listener per page. Only the last page has a limit. The others are
 * bounded by cursors, so an inserted or removed row never opens a gap between two pages.
 */
export function openPagedSource<Name extends ReadableCollection>(
  database: StoreDatabase,
  query: StoreQuery<Name>,
  firstPageSize: number,
  observer: ListObserver<DocumentOf<Name>>,
): ListSource {
  const pages: Page<DocumentOf<Name>>[] = [];

  function hasMore(): boolean {
    const lastPage = pages.at(-1);
    return lastPage?.documents?.length === lastPage?.size;
  }

  function emitUpdate(): void {
    // A row whose sort value changed can be in two pages until both listeners have reported.
    const documentsById = new Map(
      pages.flatMap((page) => page.documents ?? []).map((document) => [document.id, document]),
    );
    observer.onUpdate({
      documents: [...documentsById.values()],
      hasMore: hasMore(),
      isLoadingMore: pages.at(-1)?.documents === null,
    });
  }

  function subscribeToPage(page: Page<DocumentOf<Name>>): void {
    page.unsubscribe();
    page.unsubscribe = database.subscribeToQuery(
      { ...query, limit: page.range.endAt ? undefined : page.size },
      {
        onUpdate({ documents }) {
          page.documents = documents;
          emitUpdate();
        },
        onError: observer.onError,
      },
      page.range,
    );
  }

  function appendPage(range: QueryRange, size: number): void {
    const page = { range, size, documents: null, unsubscribe: () => undefined };
    pages.push(page);
    subscribeToPage(page);
  }

  function loadMore(pageSize: number): void {
    const lastPage = pages.at(-1);
    const lastDocument = lastPage?.documents?.at(-1);
    if (!lastPage || !lastDocument || !hasMore()) return;
    const cursor = getQueryCursor(query, lastDocument);
    lastPage.range = { ...lastPage.range, endAt: cursor };
    subscribeToPage(lastPage);
    appendPage({ startAfter: cursor }, pageSize);
    emitUpdate();
  }

  appendPage({}, firstPageSize);
  return { loadMore, close: () => pages.forEach((page) => page.unsubscribe()) };
}
