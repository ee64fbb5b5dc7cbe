import {
  formatReceivingNumber,
  isSocialChatKind,
  type Channel,
  type ConnectableChannelKind,
} from '@dangol/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useIsOffline } from '../../hooks/useConnection';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useSellerAction } from '../../hooks/useSellerAction';
import { useIsOwner, useStore } from '../../hooks/useSession';
import { useStrings } from '../../hooks/useStrings';
import { Button, ConfirmDialog, Divider, ListRow, Sheet, showToast } from '../common';
import { ChannelHeading } from './ChannelHeading';

function ChannelFeatures({ channel }: { channel: Channel }): ReactElement {
  const { channels, common } = useStrings();
  const strings = channels.details;
  const nickname = useStore().sender_nickname;
  if (channel.kind === 'messenger') {
    const textTitle = strings.textTitle(nickname, formatReceivingNumber(channel.receiving_number ?? ''));
    return (
      <View>
        <ListRow icon="megaphone-outline" title={textTitle} subtitle={strings.text} />
        <ListRow icon="link-outline" title={strings.linkTitle} subtitle={strings.link} />
      </View>
    );
  }
  if (channel.kind === 'video_c') {
    return (
      <View>
        <ListRow icon="key-outline" title={strings.videoTitle} subtitle={strings.keyVideo} />
        <ListRow
          icon="chatbubbles-outline"
          tone="neutral"
          title={strings.noChatTitle}
          subtitle={strings.noChat}
        />
      </View>
    );
  }
  return (
    <View>
      <ListRow
        icon="videocam-outline"
        title={strings.videoTitle}
        subtitle={strings.automaticVideo(common.channelNames[channel.kind])}
      />
      <ListRow icon="chatbubbles-outline" title={strings.chatTitle} subtitle={strings.chat} />
    </View>
  );
}

interface ChannelDetailsSheetProps {
  kind: ConnectableChannelKind;
  channel: Channel;
  isConnecting: boolean;
  /** Reconnects a platform, or edits the messenger. */
  onReconnect: () => void;
  onClose: () => void;
}

export function ChannelDetailsSheet({
  kind,
  channel,
  isConnecting,
  onReconnect,
  onClose,
}: ChannelDetailsSheetProps): ReactElement {
  const { channels: strings, common } = useStrings();
  const { formatFullDate } = useDateFormat();
  const isOwner = useIsOwner();
  const isOffline = useIsOffline();
  const disconnection = useSellerAction('disconnectChannel', { shouldToastError: false });
  const [isConfirming, setIsConfirming] = useState(false);
  const name = common.channelNames[kind];

  async function confirmDisconnection(): Promise<void> {
    if (!(await disconnection.run({ kind })).isSuccess) return;
    onClose();
    showToast(strings.disconnected(name));
  }

  function cancelDisconnection(): void {
    setIsConfirming(false);
    disconnection.clearError();
  }

  const ownerButtons = (
    <View style={styles.buttons}>
      <Button
        label={strings.disconnect}
        variant="dangerOutline"
        isDisabled={isOffline || isConnecting}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      {kind !== 'video_c' && (
        <Button
          label={isSocialChatKind(kind) ? strings.reconnect : common.edit}
          variant="tint"
          isLoading={isConnecting}
          isDisabled={isOffline}
          onPress={onReconnect}
          style={styles.button}
        />
      )}
    </View>
  );

  return (
    <Sheet
      isVisible
      title={name}
      onClose={onClose}
      overlay={
        <ConfirmDialog
          isVisible={isConfirming}
          icon="unlink-outline"
          title={strings.details.disconnectTitle(name)}
          message={
            kind === 'messenger' ? strings.details.disconnectMessenger : strings.details.disconnectVideo(name)
          }
          confirmLabel={strings.disconnect}
          isDestructive
          isLoading={disconnection.isPending}
          isConfirmDisabled={isOffline}
          error={disconnection.errorMessage}
          onConfirm={() => void confirmDisconnection()}
          onCancel={cancelDisconnection}
        />
      }
      footer={isOwner && ownerButtons}
    >
      <ChannelHeading
        kind={kind}
        title={channel.account_name ?? name}
        description={
          channel.status === 'error'
            ? strings.statuses.needs_reconnect
            : strings.details.connectedSince(formatFullDate(channel.updated_at))
        }
      />
      <Divider />
      <ChannelFeatures channel={channel} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
