import type { MemberActions } from '@dangol/domain';
import { listDocuments, queryStoreDocuments } from '../core/documents';
import { hashPhoneNumber, normalizePhoneNumber } from '../core/phoneNumber';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';

type Action = MemberActions['findMemberByPhone'];

export async function findMemberByPhone(
  context: ServerContext,
  { storeId }: StaffCaller,
  input: Action['input'],
): Promise<Action['output']> {
  const phoneNumber = normalizePhoneNumber(input.phoneNumber);
  if (phoneNumber === null) return { memberId: null };
  const phoneHash = hashPhoneNumber(context, storeId, phoneNumber);
  const [member] = await listDocuments(
    queryStoreDocuments(context, 'members', storeId).where('phone_hash', '==', phoneHash).limit(1),
  );
  return { memberId: member?.id ?? null };
}
