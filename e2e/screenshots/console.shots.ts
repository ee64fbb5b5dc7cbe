import { randomUUID } from 'node:crypto';
import {
  MAX_PRODUCT_SEARCH_RESULTS,
  MINUTE_MS,
  REPLY_LIFETIME_MS,
  type ChatSource,
  type Language,
  type OrderState,
} from '@dangol/domain';
import type { Page } from '@playwright/test';
import { CATALOGS } from '../../app/src/locales';
import type { Backend } from '../../dev/backend/startBackend';
import { createBuyerClient } from '../../dev/buyer/createBuyerClient';
import { insertMember } from '../../dev/fixtures/memberFixtures';
import { placeFixtureOrder } from '../../dev/fixtures/orderFixtures';
import { insertProduct, insertProductSeries } from '../../dev/fixtures/productFixtures';
import type { SeededShop } from '../../dev/seed/seedShop';
import type { StreamTestSender } from '../../dev/simulator/streamTestSender';
import { appendChatMessages } from '../../functions/src/chat/appendChatMessages';
import { getCollection } from '../../functions/src/core/documents';
import { getButton, getMessage, insertStoreMessages } from '../console/consoleScenario';
import { expect, test } from '../harness';

const QUESTION = { en: 'Is it lined? I am 163 cm', ko: '안감 있나요? 키 163이에요' };
const ANSWER = { en: 'Fully lined. S will fit you well!', ko: '전체 안감 있어요. S 사이즈 추천드려요!' };
const CHAT_LINES: [source: ChatSource, authorName: string, body: Record<Language, string>][] = [
  ['video_a', '하늘보리', { en: 'Good evening from Busan!', ko: '부산에서 보고 있어요!' }],
  ['video_b', 'Hana Seo', { en: 'That camel colour is perfect', ko: '카멜 색상 너무 예뻐요' }],
  ['video_a', '민지맘', { en: '7번 M 사이즈 아직 있나요?', ko: '7번 M 사이즈 아직 있나요?' }],
  ['store', 'Jiwoo', QUESTION],
];
const PLACED_ORDER_STATES: OrderState[] = [
  'confirmed',
  'cancelled',
  'confirmed',
  'paid',
  'pending',
  'confirmed',
  'pending',
  'paid',
];

async function startBusyBroadcast(
  backend: Backend,
  shop: SeededShop,
  sender: StreamTestSender,
  language: Language,
): Promise<void> {
  const { context } = backend;
  const { coat, scarf } = shop.products;
  const broadcastId = shop.broadcasts.next.id;
  await backend.callAction(shop.owner, 'saveInstagramDestination', {
    broadcastId,
    streamUrl: 'rtmps://live-upload.instagram.com:443/rtmp/',
    streamKey: 'sample',
  });
  await sender.startEncoder(shop.broadcasts.next);
  await getCollection(context, 'broadcasts')
    .doc(broadcastId)
    .update({ pinned_product_id: coat.id, started_at: context.clock.getNowMs() - 42 * MINUTE_MS });
  await getCollection(context, 'link_summaries')
    .doc(broadcastId)
    .set({ id: broadcastId, store_id: shop.store.id, sent_count: 37, failed_count: 1 });
  await Promise.all(
    Array.from({ length: 48 }, () => createBuyerClient(shop.storeUrl).acquireLease(broadcastId)),
  );
  for (const [index, state] of PLACED_ORDER_STATES.entries()) {
    const product = index % 2 === 1 ? coat : scarf;
    const variantId = product.variants[index % product.variants.length]?.id;
    await placeFixtureOrder(context, product, {
      state,
      variantId,
      memberId: shop.members[index]?.id,
      quantity: 2 - (index % 2),
    });
  }
  const member = await insertMember(context, shop.store.id, { name: 'Jiwoo' });
  await appendChatMessages(
    context,
    shop.store.id,
    CHAT_LINES.map(([source, authorName, body]) => ({
      broadcastId,
      source,
      authorName,
      externalId: randomUUID(),
      body: body[language],
      sentAtMs: context.clock.getNowMs(),
      buyer: source === 'store' ? { memberId: member.id, isReturning: true } : undefined,
    })),
  );
}

async function sendReply(page: Page, language: Language, body: string): Promise<void> {
  await page.getByTestId('console').getByRole('textbox').fill(body);
  await getButton(page, CATALOGS[language].console.reply.send).click();
}

test('chat, orders and products', async ({ backend, shop, streamTestSender, language, openApp, capture }) => {
  const { common, console: strings } = CATALOGS[language];
  await startBusyBroadcast(backend, shop, streamTestSender, language);
  const page = await openApp({ user: shop.owner, path: `/console/${shop.broadcasts.next.id}` });
  const closeSheet = (): Promise<void> => getButton(page, common.close).last().click();

  await getMessage(page, QUESTION[language]).click();
  await capture('message-selected');
  await sendReply(page, language, ANSWER[language]);
  await expect(page.getByLabel(`${common.channelNames.store}: ${strings.reply.states.sent}`)).toBeVisible();
  await expect(
    page.getByLabel(`${common.channelNames.video_c}:  ${strings.status.states.live}`),
  ).toBeVisible();
  await capture('chat');

  await getMessage(page, QUESTION[language]).click();
  await getButton(page, strings.chat.hide).click();
  await getButton(page, strings.chat.mute).click();
  await expect(getButton(page, strings.chat.unmute)).toBeVisible();
  await capture('hidden-and-muted');
  await getButton(page, strings.chat.deselect).click();

  await getButton(page, strings.templates.title).click();
  await capture('templates');
  await getButton(page, common.edit).click();
  await capture('templates-editing');
  await closeSheet();

  await page.getByTestId('console-summary').click();
  await expect(page.getByText(strings.status.mutedViewers)).toBeVisible();
  await capture('status');
  await closeSheet();

  await page
    .getByRole('tab', { name: new RegExp(`^${strings.tabs.orders}\\s*\\d`) })
    .last()
    .click();
  await capture('orders');
  await getButton(page, common.cancel).first().click();
  await capture('cancel-order');
  await getButton(page, strings.orders.cancelKeep).click();

  await getButton(page, strings.products.title).click();
  await page.getByTestId(`drawer-product-${shop.products.scarf.id}`).scrollIntoViewIfNeeded();
  await capture('drawer');
  await page.getByTestId(`drawer-product-${shop.products.coat.id}`).getByRole('button').first().click();
  await page
    .getByRole('button', { name: strings.stock.increase('').trim() })
    .first()
    .click();
  await capture('stock');
  await closeSheet();
  await getButton(page, strings.products.quickAdd).click();
  await getButton(page, strings.products.addAndPin).click();
  await capture('quick-add');
  await closeSheet();
  await page.getByRole('searchbox').fill('zzz');
  await expect(page.getByText(strings.products.noResultsTitle)).toBeVisible();
  await capture('drawer-no-results');
  const coatName = shop.products.coat.name;
  await insertProductSeries(backend.context, shop.store.id, coatName, MAX_PRODUCT_SEARCH_RESULTS);
  await page.getByRole('searchbox').fill(coatName);
  await expect(
    page.getByText(CATALOGS[language].products.searchTruncated(MAX_PRODUCT_SEARCH_RESULTS)),
  ).toBeVisible();
  await capture('drawer-truncated');
  await closeSheet();

  await getButton(page, strings.end.button).click();
  await capture('end');
});

test('faults', async ({ backend, shop, streamTestSender, language, openApp, capture }) => {
  const { common, console: strings } = CATALOGS[language];
  const broadcast = shop.broadcasts.next;
  const storeReference = getCollection(backend.context, 'stores').doc(shop.store.id);
  await startBusyBroadcast(backend, shop, streamTestSender, language);
  const page = await openApp({ user: shop.owner, path: `/console/${broadcast.id}` });
  await page.clock.install();

  await storeReference.update({ viewer_cap: 50 });
  await expect(page.getByText(strings.notices.capNear('48', '50'))).toBeVisible();
  await capture('near-cap');
  await storeReference.update({ viewer_cap: 48 });
  await expect(page.getByText(strings.notices.capReached('48'))).toBeVisible();
  await capture('at-cap');
  await storeReference.update({ viewer_cap: shop.store.viewer_cap });

  backend.fakes.social.video_b.expireTokens();
  await expect(getButton(page, strings.notices.reconnect)).toBeVisible();
  await sendReply(page, language, ANSWER[language]);
  await expect(getButton(page, common.retry)).toBeVisible();
  await capture('source-paused');

  await streamTestSender.stopEncoder();
  await expect(page.getByText(strings.streamStates.signal_lost, { exact: true })).toBeVisible();
  await capture('signal-lost');

  backend.network.cut();
  await expect(page.getByText(common.offline, { exact: true }).last()).toBeVisible();
  await sendReply(page, language, strings.templates.defaults[2] ?? '');
  await capture('offline');
  await page.clock.fastForward(REPLY_LIFETIME_MS + 1);
  await expect(page.getByText(strings.errors.reply_expired)).toBeVisible();
  await capture('reply-failed');
});

test('before the first order, and long values', async ({
  backend,
  shop,
  streamTestSender,
  language,
  openApp,
  capture,
}) => {
  const { console: strings } = CATALOGS[language];
  const { context } = backend;
  const broadcast = shop.broadcasts.next;
  const page = await openApp({ user: shop.owner, path: `/console/${broadcast.id}` });
  await expect(page.getByText(strings.chat.emptyWaitingMessage)).toBeVisible();
  await capture('waiting');

  await streamTestSender.startEncoder(broadcast);
  await page.getByTestId('console').getByRole('tab', { name: strings.tabs.orders }).click();
  await expect(getButton(page, strings.end.button)).toBeVisible();
  await capture('orders-empty');

  const name = '이탈리아 직수입 핸드메이드 캐시미어 100% 오버핏 더블 롱코트 리미티드 에디션';
  const product = await insertProduct(context, shop.store.id, {
    name,
    price_krw: 100_000_000,
    stock: 1_000_000,
  });
  const member = await insertMember(context, shop.store.id, { name: '황보하늘별님구름햇님보다사랑스러우리' });
  await backend.callAction(shop.owner, 'pinProduct', { broadcastId: broadcast.id, productId: product.id });
  await placeFixtureOrder(context, product, { memberId: member.id, depositorName: member.name });
  await expect(getButton(page, strings.orders.actions.paid)).toBeVisible();
  await capture('long-values-orders');

  await page.getByRole('tab', { name: strings.tabs.chat }).click();
  await insertStoreMessages(
    backend,
    broadcast,
    Array.from({ length: 30 }, (_, index) => `${index + 1}번 저요`),
  );
  await getMessage(page, '30번 저요').hover();
  await page.mouse.wheel(0, -300);
  await expect(getButton(page, strings.chat.latest)).toBeVisible();
  await insertStoreMessages(backend, broadcast, ['저도요', '저요', '두 개요']);
  await page.getByTestId('console').getByRole('textbox').fill('감사합니다 '.repeat(35));
  await expect(getButton(page, strings.newCount('3'))).toBeVisible();
  await capture('scrolled-up-long-values');
});

test('loading', async ({ backend, shop, streamTestSender, language, openApp, capture }) => {
  const { common } = CATALOGS[language];
  await streamTestSender.startEncoder(shop.broadcasts.next);
  const page = await openApp({ user: shop.owner, path: '/more' });
  const liveBar = page
    .getByRole('button')
    .filter({ hasText: common.returnToConsole })
    .filter({ hasText: shop.broadcasts.next.title });
  await expect(liveBar).toBeVisible();
  backend.network.stall();
  await liveBar.click();
  await expect(page.getByTestId('console').getByLabel(common.loading)).toBeVisible();
  await capture('loading');
});

test('failed start and unknown broadcast', async ({ shop, language, openApp, capture }) => {
  const { common, console: strings } = CATALOGS[language];
  const page = await openApp({ user: shop.owner, path: `/console/${shop.broadcasts.failed.id}` });
  await expect(page.getByText(strings.notices.failed)).toBeVisible();
  await capture('failed');

  await openApp({ user: shop.owner, path: '/console/unknown' });
  await expect(page.getByText(common.notFoundTitle)).toBeVisible();
  await capture('not-found');
});
