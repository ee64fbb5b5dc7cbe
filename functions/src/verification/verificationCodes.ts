import { randomInt } from 'node:crypto';
import {
  HOUR_MS,
  MAX_VERIFICATION_ATTEMPTS,
  MAX_VERIFICATION_CODES_PER_HOUR,
  VERIFICATION_CODE_LENGTH,
  VERIFICATION_CODE_LIFETIME_MS,
  VERIFICATION_RESEND_INTERVAL_MS,
  type Language,
  type VerificationErrorCode,
} from '@dangol/domain';
import { findDocument, getCollection, setDocument } from '../core/documents';
import { areSecretsEqual, computeKeyedHash } from '../core/encryption';
import { createRandomToken } from '../core/identifiers';
import { enforceRateLimit, type RateLimit } from '../core/rateLimit';
import { RequestError } from '../core/requestError';
import type { ServerContext } from '../core/serverContext';

/** A code is valid only for the subject it was issued to, so a buyer's code never signs a seller in. */
export interface VerificationSubject {
  /** The store that a buyer is joining, or null for a seller's sign-in. */
  storeId: string | null;
  /** E.164. */
  phoneNumber: string;
}

interface CodeDelivery {
  /** The name that opens the text message. */
  senderName: string;
  language: Language;
  ipAddress: string;
}

const PHONE_LIMIT: RateLimit = {
  name: 'verification_phone',
  maxRequests: MAX_VERIFICATION_CODES_PER_HOUR,
  windowMs: HOUR_MS,
};
// Mobile carriers put many buyers behind one address, so this limit only stops bulk abuse.
const ADDRESS_LIMIT: RateLimit = { name: 'verification_address', maxRequests: 200, windowMs: HOUR_MS };

const SMS_TEXTS: Record<Language, (senderName: string, code: string) => string> = {
  en: (senderName, code) => `[${senderName}] Your code is ${code}. It expires in 5 minutes.`,
  ko: (senderName, code) => `[${senderName}] 인증번호는 ${code}입니다. 5분 안에 입력해 주세요.`,
};

function getVerificationId(context: ServerContext, subject: VerificationSubject): string {
  return computeKeyedHash(context, 'verification', subject.storeId ?? '', subject.phoneNumber);
}

/** Sends a new random code, which replaces the subject's previous one. Throws `rate_limited`. */
export async function sendVerificationCode(
  context: ServerContext,
  subject: VerificationSubject,
  delivery: CodeDelivery,
): Promise<void> {
  const verificationId = getVerificationId(context, subject);
  const nowMs = context.clock.getNowMs();
  const previousCode = await findDocument(context, 'verification_codes', verificationId);
  if (previousCode && nowMs - previousCode.issued_at < VERIFICATION_RESEND_INTERVAL_MS) {
    throw new RequestError(
      'rate_limited',
      `Code requested again within resendIntervalMs=${VERIFICATION_RESEND_INTERVAL_MS}`,
    );
  }
  await enforceRateLimit(context, ADDRESS_LIMIT, delivery.ipAddress);
  await enforceRateLimit(context, PHONE_LIMIT, verificationId);

  const code = String(randomInt(10 ** VERIFICATION_CODE_LENGTH)).padStart(VERIFICATION_CODE_LENGTH, '0');
  // Sent directly and before the write: the outbox would store the code, and a failed send must not block a resend.
  await context.smsSender.send(
    subject.phoneNumber,
    SMS_TEXTS[delivery.language](delivery.senderName, code),
    createRandomToken(),
  );
  await getCollection(context, 'verification_codes')
    .doc(verificationId)
    .set({
      id: verificationId,
      store_id: subject.storeId,
      code_hash: computeKeyedHash(context, 'verification_code', verificationId, code),
      issued_at: nowMs,
      attempt_count: 0,
      expires_at: nowMs + VERIFICATION_CODE_LIFETIME_MS,
    });
}

/** Uses up the subject's code, or throws `code_incorrect`, `code_expired` or `too_many_attempts`. */
export async function consumeVerificationCode(
  context: ServerContext,
  subject: VerificationSubject,
  code: string,
): Promise<void> {
  const verificationId = getVerificationId(context, subject);
  // The refusal is thrown after the commit, so that a wrong attempt is counted.
  const errorCode = await context.firestore.runTransaction<VerificationErrorCode | null>(
    async (transaction) => {
      const storedCode = await findDocument(context, 'verification_codes', verificationId, transaction);
      if (!storedCode?.code_hash || storedCode.expires_at <= context.clock.getNowMs()) return 'code_expired';
      if (storedCode.attempt_count >= MAX_VERIFICATION_ATTEMPTS) return 'too_many_attempts';
      const isCorrect = areSecretsEqual(
        storedCode.code_hash,
        computeKeyedHash(context, 'verification_code', verificationId, code),
      );
      setDocument(context, transaction, 'verification_codes', {
        ...storedCode,
        attempt_count: storedCode.attempt_count + 1,
        code_hash: isCorrect ? null : storedCode.code_hash,
      });
      return isCorrect ? null : 'code_incorrect';
    },
  );
  if (errorCode) throw new RequestError(errorCode, `Verification code refused: reason=${errorCode}`);
}
