import { validateChatBody, type BuyerChatRequest, type PublicChatMessage } from '@dangol/domain';
import { ApiError, createRandomId, getErrorCode, postJson } from '../api';
import { getInput } from '../dom';
import { onSubmit } from '../forms';
import { openSheet } from '../sheet';

const FOLLOW_DISTANCE_PX = 40;

function createMessageElement(message: PublicChatMessage): HTMLElement {
  const element = document.createElement('p');
  element.dataset.id = message.id;
  element.className = message.isReply ? 'chat-message chat-reply' : 'chat-message';
  element.append(
    Object.assign(document.createElement('b'), { textContent: message.authorName }),
    ' ',
    message.body,
  );
  return element;
}

/** Keeps the elements of messages that stay, so that a screen reader announces only the new ones. */
export function renderChat(log: HTMLElement, messages: PublicChatMessage[]): void {
  const isFollowing = log.scrollHeight - log.scrollTop - log.clientHeight < FOLLOW_DISTANCE_PX;
  const elementsById = new Map<string | undefined, HTMLElement>();
  for (const element of log.querySelectorAll('p')) {
    if (messages.some(({ id }) => id === element.dataset.id)) elementsById.set(element.dataset.id, element);
    else element.remove();
  }
  messages.forEach((message, index) => {
    if (!elementsById.has(message.id))
      log.insertBefore(createMessageElement(message), log.children.item(index));
  });
  if (isFollowing) log.scrollTop = log.scrollHeight;
}

export function setUpChatForm(form: HTMLFormElement, broadcastId: string): void {
  const input = getInput(form, 'body');
  let request: BuyerChatRequest | null = null;

  onSubmit(form, async () => {
    const problem = validateChatBody(input.value);
    if (problem) throw new ApiError(problem);
    // Sending the same text again after a failure repeats its id, so the message appears once.
    if (request?.body !== input.value) request = { requestId: createRandomId(), body: input.value };
    try {
      await postJson(`/live/${broadcastId}/chat`, request);
      if (input.value === request.body) input.value = '';
      request = null;
    } catch (error) {
      if (getErrorCode(error) !== 'unauthenticated') throw error;
      openSheet('/welcome');
    }
  });
}
