import { canGoLive, listTargetKinds, MINUTE_MS, type Broadcast, type BroadcastState } from '@dangol/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { EncoderConnection } from '../../components/broadcasts/EncoderConnection';
import { EncoderGuide } from '../../components/broadcasts/EncoderGuide';
import { EncoderStatusCard } from '../../components/broadcasts/EncoderStatusCard';
import { InstagramKeyCard } from '../../components/channels/InstagramKeyCard';
import { Banner, Button, EmptyState, QueryFallback, Screen } from '../../components/common';
import { StoreStatusBanner } from '../../components/home/StoreStatusBanner';
import { useIsOffline } from '../../hooks/useConnection';
import { useDocument } from '../../hooks/useQuery';
import { useServerNow } from '../../hooks/useServerNow';
import { useStore } from '../../hooks/useSession';
import { useStrings } from '../../hooks/useStrings';
import { playHaptic } from '../../lib/haptics';
import type { StackScreenProps } from '../../navigation/routes';

type EncoderSetupProps = StackScreenProps<'EncoderSetup'>;

/** Turns the screen into the console when ingest arrives. Opened while live, it stays, to reconnect an encoder. */
function useRedirectOnStateChange(
  { navigation, route }: EncoderSetupProps,
  state: BroadcastState | undefined,
): void {
  const isFocused = useIsFocused();
  const hasWaitedRef = useRef(false);
  const { broadcastId } = route.params;

  useEffect(() => {
    if (state === 'scheduled') hasWaitedRef.current = true;
    if (!isFocused) return;
    if (state === 'ended') navigation.replace('Settlement', { broadcastId });
    if (state === 'live' && hasWaitedRef.current) {
      playHaptic('success');
      navigation.replace('Console', { broadcastId });
    }
  }, [navigation, broadcastId, state, isFocused]);
}

function EncoderSetupContent({ broadcast }: { broadcast: Broadcast }): ReactElement {
  const strings = useStrings().broadcasts.encoder;
  const store = useStore();
  const nowMs = useServerNow(MINUTE_MS / 2);
  const isLive = broadcast.state === 'live';
  const isSuspended = !isLive && !canGoLive(store, nowMs);
  const isOtherLive = store.live_broadcast_id !== null && store.live_broadcast_id !== broadcast.id;
  const waitingStatus = isSuspended || isOtherLive ? 'blocked' : 'waiting';

  return (
    <>
      <EncoderStatusCard broadcast={broadcast} status={isLive ? 'live' : waitingStatus} nowMs={nowMs} />
      {isOtherLive && <Banner tone="warning" message={strings.otherLiveMessage} />}
      {isSuspended ? <StoreStatusBanner nowMs={nowMs} /> : <EncoderConnection broadcast={broadcast} />}
      {!isSuspended && listTargetKinds(broadcast).includes('video_c') && (
        <InstagramKeyCard broadcastId={broadcast.id} />
      )}
      <EncoderGuide />
    </>
  );
}

export function EncoderSetupScreen(props: EncoderSetupProps): ReactElement {
  const { navigation, route } = props;
  const { broadcasts: strings, common } = useStrings();
  const isOffline = useIsOffline();
  const query = useDocument('broadcasts', route.params.broadcastId);
  const broadcast = query.document;
  const editAction = {
    isDisabled: isOffline,
    onPress: () => navigation.navigate('BroadcastForm', route.params),
  };
  useRedirectOnStateChange(props, broadcast?.state);

  function renderContent(): ReactElement | null {
    if (!broadcast) return <QueryFallback query={query} />;
    if (broadcast.state === 'ended') return null;
    if (broadcast.state !== 'failed') return <EncoderSetupContent broadcast={broadcast} />;
    return (
      <EmptyState
        icon="videocam-off-outline"
        title={strings.encoder.failedTitle}
        message={strings.encoder.failedMessage}
        action={{ label: strings.reschedule, ...editAction }}
      />
    );
  }

  return (
    <Screen
      title={strings.encoder.title}
      subtitle={broadcast?.title}
      cachedAtMs={query.cachedAtMs}
      actions={
        broadcast?.state === 'scheduled'
          ? [{ icon: 'create-outline', label: common.edit, ...editAction }]
          : []
      }
      footer={
        broadcast?.state === 'live' && (
          <Button
            label={common.returnToConsole}
            variant="accent"
            icon="radio-outline"
            onPress={() => navigation.popTo('Console', route.params)}
          />
        )
      }
    >
      {renderContent()}
    </Screen>
  );
}
