import { onSnapshot, type Query, type QuerySnapshot } from 'firebase/firestore';
import { AppError, type AppErrorCode } from '../../lib/appError';

const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

export interface DocumentChange<Document> {
  type: 'added' | 'modified' | 'removed';
  document: Document;
}

export interface QueryUpdate<Document> {
  /** The whole result in query order. An unchanged document keeps its object identity. */
  documents: Document[];
  changes: DocumentChange<Document>[];
}

export interface QueryObserver<Document> {
  onUpdate: (update: QueryUpdate<Document>) => void;
  /** The listener resubscribes by itself afterwards. */
  onError?: (error: AppError) => void;
}

/** Called with true when a listener has dropped, and with false when it has recovered or been closed. */
export type DropObserver = (isDropped: boolean) => void;

const ERROR_CODES_BY_FIRESTORE_CODE: Partial<Record<string, AppErrorCode>> = {
  'permission-denied': 'forbidden',
  unauthenticated: 'unauthenticated',
  unavailable: 'connection_failed',
  'deadline-exceeded': 'connection_failed',
  'resource-exhausted': 'service_unavailable',
};

export function toDatabaseError(error: unknown): AppError {
  const { code = '', message } = error as { code?: string; message?: string };
  return new AppError(
    ERROR_CODES_BY_FIRESTORE_CODE[code] ?? 'unknown',
    `Firestore request failed: code=${code}, message=${message}`,
    { cause: error },
  );
}

/** The changes since the last update. The first snapshot of a subscription is compared with the whole previous result. */
function getChanges<Document extends { id: string }>(
  snapshot: QuerySnapshot,
  knownDocuments: ReadonlyMap<string, Document>,
  isFirstSnapshot: boolean,
): DocumentChange<Document>[] {
  if (!isFirstSnapshot) {
    return snapshot.docChanges().map(({ type, doc }) => ({ type, document: doc.data() as Document }));
  }
  const currentIds = new Set(snapshot.docs.map(({ id }) => id));
  const removedDocuments = [...knownDocuments.values()].filter(({ id }) => !currentIds.has(id));
  return [
    ...removedDocuments.map((document): DocumentChange<Document> => ({ type: 'removed', document })),
    ...snapshot.docs.map((doc): DocumentChange<Document> => ({
      type: knownDocuments.has(doc.id) ? 'modified' : 'added',
      document: doc.data() as Document,
    })),
  ];
}

/** Listens to `query` and resubscribes with backoff after an error. Returns the function that stops it. */
export function listenToQuery<Document extends { id: string }>(
  query: Query,
  observer: QueryObserver<Document>,
  onDropChange: DropObserver,
): () => void {
  const knownDocuments = new Map<string, Document>();
  let backoffMs = INITIAL_BACKOFF_MS;
  let isDropped = false;
  let hasServerSnapshot = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: () => void;

  function setDropped(nextIsDropped: boolean): void {
    if (isDropped === nextIsDropped) return;
    isDropped = nextIsDropped;
    onDropChange(isDropped);
  }

  function handleSnapshot(snapshot: QuerySnapshot): void {
    const isFirstSnapshot = !hasServerSnapshot;
    // Offline, the SDK answers from its memory cache, which is empty after a restart. That is not a result.
    if (isFirstSnapshot && snapshot.metadata.fromCache) return;
    hasServerSnapshot = true;
    backoffMs = INITIAL_BACKOFF_MS;
    setDropped(false);

    const changes = getChanges(snapshot, knownDocuments, isFirstSnapshot);
    if (changes.length === 0 && !isFirstSnapshot) return;
    for (const { type, document } of changes) {
      if (type === 'removed') knownDocuments.delete(document.id);
      else knownDocuments.set(document.id, document);
    }
    observer.onUpdate({
      documents: snapshot.docs.flatMap(({ id }) => knownDocuments.get(id) ?? []),
      changes,
    });
  }

  function handleError(firestoreError: Error): void {
    const error = toDatabaseError(firestoreError);
    setDropped(error.code !== 'forbidden');
    retryTimer = setTimeout(openListener, backoffMs);
    backoffMs = Math.min(backoffMs * 2, MAX_BACKOFF_MS);
    observer.onError?.(error);
  }

  function openListener(): void {
    hasServerSnapshot = false;
    unsubscribe = onSnapshot(query, { includeMetadataChanges: true }, handleSnapshot, handleError);
  }

  openListener();
  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
    setDropped(false);
  };
}
