import { MAX_PRICE_KRW } from '@dangol/domain';
import { CATALOGS } from '../../app/src/locales';
import { placeManyOrders } from '../../dev/fixtures/bulkOrderFixtures';
import { insertMember } from '../../dev/fixtures/memberFixtures';
import { placeFixtureOrder } from '../../dev/fixtures/orderFixtures';
import { insertProduct } from '../../dev/fixtures/productFixtures';
import { insertStore } from '../../dev/fixtures/storeFixtures';
import { expect, test } from '../harness';

test('order list', async ({ shop, openApp, capture, language, backend }) => {
  const { common, orders } = CATALOGS[language];
  const page = await openApp({ user: shop.owner, path: '/orders' });
  const firstCard = page.getByTestId(/^order-/).first();
  await expect(page.getByRole('radio', { name: orders.overdue })).toBeVisible();
  await capture('all');

  await page.getByRole('radio', { name: orders.overdue }).click();
  await expect(page.getByText(orders.bulk.summaries.overdue)).toBeVisible();
  await capture('overdue');

  await page.getByRole('tab', { name: common.orderStates.confirmed }).click();
  await expect(page.getByRole('button', { name: orders.bulk.allActions.shipped })).toBeVisible();
  await expect(firstCard).toBeVisible();
  await capture('confirmed');

  await page.getByRole('tab', { name: common.all }).click();
  await expect(firstCard).toBeVisible();
  await page.getByRole('button', { name: orders.selection.start }).click();
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await capture('selection');
  await page.getByRole('button', { name: common.back }).click();

  await page.getByRole('button', { name: orders.search }).click();
  await page.getByRole('searchbox').fill('nobody');
  await expect(page.getByText(orders.noMatches.title)).toBeVisible();
  await capture('search-empty');
  await page.getByRole('button', { name: orders.closeSearch }).click();
  await expect(firstCard).toBeVisible();

  backend.network.cut();
  await expect(page.getByText(common.offline, { exact: true })).toBeVisible();
  await capture('offline');
  await page.getByRole('tab', { name: common.orderStates.shipped }).click();
  await expect(page.getByText(common.noCacheTitle)).toBeVisible();
  await capture('offline-uncached');
});

test('bulk change', async ({ backend, openApp, capture, language }) => {
  const { bulk } = CATALOGS[language].orders;
  const { store, owner } = await insertStore(backend.context);
  const placedOrders = await placeManyOrders(backend.context, store.id, 40);
  const page = await openApp({ user: owner, path: '/orders?state=pending' });
  await page.getByRole('button', { name: bulk.allActions.paid }).click();
  const confirmButton = page.getByRole('button', { name: bulk.confirmations.paid(40) });
  await expect(confirmButton).toBeVisible();
  await capture('bulk-confirm');

  await backend.callAction(owner, 'transitionOrders', {
    orderIds: placedOrders.slice(0, 2).map(({ id }) => id),
    toState: 'cancelled',
  });
  let releaseRequest = (): void => undefined;
  const release = new Promise<void>((resolve) => (releaseRequest = resolve));
  await page.route('**/handleSellerRequest', (route) => release.then(() => route.continue()));
  await confirmButton.click();
  await expect(page.getByText(bulk.progress(0, 40))).toBeVisible();
  await capture('bulk-progress');
  releaseRequest();
  await expect(page.getByText(bulk.unchanged(2))).toBeVisible();
  await capture('bulk-report');
});

test('empty and loading', async ({ backend, openApp, capture, language }) => {
  const { common, orders } = CATALOGS[language];
  const { owner } = await insertStore(backend.context);
  const page = await openApp({ user: owner, path: '/orders' });
  await expect(page.getByText(orders.empty.all.title)).toBeVisible();
  await capture('empty');

  backend.network.stall();
  await page.getByRole('tab', { name: common.orderStates.paid }).click();
  await capture('loading');
});

test('order detail', async ({ shop, openApp, capture, language }) => {
  const { common, orders } = CATALOGS[language];
  const order = shop.orders.find(({ state }) => state === 'confirmed');
  const page = await openApp({ user: shop.owner, path: `/orders/${order?.id}` });
  const editAddressButton = page.getByRole('button', { name: orders.detail.editAddress });
  await expect(editAddressButton).toBeVisible();
  await capture('detail');
  await page.getByText(orders.detail.steps.pending, { exact: true }).last().scrollIntoViewIfNeeded();
  await capture('detail-shipping');

  await editAddressButton.click();
  await page.getByRole('textbox', { name: orders.form.postalCode }).fill('6236');
  await page.getByRole('button', { name: common.save }).click();
  await capture('address-invalid');
  await page.getByRole('button', { name: common.close }).click();
  await capture('discard-edits');
  await page.getByRole('button', { name: common.discard, exact: true }).click();

  await page.getByRole('button', { name: orders.detail.addTracking }).click();
  await capture('tracking');
  await page.getByRole('button', { name: common.close }).click();

  await page.getByRole('button', { name: orders.actions.cancelled }).click();
  await capture('cancel');
  await page.getByRole('dialog').getByRole('button', { name: orders.actions.cancelled }).click();
  await expect(page.getByRole('button', { name: orders.markRefunded })).toBeEnabled();
  await page.getByText(orders.refundDue, { exact: true }).scrollIntoViewIfNeeded();
  await capture('refund-due');
});

test('an order that was paid twice', async ({ backend, openApp, capture, language }) => {
  const { store, owner } = await insertStore(backend.context);
  const order = await placeFixtureOrder(backend.context, await insertProduct(backend.context, store.id));
  const payment = { storeId: store.id, orderId: order.id, amountKrw: order.total_krw };
  for (const eventId of ['first', 'second']) await backend.postWebhook('payment', { ...payment, eventId });
  const page = await openApp({ user: owner, path: `/orders/${order.id}` });
  await expect(page.getByText(CATALOGS[language].orders.detail.paidTwice)).toBeVisible();
  await capture('paid-twice');
});

test('long names and the largest amount', async ({ backend, openApp, capture, language }) => {
  const { context } = backend;
  const { store, owner } = await insertStore(context);
  const product = await insertProduct(context, store.id, {
    name: '프리미엄 캐시미어 100% 핸드메이드 더블 롱코트 한정판 에디션',
    price_krw: MAX_PRICE_KRW,
  });
  const member = await insertMember(context, store.id, { name: '황금독수리온세상을놀라게하다 김수한무' });
  await placeFixtureOrder(context, product, {
    memberId: member.id,
    depositorName: '주식회사 아주긴입금자이름',
  });
  const page = await openApp({ user: owner, path: '/orders?state=pending' });
  await expect(page.getByTestId('order-1001')).toBeVisible();
  await capture('long-text');
  await page.getByText('#1001').click();
  await expect(
    page.getByRole('button', { name: CATALOGS[language].orders.detail.editAddress }),
  ).toBeVisible();
  await capture('long-text-detail');
});
