import type { AppErrorCode } from '../../lib/appError';
import { createListWriter, readCachedList } from './listCache';
import type { ListObserver, ListSource, ListUpdate } from './listSources';

const MIN_CACHE_WRITE_INTERVAL_MS = 2000;
const MAX_CACHE_WRITE_INTERVAL_MS = 20_000;
const CACHE_WRITE_INTERVAL_PER_DOCUMENT_MS = 10;

export interface LiveListState<Document> extends ListUpdate<Document> {
  origin: 'none' | 'cache' | 'server';
  /** When `documents` came from the server. */
  cachedAtMs: number | null;
  /** True when `documents` is a cached list whose end did not fit on the device. */
  isTruncated: boolean;
  errorCode: AppErrorCode | null;
}

/** An external store for `useSyncExternalStore`, with one subscriber. It listens only while subscribed. */
export interface LiveList<Document> {
  subscribe: (onChange: () => void) => () => void;
  getState: () => LiveListState<Document>;
  loadMore: (pageSize: number) => void;
  retry: () => void;
}

const INITIAL_STATE: LiveListState<never> = {
  documents: [],
  hasMore: false,
  isLoadingMore: false,
  origin: 'none',
  cachedAtMs: null,
  isTruncated: false,
  errorCode: null,
};

/** The list of a query that is switched off. */
export const IDLE_LIST: LiveList<never> = {
  subscribe: () => () => undefined,
  getState: () => INITIAL_STATE,
  loadMore: () => undefined,
  retry: () => undefined,
};

/** A write serializes the whole list on the JavaScript thread, so a longer list is written less often. */
function getCacheWriteIntervalMs(documentCount: number): number {
  const intervalMs = documentCount * CACHE_WRITE_INTERVAL_PER_DOCUMENT_MS;
  return Math.min(Math.max(intervalMs, MIN_CACHE_WRITE_INTERVAL_MS), MAX_CACHE_WRITE_INTERVAL_MS);
}

/** Shows the cached list until the server answers, and mirrors server results under `cacheKey` unless it is null. */
export function createLiveList<Document extends object>(
  cacheKey: string | null,
  openSource: (observer: ListObserver<Document>) => ListSource,
): LiveList<Document> {
  const writeList = cacheKey === null ? null : createListWriter(cacheKey);
  let state: LiveListState<Document> = INITIAL_STATE;
  let source: ListSource | null = null;
  let notify: (() => void) | null = null;
  let cacheTimer: ReturnType<typeof setTimeout> | undefined;
  let mirroredDocuments: Document[] | null = null;

  function setState(changes: Partial<LiveListState<Document>>): void {
    state = { ...state, ...changes };
    notify?.();
  }

  function writeCache(): void {
    const { documents, cachedAtMs, origin } = state;
    if (!writeList || origin !== 'server' || cachedAtMs === null || documents === mirroredDocuments) return;
    mirroredDocuments = documents;
    void writeList({ documents, cachedAtMs });
    cacheTimer = setTimeout(() => {
      cacheTimer = undefined;
      writeCache();
    }, getCacheWriteIntervalMs(documents.length));
  }

  async function restoreCache(): Promise<void> {
    const cachedList = cacheKey === null ? null : await readCachedList<Document>(cacheKey);
    if (cachedList && state.origin === 'none') setState({ ...cachedList, origin: 'cache' });
  }

  function reopenSource(): void {
    source?.close();
    source = openSource({
      onUpdate(update) {
        setState({
          ...update,
          origin: 'server',
          cachedAtMs: Date.now(),
          isTruncated: false,
          errorCode: null,
        });
        if (cacheTimer === undefined) writeCache();
      },
      onError: (error) => setState({ errorCode: error.code }),
    });
  }

  return {
    subscribe(onChange) {
      notify = onChange;
      reopenSource();
      void restoreCache();
      return () => {
        writeCache();
        clearTimeout(cacheTimer);
        cacheTimer = undefined;
        source?.close();
        source = null;
        notify = null;
      };
    },
    getState: () => state,
    loadMore: (pageSize) => source?.loadMore(pageSize),
    retry() {
      if (!source) return;
      setState({ errorCode: null });
      reopenSource();
    },
  };
}
