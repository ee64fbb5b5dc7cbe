import { MAX_FEATURED_PRODUCTS, SIMULCAST_CHANNEL_KINDS, type BroadcastActions } from '@dangol/domain';
import { z } from 'zod';
import { documentIdSchema } from '../core/parseInput';
import type { SellerActionTable } from '../core/sellerAction';
import { mediaUrlSchema } from '../media/mediaUrls';
import { deleteBroadcast } from './deleteBroadcast';
import { endBroadcast } from './endBroadcast';
import { addFeaturedProduct, pinProduct } from './featureProducts';
import { getEncoderSettings } from './getEncoderSettings';
import { replaceStreamKey } from './replaceStreamKeys';
import { retryReplay } from './replayStatus';
import { saveBroadcast } from './saveBroadcast';

const broadcastIdSchema = z.strictObject({ broadcastId: documentIdSchema });

export const broadcastActions: SellerActionTable<BroadcastActions> = {
  saveBroadcast: {
    requiredRole: 'staff',
    schema: z.strictObject({
      broadcastId: documentIdSchema.nullable(),
      title: z.string(),
      scheduledAt: z.int(),
      coverUrl: mediaUrlSchema.nullable(),
      featuredProductIds: z.array(documentIdSchema).max(MAX_FEATURED_PRODUCTS),
      videoChannelKinds: z.array(z.enum(SIMULCAST_CHANNEL_KINDS)).max(SIMULCAST_CHANNEL_KINDS.length),
    }),
    run: saveBroadcast,
  },
  deleteBroadcast: { requiredRole: 'staff', schema: broadcastIdSchema, run: deleteBroadcast },
  getEncoderSettings: { requiredRole: 'staff', schema: broadcastIdSchema, run: getEncoderSettings },
  replaceStreamKey: { requiredRole: 'staff', schema: broadcastIdSchema, run: replaceStreamKey },
  pinProduct: {
    requiredRole: 'staff',
    schema: broadcastIdSchema.extend({ productId: documentIdSchema.nullable() }),
    run: pinProduct,
  },
  addFeaturedProduct: {
    requiredRole: 'staff',
    schema: broadcastIdSchema.extend({ productId: documentIdSchema }),
    run: addFeaturedProduct,
  },
  endBroadcast: { requiredRole: 'staff', schema: broadcastIdSchema, run: endBroadcast },
  retryReplay: { requiredRole: 'staff', schema: broadcastIdSchema, run: retryReplay },
};
