import type { CollectionDocuments, CollectionName } from '@dangol/domain';
import type { Backend } from '../../dev/backend/startBackend';
import { insertBroadcast } from '../../dev/fixtures/broadcastFixtures';
import { placeManyOrders } from '../../dev/fixtures/bulkOrderFixtures';
import { insertMember } from '../../dev/fixtures/memberFixtures';
import { placeFixtureOrder } from '../../dev/fixtures/orderFixtures';
import { insertProduct } from '../../dev/fixtures/productFixtures';
import { insertStore } from '../../dev/fixtures/storeFixtures';
import { postStoreChatMessage } from '../../functions/src/chat/postStoreChatMessage';
import type { ServerContext } from '../../functions/src/core/serverContext';

/** What a Jest test can ask of the backend process. Arguments and results cross the process boundary as JSON. */
export function createBackendOperations(backend: Backend) {
  const { context } = backend;

  function bindContext<Arguments extends unknown[], Result>(
    operation: (context: ServerContext, ...rest: Arguments) => Promise<Result>,
  ) {
    return (...rest: Arguments): Promise<Result> => operation(context, ...rest);
  }

  return {
    insertStore: bindContext(insertStore),
    insertProduct: bindContext(insertProduct),
    insertMember: bindContext(insertMember),
    insertBroadcast: bindContext(insertBroadcast),
    placeManyOrders: bindContext(placeManyOrders),
    placeFixtureOrder: bindContext(placeFixtureOrder),
    postStoreChatMessage: bindContext(postStoreChatMessage),
    createSignInToken: backend.createSignInToken,
    callAction: backend.callAction,
    postWebhook: backend.postWebhook,
    runScheduledJobs: backend.runScheduledJobs,
    getAppConfig: async () => backend.appConfig,
    setNetworkFault: async (fault: 'cut' | 'stall' | 'restore') => backend.network[fault](),
    async findDocument<Name extends CollectionName>(collection: Name, id: string) {
      const snapshot = await context.firestore.collection(collection).doc(id).get();
      return (snapshot.data() ?? null) as CollectionDocuments[Name] | null;
    },
    async mergeDocument<Name extends CollectionName>(
      collection: Name,
      id: string,
      fields: Partial<CollectionDocuments[Name]>,
    ) {
      await context.firestore.collection(collection).doc(id).set(fields, { merge: true });
    },
    async deleteDocument(collection: CollectionName, id: string) {
      await context.firestore.collection(collection).doc(id).delete();
    },
  };
}

export type BackendOperations = ReturnType<typeof createBackendOperations>;

export interface OperationRequest {
  requestId: number;
  name: keyof BackendOperations;
  parameters: unknown[];
}

export interface OperationResponse {
  requestId: number;
  result?: unknown;
  errorMessage?: string;
}
