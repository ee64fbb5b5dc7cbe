import { CHAT_SOURCES, type ChatMessage, type ReplyDelivery } from '@dangol/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { darkTheme } from '../../../constants';
import { useSellerAction } from '../../../hooks/useSellerAction';
import { useStaffMember } from '../../../hooks/useSession';
import { useStrings } from '../../../hooks/useStrings';
import { AppText, Button, ChannelIcon, Icon, type IconName } from '../../common';
import { ReplyBubble } from './ReplyBubble';

const DELIVERY_ICONS: Record<ReplyDelivery['status'], { name: IconName; color: string }> = {
  sending: { name: 'time-outline', color: darkTheme.secondary },
  sent: { name: 'checkmark', color: darkTheme.success },
  failed: { name: 'alert-circle', color: darkTheme.danger },
};

function RetryButton({ messageId }: { messageId: string }): ReactElement {
  const { run, isPending, isDisabled } = useSellerAction('retryChatReply');
  const label = useStrings().common.retry;
  return (
    <Button
      label={label}
      variant="link"
      size="small"
      isLoading={isPending}
      isDisabled={isDisabled}
      onPress={() => void run({ messageId })}
    />
  );
}

/** A reply that the server has stored, with its state at each destination. */
export const ReplyRow = memo(function ReplyRow({ message }: { message: ChatMessage }): ReactElement {
  const {
    common,
    console: { reply },
  } = useStrings();
  const isOwnReply = useStaffMember().display_name === message.author_name;
  const destinations = CHAT_SOURCES.flatMap((source) => {
    const delivery = message.deliveries[source];
    return delivery ? [{ source, name: common.channelNames[source], delivery }] : [];
  });
  const failureMessages = destinations.flatMap(({ name, delivery }) =>
    delivery.status === 'failed' ? [reply.failures[delivery.reason](name)] : [],
  );

  const isSending = destinations.some(({ delivery }) => delivery.status === 'sending');
  const settledStatus = failureMessages.length > 0 ? 'failed' : 'sent';
  const overallStatus = isSending ? 'sending' : settledStatus;

  return (
    <ReplyBubble
      senderName={isOwnReply ? reply.you : message.author_name}
      recipientName={message.reply_to?.author_name ?? null}
      body={message.body}
      status={
        <>
          <AppText
            variant="caption"
            weight="medium"
            color={overallStatus === 'failed' ? 'danger' : 'secondary'}
          >
            {reply.states[overallStatus]}
          </AppText>
          {destinations.map(({ source, name, delivery }) => (
            <View
              key={source}
              role="img"
              aria-label={`${name}: ${reply.states[delivery.status]}`}
              accessible
              style={styles.delivery}
            >
              <ChannelIcon kind={source} size={12} />
              <Icon {...DELIVERY_ICONS[delivery.status]} size={12} />
            </View>
          ))}
        </>
      }
      failure={
        failureMessages.length > 0
          ? { message: failureMessages.join(' '), actions: <RetryButton messageId={message.id} /> }
          : undefined
      }
    />
  );
});

const styles = StyleSheet.create({ delivery: { flexDirection: 'row', alignItems: 'center', gap: 2 } });
