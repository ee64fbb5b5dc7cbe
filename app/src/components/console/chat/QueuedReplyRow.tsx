import { memo, type ReactElement } from 'react';
import { useAppDispatch } from '../../../hooks/useAppState';
import { useIsOffline } from '../../../hooks/useConnection';
import { useStrings } from '../../../hooks/useStrings';
import { getErrorMessage } from '../../../locales';
import type { QueuedReply } from '../../../state/console/replyQueueSlice';
import { discardQueuedReply, retryQueuedReply } from '../../../state/console/replyThunks';
import { AppText, Button, IconButton } from '../../common';
import { ReplyBubble } from './ReplyBubble';

/** A reply that is still on this phone. */
export const QueuedReplyRow = memo(function QueuedReplyRow({
  queuedReply,
}: {
  queuedReply: QueuedReply;
}): ReactElement {
  const dispatch = useAppDispatch();
  const strings = useStrings();
  const { reply } = strings.console;
  const isOffline = useIsOffline();
  const { replyId, status, errorCode } = queuedReply;
  const shownStatus = status === 'queued' && !isOffline ? 'sending' : status;

  const actions = (
    <>
      <Button
        label={strings.common.retry}
        variant="link"
        size="small"
        onPress={() => void dispatch(retryQueuedReply(replyId))}
      />
      <IconButton
        icon="trash-outline"
        label={reply.discard}
        onPress={() => dispatch(discardQueuedReply(replyId))}
      />
    </>
  );
  return (
    <ReplyBubble
      senderName={reply.you}
      recipientName={queuedReply.replyTo?.authorName ?? null}
      body={queuedReply.body}
      status={
        <AppText
          variant="caption"
          weight="medium"
          color={status === 'failed' ? 'danger' : 'secondary'}
          aria-live="polite"
        >
          {reply.states[shownStatus]}
        </AppText>
      }
      failure={errorCode ? { message: getErrorMessage(strings, errorCode), actions } : undefined}
    />
  );
});
