import { getChatMuteId, type ChatActions, type EmptyObject } from '@dangol/domain';
import { getCollection, getStoreDocument } from '../core/documents';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';

export async function setViewerMuted(
  context: ServerContext,
  caller: StaffCaller,
  { memberId, isMuted }: ChatActions['setViewerMuted']['input'],
): Promise<EmptyObject> {
  const member = await getStoreDocument(context, 'members', caller.storeId, memberId);
  const muteId = getChatMuteId(caller.storeId, member.id);
  const reference = getCollection(context, 'chat_mutes').doc(muteId);
  if (!isMuted) {
    await reference.delete();
    return {};
  }
  await reference.set({
    id: muteId,
    store_id: caller.storeId,
    member_id: member.id,
    member_name: member.name,
    created_at: context.clock.getNowMs(),
  });
  return {};
}
