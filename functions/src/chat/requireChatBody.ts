import { MAX_CHAT_MESSAGE_LENGTH, validateChatBody } from '@dangol/domain';
import { RequestError } from '../core/requestError';

/** Returns `rawBody` as it is stored, or throws `chat_message_empty` or `chat_message_too_long`. */
export function requireChatBody(rawBody: string): string {
  const errorCode = validateChatBody(rawBody);
  if (errorCode === null) return rawBody.trim().normalize('NFC');
  throw new RequestError(
    errorCode,
    `Invalid chat body: length=${rawBody.length}, maxLength=${MAX_CHAT_MESSAGE_LENGTH}`,
  );
}
