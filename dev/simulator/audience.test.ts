import type { CollectionName } from '@dangol/domain';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { findDocument, listDocuments, queryStoreDocuments } from '../../functions/src/core/documents';
import { startBackend, type Backend } from '../backend/startBackend';
import { seedShop, type SeededShop } from '../seed/seedShop';
import { createAudience, type Audience } from './audience';
import { createStreamTestSender, type StreamTestSender } from './streamTestSender';

const POLL_OPTIONS = { timeout: 30_000, interval: 200 };

let backend: Backend;
let shop: SeededShop;
let sender: StreamTestSender;
let audience: Audience;

beforeAll(async () => {
  backend = await startBackend();
  shop = await seedShop(backend);
  sender = createStreamTestSender(backend);
  await sender.startEncoder(shop.broadcasts.next);
  audience = createAudience(backend, shop.store, shop.broadcasts.next.id);
});

afterAll(async () => {
  await sender.stop();
  await backend.stop();
});

function listBroadcastDocuments<Name extends CollectionName>(collectionName: Name) {
  return listDocuments(
    queryStoreDocuments(backend.context, collectionName, shop.store.id).where(
      'broadcast_id',
      '==',
      audience.broadcastId,
    ),
  );
}

it('joins as viewers that the console counts', async () => {
  await audience.updateViewers(6);

  await expect
    .poll(() => findDocument(backend.context, 'broadcast_statuses', audience.broadcastId), POLL_OPTIONS)
    .toMatchObject({ viewer_count: 6 });
});

it('places an order in the broadcast', async () => {
  await audience.placeOrder();

  expect(await listBroadcastDocuments('orders')).toHaveLength(1);
});

it('posts a message that reaches the unified chat', async () => {
  await audience.postChatMessage();

  await expect.poll(() => listBroadcastDocuments('chat_messages'), POLL_OPTIONS).toHaveLength(1);
});

it('texts the nickname and gets a purchase link', async () => {
  await audience.sendNicknameText();

  await expect.poll(() => backend.fakes.gateway.purchaseLinks, POLL_OPTIONS).toHaveLength(1);
});
