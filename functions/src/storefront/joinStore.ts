import { MINUTE_MS, normalizeText, type JoinStoreRequest, type Member } from '@dangol/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { listDocuments, queryStoreDocuments, setDocument } from '../core/documents';
import { decryptJson, encryptJson } from '../core/encryption';
import { hashPhoneNumber } from '../core/phoneNumber';
import { RequestError } from '../core/requestError';
import type { ServerContext } from '../core/serverContext';
import { createMemberDocument } from '../members/createMemberDocument';

export const JOIN_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

interface JoinClaims {
  /** Tells a join token from every other value that the server encrypts. */
  purpose: 'join';
  storeId: string;
  phoneNumber: string;
  expiresAt: number;
}

/** Proves, until the join form is sent, that the buyer verified `phoneNumber` for this store. */
export function createJoinToken(context: ServerContext, storeId: string, phoneNumber: string): string {
  const expiresAt = context.clock.getNowMs() + JOIN_TOKEN_LIFETIME_MS;
  return encryptJson(context, { purpose: 'join', storeId, phoneNumber, expiresAt } satisfies JoinClaims);
}

function decryptJoinToken(context: ServerContext, joinToken: string): JoinClaims | null {
  try {
    return decryptJson<JoinClaims>(context, joinToken);
  } catch {
    return null;
  }
}

function getVerifiedPhoneNumber(context: ServerContext, storeId: string, joinToken: string): string {
  const claims = decryptJoinToken(context, joinToken);
  if (
    claims?.purpose === 'join' &&
    claims.storeId === storeId &&
    claims.expiresAt > context.clock.getNowMs()
  ) {
    return claims.phoneNumber;
  }
  throw new RequestError('code_expired', `joinToken is invalid or expired: storeId=${storeId}`);
}

export async function findMemberByPhone(
  context: ServerContext,
  storeId: string,
  phoneNumber: string,
  transaction?: Transaction,
): Promise<Member | null> {
  const phoneHash = hashPhoneNumber(context, storeId, phoneNumber);
  const query = queryStoreDocuments(context, 'members', storeId).where('phone_hash', '==', phoneHash);
  const members = await listDocuments(query, transaction);
  return members.find((member) => member.erased_at === null) ?? null;
}

async function getInviterId(context: ServerContext, storeId: string, inviteCode: string): Promise<string> {
  const normalizedCode = normalizeText(inviteCode).toUpperCase();
  const query = queryStoreDocuments(context, 'members', storeId).where('invite_code', '==', normalizedCode);
  const inviter = (await listDocuments(query)).find((member) => member.erased_at === null);
  if (!inviter) throw new RequestError('invite_code_unknown', `No member has inviteCode: storeId=${storeId}`);
  return inviter.id;
}

/** Returns the member of the verified phone, and creates them first if there is none. */
export async function joinStore(
  context: ServerContext,
  storeId: string,
  request: JoinStoreRequest,
): Promise<Member> {
  const phoneNumber = getVerifiedPhoneNumber(context, storeId, request.joinToken);
  const invitedBy = request.inviteCode ? await getInviterId(context, storeId, request.inviteCode) : null;
  const { name, isLoyalOptIn } = request;
  const newMember = createMemberDocument(context, storeId, { name, phoneNumber, invitedBy, isLoyalOptIn });
  return context.firestore.runTransaction(async (transaction) => {
    const existingMember = await findMemberByPhone(context, storeId, phoneNumber, transaction);
    if (existingMember) return existingMember;
    setDocument(context, transaction, 'members', newMember);
    return newMember;
  });
}
