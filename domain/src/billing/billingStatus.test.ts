import { describe, expect, it } from 'vitest';
import { getBillingStatus } from './billingStatus';
import { getSuggestedTier } from './plan';

describe('getBillingStatus', () => {
  it('is the trial until its end', () => {
    expect(getBillingStatus({ trial_ends_at: 10, paid_until: null }, null, 9)).toEqual({
      state: 'trial',
      periodEndMs: 10,
    });
  });

  it("is the provider's state during a paid period", () => {
    expect(getBillingStatus({ trial_ends_at: 10, paid_until: 30 }, { state: 'cancelled' }, 9)).toEqual({
      state: 'cancelled',
      periodEndMs: 30,
    });
  });

  it('has ended after the paid period, whatever the provider last reported', () => {
    expect(getBillingStatus({ trial_ends_at: 10, paid_until: 30 }, { state: 'active' }, 30).state).toBe(
      'ended',
    );
  });
});

describe('getSuggestedTier', () => {
  it('suggests the next tier near the cap', () => {
    expect(getSuggestedTier('basic', 291)).toBe('pro');
  });

  it('suggests nothing well below the cap', () => {
    expect(getSuggestedTier('basic', 200)).toBeNull();
  });

  it('suggests nothing above the top tier', () => {
    expect(getSuggestedTier('max', 5000)).toBeNull();
  });
});
