import type { PayMethod } from '../orders';
import type { Store } from '../stores';

export const MAX_ADDRESS_LINE_LENGTH = 100;
export const POSTAL_CODE_PATTERN = /^\d{5}$/;

/** Keeps the first and last character of a name: 김민지 becomes 김*지, and "Sora Kim" becomes "S***m". */
export function maskName(name: string): string {
  const [firstCharacter = '', ...otherCharacters] = Array.from(name.normalize('NFC').trim());
  if (otherCharacters.length <= 1) return `${firstCharacter}*`;
  const maskLength = Math.min(otherCharacters.length - 1, 3);
  return `${firstCharacter}${'*'.repeat(maskLength)}${otherCharacters.at(-1)}`;
}

/** A store with neither an account nor a card link cannot be paid, so it takes no orders. */
export function getPayMethods(store: Pick<Store, 'bank_account' | 'card_payment_url'>): PayMethod[] {
  const payMethods: PayMethod[] = [];
  if (store.bank_account) payMethods.push('bank_transfer');
  if (store.card_payment_url) payMethods.push('card_external');
  return payMethods;
}
