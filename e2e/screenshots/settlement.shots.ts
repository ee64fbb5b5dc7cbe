import { getSettlementId, MAX_PRICE_KRW } from '@dangol/domain';
import { CATALOGS } from '../../app/src/locales';
import { insertBroadcast } from '../../dev/fixtures/broadcastFixtures';
import { placeFixtureOrder } from '../../dev/fixtures/orderFixtures';
import { insertProduct } from '../../dev/fixtures/productFixtures';
import { insertStore } from '../../dev/fixtures/storeFixtures';
import { getCollection } from '../../functions/src/core/documents';
import { expect, test } from '../harness';

const LONG_NAME = '프리미엄 호주산 메리노 울 캐시미어 블렌드 핸드메이드 더블 롱 코트 한정판';

test('statement', async ({ backend, shop, openApp, page, capture, language }) => {
  const { settlement: strings, common } = CATALOGS[language];
  await openApp({ user: shop.owner, path: `/broadcasts/${shop.broadcasts.ended.id}/settlement` });
  await expect(page.getByText(strings.mailStatuses.sent)).toBeVisible();
  await capture('sent');

  const statementRow = page.getByText(strings.statementName(1));
  await statementRow.scrollIntoViewIfNeeded();
  await capture('products');
  await statementRow.click();
  await capture('statement');
  await page.getByRole('button', { name: common.close }).click();

  await page.getByRole('button', { name: strings.resend }).first().click();
  await expect.poll(() => backend.fakes.inbox.mails).toHaveLength(1);
  await page.goto('about:blank');
  await page.setContent(backend.fakes.inbox.mails[0]?.html ?? '');
  await capture('mail', { fullPage: true });
});

test('failures', async ({ backend, shop, openApp, page, capture, language }) => {
  const { settlement: strings, common } = CATALOGS[language];
  const broadcastId = shop.broadcasts.endedWithoutReplay.id;
  await getCollection(backend.context, 'settlements')
    .doc(getSettlementId(broadcastId, 1))
    .update({ mail_status: 'failed', sent_at: null });
  await openApp({ user: shop.owner, path: `/broadcasts/${broadcastId}/settlement` });
  await expect(page.getByText(strings.mailStatuses.failed)).toBeVisible();
  await page.getByText(strings.replayStatuses.failed.message).scrollIntoViewIfNeeded();
  await capture('failed');

  backend.network.cut();
  await expect(page.getByText(common.offline).last()).toBeVisible();
  await capture('offline');
});

test('loading', async ({ backend, shop, openApp, page, capture, language }) => {
  const { broadcasts, common } = CATALOGS[language];
  await openApp({ user: shop.owner, path: '/broadcasts' });
  await page.getByRole('tab', { name: broadcasts.states.ended }).click();
  const broadcastRow = page.getByText(shop.broadcasts.ended.title);
  await expect(broadcastRow).toBeVisible();

  backend.network.stall();
  await broadcastRow.click();
  await capture('loading');
  await expect(page.getByText(common.noCacheTitle).last()).toBeVisible();
  await capture('offline-uncached');
});

test('revision', async ({ backend, openApp, page, capture, language }) => {
  const strings = CATALOGS[language].settlement;
  const { context } = backend;
  const { store, owner } = await insertStore(context);
  const { id: broadcastId } = await insertBroadcast(context, store.id, { state: 'live', title: LONG_NAME });
  const product = await insertProduct(context, store.id, { name: LONG_NAME, price_krw: MAX_PRICE_KRW });
  await placeFixtureOrder(context, product, { state: 'paid', quantity: 2 });
  await placeFixtureOrder(context, product);
  const order = await placeFixtureOrder(context, product);
  await backend.callAction(owner, 'endBroadcast', { broadcastId });
  await backend.callAction(owner, 'transitionOrders', { orderIds: [order.id], toState: 'cancelled' });
  await openApp({ user: owner, path: `/broadcasts/${broadcastId}/settlement` });
  await expect(page.getByText(strings.changedTitle)).toBeVisible();
  await capture('changed');

  await page.getByRole('button', { name: strings.sendRevision(2) }).click();
  await page.getByText(strings.statementName(2), { exact: true }).scrollIntoViewIfNeeded();
  await capture('revised');
});

test('no sales', async ({ backend, openApp, page, capture, language }) => {
  const strings = CATALOGS[language].settlement;
  const { store, owner } = await insertStore(backend.context);
  const { id: broadcastId } = await insertBroadcast(backend.context, store.id, { state: 'live' });
  await openApp({ user: owner, path: `/broadcasts/${broadcastId}/settlement` });
  await expect(page.getByText(strings.notEndedTitle)).toBeVisible();
  await capture('not-ended');

  backend.fakes.inbox.setFailing(true);
  await backend.callAction(owner, 'endBroadcast', { broadcastId });
  await expect(page.getByText(strings.mailStatuses.sending)).toBeVisible();
  await capture('no-sales');
});
