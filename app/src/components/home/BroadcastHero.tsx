import { MINUTE_MS, type Broadcast } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants';
import { useGoLive } from '../../hooks/broadcasts/useGoLive';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useStrings } from '../../hooks/useStrings';
import { TargetChannelIcons } from '../broadcasts/TargetChannelIcons';
import { AppText, Button, HeroCard, IconTile, QueryErrorBanner, Skeleton, Thumbnail } from '../common';

const COVER_WIDTH = 76;
const COVER_HEIGHT = 96;

function BroadcastDetails({ broadcast, nowMs }: { broadcast: Broadcast; nowMs: number }): ReactElement {
  const strings = useStrings().home;
  const { formatDateTime, formatDuration, formatTime } = useDateFormat();
  const remainingMs = broadcast.scheduled_at - nowMs;
  const countdown =
    remainingMs < MINUTE_MS ? strings.startsNow : strings.startsIn(formatDuration(remainingMs));
  const timeText =
    broadcast.started_at === null
      ? formatDateTime(broadcast.scheduled_at, nowMs)
      : strings.startedAt(formatTime(broadcast.started_at));

  return (
    <View style={styles.row}>
      <Thumbnail
        url={broadcast.cover_url}
        size={COVER_WIDTH}
        height={COVER_HEIGHT}
        fallbackIcon="videocam-outline"
      />
      <View style={styles.texts}>
        <AppText variant="pill" color="accent" style={styles.eyebrow}>
          {broadcast.state === 'live' ? strings.liveNow : `${strings.nextBroadcast} · ${countdown}`}
        </AppText>
        <AppText variant="headline" numberOfLines={2}>
          {broadcast.title}
        </AppText>
        <AppText variant="bodySmall" color="body" style={styles.schedule}>
          {timeText} · {strings.productCount(broadcast.featured_product_ids.length)}
        </AppText>
        <TargetChannelIcons broadcast={broadcast} />
      </View>
    </View>
  );
}

function NoBroadcast(): ReactElement {
  const strings = useStrings().home;
  return (
    <View style={styles.row}>
      <IconTile icon="videocam-outline" tone="accent" size={56} />
      <View style={styles.texts}>
        <AppText variant="heading">{strings.noBroadcastTitle}</AppText>
        <AppText variant="bodySmall" color="body">
          {strings.noBroadcastMessage}
        </AppText>
      </View>
    </View>
  );
}

function BroadcastSkeleton(): ReactElement {
  return (
    <View style={styles.row}>
      <Skeleton width={COVER_WIDTH} height={COVER_HEIGHT} borderRadius={radius.tile} />
      <View style={[styles.texts, styles.skeletonLines]}>
        <Skeleton width="50%" />
        <Skeleton width="80%" height={20} />
        <Skeleton width="65%" />
      </View>
    </View>
  );
}

/** The live broadcast, else the next one, above Home's main action. */
export function BroadcastHero({ nowMs }: { nowMs: number }): ReactElement {
  const strings = useStrings();
  const { goLive, liveBroadcast, nextBroadcast, query, isBlocked } = useGoLive();
  const broadcast = liveBroadcast ?? nextBroadcast;
  const emptyState = query.errorMessage ? <QueryErrorBanner query={query} /> : <NoBroadcast />;
  const placeholder = query.isLoading ? <BroadcastSkeleton /> : emptyState;

  return (
    <HeroCard style={styles.card}>
      {broadcast ? <BroadcastDetails broadcast={broadcast} nowMs={nowMs} /> : placeholder}
      <Button
        variant="accent"
        icon="radio-outline"
        label={liveBroadcast ? strings.common.returnToConsole : strings.home.goLive}
        onPress={goLive}
        isDisabled={isBlocked || query.isLoading}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  eyebrow: { textTransform: 'uppercase', letterSpacing: 0.4 },
  schedule: { marginBottom: spacing.sm },
  skeletonLines: { gap: spacing.md },
});
