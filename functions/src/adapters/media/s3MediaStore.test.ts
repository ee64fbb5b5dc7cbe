import { describe, expect, it } from 'vitest';

import { createS3MediaStore } from './s3MediaStore';

// These tests make no request. ingest/test/s3MediaStore.test.ts runs against a real S3 server.
const mediaStore = createS3MediaStore({
  endpoint: 'https://s3.example',
  bucket: 'dangol',
  region: 'auto',
  accessKeyId: 'access-key',
  secretAccessKey: 'secret-key',
  publicBaseUrl: 'https://media.example/',
});

describe('S3 media store URLs', () => {
  it('recognizes the URL of its own upload', async () => {
    const media = { kind: 'logo', contentType: 'image/png', sizeBytes: 1 } as const;

    const { url } = await mediaStore.createUpload('store1', media);

    expect(mediaStore.isStoreUrl('store1', url)).toBe(true);
  });

  it.each([
    'https://media.example/stores/store12/logo/a.png',
    'https://media.example/stores/store1/../store2/logo/a.png',
    'https://media.example/stores/store1/%2e%2e/a.png',
    'https://media.example/stores/store1/logo/a.png?acl',
    'https://other.example/stores/store1/logo/a.png',
  ])('places %s outside the prefix of store1', (url) => {
    expect(mediaStore.isStoreUrl('store1', url)).toBe(false);
  });

  it("refuses to remove another store's object", async () => {
    await expect(
      mediaStore.remove('store1', 'https://media.example/stores/store2/logo/a.png'),
    ).rejects.toThrow("outside the store's prefix");
  });
});
