import { MAX_FEATURED_PRODUCTS } from '@dangol/domain';
import { describe, expect, it } from 'vitest';
import { insertBroadcast } from '../../../dev/fixtures/broadcastFixtures';
import { insertProduct } from '../../../dev/fixtures/productFixtures';
import { createLiveScenario } from '../../test/createBroadcastScenario';

describe('featured products', () => {
  it('appends a pinned product that was not featured', async () => {
    const { callAction, context, store, staff, broadcastId, getBroadcast } = await createLiveScenario();
    const featured = await insertProduct(context, store.id);
    const pinned = await insertProduct(context, store.id);
    await callAction(staff, 'addFeaturedProduct', { broadcastId, productId: featured.id });

    await callAction(staff, 'pinProduct', { broadcastId, productId: pinned.id });

    expect(await getBroadcast()).toMatchObject({
      pinned_product_id: pinned.id,
      featured_product_ids: [featured.id, pinned.id],
    });
  });

  it('keeps an unpinned product featured', async () => {
    const { callAction, context, store, staff, broadcastId, getBroadcast } = await createLiveScenario();
    const { id: productId } = await insertProduct(context, store.id);
    await callAction(staff, 'pinProduct', { broadcastId, productId });

    await callAction(staff, 'pinProduct', { broadcastId, productId: null });

    expect(await getBroadcast()).toMatchObject({
      pinned_product_id: null,
      featured_product_ids: [productId],
    });
  });

  it('features a product once when it is added twice', async () => {
    const { callAction, context, store, staff, broadcastId, getBroadcast } = await createLiveScenario();
    const { id: productId } = await insertProduct(context, store.id);

    await callAction(staff, 'addFeaturedProduct', { broadcastId, productId });
    await callAction(staff, 'addFeaturedProduct', { broadcastId, productId });

    expect((await getBroadcast()).featured_product_ids).toEqual([productId]);
  });

  it('refuses to pin a hidden product', async () => {
    const { callAction, context, store, staff, broadcastId } = await createLiveScenario();
    const { id: productId } = await insertProduct(context, store.id, { status: 'hidden' });

    await expect(callAction(staff, 'pinProduct', { broadcastId, productId })).rejects.toMatchObject({
      code: 'product_unavailable',
    });
  });

  it("refuses to pin another store's product", async () => {
    const { callAction, context, staff, broadcastId } = await createLiveScenario();
    const { id: productId } = await insertProduct(context, 'other-store');

    await expect(callAction(staff, 'pinProduct', { broadcastId, productId })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('refuses to pin after the end', async () => {
    const { callAction, context, store, staff, broadcastId, endBroadcast } = await createLiveScenario();
    const { id: productId } = await insertProduct(context, store.id);
    await endBroadcast();

    await expect(callAction(staff, 'pinProduct', { broadcastId, productId })).rejects.toMatchObject({
      code: 'broadcast_already_ended',
    });
  });

  it('refuses a product beyond the limit', async () => {
    const { callAction, context, store, staff } = await createLiveScenario();
    const { id: productId } = await insertProduct(context, store.id);
    const { id: broadcastId } = await insertBroadcast(context, store.id, {
      featured_product_ids: Array.from({ length: MAX_FEATURED_PRODUCTS }, (_, index) => `product${index}`),
    });

    await expect(callAction(staff, 'addFeaturedProduct', { broadcastId, productId })).rejects.toMatchObject({
      code: 'featured_product_limit',
    });
  });
});
