export const PAID_PLAN_TIERS = ['basic', 'pro', 'max'] as const;
export type PaidPlanTier = (typeof PAID_PLAN_TIERS)[number];
export type PlanTier = 'trial' | PaidPlanTier;

export const VIEWER_CAPS: Record<PlanTier, number> = { trial: 100, basic: 300, pro: 1000, max: 5000 };

export interface PlanPrice {
  tier: PaidPlanTier;
  monthlyKrw: number;
}

/** The deep link that closes the billing provider's page. */
export const PLAN_CHECKOUT_RETURN_URL = 'dangol://plans';
