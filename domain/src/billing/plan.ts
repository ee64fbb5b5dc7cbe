export const PAID_PLAN_TIERS = ['basic', 'pro', 'max'] as const;
export type PaidPlanTier = (typeof PAID_PLAN_TIERS)[number];
export type PlanTier = 'trial' | PaidPlanTier;

export const VIEWER_CAPS: Record<PlanTier, number> = { trial: 100, basic: 300, pro: 1000, max: 5000 };

export interface PlanPrice {
  tier: PaidPlanTier;
  monthlyKrw: number;
}

export const PLAN_TIERS: readonly PlanTier[] = ['trial', ...PAID_PLAN_TIERS];

const NEAR_CAP_RATIO = 0.9;

/** Returns the next tier up when `peakViewers` has come near the cap of `currentTier`, otherwise null. */
export function getSuggestedTier(currentTier: PlanTier, peakViewers: number): PaidPlanTier | null {
  if (peakViewers < VIEWER_CAPS[currentTier] * NEAR_CAP_RATIO) return null;
  return PAID_PLAN_TIERS.find((tier) => VIEWER_CAPS[tier] > VIEWER_CAPS[currentTier]) ?? null;
}

/** The deep link that closes the billing provider's page. */
export const PLAN_CHECKOUT_RETURN_URL = 'dangol://auth-return';
