import { randomUUID } from 'node:crypto';

import type { MediaUpload } from '@dangol/domain';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import type { MediaStore } from '../../functions/src/adapters/media/mediaStore';
import { createS3MediaStore } from '../../functions/src/adapters/media/s3MediaStore';
import { startS3Server, type S3Server } from './support/startS3Server';

const CONTENT = 'image content';

let s3Server: S3Server;
let mediaStore: MediaStore;

beforeAll(async () => {
  s3Server = await startS3Server();
  mediaStore = createS3MediaStore(s3Server.settings);
});

afterAll(() => s3Server.stop());

function createUpload(storeId: string): Promise<MediaUpload> {
  const media = { contentType: 'image/png', sizeBytes: CONTENT.length };
  return mediaStore.createUpload(storeId, { kind: 'product_image', ...media });
}

function sendUpload({ uploadUrl, headers }: MediaUpload, body = CONTENT): Promise<Response> {
  return fetch(uploadUrl, { method: 'PUT', headers, body });
}

async function uploadObject(storeId: string): Promise<string> {
  const upload = await createUpload(storeId);
  expect((await sendUpload(upload)).status).toBe(200);
  return upload.url;
}

describe('the S3 media store against SeaweedFS', () => {
  it('serves an uploaded object at its URL', async () => {
    const response = await fetch(await uploadObject('store-a'));

    expect(response.headers.get('content-type')).toBe('image/png');
    expect(await response.text()).toBe(CONTENT);
  });

  it('refuses a body of another size', async () => {
    const response = await sendUpload(await createUpload('store-a'), `${CONTENT} and more`);

    expect(response.status).toBe(403);
  });

  it('refuses another content type', async () => {
    const upload = await createUpload('store-a');

    const response = await sendUpload({ ...upload, headers: { 'content-type': 'text/html' } });

    expect(response.status).toBe(403);
  });

  it("refuses the signature under another store's prefix", async () => {
    const upload = await createUpload('store-a');
    const uploadUrl = upload.uploadUrl.replace('store-a', 'store-b');

    expect((await sendUpload({ ...upload, uploadUrl })).status).toBe(403);
  });

  it('finds an object only after its upload', async () => {
    const upload = await createUpload('store-a');
    expect(await mediaStore.hasObject('store-a', upload.url)).toBe(false);

    await sendUpload(upload);

    expect(await mediaStore.hasObject('store-a', upload.url)).toBe(true);
  });

  it('removes an object, also when asked twice', async () => {
    const url = await uploadObject('store-a');

    await mediaStore.remove('store-a', url);
    await mediaStore.remove('store-a', url);

    expect((await fetch(url)).status).toBe(404);
  });

  it("removes several pages of a store's objects and keeps a store whose id extends it", async () => {
    const storeId = randomUUID();
    const urls = await Promise.all(Array.from({ length: 120 }, () => uploadObject(storeId)));
    const otherUrl = await uploadObject(`${storeId}2`);

    await mediaStore.removeAll(storeId);

    const existenceFlags = await Promise.all(urls.map((url) => mediaStore.hasObject(storeId, url)));
    expect(existenceFlags).not.toContain(true);
    expect((await fetch(otherUrl)).status).toBe(200);
  });
});
