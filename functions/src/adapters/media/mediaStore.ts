import type { MediaDescriptor, MediaUpload } from '@dangol/domain';

export interface MediaStore {
  /** Presigns one PUT under the store's prefix, bound to the content type and the exact size. */
  createUpload(storeId: string, media: MediaDescriptor): Promise<MediaUpload>;
  /** Whether `url` names an object under the store's own prefix. Makes no request. */
  isStoreUrl(storeId: string, url: string): boolean;
  /** Whether an object of the store has been uploaded at `url`. */
  hasObject(storeId: string, url: string): Promise<boolean>;
  /** Idempotent. Throws when `url` is not under the store's prefix. */
  remove(storeId: string, url: string): Promise<void>;
  removeAll(storeId: string): Promise<void>;
  getPlaybackUrl(objectKey: string): string;
}
