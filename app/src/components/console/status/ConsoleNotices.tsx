import { formatInteger, getIdleEndMs, isChannelFault, type ChatRelay } from '@dangol/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../../constants';
import { useBroadcastHealth } from '../../../hooks/console/useBroadcastHealth';
import { useIsOwner, useStore } from '../../../hooks/useSession';
import { useStrings } from '../../../hooks/useStrings';
import { formatTimer } from '../../../lib/dateFormat';
import { Banner, IconButton, ThemeProvider } from '../../common';
import { PausedSourceBanner } from './PausedSourceBanner';

const NEAR_CAP_RATIO = 0.9;

interface Notice {
  /** Changes with the problem, so that dismissing one does not dismiss the next. */
  id: string;
  banner: ReactElement;
}

/** Cannot be dismissed, because nothing is being broadcast while it shows. */
function useStreamBanner(broadcastId: string): ReactElement | null {
  const navigation = useNavigation();
  const { notices } = useStrings().console;
  const { streamState, status, nowMs } = useBroadcastHealth();

  // Before the start these actions replace the screen, because they lead to a console of their own.
  if (streamState === 'waiting') {
    const onPress = (): void => navigation.dispatch(StackActions.replace('EncoderSetup', { broadcastId }));
    return (
      <Banner
        icon="radio-outline"
        message={notices.waiting}
        action={{ label: notices.encoderSetup, onPress }}
      />
    );
  }
  if (streamState === 'failed') {
    const onPress = (): void => navigation.dispatch(StackActions.replace('BroadcastForm', { broadcastId }));
    return <Banner tone="danger" message={notices.failed} action={{ label: notices.reschedule, onPress }} />;
  }
  if (streamState !== 'signal_lost' || !status) return null;
  return (
    <Banner
      tone="warning"
      icon="videocam-off-outline"
      message={notices.signalLost(formatTimer(getIdleEndMs(status) - nowMs))}
      action={{
        label: notices.encoderSetup,
        onPress: () => navigation.navigate('EncoderSetup', { broadcastId }),
      }}
    />
  );
}

function useViewerCapNotices(): Notice[] {
  const navigation = useNavigation();
  const { notices } = useStrings().console;
  const viewerCount = useBroadcastHealth().status?.viewer_count ?? 0;
  const viewerCap = useStore().viewer_cap;
  const isOwner = useIsOwner();
  if (viewerCount < viewerCap * NEAR_CAP_RATIO) return [];

  const capText = formatInteger(viewerCap);
  const isFull = viewerCount >= viewerCap;
  const banner = (
    <Banner
      tone={isFull ? 'danger' : 'warning'}
      icon="people-outline"
      message={isFull ? notices.capReached(capText) : notices.capNear(formatInteger(viewerCount), capText)}
      action={isOwner ? { label: notices.seePlans, onPress: () => navigation.navigate('Plans') } : undefined}
      style={styles.dismissible}
    />
  );
  return [{ id: `${isFull ? 'capReached' : 'capNear'}:${viewerCap}`, banner }];
}

function getPauseNotice(relay: ChatRelay): Notice {
  return {
    id: `${relay.source}:${relay.pause_reason}:${relay.paused_at}`,
    banner: <PausedSourceBanner relay={relay} style={styles.dismissible} />,
  };
}

/** Most urgent first. */
function useDismissibleNotices(): Notice[] {
  const {
    common,
    console: { notices },
  } = useStrings();
  const { destinations } = useBroadcastHealth();
  const viewerCapNotices = useViewerCapNotices();
  const pausedRelays = destinations.flatMap(({ relay }) => (relay?.status === 'paused' ? [relay] : []));
  const videoNotices = destinations
    .filter(({ state, relay }) => state === 'failed' && relay?.status !== 'paused')
    .map(({ kind }) => ({
      id: `${kind}:failed`,
      banner: (
        <Banner
          tone="warning"
          message={notices.destinationFailed(common.channelNames[kind])}
          style={styles.dismissible}
        />
      ),
    }));
  return [
    ...pausedRelays.filter((relay) => isChannelFault(relay.pause_reason)).map(getPauseNotice),
    ...viewerCapNotices,
    ...videoNotices,
    ...pausedRelays.filter((relay) => !isChannelFault(relay.pause_reason)).map(getPauseNotice),
  ];
}

interface ConsoleNoticesProps {
  broadcastId: string;
  dismissedIds: readonly string[];
  onDismiss: (noticeId: string) => void;
}

/** One problem at a time, so that the lists keep their room. The status sheet keeps every channel's. */
export function ConsoleNotices({
  broadcastId,
  dismissedIds,
  onDismiss,
}: ConsoleNoticesProps): ReactElement | null {
  const { notices } = useStrings().console;
  const streamBanner = useStreamBanner(broadcastId);
  const notice = useDismissibleNotices().find(({ id }) => !dismissedIds.includes(id));

  if (streamBanner) return <View style={styles.container}>{streamBanner}</View>;
  if (!notice) return null;
  return (
    <View key={notice.id} style={styles.container}>
      <ThemeProvider name="light">
        {notice.banner}
        <View style={styles.dismissButton}>
          <IconButton icon="close" label={notices.dismiss} onPress={() => onDismiss(notice.id)} />
        </View>
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
  dismissible: { paddingRight: MIN_TOUCH_SIZE },
  dismissButton: { position: 'absolute', right: 0 },
});
