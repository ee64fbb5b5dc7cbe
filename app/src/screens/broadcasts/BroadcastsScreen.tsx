import { canGoLive, MINUTE_MS, type Broadcast } from '@dangol/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BroadcastCard } from '../../components/broadcasts/BroadcastCard';
import { BroadcastSummary } from '../../components/broadcasts/BroadcastSummary';
import { DeleteBroadcastDialog } from '../../components/broadcasts/DeleteBroadcastDialog';
import { Button, EmptyState, HeroCard, PagedList, Screen, Tabs } from '../../components/common';
import { StoreStatusBanner } from '../../components/home/StoreStatusBanner';
import { spacing } from '../../constants';
import { useBroadcastLists, type ListedBroadcastState } from '../../hooks/broadcasts/useBroadcastLists';
import { useIsOffline } from '../../hooks/useConnection';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useDocument } from '../../hooks/useQuery';
import { useServerNow } from '../../hooks/useServerNow';
import { useStore } from '../../hooks/useSession';
import { useStrings } from '../../hooks/useStrings';
import type { TabScreenProps } from '../../navigation/routes';

const LISTED_STATES = ['scheduled', 'ended', 'failed'] as const;
const EMPTY_ICONS = {
  scheduled: 'videocam-outline',
  ended: 'receipt-outline',
  failed: 'checkmark-done',
} as const;

export function BroadcastsScreen({ navigation }: TabScreenProps<'Broadcasts'>): ReactElement {
  const { broadcasts: strings, common } = useStrings();
  const { formatDateTime } = useDateFormat();
  const store = useStore();
  const isOffline = useIsOffline();
  const nowMs = useServerNow(MINUTE_MS / 2);
  const lists = useBroadcastLists();
  const liveBroadcast = useDocument('broadcasts', store.live_broadcast_id).document;
  const [selectedState, setSelectedState] = useState<ListedBroadcastState>('scheduled');
  const [broadcastToDelete, setBroadcastToDelete] = useState<Broadcast | null>(null);
  const nextBroadcast = lists.scheduled.documents[0];
  const isBlocked = !canGoLive(store, nowMs);
  const createAction = {
    label: strings.newBroadcast,
    isDisabled: isOffline,
    onPress: () => navigation.navigate('BroadcastForm'),
  };

  function getSubtitle(): string | undefined {
    if (liveBroadcast) return strings.onAir;
    if (nextBroadcast) return strings.nextAt(formatDateTime(nextBroadcast.scheduled_at, nowMs));
    return lists.scheduled.isLoading || lists.scheduled.errorMessage ? undefined : strings.nothingScheduled;
  }

  function renderHeader(): ReactElement | null {
    if (!liveBroadcast) return isBlocked ? <StoreStatusBanner nowMs={nowMs} /> : null;
    return (
      <HeroCard style={styles.liveCard}>
        <BroadcastSummary broadcast={liveBroadcast} nowMs={nowMs} />
        <Button
          label={common.returnToConsole}
          variant="accent"
          icon="radio-outline"
          onPress={() => navigation.navigate('Console', { broadcastId: liveBroadcast.id })}
        />
      </HeroCard>
    );
  }

  function renderBroadcast(broadcast: Broadcast): ReactElement {
    const isNextToStart = broadcast.id === nextBroadcast?.id && store.live_broadcast_id === null;
    const nextStatus = isBlocked ? 'disabled' : 'enabled';
    return (
      <BroadcastCard
        broadcast={broadcast}
        nowMs={nowMs}
        goLiveStatus={isNextToStart ? nextStatus : 'hidden'}
        onDelete={setBroadcastToDelete}
      />
    );
  }

  const tabOptions = LISTED_STATES.map((state) => ({
    value: state,
    label: strings.states[state],
    count: lists[state].hasMore ? undefined : lists[state].documents.length,
  }));

  return (
    <Screen
      title={strings.title}
      subtitle={getSubtitle()}
      actions={[{ icon: 'add', ...createAction }]}
      toolbar={<Tabs options={tabOptions} value={selectedState} onChange={setSelectedState} />}
      cachedAtMs={lists[selectedState].cachedAtMs}
      isScrollable={false}
    >
      <PagedList
        key={selectedState}
        query={lists[selectedState]}
        header={renderHeader()}
        renderItem={renderBroadcast}
        empty={
          <EmptyState
            icon={EMPTY_ICONS[selectedState]}
            {...strings.empty[selectedState]}
            action={selectedState === 'failed' ? undefined : createAction}
          />
        }
      />
      {broadcastToDelete && (
        <DeleteBroadcastDialog broadcast={broadcastToDelete} onClose={() => setBroadcastToDelete(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ liveCard: { gap: spacing.md } });
