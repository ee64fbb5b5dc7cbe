import { formatInteger, type Broadcast, type ChatMute } from '@dangol/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../../constants';
import {
  useBroadcastHealth,
  type Destination,
  type DestinationState,
} from '../../../hooks/console/useBroadcastHealth';
import { useChatMutes, useMuteAction } from '../../../hooks/console/useMutedViewers';
import { useStore } from '../../../hooks/useSession';
import { useStrings } from '../../../hooks/useStrings';
import { AppText, Button, ChannelIcon, ListRow, Pill, Sheet } from '../../common';
import { PausedSourceBanner } from './PausedSourceBanner';
import { StreamThumbnail } from './StreamThumbnail';

const STATE_TONES: Record<DestinationState, Tone> = {
  waiting: 'neutral',
  connecting: 'neutral',
  live: 'success',
  paused: 'warning',
  failed: 'danger',
};

function DestinationRow({ destination: { kind, state, relay } }: { destination: Destination }): ReactElement {
  const strings = useStrings();
  const { status } = strings.console;
  const storeViewerCount = useBroadcastHealth().status?.viewer_count ?? 0;
  const viewerCap = useStore().viewer_cap;

  function getSubtitle(): string | undefined {
    if (kind === 'store')
      return status.storeViewers(formatInteger(storeViewerCount), formatInteger(viewerCap));
    if (kind === 'video_c') return state === 'waiting' ? status.needsStreamKey : status.videoOnly;
    const viewerCount = relay?.viewer_count ?? null;
    return viewerCount === null ? undefined : status.platformViewers(formatInteger(viewerCount));
  }

  return (
    <View>
      <ListRow
        leading={<ChannelIcon kind={kind} isTile size={40} />}
        title={strings.common.channelNames[kind]}
        subtitle={getSubtitle()}
        trailing={<Pill label={status.states[state]} tone={STATE_TONES[state]} />}
      />
      {relay?.status === 'paused' && <PausedSourceBanner relay={relay} />}
    </View>
  );
}

function PurchaseLinksRow(): ReactElement {
  const { status } = useStrings().console;
  const { links } = useBroadcastHealth();
  return (
    <ListRow
      leading={<ChannelIcon kind="messenger" isTile size={40} />}
      title={status.purchaseLinks}
      subtitle={status.purchaseLinksHint(useStore().sender_nickname)}
      trailing={
        <View style={styles.linkCounts}>
          <Pill
            label={status.linksSent(links?.sent_count ?? 0)}
            tone={links?.sent_count ? 'success' : 'neutral'}
          />
          {links && links.failed_count > 0 && (
            <Pill label={status.linksFailed(links.failed_count)} tone="danger" />
          )}
        </View>
      }
    />
  );
}

function MutedViewerRow({ mute }: { mute: ChatMute }): ReactElement {
  const { chat } = useStrings().console;
  const { setMuted, isPending, isDisabled } = useMuteAction(mute.member_id, mute.member_name);
  return (
    <ListRow
      icon="volume-mute-outline"
      tone="neutral"
      title={mute.member_name}
      trailing={
        <Button
          label={chat.unmute}
          variant="tint"
          size="small"
          isLoading={isPending}
          isDisabled={isDisabled}
          onPress={() => setMuted(false)}
        />
      }
    />
  );
}

function StatusDetails({ broadcast }: { broadcast: Broadcast }): ReactElement {
  const { status } = useStrings().console;
  const { destinations } = useBroadcastHealth();
  const mutes = useChatMutes();
  return (
    <>
      <View style={styles.preview}>
        <StreamThumbnail coverUrl={broadcast.cover_url} width={126} height={180} />
        <AppText variant="subtitle" align="center">
          {broadcast.title}
        </AppText>
      </View>
      <View>
        <AppText variant="label" color="secondary" role="heading">
          {status.destinations}
        </AppText>
        {destinations.map((destination) => (
          <DestinationRow key={destination.kind} destination={destination} />
        ))}
        <PurchaseLinksRow />
      </View>
      {mutes.documents.length > 0 && (
        <View>
          <AppText variant="label" color="secondary" role="heading">
            {status.mutedViewers}
          </AppText>
          {mutes.documents.map((mute) => (
            <MutedViewerRow key={mute.id} mute={mute} />
          ))}
          {(mutes.hasMore || mutes.isLoadingMore) && (
            <Button
              label={status.moreMutedViewers}
              variant="link"
              isLoading={mutes.isLoadingMore}
              onPress={mutes.loadMore}
            />
          )}
        </View>
      )}
    </>
  );
}

interface StatusSheetProps {
  broadcast: Broadcast;
  isVisible: boolean;
  onClose: () => void;
}

export function StatusSheet({ broadcast, isVisible, onClose }: StatusSheetProps): ReactElement {
  const navigation = useNavigation();
  const { status, notices } = useStrings().console;

  function openEncoderSetup(): void {
    onClose();
    navigation.navigate('EncoderSetup', { broadcastId: broadcast.id });
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={status.title}
      headerAccessory={
        broadcast.state === 'live' && (
          <Button label={notices.encoderSetup} variant="link" size="small" onPress={openEncoderSetup} />
        )
      }
    >
      <StatusDetails broadcast={broadcast} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', gap: spacing.sm },
  linkCounts: { alignItems: 'flex-end', gap: spacing.xs },
});
