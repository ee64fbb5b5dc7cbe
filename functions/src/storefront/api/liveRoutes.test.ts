import {
  MINUTE_MS,
  SECOND_MS,
  type Broadcast,
  type ChatMessage,
  type Product,
  type Store,
} from '@dangol/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import type { BuyerClient } from '../../../../dev/buyer/createBuyerClient';
import { FIXTURE_PLAYBACK_URL, insertBroadcast } from '../../../../dev/fixtures/broadcastFixtures';
import { insertMember } from '../../../../dev/fixtures/memberFixtures';
import { insertProduct } from '../../../../dev/fixtures/productFixtures';
import { createFixtureId, insertStore, type FixtureUser } from '../../../../dev/fixtures/storeFixtures';
import { createTestBuyer } from '../../../test/createTestBuyer';
import { createTestServer, type TestServer } from '../../../test/createTestServer';
import { appendChatMessages, getChatMessageId } from '../../chat/appendChatMessages';
import { getCollection } from '../../core/documents';
import { LEASE_LIMIT } from './liveRoutes';

let server: TestServer;
let store: Store;
let staff: FixtureUser;
let broadcast: Broadcast;
let buyer: BuyerClient;

beforeEach(async () => {
  server = await createTestServer();
  ({ store, staff } = await insertStore(server.context, { viewer_cap: 1 }));
  broadcast = await insertBroadcast(server.context, store.id, { state: 'live' });
  buyer = createTestBuyer(server, store, await insertMember(server.context, store.id, { name: '김민지' }));
});

async function pinNewProduct(overrides: Partial<Product>) {
  const product = await insertProduct(server.context, store.id, overrides);
  await getCollection(server.context, 'broadcasts')
    .doc(broadcast.id)
    .update({ pinned_product_id: product.id });
}

function sendReply(body: string, replyToMessageId: ChatMessage['id'] | null) {
  return server.callAction(staff, 'sendChatReply', {
    broadcastId: broadcast.id,
    replyId: createFixtureId('reply'),
    body,
    replyToMessageId,
    expiresAtMs: server.clock.getNowMs() + MINUTE_MS,
  });
}

describe('the live snapshot', () => {
  it('shows the pinned product', async () => {
    await pinNewProduct({ name: 'Silk scarf', price_krw: 39_000 });

    const { pinnedProduct } = await buyer.getLiveSnapshot(broadcast.id);

    expect(pinnedProduct).toMatchObject({ name: 'Silk scarf', minPriceKrw: 39_000, isSoldOut: false });
  });

  it.each(['draft', 'hidden'] as const)('omits a pinned product that is %s', async (status) => {
    await pinNewProduct({ status });

    expect((await buyer.getLiveSnapshot(broadcast.id)).pinnedProduct).toBeNull();
  });

  it('holds no playback URL', async () => {
    expect(JSON.stringify(await buyer.getLiveSnapshot(broadcast.id))).not.toContain(FIXTURE_PLAYBACK_URL);
  });

  it("shows store chat under masked names, and replies under the store's name", async () => {
    const { messageId } = await buyer.postChatMessage(broadcast.id, '사이즈 있나요?');
    await sendReply('M 있어요', messageId);

    expect((await buyer.getLiveSnapshot(broadcast.id)).messages).toMatchObject([
      { authorName: '김*지', body: '사이즈 있나요?', isReply: false },
      { authorName: store.name, body: 'M 있어요', isReply: true },
    ]);
  });

  it('omits a hidden message', async () => {
    const { messageId } = await buyer.postChatMessage(broadcast.id, 'spam');
    await server.callAction(staff, 'setChatMessageHidden', { messageId, isHidden: true });

    expect((await buyer.getLiveSnapshot(broadcast.id)).messages).toEqual([]);
  });

  it("omits a social platform's message and the reply to it", async () => {
    const message = {
      broadcastId: broadcast.id,
      source: 'video_a' as const,
      externalId: 'external1',
      authorName: 'Hana',
      body: 'Hello',
      sentAtMs: server.clock.getNowMs(),
    };
    await appendChatMessages(server.context, store.id, [message]);
    await sendReply('Hello, Hana', getChatMessageId(message));

    expect((await buyer.getLiveSnapshot(broadcast.id)).messages).toEqual([]);
  });

  it('shows a change after a second', async () => {
    await buyer.getLiveSnapshot(broadcast.id);
    await pinNewProduct({ name: 'Silk scarf' });

    server.clock.advance(SECOND_MS);

    expect((await buyer.getLiveSnapshot(broadcast.id)).pinnedProduct?.name).toBe('Silk scarf');
  });

  it("reports another store's broadcast as not found, also while it is cached", async () => {
    const { store: otherStore } = await insertStore(server.context);
    await buyer.getLiveSnapshot(broadcast.id);

    await expect(createTestBuyer(server, otherStore).getLiveSnapshot(broadcast.id)).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('viewer leases', () => {
  it('gives an admitted viewer the playback URL', async () => {
    expect(await buyer.acquireLease(broadcast.id)).toMatchObject({ playbackUrl: FIXTURE_PLAYBACK_URL });
  });

  it('tells a viewer above the cap only that the broadcast is full', async () => {
    await buyer.acquireLease(broadcast.id);

    expect(await createTestBuyer(server, store).acquireLease(broadcast.id)).toEqual({ status: 'full' });
  });

  it('admits a viewer after another has left', async () => {
    await buyer.acquireLease(broadcast.id);
    await buyer.releaseLease(broadcast.id);

    expect((await createTestBuyer(server, store).acquireLease(broadcast.id)).status).toBe('admitted');
  });

  it("limits an address's requests per minute", async () => {
    await Promise.all(
      Array.from({ length: LEASE_LIMIT.maxRequests }, () => buyer.acquireLease(broadcast.id)),
    );

    await expect(buyer.acquireLease(broadcast.id)).rejects.toMatchObject({ code: 'rate_limited' });
  });
});

describe('chat', () => {
  it('refuses a signed-out viewer', async () => {
    await expect(createTestBuyer(server, store).postChatMessage(broadcast.id, '저요')).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  it('limits a burst of messages', async () => {
    const burst = Promise.allSettled(
      Array.from({ length: 20 }, () => buyer.postChatMessage(broadcast.id, '저요')),
    );

    expect(await burst).toContainEqual({
      status: 'rejected',
      reason: expect.objectContaining({ code: 'rate_limited' }),
    });
  });
});
