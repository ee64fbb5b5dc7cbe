import type { EmptyObject, SellerActionInput } from '@dangol/domain';
import { replaceScheduledStreamKeys } from '../broadcasts/replaceStreamKeys';
import { findDocument, getCollection } from '../core/documents';
import { RequestError } from '../core/requestError';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';

/** Idempotent. Rules and actions both read the member's document, so deleting it ends their access at once. */
export function removeStaffMember(
  context: ServerContext,
  storeId: string,
  staffMemberId: string,
): Promise<void> {
  return context.firestore.runTransaction(async (transaction) => {
    const staffMember = await findDocument(context, 'staff_members', staffMemberId, transaction);
    if (staffMember?.store_id !== storeId) return;
    if (staffMember.role === 'owner') {
      throw new RequestError('forbidden', `The owner cannot be removed: staffMemberId=${staffMemberId}`);
    }
    // An accepted member could read the stream keys, and may have kept a copy.
    if (staffMember.accepted) await replaceScheduledStreamKeys(context, transaction, storeId);
    transaction.delete(getCollection(context, 'staff_members').doc(staffMemberId));
    transaction.delete(getCollection(context, 'staff_invite_codes').doc(staffMemberId));
  });
}

export async function removeStaff(
  context: ServerContext,
  caller: StaffCaller,
  input: SellerActionInput<'removeStaff'>,
): Promise<EmptyObject> {
  await removeStaffMember(context, caller.storeId, input.staffMemberId);
  return {};
}
