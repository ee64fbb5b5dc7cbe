const MAX_STORED_TEXT_LENGTH = 200;
// Seven digits is the shortest phone number. Separators between them do not end the run.
const LONG_NUMBER_PATTERN = /\+?\d(?:[^\p{L}\d]{0,3}\d){6,}/gu;

/** Viewers often type their phone or account number after the nickname, and staff can read what is stored. */
export function maskTextBody(textBody: string): string {
  // Masking comes first, because a number that the limit cuts short would no longer match.
  const maskedText = textBody.normalize('NFKC').replace(LONG_NUMBER_PATTERN, '****');
  return Array.from(maskedText).slice(0, MAX_STORED_TEXT_LENGTH).join('');
}
