import { DAY_MS } from '@dangol/domain';
import { CATALOGS } from '../../app/src/locales';
import { insertBroadcast } from '../../dev/fixtures/broadcastFixtures';
import { insertStore } from '../../dev/fixtures/storeFixtures';
import { seedShop } from '../../dev/seed/seedShop';
import { raiseAlert } from '../../functions/src/alerts/raiseAlert';
import { expect, test } from '../harness';

const TRIAL_STORE = {
  status: 'trial',
  plan_tier: 'trial',
  viewer_cap: 100,
  paid_until: null,
  trial_ends_at: Date.now() + 12 * DAY_MS,
};

test('home and alerts of a selling store', async ({ backend, language, openApp, capture }) => {
  const strings = CATALOGS[language];
  const { context } = backend;
  const { owner, store, broadcasts } = await seedShop(backend, { language, store: TRIAL_STORE });
  const batch = context.firestore.batch();
  raiseAlert(context, batch, { storeId: store.id, kind: 'channel_error', subject: 'Facebook' });
  raiseAlert(context, batch, {
    storeId: store.id,
    kind: 'replay_failed',
    subject: broadcasts.ended.title,
    broadcastId: broadcasts.ended.id,
  });
  raiseAlert(context, batch, {
    storeId: store.id,
    kind: 'broadcast_failed',
    subject: broadcasts.failed.title,
    broadcastId: broadcasts.failed.id,
  });
  await batch.commit();

  const page = await openApp({ user: owner });
  await expect(page.getByText(strings.home.revenue)).toBeVisible();
  await capture('trial');

  await page.getByRole('button', { name: strings.alerts.title }).click();
  await expect(page.getByText(strings.alerts.unread, { exact: true }).first()).toBeVisible();
  await capture('alerts');

  await page.getByRole('button', { name: strings.common.back }).click();
  await insertBroadcast(context, store.id, { ...broadcasts.next, state: 'live', started_at: Date.now() });
  await expect(page.getByText(strings.home.liveNow)).toBeVisible();
  await capture('live');

  backend.network.cut();
  await expect(page.getByText(strings.common.offline).first()).toBeVisible({ timeout: 20_000 });
  await capture('offline');
});

test('home of a new store', async ({ backend, language, openApp, capture }) => {
  const strings = CATALOGS[language];
  const { owner } = await insertStore(backend.context);
  const page = await openApp({ user: owner });
  await expect(page.getByText(strings.home.checklistTitle)).toBeVisible();
  await capture('new-store');

  await page.getByRole('button', { name: strings.alerts.title }).click();
  await expect(page.getByText(strings.alerts.emptyTitle)).toBeVisible();
  await capture('alerts-empty');
});

test('home and plans of a suspended store', async ({ backend, language, openApp, capture }) => {
  const strings = CATALOGS[language];
  const { owner } = await seedShop(backend, {
    language,
    store: { ...TRIAL_STORE, trial_ends_at: Date.now() - DAY_MS },
  });
  const page = await openApp({ user: owner });
  await expect(page.getByText(strings.home.revenue)).toBeVisible();
  await capture('suspended');

  backend.fakes.gateway.setFailing(true);
  await page.getByRole('button', { name: strings.home.seePlans }).click();
  await expect(page.getByText(strings.plans.pricesFailed)).toBeVisible();
  await capture('plans-error');

  backend.fakes.gateway.setFailing(false);
  await page.getByRole('button', { name: strings.common.retry }).click();
  await page.getByRole('radio', { name: /₩49,000/ }).click();
  await capture('plans-selected');
});

test('plans of a paying store', async ({ shop, language, openApp, capture }) => {
  const strings = CATALOGS[language];
  const page = await openApp({ user: shop.owner, path: '/plans' });
  await expect(page.getByText('₩149,000')).toBeVisible();
  await capture('plans');

  await page.getByRole('button', { name: strings.plans.stopRenewal }).click();
  await expect(page.getByText(strings.plans.stopRenewalTitle)).toBeVisible();
  await capture('plans-stop-renewal');
});
