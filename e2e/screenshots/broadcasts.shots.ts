import { DAY_MS } from '@dangol/domain';
import { CATALOGS } from '../../app/src/locales';
import { insertBroadcast } from '../../dev/fixtures/broadcastFixtures';
import { insertStore } from '../../dev/fixtures/storeFixtures';
import { expect, test } from '../harness';

const LONG_TITLE =
  '프리미엄 호주산 메리노 울 캐시미어 블렌드 핸드메이드 코트 단 하루 한정 특가 앙코르 라이브';

test('empty', async ({ backend, openApp, page, capture, language }) => {
  const strings = CATALOGS[language].broadcasts;
  await openApp({ user: (await insertStore(backend.context)).owner, path: '/broadcasts' });
  await expect(page.getByText(strings.empty.scheduled.title)).toBeVisible();
  await capture('empty');

  await page.getByRole('button', { name: strings.newBroadcast }).first().click();
  await expect(page.getByText(strings.form.channelsHint)).toBeAttached();
  await capture('form-new');
  await page.getByRole('button', { name: strings.form.create }).last().click();
  await expect(page.getByText(strings.form.messages.required)).toBeVisible();
  await capture('form-invalid');
});

test('list', async ({ backend, shop, openApp, page, capture, language, streamTestSender }) => {
  const { broadcasts: strings, common } = CATALOGS[language];
  await insertBroadcast(backend.context, shop.store.id, {
    title: LONG_TITLE,
    scheduled_at: Date.now() + 20 * DAY_MS,
  });
  await openApp({ user: shop.owner, path: '/broadcasts' });
  await expect(page.getByText(LONG_TITLE)).toBeVisible();
  await capture('scheduled');

  await page.getByRole('button', { name: strings.moreActions(shop.broadcasts.next.title) }).click();
  await page.getByRole('menuitem', { name: common.delete }).click();
  await capture('delete');
  await page.getByRole('button', { name: common.cancel }).click();

  await page.getByRole('tab', { name: strings.states.failed }).click();
  await capture('failed');
  await page.getByRole('tab', { name: strings.states.ended }).click();
  await capture('ended');

  await page.getByRole('tab', { name: strings.states.scheduled }).click();
  await streamTestSender.startEncoder(shop.broadcasts.next);
  await expect(page.getByText(strings.onAir)).toBeVisible();
  await capture('live');

  backend.network.cut();
  await expect(page.getByText(common.offline).last()).toBeVisible();
  await capture('offline');
});

test('form', async ({ shop, openApp, page, capture, language }) => {
  const { broadcasts, common } = CATALOGS[language];
  const strings = broadcasts.form;
  await openApp({ user: shop.owner, path: `/broadcasts/form?broadcastId=${shop.broadcasts.next.id}` });
  await expect(page.getByText(shop.products.coat.name)).toBeVisible();
  await capture('form');
  await page.getByRole('button', { name: strings.reorder }).scrollIntoViewIfNeeded();
  await capture('form-products');
  await page.getByRole('button', { name: strings.manageChannels }).scrollIntoViewIfNeeded();
  await capture('form-channels');

  await page.getByRole('button', { name: strings.chooseProducts }).click();
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await capture('form-picker');
  await page.getByRole('button', { name: common.close }).click();
  await page.getByRole('button', { name: strings.reorder }).click();
  await page.getByRole('radio').nth(2).click();
  await capture('form-reorder');
});

test('encoder', async ({ backend, shop, openApp, page, capture, language }) => {
  const { broadcasts, common } = CATALOGS[language];
  const strings = broadcasts.encoder;
  await openApp({ user: shop.owner, path: `/broadcasts/${shop.broadcasts.next.id}/encoder` });
  await expect(page.getByText(strings.keyHint)).toBeVisible();
  await capture('encoder');
  await page.getByRole('button', { name: strings.showKey }).click();
  await capture('encoder-key');
  await page.getByRole('button', { name: strings.replaceKey }).click();
  await capture('encoder-replace');
  await page.getByRole('button', { name: common.cancel }).click();
  await page.getByText(strings.recommendedSettings).scrollIntoViewIfNeeded();
  await capture('encoder-guide');

  await openApp({ user: shop.owner, path: `/broadcasts/${shop.broadcasts.failed.id}/encoder` });
  await expect(page.getByText(strings.failedTitle)).toBeVisible();
  await capture('encoder-failed');

  const liveBroadcast = await insertBroadcast(backend.context, shop.store.id, {
    state: 'live',
    title: LONG_TITLE,
  });
  await openApp({ user: shop.owner, path: `/broadcasts/${liveBroadcast.id}/encoder` });
  await expect(page.getByText(strings.keyHint)).toBeVisible();
  await capture('encoder-live');
});

test('encoder without its settings', async ({ backend, openApp, page, capture, language }) => {
  const { broadcasts: strings, common } = CATALOGS[language];
  const { store, owner } = await insertStore(backend.context);
  const broadcast = await insertBroadcast(backend.context, store.id);
  await page.route('**/handleSellerRequest', (route) => route.abort());
  await openApp({ user: owner, path: `/broadcasts/${broadcast.id}/encoder` });
  await expect(page.getByRole('button', { name: common.retry })).toBeVisible();
  await capture('encoder-error');

  backend.network.cut();
  await expect(page.getByText(strings.encoder.offlineMessage)).toBeVisible();
  await capture('encoder-offline');
});

test('suspended', async ({ backend, openApp, page, capture, language }) => {
  const strings = CATALOGS[language].broadcasts;
  const { store, owner } = await insertStore(backend.context, { trial_ends_at: Date.now() - DAY_MS });
  const broadcast = await insertBroadcast(backend.context, store.id);
  await openApp({ user: owner, path: '/broadcasts' });
  await expect(page.getByRole('button', { name: strings.goLive })).toBeDisabled();
  await capture('suspended');

  await page.getByText(broadcast.title).click();
  await expect(page.getByText(strings.encoder.blocked)).toBeVisible();
  await capture('encoder-suspended');
});
