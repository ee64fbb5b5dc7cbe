import { formatInteger, getIdleEndMs, isChannelFault, type Broadcast } from '@dangol/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants';
import { useBroadcastHealth } from '../../../hooks/console/useBroadcastHealth';
import { useIsOwner, useStore } from '../../../hooks/useSession';
import { useStrings } from '../../../hooks/useStrings';
import { formatTimer } from '../../../lib/dateFormat';
import { Banner } from '../../common';
import { PausedSourceBanner } from './PausedSourceBanner';

const NEAR_CAP_RATIO = 0.9;

function useStreamNotice(broadcastId: string): ReactElement | null {
  const navigation = useNavigation();
  const { notices } = useStrings().console;
  const { streamState, status, nowMs } = useBroadcastHealth();

  if (streamState === 'waiting') {
    // Replaced and not pushed, because the encoder setup turns into a console of its own.
    const onPress = (): void => navigation.dispatch(StackActions.replace('EncoderSetup', { broadcastId }));
    return (
      <Banner
        key="stream"
        icon="radio-outline"
        message={notices.waiting}
        action={{ label: notices.encoderSetup, onPress }}
      />
    );
  }
  if (streamState === 'failed') {
    const onPress = (): void => navigation.dispatch(StackActions.replace('BroadcastForm', { broadcastId }));
    return (
      <Banner
        key="stream"
        tone="danger"
        message={notices.failed}
        action={{ label: notices.reschedule, onPress }}
      />
    );
  }
  if (streamState !== 'signal_lost' || !status) return null;
  const countdown = formatTimer(getIdleEndMs(status) - nowMs);
  return (
    <Banner key="stream" tone="warning" icon="videocam-off-outline" message={notices.signalLost(countdown)} />
  );
}

function useViewerCapNotice(): ReactElement | null {
  const navigation = useNavigation();
  const { notices } = useStrings().console;
  const viewerCount = useBroadcastHealth().status?.viewer_count ?? 0;
  const viewerCap = useStore().viewer_cap;
  const isOwner = useIsOwner();
  if (viewerCount < viewerCap * NEAR_CAP_RATIO) return null;

  const capText = formatInteger(viewerCap);
  const isFull = viewerCount >= viewerCap;
  return (
    <Banner
      key="viewerCap"
      tone={isFull ? 'danger' : 'warning'}
      icon="people-outline"
      message={isFull ? notices.capReached(capText) : notices.capNear(formatInteger(viewerCount), capText)}
      action={isOwner ? { label: notices.seePlans, onPress: () => navigation.navigate('Plans') } : undefined}
    />
  );
}

/** The most urgent problem only, so that the lists keep their room. The status sheet lists every channel's. */
export function ConsoleNotices({ broadcast }: { broadcast: Broadcast }): ReactElement | null {
  const strings = useStrings();
  const { destinations } = useBroadcastHealth();
  const streamNotice = useStreamNotice(broadcast.id);
  const viewerCapNotice = useViewerCapNotice();

  const pausedRelays = destinations.flatMap(({ state, relay }) =>
    state === 'paused' && relay ? [relay] : [],
  );
  const faultedRelay = pausedRelays.find((relay) => isChannelFault(relay.pause_reason));
  const pausedRelay = faultedRelay ?? pausedRelays[0];
  const pausedNotice = pausedRelay?.pause_reason && (
    <PausedSourceBanner
      key={pausedRelay.source}
      source={pausedRelay.source}
      reason={pausedRelay.pause_reason}
    />
  );
  const failedKind = destinations.find(({ state }) => state === 'failed')?.kind;
  const failedNotice = failedKind && (
    <Banner
      tone="warning"
      message={strings.console.notices.destinationFailed(strings.common.channelNames[failedKind])}
    />
  );

  const notice =
    streamNotice ?? (faultedRelay && pausedNotice) ?? viewerCapNotice ?? failedNotice ?? pausedNotice;
  return notice ? <View style={styles.container}>{notice}</View> : null;
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
