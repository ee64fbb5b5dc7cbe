import { containsNickname, getChannelId, parseReceivingNumber } from '@dangol/domain';
import { z } from 'zod';
import { getMessengerClaimId } from '../channels/connectMessenger';
import { findDocument } from '../core/documents';
import { normalizePhoneNumber } from '../core/phoneNumber';
import type { ServerContext } from '../core/serverContext';
import type { SignedWebhook } from '../webhooks/signedWebhook';
import { requestPurchaseLink } from './requestPurchaseLink';

const inboundTextSchema = z.object({
  eventId: z.string().min(1).max(200),
  receivingNumber: z.string().max(40),
  fromNumber: z.string().max(40),
  text: z.string().max(4000),
});

type InboundText = z.infer<typeof inboundTextSchema>;

/** Every outcome is final, so each is a 200 response that the gateway does not retry. */
type InboundTextOutcome =
  'accepted' | 'ignored' | 'unknown_number' | 'not_live' | 'no_nickname' | 'invalid_sender';

async function findReceivingStoreId(context: ServerContext, numberText: string): Promise<string | null> {
  const receivingNumber = parseReceivingNumber(numberText);
  if (receivingNumber === null) return null;
  const claim = await findDocument(context, 'messenger_claims', getMessengerClaimId(receivingNumber));
  return claim?.store_id ?? null;
}

async function handleInboundText(context: ServerContext, event: InboundText): Promise<InboundTextOutcome> {
  const storeId = await findReceivingStoreId(context, event.receivingNumber);
  if (storeId === null) return 'unknown_number';
  const [store, channel] = await Promise.all([
    findDocument(context, 'stores', storeId),
    findDocument(context, 'channels', getChannelId(storeId, 'messenger')),
  ]);
  if (!store || !channel?.external_id) return 'unknown_number';
  if (store.live_broadcast_id === null) return 'not_live';
  if (!containsNickname(event.text, store.sender_nickname)) return 'no_nickname';
  const phoneNumber = normalizePhoneNumber(event.fromNumber);
  if (phoneNumber === null) return 'invalid_sender';

  const result = await requestPurchaseLink(context, {
    eventId: event.eventId,
    storeId,
    broadcastId: store.live_broadcast_id,
    senderId: channel.external_id,
    phoneNumber,
    textBody: event.text,
  });
  return result === 'ignored' ? 'ignored' : 'accepted';
}

export const inboundTextWebhook: SignedWebhook<InboundText> = {
  schema: inboundTextSchema,
  handle: async (context, event) => ({ outcome: await handleInboundText(context, event) }),
};
