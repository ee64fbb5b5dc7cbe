import type { EmptyObject } from '@dangol/domain';
import { RequestError } from '../core/requestError';
import type { SignedInCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { listMemberships } from '../staff/memberships';
import { removeStaffMember } from '../staff/removeStaff';
import { revokeIdentityGrants } from './identityGrants';

/** Idempotent. */
export async function deleteAuthUser(context: ServerContext, userId: string): Promise<void> {
  const { users } = await context.auth.getUsers([{ uid: userId }]);
  for (const user of users) {
    await revokeIdentityGrants(context, user);
    await context.auth.deleteUser(user.uid);
  }
}

/** For staff and for users without a store. An owner's account goes with the purge of their store. */
export async function deleteAccount(context: ServerContext, caller: SignedInCaller): Promise<EmptyObject> {
  const memberships = await listMemberships(context, caller.userId);
  if (memberships.some(({ role }) => role === 'owner')) {
    throw new RequestError('account_owns_store', `Account still owns a store: userId=${caller.userId}`);
  }
  for (const membership of memberships) await removeStaffMember(context, membership.store_id, membership.id);
  await deleteAuthUser(context, caller.userId);
  return {};
}
