import { MAX_PRODUCT_SEARCH_RESULTS } from '@dangol/domain';
import type { Page } from '@playwright/test';
import { CHAT_WINDOW_SIZE } from '../../app/src/services/chatQueries';
import { createMemberClient } from '../../dev/buyer/createMemberClient';
import { insertMember } from '../../dev/fixtures/memberFixtures';
import { placeFixtureOrder } from '../../dev/fixtures/orderFixtures';
import { insertProductSeries } from '../../dev/fixtures/productFixtures';
import { findDocument } from '../../functions/src/core/documents';
import { answerConsentPage } from '../channels/answerConsentPage';
import { expect, test } from '../harness';
import { getButton, getMessage, insertStoreMessages, startConsoleScenario } from './consoleScenario';

async function sendReply(page: Page, body: string): Promise<void> {
  await page.getByRole('textbox', { name: /^Reply to/ }).fill(body);
  await getButton(page, 'Send').click();
}

function openOrdersTab(page: Page): Promise<void> {
  return page
    .getByTestId('console')
    .getByRole('tab', { name: /^Orders/ })
    .click();
}

test('acceptance check 6: store and YouTube messages appear in one list with source tags', async ({
  backend,
  streamTestSender,
  openApp,
}) => {
  const { store, owner, broadcast, path } = await startConsoleScenario(backend, streamTestSender, [
    'video_a',
  ]);
  const youtube = backend.fakes.social.video_a;
  const buyer = createMemberClient(backend.context, store, await insertMember(backend.context, store.id));
  const page = await openApp({ user: owner, path });

  await buyer.postChatMessage(broadcast.id, 'Lovely colour');
  await expect.poll(() => youtube.postComment({ authorName: '민지맘', body: 'M 사이즈 있나요?' })).toBe(true);

  await expect(page.getByTestId('chat-list').getByTestId('chat-message')).toHaveCount(2);
  await expect(getMessage(page, 'Lovely colour')).toContainText('Store');
  await expect(getMessage(page, 'M 사이즈 있나요?')).toContainText('YouTube');

  await page.getByRole('radio', { name: 'Questions 1' }).click();
  await expect(page.getByTestId('chat-message')).toHaveCount(1);
  await getMessage(page, 'M 사이즈 있나요?').click();
  await sendReply(page, '네, 있어요');
  await expect(page.getByTestId('chat-reply').getByLabel('YouTube: Sent')).toBeVisible();
  await expect(getMessage(page, 'M 사이즈 있나요?')).toContainText('Answered');
  expect(youtube.replies).toHaveLength(1);
});

test('acceptance check 8: of two orders for the last unit, the second is rejected and the product shows sold out', async ({
  backend,
  streamTestSender,
  openApp,
}) => {
  const { context } = backend;
  const { store, owner, coat, path } = await startConsoleScenario(backend, streamTestSender);
  const firstBuyer = createMemberClient(context, store, await insertMember(context, store.id));
  const secondBuyer = createMemberClient(context, store, await insertMember(context, store.id));
  const order = { lines: [{ productId: coat.id, variantId: null, quantity: 1 }] };
  const page = await openApp({ user: owner, path });
  await expect(page.getByTestId('pinned-product')).toContainText('1 left');

  await firstBuyer.placeOrder(order);
  await expect(secondBuyer.placeOrder(order)).rejects.toMatchObject({ code: 'out_of_stock' });

  await expect(page.getByTestId('pinned-product')).toContainText('Sold out');
  await expect(page.getByTestId('console-order-count')).toHaveText('1');
  expect(await findDocument(context, 'products', coat.id)).toMatchObject({ status: 'sold_out', stock: 0 });
});

test('two phones on one broadcast stay consistent through to its end', async ({
  backend,
  streamTestSender,
  openApp,
  createPhonePage,
}) => {
  const { owner, staff, broadcast, scarf, path } = await startConsoleScenario(backend, streamTestSender);
  const ownerPage = await openApp({ user: owner, path });
  const staffPage = await openApp({ user: staff, path, page: await createPhonePage() });

  await getButton(staffPage, 'Next').click();
  await expect(ownerPage.getByTestId('pinned-product')).toContainText(scarf.name);

  await insertStoreMessages(backend, broadcast, ['spam']);
  await getMessage(staffPage, 'spam').click();
  await getButton(staffPage, 'Hide').click();
  await expect(getMessage(ownerPage, 'spam')).toContainText('Hidden');

  await placeFixtureOrder(backend.context, scarf, { state: 'paid' });
  const secondOrder = await placeFixtureOrder(backend.context, scarf);
  await Promise.all([openOrdersTab(ownerPage), openOrdersTab(staffPage)]);
  await getButton(ownerPage, 'Confirm all 1 paid').click();
  await getButton(staffPage.getByTestId(`console-order-${secondOrder.number}`), 'Cancel').click();
  await getButton(staffPage, 'Cancel order').click();
  for (const page of [ownerPage, staffPage]) {
    await expect(page.getByTestId('order-list').getByRole('button')).toHaveText([/Cancelled/, /Confirmed/]);
    await expect(page.getByTestId('console-net-sales')).toHaveText('₩39,000');
  }

  await getButton(ownerPage, 'End broadcast').click();
  await getButton(ownerPage, 'End now').click();
  await expect(staffPage).toHaveURL(new RegExp(`${broadcast.id}/settlement`));
  await expect(ownerPage).toHaveURL(new RegExp(`${broadcast.id}/settlement`));
});

test('a reply written during a connection loss is queued and then sent once', async ({
  backend,
  streamTestSender,
  openApp,
}) => {
  const { owner, path } = await startConsoleScenario(backend, streamTestSender, ['video_a']);
  const page = await openApp({ user: owner, path });
  await expect(page.getByLabel('YouTube: Live')).toBeVisible();

  backend.network.cut();
  await sendReply(page, 'Back in a moment');
  await expect(page.getByTestId('chat-reply')).toContainText('Queued');
  backend.network.restore();

  await expect(page.getByLabel('YouTube: Sent')).toBeVisible();
  await expect(page.getByTestId('chat-reply')).toHaveCount(1);
  expect(backend.fakes.social.video_a.replies).toHaveLength(1);
});

test('scrolling up holds the position, counts new messages and pages in older ones', async ({
  backend,
  streamTestSender,
  openApp,
}) => {
  const { owner, broadcast, path } = await startConsoleScenario(backend, streamTestSender);
  const messageCount = CHAT_WINDOW_SIZE + 20;
  await insertStoreMessages(
    backend,
    broadcast,
    Array.from({ length: messageCount }, (_, index) => `message ${index + 1}`),
  );
  const page = await openApp({ user: owner, path });
  const visibleMessage = getMessage(page, `message ${messageCount - 4}`);
  await getMessage(page, `message ${messageCount}`).hover();
  await page.mouse.wheel(0, -100);
  await expect(getButton(page, 'Latest')).toBeVisible();
  const heldPosition = await visibleMessage.boundingBox();

  await insertStoreMessages(backend, broadcast, ['new 1', 'new 2', 'new 3']);
  await expect(getButton(page, '3 new')).toBeVisible();
  expect(await visibleMessage.boundingBox()).toEqual(heldPosition);

  await page.mouse.move(heldPosition?.x ?? 0, heldPosition?.y ?? 0);
  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, -2000);
        return getMessage(page, 'message 1').count();
      },
      { intervals: [100] },
    )
    .toBe(1);

  await getButton(page, '3 new').click();
  await expect(getMessage(page, 'new 3')).toBeInViewport();
});

test('quick add pins a new product, and its stock is adjusted without leaving', async ({
  backend,
  streamTestSender,
  openApp,
}) => {
  const { staff, path } = await startConsoleScenario(backend, streamTestSender);
  const page = await openApp({ user: staff, path });
  const pinnedProduct = page.getByTestId('pinned-product');

  await getButton(page, 'Products').click();
  await getButton(page, 'Quick add product').click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Leather gloves');
  await page.getByRole('textbox', { name: 'Price' }).fill('29000');
  await page.getByRole('textbox', { name: 'Stock' }).fill('5');
  await getButton(page, 'Add and pin').click();
  await expect(pinnedProduct).toContainText(/No\. 3.*Leather gloves.*₩29,000.*5 left/);

  await page.getByRole('searchbox').fill('3');
  await expect(page.getByTestId(/^drawer-product/)).toHaveCount(1);
  await page
    .getByTestId(/^drawer-product/)
    .getByText('5 left')
    .click();
  await page.getByRole('textbox', { name: 'Stock: Leather gloves' }).fill('12');
  await getButton(page, 'Save').click();
  await expect(pinnedProduct).toContainText('12 left');
});

test('an expired token pauses its chat, and reconnecting from the console resumes it', async ({
  backend,
  streamTestSender,
  openApp,
}) => {
  const { owner, path } = await startConsoleScenario(backend, streamTestSender, ['video_a']);
  const youtube = backend.fakes.social.video_a;
  const page = await openApp({ user: owner, path });
  await expect(page.getByLabel('YouTube: Live')).toBeVisible();

  youtube.expireTokens();
  await expect(page.getByRole('radio', { name: 'YouTube paused' })).toBeVisible();
  youtube.postComment({ authorName: 'Hana', body: 'Written while paused' });
  await answerConsentPage(getButton(page, 'Reconnect'), 'Allow all');

  await expect(getMessage(page, 'Written while paused')).toHaveCount(1);
  await expect(page.getByLabel('YouTube: Live')).toBeVisible();
});

test('an unanswered question is still counted after it has left the feed', async ({
  backend,
  streamTestSender,
  openApp,
}) => {
  const { owner, broadcast, path } = await startConsoleScenario(backend, streamTestSender);
  const laterBodies = Array.from({ length: CHAT_WINDOW_SIZE }, (_, index) => `Message ${index}`);
  await insertStoreMessages(backend, broadcast, ['Is it lined?', ...laterBodies]);

  const page = await openApp({ user: owner, path });

  await expect(page.getByRole('radio', { name: 'Questions 1' })).toBeVisible();
});

test('the status sheet pages through the muted viewers', async ({ backend, streamTestSender, openApp }) => {
  const { store, owner, path } = await startConsoleScenario(backend, streamTestSender);
  await Promise.all(
    Array.from({ length: 31 }, async () => {
      const { id: memberId } = await insertMember(backend.context, store.id);
      await backend.callAction(owner, 'setViewerMuted', { memberId, isMuted: true });
    }),
  );
  const page = await openApp({ user: owner, path });
  await page.getByTestId('console-summary').click();
  await expect(getButton(page, 'Unmute')).toHaveCount(30);

  await getButton(page, 'Show more').click();

  await expect(getButton(page, 'Unmute')).toHaveCount(31);
});

test('the product drawer says when a search has more matches than it shows', async ({
  backend,
  streamTestSender,
  openApp,
}) => {
  const { store, owner, path } = await startConsoleScenario(backend, streamTestSender);
  await insertProductSeries(backend.context, store.id, 'Cardigan', MAX_PRODUCT_SEARCH_RESULTS + 1);
  const page = await openApp({ user: owner, path });
  await getButton(page, 'Products').click();

  await page.getByRole('searchbox').fill('cardigan');

  await expect(page.getByText('Showing 200 matches')).toBeVisible();
});
