import type { SellerMediaKind } from '@dangol/domain';
import { AppError } from '../lib/appError';
import type { DeviceServices, LocalFile, UploadOptions } from './device/deviceServices';
import type { SellerClient } from './sellerClient';

export interface MediaStore {
  /** Resolves with the object's URL, which is also its id. */
  upload: (file: LocalFile, kind: SellerMediaKind, options?: UploadOptions) => Promise<string>;
  /** The server keeps an object that a document still refers to. */
  remove: (url: string) => Promise<void>;
  getPlaybackUrl: (id: string) => string;
}

/** Uploads straight to object storage through URLs that the server presigns. */
export function createMediaStore(
  sellerClient: SellerClient,
  storeId: string,
  putFile: DeviceServices['putFile'],
): MediaStore {
  return {
    async upload(file, kind, options = {}) {
      const { contentType, sizeBytes } = file;
      const upload = await sellerClient.call('createMediaUpload', storeId, { kind, contentType, sizeBytes });
      const status = await putFile(file, upload.uploadUrl, upload.headers, options).catch(
        (error: unknown) => {
          throw new AppError('upload_failed', `Media upload interrupted: kind=${kind}`, { cause: error });
        },
      );
      if (status < 200 || status >= 300) {
        throw new AppError('upload_failed', `Media upload refused: kind=${kind}, status=${status}`);
      }
      return upload.url;
    },
    async remove(url) {
      await sellerClient.call('removeMedia', storeId, { url });
    },
    getPlaybackUrl: (id) => id,
  };
}
