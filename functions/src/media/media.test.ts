import { MAX_IMAGE_SIZE_BYTES, type SellerMediaKind } from '@dangol/domain';
import { describe, expect, it } from 'vitest';
import { insertBroadcast } from '../../../dev/fixtures/broadcastFixtures';
import { uploadFixtureMedia } from '../../../dev/fixtures/mediaFixtures';
import { insertStore } from '../../../dev/fixtures/storeFixtures';
import { createTestServer } from '../../test/createTestServer';

async function setUpStore() {
  const server = await createTestServer();
  return { server, context: server.context, ...(await insertStore(server.context)) };
}

describe('createMediaUpload', () => {
  const image = { kind: 'product_image', contentType: 'image/jpeg', sizeBytes: 5 } as const;

  it("returns an upload under the caller's store that is then served at its URL", async () => {
    const { server, store, staff } = await setUpStore();

    const { uploadUrl, headers, url } = await server.callAction(staff, 'createMediaUpload', image);
    await fetch(uploadUrl, { method: 'PUT', headers, body: 'photo' });

    expect(url).toContain(`/stores/${store.id}/product_image/`);
    expect(await (await fetch(url)).text()).toBe('photo');
  });

  it.each([
    [{ sizeBytes: MAX_IMAGE_SIZE_BYTES + 1 }, 'media_too_large'],
    [{ contentType: 'image/svg+xml' }, 'media_type_unsupported'],
    [{ contentType: 'video/mp4' }, 'media_type_unsupported'],
    [{ kind: 'replay' as SellerMediaKind, contentType: 'video/mp4' }, 'invalid_request'],
  ])('refuses %o with %s', async (change, code) => {
    const { server, staff } = await setUpStore();

    await expect(
      server.callAction(staff, 'createMediaUpload', { ...image, ...change }),
    ).rejects.toMatchObject({ code });
  });
});

describe('removeMedia', () => {
  it('removes an object that nothing refers to', async () => {
    const { server, context, store, staff } = await setUpStore();
    const url = await uploadFixtureMedia(context, store.id);

    await server.callAction(staff, 'removeMedia', { url });
    await server.deliverOutbox();

    expect(await context.mediaStore.hasObject(store.id, url)).toBe(false);
  });

  it.each(['cover_url', 'vod_url'])("keeps a broadcast's %s", async (fieldName) => {
    const { server, context, store, staff } = await setUpStore();
    const url = await uploadFixtureMedia(context, store.id);
    await insertBroadcast(context, store.id, { [fieldName]: url });

    await server.callAction(staff, 'removeMedia', { url });
    await server.deliverOutbox();

    expect(await context.mediaStore.hasObject(store.id, url)).toBe(true);
  });

  it("refuses another store's object", async () => {
    const { server, context, staff } = await setUpStore();
    const url = await uploadFixtureMedia(context, 'otherStore');

    await expect(server.callAction(staff, 'removeMedia', { url })).rejects.toMatchObject({
      code: 'media_url_invalid',
    });
  });
});
