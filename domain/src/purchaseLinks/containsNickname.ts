import { normalizeText } from '../common';

/** Whether `textBody` contains `senderNickname`, ignoring case, white space and Unicode composition. */
export function containsNickname(textBody: string, senderNickname: string): boolean {
  const nickname = normalizeText(senderNickname);
  return nickname !== '' && normalizeText(textBody).includes(nickname);
}
