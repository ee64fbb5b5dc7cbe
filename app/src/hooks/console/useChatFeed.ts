import type { ChatMessage } from '@dangol/domain';
import { useLayoutEffect } from 'react';
import { showToast } from '../../components/common';
import { getErrorCode } from '../../lib/appError';
import { getErrorMessage } from '../../locales';
import { buildChatQuery } from '../../services/chatQueries';
import { chatHoldChanged, type OlderPageStatus } from '../../state/console/chatFeed';
import { selectIsMessageHidden, selectShownMessages } from '../../state/console/chatSelectors';
import { loadOlderMessages, setMessageHidden } from '../../state/console/chatThunks';
import { useAppDispatch, useAppSelector } from '../useAppState';
import { useQuery } from '../useQuery';
import { useStrings } from '../useStrings';

/** Newest first. While `isHeld`, new messages are counted and not added. */
export function useChatMessages(isHeld: boolean): ChatMessage[] {
  const dispatch = useAppDispatch();

  useLayoutEffect(() => {
    if (!isHeld) return undefined;
    dispatch(chatHoldChanged(true));
    return () => void dispatch(chatHoldChanged(false));
  }, [dispatch, isHeld]);

  return useAppSelector(selectShownMessages);
}

export function useNewMessageCount(): number {
  return useAppSelector((state) => state.console.chatFeed.held?.newCount ?? 0);
}

export function useOlderMessages(): { status: OlderPageStatus; load: () => void } {
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.console.chatFeed.held?.olderPage ?? 'none');
  return { status, load: () => void dispatch(loadOlderMessages()) };
}

/** Has its own listener, because a busy chat pushes an unanswered question out of the feed within seconds. */
export function useOpenQuestionCount(broadcastId: string): number {
  const { documents } = useQuery(buildChatQuery(broadcastId, 'questions'), { isCached: false });
  return documents.filter((message) => message.is_question && !message.is_answered && !message.hidden).length;
}

export function useMessageVisibility(message: ChatMessage): { isHidden: boolean; toggleHidden: () => void } {
  const dispatch = useAppDispatch();
  const strings = useStrings();
  const isHidden = useAppSelector((state) => selectIsMessageHidden(state, message));

  function explainPlatformCopy(): void {
    if (isHidden || message.source === 'store') return;
    showToast(strings.console.chat.hiddenOnPlatform(strings.common.channelNames[message.source]), 'info');
  }

  function toggleHidden(): void {
    dispatch(setMessageHidden(message.id, !isHidden)).then(explainPlatformCopy, (error: unknown) =>
      showToast(getErrorMessage(strings, getErrorCode(error)), 'error'),
    );
  }

  return { isHidden, toggleHidden };
}
