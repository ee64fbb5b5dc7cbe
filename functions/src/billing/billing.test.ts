import { DAY_MS, TRIAL_DURATION_MS } from '@dangol/domain';
import { describe, expect, it } from 'vitest';
import { insertStore } from '../../../dev/fixtures/storeFixtures';
import { createTestServer } from '../../test/createTestServer';
import { getCollection, getStore, listDocuments } from '../core/documents';
import { suspendExpiredStores } from './suspendExpiredStores';

async function createTrialStore(storeOverrides = {}) {
  const server = await createTestServer();
  const { context, clock } = server;
  const { store, owner } = await insertStore(context, storeOverrides);
  return {
    ...server,
    store,
    owner,
    getStore: () => getStore(context, store.id),
    listAlertKinds: async () =>
      (await listDocuments(getCollection(context, 'alerts'))).map(({ kind }) => kind),
    reportSubscription: (overrides = {}) =>
      server.postWebhook('billing', {
        storeId: store.id,
        tier: 'pro',
        state: 'active',
        paidUntilMs: clock.getNowMs() + 30 * DAY_MS,
        reportedAtMs: clock.getNowMs(),
        ...overrides,
      }),
    async passTime(durationMs) {
      clock.advance(durationMs);
      await suspendExpiredStores(context);
    },
  };
}

describe('billing webhook', () => {
  it('sets the tier, its viewer cap and the active status', async () => {
    const shop = await createTrialStore();

    await shop.reportSubscription();

    expect(await shop.getStore()).toMatchObject({ plan_tier: 'pro', viewer_cap: 1000, status: 'active' });
  });

  it('ignores a report older than the last one', async () => {
    const shop = await createTrialStore();
    await shop.reportSubscription({ tier: 'max' });

    await shop.reportSubscription({ tier: 'basic', reportedAtMs: shop.clock.getNowMs() - 1 });

    expect((await shop.getStore()).plan_tier).toBe('max');
  });

  it('reactivates a suspended store', async () => {
    const shop = await createTrialStore();
    await shop.passTime(TRIAL_DURATION_MS);

    await shop.reportSubscription();

    expect((await shop.getStore()).status).toBe('active');
  });

  it('leaves a deletion request in force', async () => {
    const shop = await createTrialStore({ deletion_requested_at: 1, status: 'deleted_requested' });

    await shop.reportSubscription();

    expect((await shop.getStore()).status).toBe('deleted_requested');
  });

  it('cancels a subscription that starts after a deletion request', async () => {
    const shop = await createTrialStore({ deletion_requested_at: 1, status: 'deleted_requested' });

    await shop.reportSubscription();
    await shop.deliverOutbox();

    expect(shop.fakes.gateway.billing.cancelledStoreIds).toEqual([shop.store.id]);
  });

  it('raises one alert for repeated payment failures', async () => {
    const shop = await createTrialStore();

    await shop.reportSubscription({ state: 'past_due' });
    shop.clock.advance(DAY_MS);
    await shop.reportSubscription({ state: 'past_due' });

    expect(await shop.listAlertKinds()).toEqual(['payment_failed']);
  });
});

describe('expiry', () => {
  it('keeps the trial until its last millisecond', async () => {
    const shop = await createTrialStore();

    await shop.passTime(TRIAL_DURATION_MS - 1);

    expect((await shop.getStore()).status).toBe('trial');
  });

  it('suspends a store and alerts it when the trial ends', async () => {
    const shop = await createTrialStore();

    await shop.passTime(TRIAL_DURATION_MS);

    expect((await shop.getStore()).status).toBe('suspended');
    expect(await shop.listAlertKinds()).toEqual(['store_suspended']);
  });

  it('does not suspend a paying store when its trial date passes', async () => {
    const shop = await createTrialStore();
    await shop.reportSubscription();

    await shop.passTime(TRIAL_DURATION_MS);

    expect((await shop.getStore()).status).toBe('active');
  });

  it('suspends a store when its paid period ends', async () => {
    const shop = await createTrialStore();
    await shop.reportSubscription();

    await shop.passTime(30 * DAY_MS);

    expect((await shop.getStore()).status).toBe('suspended');
  });
});

describe('plan actions', () => {
  it('lists the prices that the provider gives', async () => {
    const shop = await createTrialStore();

    const { prices } = await shop.callAction(shop.owner, 'listPlanPrices', {});

    expect(prices).toContainEqual({ tier: 'basic', monthlyKrw: 49_000 });
  });

  it('reports a provider outage with a stable code', async () => {
    const shop = await createTrialStore();
    shop.fakes.gateway.setFailing(true);

    await expect(shop.callAction(shop.owner, 'listPlanPrices', {})).rejects.toMatchObject({
      code: 'service_unavailable',
    });
  });

  it('does not change the plan when a checkout starts', async () => {
    const shop = await createTrialStore();

    await shop.callAction(shop.owner, 'startPlanCheckout', { tier: 'max' });

    expect(await shop.getStore()).toEqual(shop.store);
  });

  it('refuses a checkout after a deletion request', async () => {
    const shop = await createTrialStore({ deletion_requested_at: 1 });

    await expect(shop.callAction(shop.owner, 'startPlanCheckout', { tier: 'max' })).rejects.toMatchObject({
      code: 'store_deletion_requested',
    });
  });

  it('drops an undelivered cancellation once the deletion request is withdrawn', async () => {
    const shop = await createTrialStore();
    await shop.callAction(shop.owner, 'requestStoreDeletion', {});
    await shop.callAction(shop.owner, 'cancelStoreDeletion', {});

    await shop.deliverOutbox();

    expect(shop.fakes.gateway.billing.cancelledStoreIds).toEqual([]);
  });

  it('asks the provider to stop renewals', async () => {
    const shop = await createTrialStore();

    await shop.callAction(shop.owner, 'cancelSubscription', {});

    expect(shop.fakes.gateway.billing.cancelledStoreIds).toEqual([shop.store.id]);
  });
});
