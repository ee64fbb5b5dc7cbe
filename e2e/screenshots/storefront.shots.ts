import { getVerificationRecord, MINUTE_MS, type Language, type Store } from '@dangol/domain';
import type { Page } from '@playwright/test';
import { customDomain as englishDomainStrings } from '../../app/src/locales/en/customDomain';
import { customDomain as koreanDomainStrings } from '../../app/src/locales/ko/customDomain';
import type { Backend } from '../../dev/backend/startBackend';
import { createBuyerClient } from '../../dev/buyer/createBuyerClient';
import { createMemberClient } from '../../dev/buyer/createMemberClient';
import { insertMember } from '../../dev/fixtures/memberFixtures';
import { placeFixtureOrder } from '../../dev/fixtures/orderFixtures';
import { insertProduct } from '../../dev/fixtures/productFixtures';
import { insertStore } from '../../dev/fixtures/storeFixtures';
import type { SeededShop } from '../../dev/seed/seedShop';
import { getCollection, getStore } from '../../functions/src/core/documents';
import { getStoreUrl } from '../../functions/src/core/publicUrls';
import { expect, test } from '../harness';
import { signInReturningBuyer } from '../storefront/buyerPages';

const CHAT_LINES: Record<Language, [name: string, body: string][]> = {
  en: [
    ['Hana Seo', 'The camel one looks so warm'],
    ['Jiwoo Park', 'Just ordered!'],
    ['Yuna Choi', 'I am 165 cm. Would M fit?'],
  ],
  ko: [
    ['서하나', '카멜 색상 너무 예뻐요'],
    ['박지우', '방금 주문했어요!'],
    ['최유나', '165cm인데 M 입으면 될까요?'],
  ],
};
const BUYER_NAMES: Record<Language, string> = { en: 'Sora Kim', ko: '김소라' };

async function fillChat(backend: Backend, shop: SeededShop, language: Language): Promise<void> {
  const broadcastId = shop.broadcasts.next.id;
  for (const [name, body] of CHAT_LINES[language]) {
    const member = await insertMember(backend.context, shop.store.id, { name });
    const buyer = createMemberClient(backend.context, shop.store, member);
    await Promise.all([buyer.postChatMessage(broadcastId, body), buyer.acquireLease(broadcastId)]);
  }
  await backend.callAction(shop.owner, 'sendChatReply', {
    broadcastId,
    replyId: 'reply1',
    body: shop.store.reply_templates[0] ?? '',
    replyToMessageId: null,
    expiresAtMs: backend.clock.getNowMs() + MINUTE_MS,
  });
}

async function submitSheetForm(page: Page): Promise<void> {
  await page.locator('#sheet button[type=submit]:visible').click();
}

test('catalogue pages', async ({ page, shop, capture }) => {
  const { broadcasts, clips, products } = shop;
  const pathsByState = {
    main: '/',
    products: '/products',
    clip: `/clips/${clips[0]?.id}`,
    countdown: `/live/${broadcasts.next.id}`,
    replay: `/live/${broadcasts.ended.id}`,
    'replay-missing': `/live/${broadcasts.endedWithoutReplay.id}`,
    'broadcast-failed': `/live/${broadcasts.failed.id}`,
    product: `/products/${products.coat.id}`,
    invite: '/join?invite=K7MQ2XWA',
    policy: '/policy',
    'not-found': '/products/missing',
  };
  for (const [stateName, path] of Object.entries(pathsByState)) {
    await page.goto(shop.storeUrl + path);
    await capture(stateName, { fullPage: stateName === 'main' });
  }
});

test('live page', async ({ page, backend, shop, streamTestSender, language, capture }) => {
  const broadcast = shop.broadcasts.next;
  await streamTestSender.startEncoder(broadcast);
  await backend.callAction(shop.owner, 'pinProduct', {
    broadcastId: broadcast.id,
    productId: shop.products.coat.id,
  });
  await fillChat(backend, shop, language);
  await signInReturningBuyer(page, backend, shop.store, { name: BUYER_NAMES[language], points: 3000 });

  await page.goto(shop.storeUrl);
  await capture('main-live');
  await page.goto(`${shop.storeUrl}/live/${broadcast.id}`);
  await expect(page.locator('.chat-reply')).toBeVisible();
  await expect(page.locator('.live-playing')).toBeVisible();
  await capture('live');
  await page.locator('[data-open-products]').click();
  await expect(page.locator('#sheet li').first()).toBeVisible();
  await capture('live-products');
  await page.keyboard.press('Escape');
  await page.locator('[data-pinned-buy]').click();
  await page.locator('[name=variantId]:enabled').first().check();
  await capture('checkout');
  const { coat } = shop.products;
  await getCollection(backend.context, 'products')
    .doc(coat.id)
    .update({ price_krw: coat.price_krw + 10_000 });
  await submitSheetForm(page);
  await expect(page.locator('[data-checkout] [data-form-error]')).not.toBeEmpty();
  await capture('checkout-price-changed');
  await submitSheetForm(page);
  await expect(page.locator('.order-placed')).toBeVisible();
  await capture('order-placed');
  await page.keyboard.press('Escape');
  await streamTestSender.stopEncoder();
  await expect(page.locator('[data-stage=signalLost]')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.locator('[data-offline]')).toBeVisible();
  await capture('live-signal-lost-offline');
  await page.locator('[data-open-products]').click();
  await expect(page.locator('[data-reload-sheet]')).toBeVisible();
  await capture('sheet-error');
});

test('full broadcast', async ({ page, backend, shop, streamTestSender, language, capture }) => {
  const broadcast = shop.broadcasts.next;
  await getCollection(backend.context, 'stores').doc(shop.store.id).update({ viewer_cap: 1 });
  await streamTestSender.startEncoder(broadcast);
  await createBuyerClient(shop.storeUrl).acquireLease(broadcast.id);
  await backend.callAction(shop.owner, 'pinProduct', {
    broadcastId: broadcast.id,
    productId: shop.products.coat.id,
  });
  await fillChat(backend, shop, language);

  await page.goto(`${shop.storeUrl}/live/${broadcast.id}`);
  await expect(page.locator('[data-stage=full]')).toBeVisible();
  await expect(page.locator('.chat-reply')).toBeVisible();
  await capture('live-full');
});

test('joining and a first order', async ({ page, backend, shop, language, capture }) => {
  await page.goto(`${shop.storeUrl}/products/${shop.products.gloves.id}`);
  await page.locator('[data-sheet]').click();
  await page.locator('[name=phoneNumber]').fill('010-9876-5432');
  await capture('join-phone');
  await submitSheetForm(page);
  await page.locator('[name=code]').fill('12');
  await submitSheetForm(page);
  await capture('join-code-invalid');
  await page.locator('[name=code]').fill(backend.fakes.gateway.getLatestCode('+821098765432'));
  await submitSheetForm(page);
  await page.locator('[name=name]').fill(BUYER_NAMES[language]);
  await page.locator('[name=hasConsented]').check();
  await capture('join-profile');
  await submitSheetForm(page);
  await expect(page.locator('[data-checkout]')).toBeVisible();
  await submitSheetForm(page);
  await capture('checkout-first-invalid');
  await page.goto(`${shop.storeUrl}/me`);
  await capture('member-empty', { fullPage: true });
});

test('orders', async ({ page, backend, shop, language, capture }) => {
  const { context } = backend;
  const member = await signInReturningBuyer(page, backend, shop.store, {
    name: BUYER_NAMES[language],
    points: 3000,
  });
  const optionsByState = {
    'order-bank': { pointsToUse: 1000, quantity: 2 },
    'order-card': { payMethod: 'card_external' },
    'order-cancelled': { state: 'cancelled' },
    'order-shipped': { state: 'shipped' },
  } as const;
  for (const [stateName, options] of Object.entries(optionsByState)) {
    const order = await placeFixtureOrder(context, shop.products.gloves, { memberId: member.id, ...options });
    if (order.state === 'shipped') {
      await getCollection(context, 'orders')
        .doc(order.id)
        .update({ carrier: 'cj', tracking_number: '684512309876' });
    }
    await page.goto(`${shop.storeUrl}/orders/${order.id}`);
    await capture(stateName, { fullPage: true });
  }
  await page.goto(`${shop.storeUrl}/me`);
  await capture('member', { fullPage: true });
  const unreadableOrder = await placeFixtureOrder(context, shop.products.gloves, { memberId: member.id });
  await getCollection(context, 'orders').doc(unreadableOrder.id).update({ address_enc: 'corrupt' });
  await page.goto(`${shop.storeUrl}/orders/${unreadableOrder.id}`);
  await capture('server-error');
});

test('stores in other states', async ({ page, backend, capture }) => {
  const overridesByState: Record<string, Partial<Store>> = {
    empty: { brand_color: '#FFE14D' },
    suspended: { brand_color: '#0F766E', trial_ends_at: 0, status: 'suspended' },
    closed: { deletion_requested_at: 1, status: 'deleted_requested' },
  };
  for (const [stateName, overrides] of Object.entries(overridesByState)) {
    const { store } = await insertStore(backend.context, overrides);
    await page.goto(getStoreUrl(backend.context, store));
    await capture(stateName);
  }
  await page.goto(getStoreUrl(backend.context, { slug: 'no-such-store', custom_domain: null }));
  await capture('unknown-store');
});

test('long names and large amounts', async ({ page, backend, capture }) => {
  const { store } = await insertStore(backend.context, {
    name: '성수동 프리미엄 핸드메이드 캐시미어 편집숍 미니샵 본점',
    brand_color: '#FFFFFF',
  });
  const name = '이탈리아 수입 원단 핸드메이드 캐시미어 블렌드 오버핏 더블 버튼 롱 코트 한정판';
  await insertProduct(backend.context, store.id, { name, price_krw: 100_000_000, stock: 3 });
  await insertProduct(backend.context, store.id, { name, stock: 0, status: 'sold_out' });
  await signInReturningBuyer(page, backend, store, { points: 1_000_000 });
  await page.goto(getStoreUrl(backend.context, store));
  await capture('long-main');
  await page.getByRole('link', { name: '₩100,000,000' }).click();
  await page.locator('[data-sheet]').click();
  await expect(page.locator('[data-checkout]')).toBeVisible();
  await capture('long-checkout');
});

test('custom domain screen', async ({ page, backend, openApp, language, capture }) => {
  const strings = language === 'ko' ? koreanDomainStrings : englishDomainStrings;
  const { store, owner } = await insertStore(backend.context, { slug: 'mini-shop' });
  backend.context.settings.storefrontBaseDomain = 'dangol.example';
  await openApp({ user: owner, path: '/settings/domain' });
  await page.getByRole('textbox', { name: strings.hostname }).fill('shop.minishop.example');
  await capture('domain-form');
  await page.getByRole('button', { name: strings.next }).click();
  const verifyButton = page.getByRole('button', { name: strings.verify });
  await expect(verifyButton).toBeVisible();
  await capture('domain-pending');
  await verifyButton.click();
  await expect(page.getByText(strings.errors.domain_record_missing)).toBeVisible();
  await capture('domain-record-missing');
  const { name, value } = getVerificationRecord((await getStore(backend.context, store.id)).custom_domain!);
  backend.fakes.dns.addTxtRecord(name, value);
  await verifyButton.click();
  await expect(page.getByRole('button', { name: strings.openStore })).toBeVisible();
  await capture('domain-verified');
  await page.getByRole('button', { name: strings.remove }).click();
  await capture('domain-remove');
});
