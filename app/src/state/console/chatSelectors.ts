import { isOpenQuestion, type ChatMessage } from '@dangol/domain';
import type { RootState } from '../appStore';

export function selectShownMessages({ console: { chatFeed } }: RootState): ChatMessage[] {
  return chatFeed.held?.messages ?? chatFeed.latestMessages;
}

export function selectIsMessageHidden(state: RootState, message: ChatMessage): boolean {
  return state.console.chatFeed.hiddenOverrides[message.id] ?? message.hidden;
}

export function selectLatestOpenQuestionCount({ console: { chatFeed } }: RootState): number {
  return chatFeed.latestMessages.filter(isOpenQuestion).length;
}
