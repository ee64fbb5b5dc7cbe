import { isSocialChatKind, type ChannelKind, type ConnectableChannelKind } from '@dangol/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { AccountChoiceSheet } from '../../components/channels/AccountChoiceSheet';
import { ChannelCard } from '../../components/channels/ChannelCard';
import { ChannelDetailsSheet } from '../../components/channels/ChannelDetailsSheet';
import { InstagramConnectSheet } from '../../components/channels/InstagramConnectSheet';
import { Banner, QueryErrorBanner, QueryFallback, Screen, SectionTitle } from '../../components/common';
import { useChannelConnection } from '../../hooks/channels/useChannelConnection';
import { useChannelOverview } from '../../hooks/channels/useChannelOverview';
import { useIsOffline } from '../../hooks/useConnection';
import { useIsOwner } from '../../hooks/useSession';
import { useStrings } from '../../hooks/useStrings';

const VIDEO_KINDS: ChannelKind[] = ['store', 'video_a', 'video_b', 'video_c'];

export function ChannelsScreen(): ReactElement {
  const strings = useStrings().channels;
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const isOffline = useIsOffline();
  const { query, isLoaded, getSummary } = useChannelOverview();
  const connection = useChannelConnection();
  const [detailsKind, setDetailsKind] = useState<ConnectableChannelKind | null>(null);
  const [isInstagramSheetVisible, setIsInstagramSheetVisible] = useState(false);
  const detailsChannel = detailsKind && getSummary(detailsKind).channel;

  function startConnection(kind: ChannelKind): void {
    setDetailsKind(null);
    if (isSocialChatKind(kind)) connection.connect(kind);
    else if (kind === 'video_c') setIsInstagramSheetVisible(true);
    else navigation.navigate('MessengerForm');
  }

  function renderCard(kind: ChannelKind): ReactElement {
    return (
      <ChannelCard
        key={kind}
        summary={getSummary(kind)}
        failureMessage={connection.failure?.kind === kind ? connection.failure.message : null}
        isConnecting={connection.connectingKind === kind}
        isDisabled={isOffline || connection.connectingKind !== null}
        onConnect={() => startConnection(kind)}
        onOpenDetails={() => kind !== 'store' && setDetailsKind(kind)}
      />
    );
  }

  return (
    <Screen title={strings.title} subtitle={strings.subtitle} cachedAtMs={query.cachedAtMs}>
      {isLoaded ? (
        <>
          <QueryErrorBanner query={query} />
          {!isOwner && <Banner icon="lock-closed-outline" message={strings.staffNotice} />}
          <SectionTitle title={strings.videoSection} />
          {VIDEO_KINDS.map(renderCard)}
          <SectionTitle title={strings.linkSection} />
          {renderCard('messenger')}
        </>
      ) : (
        <QueryFallback query={query} />
      )}
      {detailsKind && detailsChannel && (
        <ChannelDetailsSheet
          kind={detailsKind}
          channel={detailsChannel}
          isConnecting={connection.connectingKind === detailsKind}
          onReconnect={() => startConnection(detailsKind)}
          onClose={() => setDetailsKind(null)}
        />
      )}
      <InstagramConnectSheet
        isVisible={isInstagramSheetVisible}
        onClose={() => setIsInstagramSheetVisible(false)}
      />
      <AccountChoiceSheet connection={connection} />
    </Screen>
  );
}
