import { createSearchTokens, getMemberSearchTexts, type Member } from '@dangol/domain';
import { getCollection } from '../core/documents';
import { encryptText } from '../core/encryption';
import { createReadableCode } from '../core/identifiers';
import { hashPhoneNumber, maskPhoneNumber } from '../core/phoneNumber';
import type { ServerContext } from '../core/serverContext';

const INVITE_CODE_LENGTH = 8;

interface NewMemberFields {
  name: string;
  /** E.164. */
  phoneNumber: string;
  invitedBy: string | null;
  isLoyalOptIn: boolean;
}

export function createMemberDocument(
  context: ServerContext,
  storeId: string,
  fields: NewMemberFields,
): Member {
  const nowMs = context.clock.getNowMs();
  const maskedPhone = maskPhoneNumber(fields.phoneNumber);
  return {
    id: getCollection(context, 'members').doc().id,
    store_id: storeId,
    name: fields.name,
    phone_hash: hashPhoneNumber(context, storeId, fields.phoneNumber),
    phone_enc: encryptText(context, fields.phoneNumber),
    phone_masked: maskedPhone,
    address_enc: null,
    joined_at: nowMs,
    consented_at: nowMs,
    loyal_opt_in: fields.isLoyalOptIn,
    points: 0,
    invite_code: createReadableCode(INVITE_CODE_LENGTH),
    invited_by: fields.invitedBy,
    invite_points_earned: 0,
    total_spent_krw: 0,
    paid_order_count: 0,
    erased_at: null,
    search_tokens: createSearchTokens(getMemberSearchTexts({ name: fields.name, phone_masked: maskedPhone })),
  };
}
