import { PLAN_CHECKOUT_RETURN_URL, type PaidPlanTier } from '@dangol/domain';
import { useEffect, useRef } from 'react';
import { showToast } from '../../components/common';
import { useSellerAction } from '../useSellerAction';
import { useServices } from '../useServices';
import { useStore } from '../useSession';
import { useStrings } from '../useStrings';

interface PlanCheckout {
  start: (tier: PaidPlanTier) => Promise<void>;
  isPending: boolean;
  isDisabled: boolean;
}

/** Opens the billing provider's page. Success is announced when the provider's webhook changes the store. */
export function usePlanCheckout(): PlanCheckout {
  const { plans: strings, common } = useStrings();
  const { openAuthSession } = useServices();
  const { plan_tier: tier, paid_until: paidUntilMs } = useStore();
  const { run, isPending, isDisabled } = useSellerAction('startPlanCheckout');
  const announcedPaidUntilMs = useRef(paidUntilMs);

  useEffect(() => {
    if (announcedPaidUntilMs.current === paidUntilMs) return;
    announcedPaidUntilMs.current = paidUntilMs;
    showToast(strings.planStarted(strings.tierNames[tier]), 'success');
  }, [paidUntilMs, tier, strings]);

  async function startCheckout(selectedTier: PaidPlanTier): Promise<void> {
    const result = await run({ tier: selectedTier });
    if (!result.isSuccess) return;
    await openAuthSession(result.output.checkoutUrl, PLAN_CHECKOUT_RETURN_URL).catch(() =>
      showToast(common.errors.unknown, 'error'),
    );
  }

  return { start: startCheckout, isPending, isDisabled };
}
