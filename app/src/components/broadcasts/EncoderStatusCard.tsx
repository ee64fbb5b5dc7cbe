import type { Broadcast } from '@dangol/domain';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../constants';
import { useStrings } from '../../hooks/useStrings';
import { AppText, HeroCard, Icon } from '../common';
import { BroadcastSummary } from './BroadcastSummary';

export type EncoderStatus = 'waiting' | 'blocked' | 'live';

interface EncoderStatusCardProps {
  broadcast: Broadcast;
  status: EncoderStatus;
  nowMs: number;
}

export function EncoderStatusCard({ broadcast, status, nowMs }: EncoderStatusCardProps): ReactElement {
  const { encoder: strings, onAir } = useStrings().broadcasts;
  const { title, message } = {
    waiting: { title: strings.waiting, message: strings.publicNotice },
    blocked: { title: strings.blocked, message: null },
    live: { title: onAir, message: strings.liveNotice },
  }[status];

  return (
    <HeroCard style={styles.card}>
      <BroadcastSummary broadcast={broadcast} nowMs={nowMs} />
      <View style={styles.status} aria-live="polite">
        <View style={styles.titleRow}>
          {status === 'waiting' ? (
            <ActivityIndicator size="small" color={colors.accentOnDark} aria-hidden />
          ) : (
            <Icon
              name={status === 'live' ? 'radio-outline' : 'lock-closed-outline'}
              color={colors.accentOnDark}
            />
          )}
          <AppText variant="subtitle" color="accent" style={styles.title}>
            {title}
          </AppText>
        </View>
        {message ? (
          <AppText variant="bodySmall" color="body">
            {message}
          </AppText>
        ) : null}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  status: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.translucentWhite,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
