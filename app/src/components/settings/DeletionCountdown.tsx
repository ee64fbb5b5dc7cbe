import { DELETION_GRACE_PERIOD_MS, getDaysUntil, getPurgeTimeMs, MINUTE_MS } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useServerNow } from '../../hooks/useServerNow';
import { useStrings } from '../../hooks/useStrings';
import { AppText, HeroCard, Pill, ProgressBar } from '../common';

export function DeletionCountdown({ requestedAtMs }: { requestedAtMs: number }): ReactElement {
  const { deletion } = useStrings().settings;
  const { formatFullDate } = useDateFormat();
  // The clock ticks once a minute, so it can be behind a request that was just made.
  const nowMs = Math.max(requestedAtMs, useServerNow(MINUTE_MS));
  const purgeTimeMs = getPurgeTimeMs(requestedAtMs);
  const schedule = deletion.scheduledFor(formatFullDate(purgeTimeMs));
  return (
    <HeroCard style={styles.card}>
      <Pill label={deletion.requested} tone="danger" icon="time-outline" />
      <AppText variant="display">{deletion.daysLeft(getDaysUntil(purgeTimeMs, nowMs))}</AppText>
      <ProgressBar
        progress={(purgeTimeMs - nowMs) / DELETION_GRACE_PERIOD_MS}
        trackColor={colors.translucentWhite}
        accessibilityLabel={schedule}
      />
      <AppText variant="subtitle">{schedule}</AppText>
      <AppText variant="bodySmall" color="body">
        {deletion.requestedMessage}
      </AppText>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
