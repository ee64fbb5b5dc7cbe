import { formatInteger, formatWon, VIEWER_CAPS, type PlanTier } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, lightTheme, radius, shadows, spacing } from '../../constants';
import { useStrings } from '../../hooks/useStrings';
import { AppText, Icon, Pill, Skeleton, Touchable } from '../common';

interface TierOptionProps {
  tier: PlanTier;
  /** Undefined while unknown. */
  monthlyKrw: number | undefined;
  isPriceLoading: boolean;
  isCurrent: boolean;
  isSuggested: boolean;
  isSelected: boolean;
  /** Undefined for a tier that cannot be bought now. */
  onSelect: (() => void) | undefined;
}

export function TierOption({
  tier,
  monthlyKrw,
  isPriceLoading,
  isCurrent,
  isSuggested,
  isSelected,
  onSelect,
}: TierOptionProps): ReactElement {
  const strings = useStrings().plans;
  const isTrial = tier === 'trial';
  const priceText = isTrial ? strings.trialPrice : monthlyKrw !== undefined && formatWon(monthlyKrw);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={!onSelect}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Icon
        name={
          isSelected ? 'radio-button-on' : isCurrent && !onSelect ? 'checkmark-circle' : 'radio-button-off'
        }
        size={22}
        color={onSelect ? lightTheme.primary : isCurrent ? lightTheme.success : lightTheme.border}
      />
      <View style={styles.description}>
        <View style={styles.nameRow}>
          <AppText variant="title">{strings.tierNames[tier]}</AppText>
          {isCurrent && <Pill label={strings.current} tone="success" />}
          {isSuggested && <Pill label={strings.suggested} tone="accent" />}
        </View>
        <AppText variant="caption" color="secondary">
          {strings.viewerCap(formatInteger(VIEWER_CAPS[tier]))}
        </AppText>
      </View>
      {priceText ? (
        <View style={styles.price}>
          <AppText variant="title" color="primary" weight="bold">
            {priceText}
          </AppText>
          <AppText variant="caption" color="secondary">
            {isTrial ? strings.trialDuration : strings.perMonth}
          </AppText>
        </View>
      ) : (
        isPriceLoading && <Skeleton width={72} height={20} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.transparent,
    backgroundColor: lightTheme.surface,
    boxShadow: shadows.card,
  },
  selectedOption: { borderColor: lightTheme.primary },
  description: { flex: 1 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  price: { alignItems: 'flex-end' },
});
