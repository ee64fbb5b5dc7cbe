import { describe, expect, it } from 'vitest';
import { uploadFixtureMedia } from '../../../dev/fixtures/mediaFixtures';
import { insertProduct } from '../../../dev/fixtures/productFixtures';
import { insertStore } from '../../../dev/fixtures/storeFixtures';
import { createTestServer } from '../../test/createTestServer';
import { findDocument, getCollection, getStore } from '../core/documents';

async function setUpClip() {
  const server = await createTestServer();
  const { context } = server;
  const { store, owner, staff } = await insertStore(context);
  const product = await insertProduct(context, store.id);
  const input = {
    title: 'Three ways to wear it',
    videoUrl: await uploadFixtureMedia(context, store.id, 'clip'),
    thumbUrl: await uploadFixtureMedia(context, store.id, 'cover'),
    productIds: [product.id],
  };
  const { clipId } = await server.callAction(staff, 'saveClip', { ...input, clipId: null });
  return { server, context, store, owner, staff, product, clip: { ...input, clipId } };
}

describe('clips', () => {
  it('keeps the view count through an edit', async () => {
    const { server, context, staff, clip } = await setUpClip();
    await getCollection(context, 'short_clips').doc(clip.clipId).update({ views: 42 });

    await server.callAction(staff, 'saveClip', { ...clip, title: 'New title' });

    expect(await findDocument(context, 'short_clips', clip.clipId)).toMatchObject({
      title: 'New title',
      views: 42,
    });
  });

  it('updates the created clip when its form is edited and saved again', async () => {
    const { server, context, staff, clip } = await setUpClip();
    const { clipId } = await server.callAction(staff, 'saveClip', { ...clip, clipId: null }, 'same-form');

    await server.callAction(staff, 'saveClip', { ...clip, clipId: null, title: 'New title' }, 'same-form');

    expect(await findDocument(context, 'short_clips', clipId)).toMatchObject({ title: 'New title' });
  });

  it("does not link another store's product", async () => {
    const { server, context, staff, product, clip } = await setUpClip();
    const otherProduct = await insertProduct(context, 'otherStore');

    await server.callAction(staff, 'saveClip', { ...clip, productIds: [otherProduct.id, product.id] });

    expect(await findDocument(context, 'short_clips', clip.clipId)).toMatchObject({
      product_ids: [product.id],
    });
  });

  it("refuses a video outside the store's prefix", async () => {
    const { server, staff, clip } = await setUpClip();

    await expect(
      server.callAction(staff, 'saveClip', { ...clip, videoUrl: 'https://other.example/a.mp4' }),
    ).rejects.toMatchObject({ code: 'media_url_invalid' });
  });

  it('removes a replaced video and keeps the cover', async () => {
    const { server, context, store, staff, clip } = await setUpClip();
    const videoUrl = await uploadFixtureMedia(context, store.id, 'clip');

    await server.callAction(staff, 'saveClip', { ...clip, videoUrl });
    await server.deliverOutbox();

    expect(await context.mediaStore.hasObject(store.id, clip.videoUrl)).toBe(false);
    expect(await context.mediaStore.hasObject(store.id, clip.thumbUrl)).toBe(true);
  });

  it('removes the video and the cover with the clip', async () => {
    const { server, store, staff, clip } = await setUpClip();

    await server.callAction(staff, 'deleteClip', { clipId: clip.clipId });
    await server.deliverOutbox();

    expect(await server.fakes.media.listObjectKeys(`stores/${store.id}/`)).toEqual([]);
  });

  it('unlinks a deleted product', async () => {
    const { server, context, staff, product, clip } = await setUpClip();

    await server.callAction(staff, 'deleteProduct', { productId: product.id });

    expect(await findDocument(context, 'short_clips', clip.clipId)).toMatchObject({ product_ids: [] });
  });
});

describe('updateInvitePoints', () => {
  it("saves the owner's settings", async () => {
    const server = await createTestServer();
    const { store, owner } = await insertStore(server.context);

    await server.callAction(owner, 'updateInvitePoints', { isEnabled: false, amount: 2000 });

    expect(await getStore(server.context, store.id)).toMatchObject({
      invite_points_enabled: false,
      invite_points_amount: 2000,
    });
  });

  it('refuses staff', async () => {
    const server = await createTestServer();
    const { staff } = await insertStore(server.context);

    await expect(
      server.callAction(staff, 'updateInvitePoints', { isEnabled: true, amount: 2000 }),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });
});
