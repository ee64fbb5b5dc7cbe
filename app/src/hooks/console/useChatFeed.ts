import { SECOND_MS, type ChatMessage } from '@dangol/domain';
import { useLayoutEffect } from 'react';
import { showToast } from '../../components/common';
import { getErrorCode } from '../../lib/appError';
import { getErrorMessage } from '../../locales';
import { buildOpenQuestionQuery } from '../../services/chatQueries';
import { chatHoldChanged, type OlderPageStatus } from '../../state/console/chatFeed';
import {
  selectIsMessageHidden,
  selectLatestOpenQuestionCount,
  selectShownMessages,
} from '../../state/console/chatSelectors';
import { loadOlderMessages, setMessageHidden } from '../../state/console/chatThunks';
import { useAppDispatch, useAppSelector } from '../useAppState';
import { useDebouncedValue } from '../useDebouncedValue';
import { useFetchedCount } from '../useFetchedCount';
import { useServerNow } from '../useServerNow';
import { useStrings } from '../useStrings';

const QUESTION_COUNT_INTERVAL_MS = 5 * SECOND_MS;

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

/**
 * Counted on the server, because a busy chat pushes an unanswered question out of the feed within seconds.
 * The count is fetched when the feed's own count changes, and on a timer for changes outside the feed.
 */
export function useOpenQuestionCount(broadcastId: string): number {
  const feedCount = useDebouncedValue(useAppSelector(selectLatestOpenQuestionCount));
  const nowMs = useServerNow(QUESTION_COUNT_INTERVAL_MS);
  return useFetchedCount(buildOpenQuestionQuery(broadcastId), broadcastId, `${feedCount}:${nowMs}`) ?? 0;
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
