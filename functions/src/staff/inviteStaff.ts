import {
  getInviteExpiryMs,
  HOUR_MS,
  MAX_STAFF_MEMBERS,
  normalizeStaffInviteCode,
  STAFF_INVITE_CODE_LENGTH,
  type SellerActionInput,
  type SentStaffInvite,
  type StaffMember,
} from '@dangol/domain';
import { getStoreDocument, listDocuments, queryStoreDocuments, setDocument } from '../core/documents';
import { computeKeyedHash, decryptText, encryptText } from '../core/encryption';
import { createReadableCode, deriveDocumentId } from '../core/identifiers';
import { enforceRateLimit, type RateLimit } from '../core/rateLimit';
import { RequestError } from '../core/requestError';
import { runTransactionOnce } from '../core/runTransactionOnce';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { enqueueOutboxMessage } from '../outbox/enqueueOutboxMessage';
import { staffInviteMailHandler } from './outboxHandlers';

const INVITE_LIMIT: RateLimit = { name: 'staff_invite', maxRequests: 30, windowMs: HOUR_MS };

export function hashStaffInviteCode(context: ServerContext, inviteCode: string): string {
  return computeKeyedHash(context, 'staff_invite_code', normalizeStaffInviteCode(inviteCode));
}

function assertCanInvite(staffMembers: StaffMember[], invite: StaffMember): void {
  const otherMembers = staffMembers.filter(({ id }) => id !== invite.id);
  if (otherMembers.some((member) => member.invited_email === invite.invited_email)) {
    throw new RequestError(
      'already_staff',
      `email belongs to an accepted member: storeId=${invite.store_id}`,
    );
  }
  if (otherMembers.length >= MAX_STAFF_MEMBERS) {
    throw new RequestError(
      'staff_limit_reached',
      `Staff limit reached: storeId=${invite.store_id}, maxStaffMembers=${MAX_STAFF_MEMBERS}`,
    );
  }
}

/** Inviting an address again renews its invite and replaces its code. */
export async function inviteStaff(
  context: ServerContext,
  caller: StaffCaller,
  { email }: SellerActionInput<'inviteStaff'>,
): Promise<SentStaffInvite> {
  const { storeId } = caller;
  await enforceRateLimit(context, INVITE_LIMIT, storeId);
  // The receipt and the outbox both store the code, so it passes through them encrypted.
  const encryptedCode = await runTransactionOnce(context, caller, async (transaction) => {
    const invite: StaffMember = {
      id: deriveDocumentId('staff_invite', storeId, email),
      store_id: storeId,
      user_id: null,
      role: 'staff',
      display_name: '',
      invited_email: email,
      accepted: false,
      created_at: context.clock.getNowMs(),
    };
    assertCanInvite(
      await listDocuments(queryStoreDocuments(context, 'staff_members', storeId), transaction),
      invite,
    );

    const inviteCode = createReadableCode(STAFF_INVITE_CODE_LENGTH);
    const expiresAtMs = getInviteExpiryMs(invite);
    const mail = {
      email,
      inviterName: caller.staffName,
      encryptedCode: encryptText(context, inviteCode),
      expiresAtMs,
    };
    setDocument(context, transaction, 'staff_members', invite);
    setDocument(context, transaction, 'staff_invite_codes', {
      id: invite.id,
      store_id: storeId,
      code_hash: hashStaffInviteCode(context, inviteCode),
      expires_at: expiresAtMs,
    });
    enqueueOutboxMessage(context, transaction, staffInviteMailHandler, storeId, mail);
    return mail.encryptedCode;
  });
  return { email, inviteCode: decryptText(context, encryptedCode) };
}

export async function resendStaffInvite(
  context: ServerContext,
  caller: StaffCaller,
  { staffMemberId }: SellerActionInput<'resendStaffInvite'>,
): Promise<SentStaffInvite> {
  const invite = await getStoreDocument(context, 'staff_members', caller.storeId, staffMemberId);
  if (invite.accepted || invite.invited_email === null) {
    throw new RequestError('already_staff', `Invite is already accepted: staffMemberId=${staffMemberId}`);
  }
  return inviteStaff(context, caller, { email: invite.invited_email });
}
