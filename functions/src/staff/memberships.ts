import type { StaffMember } from '@dangol/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { getCollection, listDocuments } from '../core/documents';
import { RequestError } from '../core/requestError';
import type { ServerContext } from '../core/serverContext';

export function listMemberships(
  context: ServerContext,
  userId: string,
  transaction?: Transaction,
): Promise<StaffMember[]> {
  const query = getCollection(context, 'staff_members')
    .where('user_id', '==', userId)
    .where('accepted', '==', true);
  return listDocuments(query, transaction);
}

/** The app shows one store per account, so an account that has one can neither create nor join another. */
export async function assertNoMembership(
  context: ServerContext,
  userId: string,
  transaction: Transaction,
): Promise<void> {
  const [membership] = await listMemberships(context, userId, transaction);
  if (!membership) return;
  throw new RequestError(
    'already_in_store',
    `User already belongs to a store: userId=${userId}, storeId=${membership.store_id}`,
  );
}
