import { isChannelFault, type ChatRelay } from '@dangol/domain';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useChannelConnection } from '../../../hooks/channels/useChannelConnection';
import { useIsOffline } from '../../../hooks/useConnection';
import { useIsOwner } from '../../../hooks/useSession';
import { useStrings } from '../../../hooks/useStrings';
import { AccountChoiceSheet } from '../../channels/AccountChoiceSheet';
import { Banner } from '../../common';

interface PausedSourceBannerProps {
  relay: ChatRelay;
  style?: StyleProp<ViewStyle>;
}

/** Offers Reconnect only for a fault of the account. The relay retries the other reasons by itself. */
export function PausedSourceBanner({ relay, style }: PausedSourceBannerProps): ReactElement | null {
  const strings = useStrings();
  const { notices } = strings.console;
  const isOwner = useIsOwner();
  const isOffline = useIsOffline();
  const connection = useChannelConnection({ shouldToastFailure: true });
  const { source, pause_reason: reason } = relay;
  if (reason === null) return null;

  const reasonText = strings.channels.pauseReasons[reason](strings.common.channelNames[source]);
  const message = relay.has_remote_broadcast
    ? reasonText
    : `${reasonText} ${strings.channels.videoNotStarted}`;

  if (!isChannelFault(reason))
    return <Banner style={style} tone="warning" icon="pause-circle-outline" message={message} />;
  if (!isOwner) return <Banner style={style} tone="danger" message={`${message} ${notices.askOwner}`} />;
  return (
    <>
      <Banner
        style={style}
        tone="danger"
        message={message}
        action={{
          label: notices.reconnect,
          isDisabled: isOffline || connection.connectingKind !== null,
          onPress: () => connection.connect(source),
        }}
      />
      <AccountChoiceSheet connection={connection} />
    </>
  );
}
