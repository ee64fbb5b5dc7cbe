import { MAX_REPLY_TEMPLATES, type ChatActions } from '@dangol/domain';
import { z } from 'zod';
import { documentIdSchema } from '../core/parseInput';
import type { SellerActionTable } from '../core/sellerAction';
import { retryChatReply } from './retryChatReply';
import { saveReplyTemplates } from './saveReplyTemplates';
import { sendChatReply } from './sendChatReply';
import { setChatMessageHidden } from './setChatMessageHidden';
import { setViewerMuted } from './setViewerMuted';

export const chatActions: SellerActionTable<ChatActions> = {
  sendChatReply: {
    requiredRole: 'staff',
    schema: z.strictObject({
      broadcastId: documentIdSchema,
      replyId: documentIdSchema.max(100),
      body: z.string(),
      replyToMessageId: documentIdSchema.nullable(),
      expiresAtMs: z.number(),
    }),
    run: sendChatReply,
  },
  retryChatReply: {
    requiredRole: 'staff',
    schema: z.strictObject({ messageId: documentIdSchema }),
    run: retryChatReply,
  },
  setChatMessageHidden: {
    requiredRole: 'staff',
    schema: z.strictObject({ messageId: documentIdSchema, isHidden: z.boolean() }),
    run: setChatMessageHidden,
  },
  setViewerMuted: {
    requiredRole: 'staff',
    schema: z.strictObject({ memberId: documentIdSchema, isMuted: z.boolean() }),
    run: setViewerMuted,
  },
  saveReplyTemplates: {
    requiredRole: 'staff',
    schema: z.strictObject({ templates: z.array(z.string()).max(MAX_REPLY_TEMPLATES) }),
    run: saveReplyTemplates,
  },
};
