import {
  type Broadcast,
  type IngestRequest,
  type IngestResponse,
  type Order,
  type OrderState,
  type Store,
} from '@dangol/domain';
import { insertBroadcast } from '../../dev/fixtures/broadcastFixtures';
import { placeFixtureOrder } from '../../dev/fixtures/orderFixtures';
import { insertProduct } from '../../dev/fixtures/productFixtures';
import { insertStore } from '../../dev/fixtures/storeFixtures';
import { getStreamSecret } from '../src/broadcasts/streamKey';
import {
  findDocument,
  getStore,
  getStoreDocument,
  listDocuments,
  queryStoreDocuments,
} from '../src/core/documents';
import { createTestServer } from './createTestServer';

export const PLAYBACK_URL = 'http://127.0.0.1:9/live/unguessable/index.m3u8';

/** A test server with one store and one scheduled broadcast, and shorthands for the ingest host's events. */
export async function createBroadcastScenario(storeOverrides: Partial<Store> = {}) {
  const server = await createTestServer();
  const { context } = server;
  const { store, owner, staff } = await insertStore(context, storeOverrides);
  const broadcast = await insertBroadcast(context, store.id);
  const broadcastId = broadcast.id;

  async function sendIngestEvent<Response>(event: object): Promise<Response> {
    const { status, body } = await server.postWebhook('ingest', { broadcastId, ...event });
    if (status !== 200)
      throw new Error(`Ingest event failed: status=${status}, body=${JSON.stringify(body)}`);
    return body as Response;
  }

  return {
    ...server,
    store,
    owner,
    staff,
    broadcast,
    broadcastId,
    sendIngestEvent,
    async isPublishAuthorized(publishedBroadcast: Broadcast = broadcast): Promise<boolean> {
      const response = await sendIngestEvent<IngestResponse<'authorize_publish'>>({
        type: 'authorize_publish',
        broadcastId: publishedBroadcast.id,
        streamSecret: getStreamSecret(context, publishedBroadcast),
      });
      return response.isAuthorized;
    },
    sendHeartbeat: (overrides: Partial<IngestRequest<'heartbeat'>> & { eventId?: string } = {}) =>
      sendIngestEvent<IngestResponse<'heartbeat'>>({
        type: 'heartbeat',
        sourceId: 'first-source',
        playbackUrl: PLAYBACK_URL,
        thumbnailDataUri: null,
        destinations: [],
        ...overrides,
      }),
    stopStream: (sourceId = 'first-source') => sendIngestEvent({ type: 'stream_stopped', sourceId }),
    endBroadcast: (user = owner) => server.callAction(user, 'endBroadcast', { broadcastId }),
    async placeOrder(priceKrw: number, state: OrderState, name = 'Wool wrap coat'): Promise<Order> {
      const product = await insertProduct(context, store.id, { price_krw: priceKrw, name });
      return placeFixtureOrder(context, product, { state });
    },
    getStore: () => getStore(context, store.id),
    getBroadcast: (id = broadcastId) => getStoreDocument(context, 'broadcasts', store.id, id),
    getStatus: () => findDocument(context, 'broadcast_statuses', broadcastId),
    listSettlements: () => listDocuments(queryStoreDocuments(context, 'settlements', store.id)),
    async listAlertKinds() {
      const alerts = await listDocuments(queryStoreDocuments(context, 'alerts', store.id));
      return alerts.map((alert) => alert.kind);
    },
  };
}

export type BroadcastScenario = Awaited<ReturnType<typeof createBroadcastScenario>>;

/** The same scenario after the first heartbeat. */
export async function createLiveScenario(storeOverrides: Partial<Store> = {}): Promise<BroadcastScenario> {
  const scenario = await createBroadcastScenario(storeOverrides);
  await scenario.sendHeartbeat();
  return scenario;
}
