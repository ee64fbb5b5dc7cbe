import type { Page } from '@playwright/test';
import { createBuyerClient } from '../../dev/buyer/createBuyerClient';
import { createMemberClient } from '../../dev/buyer/createMemberClient';
import { insertBroadcast } from '../../dev/fixtures/broadcastFixtures';
import { insertMember } from '../../dev/fixtures/memberFixtures';
import { placeFixtureOrder } from '../../dev/fixtures/orderFixtures';
import { insertProduct } from '../../dev/fixtures/productFixtures';
import { insertStore } from '../../dev/fixtures/storeFixtures';
import { getCollection, getStoreDocument } from '../../functions/src/core/documents';
import { getBroadcastUrl, getStoreUrl } from '../../functions/src/core/publicUrls';
import { getButton, startConsoleScenario } from '../console/consoleScenario';
import { expect, test } from '../harness';
import { signInReturningBuyer } from './buyerPages';

function getPinnedProduct(page: Page) {
  return page.getByRole('region', { name: 'Showing now' });
}

test('the seller pins, the buyer orders in three taps, and sees the seller confirm', async ({
  backend,
  streamTestSender,
  openApp,
  createPhonePage,
}) => {
  const { store, owner } = await insertStore(backend.context);
  const coat = await insertProduct(backend.context, store.id, {
    options: [{ name: 'Size', values: ['Small', 'Large'] }],
    variants: ['Small', 'Large'].map((size) => ({
      id: size,
      option_values: [size],
      stock: 5,
      price_krw: null,
    })),
  });
  const broadcast = await insertBroadcast(backend.context, store.id, { featured_product_ids: [coat.id] });
  await streamTestSender.startEncoder(broadcast);
  const sellerPage = await openApp({ user: owner, path: `/console/${broadcast.id}` });
  const buyerPage = await createPhonePage();
  await signInReturningBuyer(buyerPage, backend, store);
  await buyerPage.goto(getBroadcastUrl(backend.context, store, broadcast.id));

  await getButton(sellerPage, 'Pin first').click();
  await expect(getPinnedProduct(buyerPage)).toContainText(coat.name);
  await getButton(buyerPage, 'Buy').tap();
  await buyerPage.getByRole('radio', { name: 'Large' }).tap();
  await getButton(buyerPage, 'Place order').tap();

  await expect(buyerPage.getByRole('dialog')).toContainText('123456-01-234567');
  await expect(buyerPage.getByRole('main')).toHaveClass(/live-playing/);

  await sellerPage
    .getByTestId('console')
    .getByRole('tab', { name: /^Orders/ })
    .click();
  const orderRow = sellerPage.getByTestId('console-order-1001');
  await expect(orderRow).toContainText('Large');
  await buyerPage.getByRole('link', { name: 'View order' }).click();
  await expect(buyerPage.getByRole('heading', { name: 'Awaiting payment' })).toBeVisible();
  await getButton(orderRow, 'Mark paid').click();
  await getButton(orderRow, 'Confirm').click();

  await expect(buyerPage.getByRole('heading', { name: 'Confirmed' })).toBeVisible();
});

test('a buyer sees a raised price before ordering, and keeps what they entered', async ({
  page,
  backend,
}) => {
  const { context } = backend;
  const { store } = await insertStore(context);
  const product = await insertProduct(context, store.id, { price_krw: 29_000 });
  await signInReturningBuyer(page, backend, store);
  await page.goto(`${getStoreUrl(context, store)}/products/${product.id}`);
  await page.getByRole('button', { name: 'Buy now' }).click();
  await page.getByRole('spinbutton', { name: 'Quantity' }).fill('2');
  await getCollection(context, 'products').doc(product.id).update({ price_krw: 35_000 });

  await getButton(page, 'Place order').click();

  await expect(page.getByRole('dialog')).toContainText(/The price has changed.*₩70,000/);
  await getButton(page, 'Place order').click();
  await expect(page.getByRole('dialog')).toContainText(/Amount to pay.*₩70,000/);
});

test('an invited friend browses, joins at checkout and places a first order', async ({ page, backend }) => {
  const { context } = backend;
  const { store } = await insertStore(context);
  const inviter = await insertMember(context, store.id);
  const product = await insertProduct(context, store.id);
  await page.goto(`${getStoreUrl(context, store)}/join?invite=${inviter.invite_code}`);
  await page.getByRole('link', { name: store.name }).click();
  await page.getByRole('link', { name: product.name }).click();

  await page.getByRole('button', { name: 'Buy now' }).click();
  await page.getByLabel('Mobile number').fill('010-2345-6789');
  await getButton(page, 'Send code').click();
  await expect(page.getByLabel('Six-digit code')).toBeVisible();
  await page.getByLabel('Six-digit code').fill(backend.fakes.gateway.getLatestCode('+821023456789'));
  await getButton(page, 'Continue').click();
  await page.getByLabel('Name', { exact: true }).fill('김민지');
  await page.getByLabel('I am 14 or older').check();
  await getButton(page, 'Join').click();
  await page.getByLabel('Postal code').fill('06236');
  await page.getByLabel('Street address').fill('서울 강남구 테헤란로 152');
  await getButton(page, 'One more').click();
  await getButton(page, 'Place order').click();

  await expect(page.getByRole('dialog', { name: 'Your order is in' })).toContainText('₩58,000');
  const invitees = await getCollection(context, 'members').where('invited_by', '==', inviter.id).get();
  expect(invitees.docs.map((snapshot) => snapshot.data().name)).toEqual(['김민지']);
});

test('a viewer above the cap can still order, and enters when there is room', async ({
  page,
  backend,
  streamTestSender,
}) => {
  const { context } = backend;
  const { store, broadcast, scarf } = await startConsoleScenario(backend, streamTestSender);
  await getCollection(context, 'stores').doc(store.id).update({ viewer_cap: 1 });
  const firstViewer = createBuyerClient(getStoreUrl(context, store));
  await firstViewer.acquireLease(broadcast.id);
  await signInReturningBuyer(page, backend, store, { points: 1000 });
  await page.goto(getBroadcastUrl(context, store, broadcast.id));
  await expect(page.getByRole('heading', { name: 'The show is full right now' })).toBeVisible();

  await getButton(page, 'See the products in this show').click();
  await getButton(page, `Buy: ${scarf.name}`).click();
  await getButton(page, 'Use all').click();
  await getButton(page, 'Place order').click();
  await expect(page.getByRole('dialog', { name: 'Your order is in' })).toContainText('₩38,000');
  await firstViewer.releaseLease(broadcast.id);

  await expect(page.getByRole('main')).toHaveClass(/live-playing/);
});

test('a buyer who is checking out hears at once that the product sold out', async ({
  page,
  backend,
  streamTestSender,
}) => {
  const { store, broadcast, coat } = await startConsoleScenario(backend, streamTestSender);
  await signInReturningBuyer(page, backend, store);
  await page.goto(getBroadcastUrl(backend.context, store, broadcast.id));
  await getButton(page, 'Buy').click();
  await expect(getButton(page, 'Place order')).toBeVisible();

  await placeFixtureOrder(backend.context, coat);

  await expect(page.getByRole('dialog')).toContainText('Sold out');
});

test('chat shows markup as text, and drops a message that the seller hides', async ({
  page,
  backend,
  streamTestSender,
}) => {
  const markup = '<img src=x onerror=alert(1)>';
  const { store, owner, broadcast } = await startConsoleScenario(backend, streamTestSender);
  const otherBuyer = createMemberClient(
    backend.context,
    store,
    await insertMember(backend.context, store.id),
  );
  const { messageId } = await otherBuyer.postChatMessage(broadcast.id, 'spam');
  await signInReturningBuyer(page, backend, store, { name: '김민지' });
  await page.goto(getBroadcastUrl(backend.context, store, broadcast.id));
  const messages = page.getByRole('log').getByRole('paragraph');

  await page.getByRole('textbox').fill(markup);
  await getButton(page, 'Send').click();
  await expect(messages).toHaveText(['S***m spam', `김*지 ${markup}`]);
  await backend.callAction(owner, 'setChatMessageHidden', { messageId, isHidden: true });

  await expect(messages).toHaveText([`김*지 ${markup}`]);
});

test('one page goes from the countdown through the broadcast to its end', async ({
  page,
  backend,
  streamTestSender,
}) => {
  const { store, owner } = await insertStore(backend.context);
  const broadcast = await insertBroadcast(backend.context, store.id);
  await page.goto(getBroadcastUrl(backend.context, store, broadcast.id));
  await expect(page.getByRole('heading', { name: 'Starting any moment' })).toBeVisible();

  await streamTestSender.startEncoder(broadcast);
  await expect(page.getByRole('main')).toHaveClass(/live-playing/);
  await backend.callAction(owner, 'endBroadcast', { broadcastId: broadcast.id });

  await expect(page.getByRole('contentinfo')).toContainText(store.name);
  await expect(page.getByRole('log')).toHaveCount(0);
});

test("a purchase link opens the broadcast's products", async ({ page, backend, streamTestSender }) => {
  const { store, broadcast } = await startConsoleScenario(backend, streamTestSender);

  await page.goto(`${getBroadcastUrl(backend.context, store, broadcast.id)}#products`);

  await expect(page.getByRole('dialog').getByRole('listitem')).toHaveText([
    /Wool wrap coat/,
    /Cashmere scarf/,
  ]);
});

test('playing a clip counts one play', async ({ page, backend, shop }) => {
  const clip = shop.clips[0]!;
  await page.goto(`${shop.storeUrl}/clips/${clip.id}`);

  await getButton(page, 'Play').click();

  await expect
    .poll(async () => (await getStoreDocument(backend.context, 'short_clips', shop.store.id, clip.id)).views)
    .toBe(clip.views + 1);
});
