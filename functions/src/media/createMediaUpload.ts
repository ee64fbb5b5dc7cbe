import { validateMedia, type MediaDescriptor, type MediaUpload } from '@dangol/domain';
import { RequestError } from '../core/requestError';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';

export async function createMediaUpload(
  context: ServerContext,
  caller: StaffCaller,
  media: MediaDescriptor,
): Promise<MediaUpload> {
  const errorCode = validateMedia(media);
  if (errorCode) {
    throw new RequestError(
      errorCode,
      `Upload refused: kind=${media.kind}, contentType=${media.contentType}, sizeBytes=${media.sizeBytes}`,
    );
  }
  return context.mediaStore.createUpload(caller.storeId, media);
}
