import { formatInteger, type BillingStatus } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, type Tone } from '../../constants';
import type { PlanOverview } from '../../hooks/plans/usePlanOverview';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useStore } from '../../hooks/useSession';
import { useStrings } from '../../hooks/useStrings';
import { AppText, HeroCard, Pill, ProgressBar } from '../common';

const BILLING_TONES: Record<BillingStatus['state'], Tone> = {
  trial: 'accent',
  active: 'success',
  past_due: 'danger',
  cancelled: 'warning',
  ended: 'danger',
};

export function CurrentPlanCard({ billingStatus, recentPeakViewers }: PlanOverview): ReactElement {
  const strings = useStrings().plans;
  const { formatFullDate } = useDateFormat();
  const store = useStore();
  const { state, periodEndMs } = billingStatus;
  const peakText = strings.peakOfCap(formatInteger(recentPeakViewers), formatInteger(store.viewer_cap));

  return (
    <HeroCard style={styles.card}>
      <View>
        <View style={styles.row}>
          <AppText variant="bodySmall" color="secondary">
            {strings.currentPlan}
          </AppText>
          <Pill label={strings.billingStates[state]} tone={BILLING_TONES[state]} />
        </View>
        <AppText variant="display">{strings.tierNames[store.plan_tier]}</AppText>
        <AppText variant="bodySmall" color="body">
          {strings.billingDates[state](formatFullDate(periodEndMs))}
        </AppText>
      </View>
      <View style={styles.peak}>
        <ProgressBar
          progress={Math.min(1, recentPeakViewers / store.viewer_cap)}
          accessibilityLabel={`${strings.recentPeak}, ${peakText}`}
          color={colors.accentOnDark}
          trackColor={colors.translucentWhite}
          height={8}
        />
        <View style={styles.row}>
          <AppText variant="caption" color="body">
            {strings.recentPeak}
          </AppText>
          <AppText variant="caption" weight="semibold">
            {peakText}
          </AppText>
        </View>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  peak: { gap: spacing.sm },
});
