import { memo, type ReactElement } from 'react';
import { useQueuedReplyActions, type QueuedReply } from '../../../hooks/console/useReplies';
import { useIsOffline } from '../../../hooks/useConnection';
import { useStrings } from '../../../hooks/useStrings';
import { getErrorMessage } from '../../../locales';
import { AppText, Button, IconButton } from '../../common';
import { ReplyBubble } from './ReplyBubble';

/** A reply that is still on this phone. */
export const QueuedReplyRow = memo(function QueuedReplyRow({
  queuedReply,
}: {
  queuedReply: QueuedReply;
}): ReactElement {
  const strings = useStrings();
  const { reply } = strings.console;
  const isOffline = useIsOffline();
  const { replyId, status, errorCode } = queuedReply;
  const { retry, discard } = useQueuedReplyActions(replyId);
  const shownStatus = status === 'queued' && !isOffline ? 'sending' : status;

  const actions = (
    <>
      <Button label={strings.common.retry} variant="link" size="small" onPress={retry} />
      <IconButton icon="trash-outline" label={reply.discard} onPress={discard} />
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
