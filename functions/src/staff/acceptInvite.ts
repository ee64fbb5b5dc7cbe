import {
  getInviteExpiryMs,
  getStaffMemberId,
  HOUR_MS,
  MAX_DISPLAY_NAME_LENGTH,
  type SellerActionInput,
  type SellerActionOutput,
  type StaffMember,
} from '@dangol/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { findDocument, getCollection, listDocuments, setDocument } from '../core/documents';
import { enforceRateLimit, type RateLimit } from '../core/rateLimit';
import { RequestError } from '../core/requestError';
import { runTransactionOnce } from '../core/runTransactionOnce';
import type { SignedInCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { hashStaffInviteCode } from './inviteStaff';
import { assertNoMembership, listMemberships } from './memberships';

const CODE_ATTEMPT_LIMIT: RateLimit = { name: 'staff_invite_code', maxRequests: 10, windowMs: HOUR_MS };

/** Members of a store whose purge has started also have `accepted: false`, but they have a `user_id`. */
function isOpenInvite(staffMember: StaffMember, nowMs: number): boolean {
  return staffMember.user_id === null && getInviteExpiryMs(staffMember) > nowMs;
}

/** Moves the invite to the document id that firestore.rules looks up, which also uses up its code. */
function acceptInvite(
  context: ServerContext,
  transaction: Transaction,
  invite: StaffMember,
  userId: string,
  displayName: string,
): void {
  transaction.delete(getCollection(context, 'staff_members').doc(invite.id));
  transaction.delete(getCollection(context, 'staff_invite_codes').doc(invite.id));
  setDocument(context, transaction, 'staff_members', {
    ...invite,
    id: getStaffMemberId(invite.store_id, userId),
    user_id: userId,
    display_name: displayName,
    accepted: true,
    created_at: context.clock.getNowMs(),
  });
}

/** Accepts the newest open invite to the caller's verified address, unless the caller already has a store. */
export function acceptEmailInvite(
  context: ServerContext,
  { userId, verifiedEmail, displayName }: SignedInCaller,
): Promise<SellerActionOutput<'acceptEmailInvite'>> {
  return context.firestore.runTransaction(async (transaction) => {
    const [membership] = await listMemberships(context, userId, transaction);
    if (membership) return { storeId: membership.store_id };
    if (verifiedEmail === null) return { storeId: null };

    const query = getCollection(context, 'staff_members').where('invited_email', '==', verifiedEmail);
    const [invite] = (await listDocuments(query, transaction))
      .filter((staffMember) => isOpenInvite(staffMember, context.clock.getNowMs()))
      .sort((first, second) => second.created_at - first.created_at);
    if (!invite) return { storeId: null };
    const name = displayName ?? verifiedEmail.slice(0, verifiedEmail.indexOf('@'));
    acceptInvite(
      context,
      transaction,
      invite,
      userId,
      Array.from(name).slice(0, MAX_DISPLAY_NAME_LENGTH).join(''),
    );
    return { storeId: invite.store_id };
  });
}

/** For accounts that no address can match: phone accounts and Apple's relay addresses. */
export async function redeemStaffInviteCode(
  context: ServerContext,
  caller: SignedInCaller,
  input: SellerActionInput<'redeemStaffInviteCode'>,
): Promise<SellerActionOutput<'redeemStaffInviteCode'>> {
  await enforceRateLimit(context, CODE_ATTEMPT_LIMIT, caller.userId);
  const codeQuery = getCollection(context, 'staff_invite_codes').where(
    'code_hash',
    '==',
    hashStaffInviteCode(context, input.inviteCode),
  );
  return runTransactionOnce(
    context,
    { storeId: null, idempotencyKey: caller.idempotencyKey },
    async (transaction) => {
      await assertNoMembership(context, caller.userId, transaction);
      const [storedCode] = await listDocuments(codeQuery, transaction);
      const invite = storedCode && (await findDocument(context, 'staff_members', storedCode.id, transaction));
      if (!invite || !isOpenInvite(invite, context.clock.getNowMs())) {
        throw new RequestError('staff_invite_invalid', 'inviteCode is unknown, expired or used');
      }
      acceptInvite(context, transaction, invite, caller.userId, input.displayName);
      return { storeId: invite.store_id };
    },
  );
}
