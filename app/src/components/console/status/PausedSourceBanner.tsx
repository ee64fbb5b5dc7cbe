import { isChannelFault, PLATFORM_NAMES, type RelayPauseReason, type SocialChatKind } from '@dangol/domain';
import type { ReactElement } from 'react';
import { useChannelConnection } from '../../../hooks/channels/useChannelConnection';
import { useIsOffline } from '../../../hooks/useConnection';
import { useIsOwner } from '../../../hooks/useSession';
import { useStrings } from '../../../hooks/useStrings';
import { AccountChoiceSheet } from '../../channels/AccountChoiceSheet';
import { Banner } from '../../common';

/** Offers Reconnect only for a fault of the account. The relay retries the other reasons by itself. */
export function PausedSourceBanner({
  source,
  reason,
}: {
  source: SocialChatKind;
  reason: RelayPauseReason;
}): ReactElement {
  const strings = useStrings();
  const { notices } = strings.console;
  const isOwner = useIsOwner();
  const isOffline = useIsOffline();
  const connection = useChannelConnection({ shouldToastFailure: true });
  const message = strings.channels.pauseReasons[reason](PLATFORM_NAMES[source]);

  if (!isChannelFault(reason)) return <Banner tone="warning" icon="pause-circle-outline" message={message} />;
  if (!isOwner) return <Banner tone="danger" message={`${message} ${notices.askOwner}`} />;
  return (
    <>
      <Banner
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
