import { getSuggestedTier, PLAN_TIERS, type PaidPlanTier, type PlanTier } from '@dangol/domain';
import { useState, type ReactElement } from 'react';
import { Banner, Button, QueryErrorBanner, Screen, SectionTitle } from '../../components/common';
import { CurrentPlanCard } from '../../components/plans/CurrentPlanCard';
import { StopRenewalButton } from '../../components/plans/StopRenewalButton';
import { TierOption } from '../../components/plans/TierOption';
import { usePlanCheckout } from '../../hooks/plans/usePlanCheckout';
import { usePlanOverview } from '../../hooks/plans/usePlanOverview';
import { useIsOffline } from '../../hooks/useConnection';
import { useSellerQuery } from '../../hooks/useSellerQuery';
import { useStore } from '../../hooks/useSession';
import { useStrings } from '../../hooks/useStrings';

export function PlansScreen(): ReactElement {
  const strings = useStrings().plans;
  const store = useStore();
  const isOffline = useIsOffline();
  const overview = usePlanOverview();
  const checkout = usePlanCheckout();
  const priceQuery = useSellerQuery('listPlanPrices', {});
  const [tappedTier, setTappedTier] = useState<PaidPlanTier | null>(null);

  const { state, periodEndMs } = overview.billingStatus;
  const isRenewing = state === 'active' || state === 'past_due';
  const suggestedTier = getSuggestedTier(store.plan_tier, overview.recentPeakViewers);

  function getMonthlyKrw(tier: PlanTier): number | undefined {
    return priceQuery.output?.prices.find((price) => price.tier === tier)?.monthlyKrw;
  }

  function canBuyTier(tier: PlanTier | null): tier is PaidPlanTier {
    return (
      tier !== null && getMonthlyKrw(tier) !== undefined && !(state === 'active' && tier === store.plan_tier)
    );
  }

  const selectedTier = canBuyTier(tappedTier) ? tappedTier : null;

  return (
    <Screen
      title={strings.title}
      subtitle={strings.subtitle}
      footer={
        selectedTier && (
          <Button
            variant="accent"
            label={strings.continueWith(strings.tierNames[selectedTier])}
            onPress={() => void checkout.start(selectedTier)}
            isLoading={checkout.isPending}
            isDisabled={checkout.isDisabled}
          />
        )
      }
    >
      <CurrentPlanCard {...overview} />
      <SectionTitle title={strings.choosePlan} />
      <QueryErrorBanner query={priceQuery} title={strings.pricesFailed} />
      {PLAN_TIERS.map((tier) => (
        <TierOption
          key={tier}
          tier={tier}
          monthlyKrw={getMonthlyKrw(tier)}
          isPriceLoading={priceQuery.isLoading && !isOffline}
          isCurrent={tier === store.plan_tier && state !== 'ended'}
          isSuggested={tier === suggestedTier}
          isSelected={tier === selectedTier}
          onSelect={canBuyTier(tier) ? () => setTappedTier(tier) : undefined}
        />
      ))}
      <Banner
        tone="primary"
        icon="sparkles-outline"
        title={strings.noCommission}
        message={strings.capExplanation}
      />
      {isRenewing && <StopRenewalButton periodEndMs={periodEndMs} />}
    </Screen>
  );
}
