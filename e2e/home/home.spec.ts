import { DAY_MS } from '@dangol/domain';
import { uploadRules } from '../../dev/backend/emulatorProject';
import { placeFixtureOrder } from '../../dev/fixtures/orderFixtures';
import { insertProduct } from '../../dev/fixtures/productFixtures';
import { insertStore } from '../../dev/fixtures/storeFixtures';
import { expect, test } from '../harness';

const EXPIRED_TRIAL = { trial_ends_at: Date.now() - DAY_MS };

test('acceptance check 10: an expired trial disables "Go live" and keeps products visible', async ({
  backend,
  openApp,
}) => {
  const { store, owner } = await insertStore(backend.context, EXPIRED_TRIAL);
  await insertProduct(backend.context, store.id, { name: 'Cashmere scarf' });
  await backend.runScheduledJobs();

  const page = await openApp({ user: owner });

  await expect(page.getByText('Your free trial has ended')).toBeVisible();
  await expect(page.getByText('No broadcast planned')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Go live' })).toBeDisabled();
  await page.getByRole('tab', { name: /Products/ }).click();
  await expect(page.getByText('Cashmere scarf')).toBeVisible();
});

test('paying for a plan lets a suspended store go live again', async ({ backend, openApp }) => {
  const { owner } = await insertStore(backend.context, EXPIRED_TRIAL);
  const page = await openApp({ user: owner });

  await page.getByRole('button', { name: 'See plans' }).click();
  await page.getByRole('radio', { name: /Pro.*₩149,000/ }).click();
  const checkoutPage = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Continue with Pro' }).click();
  await (await checkoutPage).getByRole('button', { name: 'Pay' }).click();

  await expect(page.getByText('0 of 1,000 viewers')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Go live' })).toBeEnabled();
});

test("the first order replaces the checklist with today's sales", async ({ backend, openApp }) => {
  const { store, owner } = await insertStore(backend.context);
  const product = await insertProduct(backend.context, store.id, { price_krw: 29_000 });
  const page = await openApp({ user: owner });
  await expect(page.getByText('2 of 4 done')).toBeVisible();

  await placeFixtureOrder(backend.context, product, { quantity: 2 });

  await expect(page.getByText('₩58,000').first()).toBeVisible();
  await expect(page.getByRole('button', { name: '1 To be paid' })).toBeVisible();
});

test('opening the alerts clears the badge on the bell', async ({ backend, openApp }) => {
  const { owner } = await insertStore(backend.context, EXPIRED_TRIAL);
  await backend.runScheduledJobs();
  const page = await openApp({ user: owner });

  await page.getByRole('button', { name: 'Alerts, 1' }).click();
  await expect(page.getByText('Choose a plan to go live', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Alerts', exact: true })).toBeVisible();
});

test('a listener that failed resubscribes by itself', async ({ backend, shop, openApp }) => {
  await uploadRules(backend.appConfig.projectId, ['order_summaries']);
  const page = await openApp({ user: shop.owner });
  await expect(page.getByText("Couldn't load this")).toBeVisible();

  await uploadRules(backend.appConfig.projectId);

  await expect(page.getByText('Revenue')).toBeVisible();
});
