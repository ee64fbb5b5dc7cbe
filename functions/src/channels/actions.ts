import { CONNECTABLE_CHANNEL_KINDS, SOCIAL_CHAT_KINDS, type ChannelActions } from '@dangol/domain';
import { z } from 'zod';
import { documentIdSchema, emptyInputSchema } from '../core/parseInput';
import type { SellerActionTable } from '../core/sellerAction';
import { chooseChannelAccount } from './chooseChannelAccount';
import { completeChannelConnection } from './completeChannelConnection';
import { connectMessenger } from './connectMessenger';
import { disconnectChannel } from './disconnectChannel';
import { connectInstagram, getInstagramDestinationStatus, saveInstagramDestination } from './instagram';
import { startChannelConnection } from './startChannelConnection';

// The domain's parsers apply the exact limits. This one only bounds their input.
const fieldTextSchema = z.string().max(2000);

export const channelActions: SellerActionTable<ChannelActions> = {
  listConfiguredPlatforms: {
    requiredRole: 'staff',
    schema: emptyInputSchema,
    run: async (context) => ({ kinds: SOCIAL_CHAT_KINDS.filter((kind) => context.socialPlatforms[kind]) }),
  },
  startChannelConnection: {
    requiredRole: 'owner',
    schema: z.strictObject({ kind: z.enum(SOCIAL_CHAT_KINDS) }),
    run: startChannelConnection,
  },
  completeChannelConnection: {
    requiredRole: 'owner',
    schema: z.strictObject({ connectionCode: documentIdSchema }),
    run: completeChannelConnection,
  },
  chooseChannelAccount: {
    requiredRole: 'owner',
    schema: z.strictObject({ connectionCode: documentIdSchema, accountId: fieldTextSchema }),
    run: chooseChannelAccount,
  },
  connectInstagram: {
    requiredRole: 'owner',
    schema: z.strictObject({ username: fieldTextSchema }),
    run: connectInstagram,
  },
  connectMessenger: {
    requiredRole: 'owner',
    schema: z.strictObject({ senderId: fieldTextSchema, receivingNumber: fieldTextSchema }),
    run: connectMessenger,
  },
  disconnectChannel: {
    requiredRole: 'owner',
    schema: z.strictObject({ kind: z.enum(CONNECTABLE_CHANNEL_KINDS) }),
    run: disconnectChannel,
  },
  saveInstagramDestination: {
    requiredRole: 'staff',
    schema: z.strictObject({
      broadcastId: documentIdSchema,
      streamUrl: fieldTextSchema,
      streamKey: fieldTextSchema,
    }),
    run: saveInstagramDestination,
  },
  getInstagramDestinationStatus: {
    requiredRole: 'staff',
    schema: z.strictObject({ broadcastId: documentIdSchema }),
    run: getInstagramDestinationStatus,
  },
};
