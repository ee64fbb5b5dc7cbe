import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { createMemberClient } from '../../dev/buyer/createMemberClient';
import { insertBroadcast } from '../../dev/fixtures/broadcastFixtures';
import { placeFixtureOrder } from '../../dev/fixtures/orderFixtures';
import { insertStore } from '../../dev/fixtures/storeFixtures';
import { seedShop } from '../../dev/seed/seedShop';
import { getStoreUrl } from '../../functions/src/core/publicUrls';
import { expect, test } from '../harness';
import { signInReturningBuyer } from './buyerPages';

// A pale colour is the hardest case for contrast.
const PALE_BRAND_COLOR = '#FFE14D';

async function expectNoAxeViolations(page: Page): Promise<void> {
  await page.evaluate(axe.source);
  // Without `preload: false`, axe makes requests of its own that the page's policy refuses.
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run({ preload: false })');
  const findings = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(findings, page.url()).toEqual([]);
}

function collectPolicyViolations(page: Page): string[] {
  const violations: string[] = [];
  page.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) violations.push(message.text());
  });
  return violations;
}

test('every page passes axe and its own content security policy', async ({ page, backend }) => {
  const { context } = backend;
  const policyViolations = collectPolicyViolations(page);
  const { store, storeUrl, products, clips, broadcasts } = await seedShop(backend, {
    store: { brand_color: PALE_BRAND_COLOR },
  });
  const { store: closedStore } = await insertStore(context, { deletion_requested_at: 1 });
  await page.goto(`${storeUrl}/join`);
  await expectNoAxeViolations(page);
  const member = await signInReturningBuyer(page, backend, store);
  const order = await placeFixtureOrder(context, products.gloves, { memberId: member.id });
  const paths = [
    '/',
    '/products',
    `/products/${products.coat.id}`,
    `/clips/${clips[0]?.id}`,
    ...[broadcasts.next, broadcasts.ended, broadcasts.failed].map(({ id }) => `/live/${id}`),
    '/me',
    `/orders/${order.id}`,
    '/policy',
    '/missing',
  ];
  const otherUrls = [closedStore.slug, 'no-such-store'].map((slug) =>
    getStoreUrl(context, { slug, custom_domain: null }),
  );

  for (const url of [...paths.map((path) => storeUrl + path), ...otherUrls]) {
    await page.goto(url);
    await expectNoAxeViolations(page);
  }

  expect(policyViolations).toEqual([]);
});

test('the live page and its sheets pass axe and the content security policy', async ({
  page,
  backend,
  shop,
  streamTestSender,
}) => {
  const { context } = backend;
  const policyViolations = collectPolicyViolations(page);
  const { id: coatId } = shop.products.coat;
  const broadcast = await insertBroadcast(context, shop.store.id, {
    featured_product_ids: [coatId],
    pinned_product_id: coatId,
  });
  await streamTestSender.startEncoder(broadcast);
  const member = await signInReturningBuyer(page, backend, shop.store, { points: 1000 });
  await createMemberClient(context, shop.store, member).postChatMessage(broadcast.id, 'Hello');

  await page.goto(`${shop.storeUrl}/live/${broadcast.id}`);
  await expect(page.getByRole('main')).toHaveClass(/live-playing/);
  await expectNoAxeViolations(page);
  await page.getByRole('button', { name: 'Products' }).click();
  await expect(page.getByRole('listitem')).toBeVisible();
  await expectNoAxeViolations(page);
  await page.getByRole('button', { name: 'Buy:' }).click();
  await page.getByRole('button', { name: 'Place order' }).click();
  await expect(page.getByText('Choose an option.')).toBeVisible();
  await expectNoAxeViolations(page);
  await page.getByRole('radio', { name: 'Camel / M' }).check();
  await page.getByRole('button', { name: 'Place order' }).click();
  await expect(page.getByRole('link', { name: 'View order' })).toBeVisible();
  await expectNoAxeViolations(page);

  expect(policyViolations).toEqual([]);
});
