import { SELLER_MEDIA_KINDS, type MediaActions } from '@dangol/domain';
import { z } from 'zod';
import type { SellerActionTable } from '../core/sellerAction';
import { createMediaUpload } from './createMediaUpload';
import { mediaUrlSchema } from './mediaUrls';
import { removeMedia } from './removeMedia';

export const mediaActions: SellerActionTable<MediaActions> = {
  createMediaUpload: {
    requiredRole: 'staff',
    schema: z.object({
      kind: z.enum(SELLER_MEDIA_KINDS),
      contentType: z.string().max(100),
      sizeBytes: z.int().positive(),
    }),
    run: createMediaUpload,
  },
  removeMedia: { requiredRole: 'staff', schema: z.object({ url: mediaUrlSchema }), run: removeMedia },
};
