import { validateChatBody, type ChatMessage } from '@dangol/domain';
import { shallowEqual } from 'react-redux';
import { playHaptic } from '../../lib/haptics';
import { draftChanged, messageSelected } from '../../state/console/composerSlice';
import type { QueuedReply } from '../../state/console/replyQueueSlice';
import { discardQueuedReply, queueReply, retryQueuedReply } from '../../state/console/replyThunks';
import { useAppDispatch, useAppSelector } from '../useAppState';

export type { QueuedReply };

export function useSelectedMessage(): ChatMessage | null {
  return useAppSelector((state) => state.console.composer.selectedMessage);
}

export function useMessageSelection(message: ChatMessage): {
  isSelected: boolean;
  toggleSelected: () => void;
} {
  const dispatch = useAppDispatch();
  const isSelected = useAppSelector((state) => state.console.composer.selectedMessage?.id === message.id);
  return { isSelected, toggleSelected: () => dispatch(messageSelected(isSelected ? null : message)) };
}

interface ReplyDraft {
  draft: string;
  isTooLong: boolean;
  setDraft: (draft: string) => void;
  /** Queues a valid draft for the selected message, or for everyone. An invalid draft stays as typed. */
  send: () => void;
}

export function useReplyDraft(broadcastId: string): ReplyDraft {
  const dispatch = useAppDispatch();
  const { draft, selectedMessage } = useAppSelector((state) => state.console.composer);
  const errorCode = validateChatBody(draft);
  return {
    draft,
    isTooLong: errorCode === 'chat_message_too_long',
    setDraft: (text) => dispatch(draftChanged(text)),
    send() {
      playHaptic(errorCode ? 'error' : 'selection');
      if (!errorCode) void dispatch(queueReply(broadcastId, draft.trim(), selectedMessage));
    },
  };
}

/** Oldest first. */
export function useQueuedReplies(broadcastId: string): QueuedReply[] {
  return useAppSelector(
    (state) => state.console.replyQueue.replies.filter((reply) => reply.broadcastId === broadcastId),
    shallowEqual,
  );
}

export function useQueuedReplyActions(replyId: string): { retry: () => void; discard: () => void } {
  const dispatch = useAppDispatch();
  return {
    retry: () => void dispatch(retryQueuedReply(replyId)),
    discard: () => dispatch(discardQueuedReply(replyId)),
  };
}
