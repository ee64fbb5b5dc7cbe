import {
  isValidInvitePoints,
  MAX_CLIP_PRODUCTS,
  validateClipTitle,
  type MarketingActions,
} from '@dangol/domain';
import { z } from 'zod';
import { documentIdSchema } from '../core/parseInput';
import type { SellerActionTable } from '../core/sellerAction';
import { mediaUrlSchema } from '../media/mediaUrls';
import { deleteClip } from './deleteClip';
import { saveClip } from './saveClip';
import { updateInvitePoints } from './updateInvitePoints';

export const marketingActions: SellerActionTable<MarketingActions> = {
  saveClip: {
    requiredRole: 'staff',
    schema: z.object({
      clipId: documentIdSchema.nullable(),
      title: z
        .string()
        .trim()
        .refine((title) => validateClipTitle(title) === null),
      videoUrl: mediaUrlSchema,
      thumbUrl: mediaUrlSchema.nullable(),
      productIds: z.array(documentIdSchema).max(MAX_CLIP_PRODUCTS),
    }),
    run: saveClip,
  },
  deleteClip: { requiredRole: 'staff', schema: z.object({ clipId: documentIdSchema }), run: deleteClip },
  updateInvitePoints: {
    requiredRole: 'owner',
    schema: z.object({ isEnabled: z.boolean(), amount: z.number().refine(isValidInvitePoints) }),
    run: updateInvitePoints,
  },
};
