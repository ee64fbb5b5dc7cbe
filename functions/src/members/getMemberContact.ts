import type { Member, MemberContact, ShippingAddress } from '@dangol/domain';
import { getStoreDocument } from '../core/documents';
import { decryptJson, decryptText } from '../core/encryption';
import { formatPhoneNumber } from '../core/phoneNumber';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';

/** `encryptedAddress` is the member's latest address unless an order's is given. */
export function decryptMemberContact(
  context: ServerContext,
  member: Member,
  encryptedAddress: string | null = member.address_enc,
): MemberContact {
  if (member.erased_at !== null) return { phoneNumber: null, address: null };
  return {
    phoneNumber: formatPhoneNumber(decryptText(context, member.phone_enc)),
    address: encryptedAddress === null ? null : decryptJson<ShippingAddress>(context, encryptedAddress),
  };
}

export async function getMemberContact(
  context: ServerContext,
  caller: StaffCaller,
  { memberId }: { memberId: string },
): Promise<MemberContact> {
  return decryptMemberContact(context, await getStoreDocument(context, 'members', caller.storeId, memberId));
}
