import { getCountFromServer, getDocsFromServer, type Firestore } from 'firebase/firestore';
import { listenToQuery, toDatabaseError, type DropObserver, type QueryObserver } from './listenToQuery';
import {
  buildFirestoreQuery,
  getQueryCursor,
  type DocumentOf,
  type QueryRange,
  type ReadableCollection,
  type StoreQuery,
} from './storeQuery';

/** Reads one store's documents. Failures are AppErrors. */
export interface StoreDatabase {
  storeId: string;
  /** Reports server results only. Returns the function that stops the subscription. */
  subscribeToQuery: <Name extends ReadableCollection>(
    query: StoreQuery<Name>,
    observer: QueryObserver<DocumentOf<Name>>,
    range?: QueryRange,
  ) => () => void;
  /** Reads up to `query.limit` documents once, after `afterDocument` if given. */
  fetchPage: <Name extends ReadableCollection>(
    query: StoreQuery<Name>,
    afterDocument?: DocumentOf<Name>,
  ) => Promise<DocumentOf<Name>[]>;
  fetchCount: <Name extends ReadableCollection>(query: StoreQuery<Name>) => Promise<number>;
}

function throwDatabaseError(error: unknown): never {
  throw toDatabaseError(error);
}

export function createStoreDatabase(
  firestore: Firestore,
  storeId: string,
  onDropChange: DropObserver,
): StoreDatabase {
  return {
    storeId,
    subscribeToQuery: (query, observer, range) =>
      listenToQuery(buildFirestoreQuery(firestore, storeId, query, range), observer, onDropChange),
    async fetchPage<Name extends ReadableCollection>(
      query: StoreQuery<Name>,
      afterDocument?: DocumentOf<Name>,
    ) {
      const range = { startAfter: afterDocument && getQueryCursor(query, afterDocument) };
      const snapshot = await getDocsFromServer(buildFirestoreQuery(firestore, storeId, query, range)).catch(
        throwDatabaseError,
      );
      return snapshot.docs.map((doc) => doc.data() as DocumentOf<Name>);
    },
    async fetchCount(query) {
      const snapshot = await getCountFromServer(buildFirestoreQuery(firestore, storeId, query)).catch(
        throwDatabaseError,
      );
      return snapshot.data().count;
    },
  };
}
