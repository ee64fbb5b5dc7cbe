import type { ChatActions, EmptyObject } from '@dangol/domain';
import { getCollection, getStoreDocument } from '../core/documents';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';

/** Hides the message in the console and the web store. It stays visible on its social platform. */
export async function setChatMessageHidden(
  context: ServerContext,
  caller: StaffCaller,
  { messageId, isHidden }: ChatActions['setChatMessageHidden']['input'],
): Promise<EmptyObject> {
  const message = await getStoreDocument(context, 'chat_messages', caller.storeId, messageId);
  await getCollection(context, 'chat_messages').doc(message.id).update({ hidden: isHidden });
  return {};
}
