import {
  createStoreChannel,
  getChannelId,
  HOUR_MS,
  type Channel,
  type SellerActionInput,
} from '@dangol/domain';
import { describe, expect, it } from 'vitest';
import { insertBroadcast } from '../../../dev/fixtures/broadcastFixtures';
import { uploadFixtureMedia } from '../../../dev/fixtures/mediaFixtures';
import { insertProduct } from '../../../dev/fixtures/productFixtures';
import { insertStore } from '../../../dev/fixtures/storeFixtures';
import {
  createBroadcastScenario,
  createLiveScenario,
  type BroadcastScenario,
} from '../../test/createBroadcastScenario';
import { findDocument, getCollection } from '../core/documents';

function saveBroadcast(
  scenario: BroadcastScenario,
  overrides: Partial<SellerActionInput<'saveBroadcast'>> = {},
  requestId?: string,
): Promise<{ broadcastId: string }> {
  const input = {
    broadcastId: null,
    title: ' Knit night ',
    scheduledAt: scenario.clock.getNowMs() + HOUR_MS,
    coverUrl: null,
    featuredProductIds: [],
    videoChannelKinds: [],
    ...overrides,
  };
  return scenario.callAction(scenario.staff, 'saveBroadcast', input, requestId);
}

async function insertYouTubeChannel(
  { context, store }: BroadcastScenario,
  status: Channel['status'],
): Promise<string> {
  const id = getChannelId(store.id, 'video_a');
  await getCollection(context, 'channels')
    .doc(id)
    .set({ ...createStoreChannel(store.id, 0), id, kind: 'video_a', status });
  return id;
}

describe('saveBroadcast', () => {
  it('creates a scheduled broadcast with its products in the given order', async () => {
    const scenario = await createBroadcastScenario();
    const first = await insertProduct(scenario.context, scenario.store.id);
    const second = await insertProduct(scenario.context, scenario.store.id);

    const { broadcastId } = await saveBroadcast(scenario, {
      featuredProductIds: [second.id, first.id, second.id],
    });

    expect(await scenario.getBroadcast(broadcastId)).toMatchObject({
      state: 'scheduled',
      title: 'Knit night',
      featured_product_ids: [second.id, first.id],
    });
  });

  it('targets the store as well as the chosen channels', async () => {
    const scenario = await createBroadcastScenario();
    const channelId = await insertYouTubeChannel(scenario, 'connected');

    const { broadcastId } = await saveBroadcast(scenario, { videoChannelKinds: ['video_a'] });

    expect((await scenario.getBroadcast(broadcastId)).target_channel_ids).toEqual([
      getChannelId(scenario.store.id, 'store'),
      channelId,
    ]);
  });

  it('keeps the first broadcast and its key when a create is repeated', async () => {
    const scenario = await createBroadcastScenario();
    const created = await scenario.getBroadcast(
      (await saveBroadcast(scenario, {}, 'same-request')).broadcastId,
    );

    const { broadcastId } = await saveBroadcast(scenario, {}, 'same-request');

    expect(await scenario.getBroadcast(broadcastId)).toEqual(created);
  });

  it('updates the created broadcast when its form is edited and saved again', async () => {
    const scenario = await createBroadcastScenario();
    const { broadcastId } = await saveBroadcast(scenario, {}, 'same-form');

    await saveBroadcast(scenario, { title: 'Winter sale' }, 'same-form');

    expect((await scenario.getBroadcast(broadcastId)).title).toBe('Winter sale');
  });

  it('refuses a disconnected channel', async () => {
    const scenario = await createBroadcastScenario();
    await insertYouTubeChannel(scenario, 'disconnected');

    await expect(saveBroadcast(scenario, { videoChannelKinds: ['video_a'] })).rejects.toMatchObject({
      code: 'broadcast_channel_unavailable',
    });
  });

  it("refuses another store's product", async () => {
    const scenario = await createBroadcastScenario();
    const product = await insertProduct(scenario.context, 'other-store');

    await expect(saveBroadcast(scenario, { featuredProductIds: [product.id] })).rejects.toMatchObject({
      code: 'featured_product_missing',
    });
  });

  it("refuses another store's cover", async () => {
    const scenario = await createBroadcastScenario();
    const coverUrl = await uploadFixtureMedia(scenario.context, 'other-store', 'cover');

    await expect(saveBroadcast(scenario, { coverUrl })).rejects.toMatchObject({ code: 'media_url_invalid' });
  });

  it('refuses a time in the past', async () => {
    const scenario = await createBroadcastScenario();

    await expect(
      saveBroadcast(scenario, { scheduledAt: scenario.clock.getNowMs() - HOUR_MS }),
    ).rejects.toMatchObject({
      code: 'broadcast_time_invalid',
    });
  });

  it("refuses to edit another store's broadcast", async () => {
    const scenario = await createBroadcastScenario();
    const broadcast = await insertBroadcast(scenario.context, 'other-store');

    await expect(saveBroadcast(scenario, { broadcastId: broadcast.id })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('refuses to edit a live broadcast', async () => {
    const scenario = await createLiveScenario();

    await expect(saveBroadcast(scenario, { broadcastId: scenario.broadcastId })).rejects.toMatchObject({
      code: 'broadcast_already_started',
    });
  });

  it('reschedules a failed broadcast, whose key then works again', async () => {
    const scenario = await createBroadcastScenario();
    const broadcast = await insertBroadcast(scenario.context, scenario.store.id, { state: 'failed' });

    await saveBroadcast(scenario, { broadcastId: broadcast.id });

    expect(await scenario.isPublishAuthorized(broadcast)).toBe(true);
  });

  it('removes a replaced cover from the media store', async () => {
    const scenario = await createBroadcastScenario();
    const coverUrl = await uploadFixtureMedia(scenario.context, scenario.store.id, 'cover');
    const { broadcastId } = await saveBroadcast(scenario, { coverUrl });

    await saveBroadcast(scenario, { broadcastId, coverUrl: null });
    await scenario.deliverOutbox();

    expect(await scenario.context.mediaStore.hasObject(scenario.store.id, coverUrl)).toBe(false);
  });
});

describe('deleteBroadcast', () => {
  it('deletes a scheduled broadcast', async () => {
    const { callAction, context, staff, broadcastId } = await createBroadcastScenario();

    await callAction(staff, 'deleteBroadcast', { broadcastId });

    expect(await findDocument(context, 'broadcasts', broadcastId)).toBeNull();
  });

  it('refuses a live broadcast', async () => {
    const { callAction, owner, broadcastId } = await createLiveScenario();

    await expect(callAction(owner, 'deleteBroadcast', { broadcastId })).rejects.toMatchObject({
      code: 'broadcast_already_started',
    });
  });

  it("leaves another store's broadcast alone", async () => {
    const { callAction, context, broadcast } = await createBroadcastScenario();
    const otherStore = await insertStore(context);

    await callAction(otherStore.owner, 'deleteBroadcast', { broadcastId: broadcast.id });

    expect(await findDocument(context, 'broadcasts', broadcast.id)).toEqual(broadcast);
  });
});
