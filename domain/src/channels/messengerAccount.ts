import { normalizeText } from '../common';

const SENDER_ID_PATTERN = /^@[a-z0-9가-힣._-]{2,30}$/;
// A mobile, landline or 070 number, or a nationwide one such as 1588-1234.
const RECEIVING_NUMBER_PATTERN = /^(0[1-9]\d{7,10}|1[5-8]\d{6})$/;

/** Returns the sender id as `@name` in lower case, or null if it is not one. */
export function parseMessengerSenderId(senderIdText: string): string | null {
  const senderId = `@${senderIdText.normalize('NFKC').trim().toLowerCase().replace(/^@/, '')}`;
  return SENDER_ID_PATTERN.test(senderId) ? senderId : null;
}

/** Returns the digits of a Korean number in national form, or null. It need not be a mobile number. */
export function parseReceivingNumber(numberText: string): string | null {
  const digits = normalizeText(numberText)
    .replace(/[-.()]/g, '')
    .replace(/^\+82(?=1[5-8]\d{6}$)/, '')
    .replace(/^\+820?/, '0');
  return RECEIVING_NUMBER_PATTERN.test(digits) ? digits : null;
}

/** Adds the customary hyphens to a result of `parseReceivingNumber`. */
export function formatReceivingNumber(digits: string): string {
  if (digits.startsWith('1')) return digits.replace(/^(\d{4})/, '$1-');
  return digits.replace(/^(02|050\d(?=\d{8})|0\d\d)(\d+)(\d{4})$/, '$1-$2-$3');
}
