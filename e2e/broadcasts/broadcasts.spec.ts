import { DAY_MS, type Broadcast } from '@dangol/domain';
import type { Backend } from '../../dev/backend/startBackend';
import { createBuyerClient } from '../../dev/buyer/createBuyerClient';
import { insertBroadcast } from '../../dev/fixtures/broadcastFixtures';
import { placeFixtureOrder } from '../../dev/fixtures/orderFixtures';
import { insertProduct } from '../../dev/fixtures/productFixtures';
import { insertStore } from '../../dev/fixtures/storeFixtures';
import { getStreamSecret } from '../../functions/src/broadcasts/streamKey';
import { listDocuments, queryStoreDocuments } from '../../functions/src/core/documents';
import { getStoreUrl } from '../../functions/src/core/publicUrls';
import { expect, test } from '../harness';

/** The spec's limit for acceptance check 5. */
const GO_LIVE_TIMEOUT_MS = 10_000;

async function getOnlyBroadcast({ context }: Backend, storeId: string): Promise<Broadcast> {
  const [broadcast] = await listDocuments(queryStoreDocuments(context, 'broadcasts', storeId));
  if (!broadcast) throw new Error(`Store has no broadcast: storeId=${storeId}`);
  return broadcast;
}

test('acceptance check 5: a scheduled broadcast goes live when the stream starts, and shows its viewers', async ({
  backend,
  openApp,
  page,
  streamTestSender,
}) => {
  const { store, owner } = await insertStore(backend.context);
  const broadcast = await insertBroadcast(backend.context, store.id);
  await openApp({ user: owner, path: '/broadcasts' });
  await page.getByRole('button', { name: 'Go live' }).click();
  await expect(page.getByText('Waiting for the encoder')).toBeVisible();

  await streamTestSender.startEncoder(broadcast);

  await expect(page.getByRole('button', { name: 'End broadcast' })).toBeVisible({
    timeout: GO_LIVE_TIMEOUT_MS,
  });
  const storeUrl = getStoreUrl(backend.context, store);
  await Promise.all([1, 2, 3].map(() => createBuyerClient(storeUrl).acquireLease(broadcast.id)));
  await expect(page.getByTestId('console-viewer-count')).toHaveText('3');
});

test('acceptance check 9: ending a broadcast settles its orders, e-mails the statement and saves the replay', async ({
  backend,
  openApp,
  page,
  streamTestSender,
}) => {
  const { context, fakes } = backend;
  const { store, owner } = await insertStore(context);
  const broadcast = await insertBroadcast(context, store.id);
  await streamTestSender.startEncoder(broadcast);
  for (const [priceKrw, state] of [
    [29_000, 'paid'],
    [45_000, 'pending'],
    [12_000, 'cancelled'],
  ] as const) {
    await placeFixtureOrder(context, await insertProduct(context, store.id, { price_krw: priceKrw }), {
      state,
    });
  }
  await openApp({ user: owner, path: `/console/${broadcast.id}` });

  await page.getByRole('button', { name: 'End broadcast' }).click();
  await page.getByRole('button', { name: 'End now' }).click();

  await expect(page.getByLabel('Gross · 3 orders: ₩86,000')).toBeVisible();
  await expect(page.getByLabel('Cancelled · 1 order: −₩12,000')).toBeVisible();
  await expect(page.getByLabel('Commission: ₩0')).toBeVisible();
  await expect(page.getByLabel('Net: ₩74,000')).toBeVisible();
  await expect(page.getByText('Statement e-mailed')).toBeVisible();
  expect(fakes.inbox.mails).toMatchObject([
    { to: [store.statement_email], text: expect.stringContaining('Net: ₩74,000') },
  ]);
  await expect(page.getByText('Replay saved')).toBeVisible();
  const { vod_url: replayUrl } = await getOnlyBroadcast(backend, store.id);
  expect((await fetch(replayUrl ?? '')).headers.get('content-type')).toBe('video/mp4');
});

test('a seller creates a broadcast with products in their own order', async ({ backend, openApp, page }) => {
  const { store, staff } = await insertStore(backend.context);
  const coat = await insertProduct(backend.context, store.id, { name: 'Wool coat' });
  const scarf = await insertProduct(backend.context, store.id, { name: 'Cashmere scarf' });
  await openApp({ user: staff, path: '/broadcasts/form' });

  await page.getByRole('textbox', { name: 'Title' }).fill('Knit night');
  await page.getByRole('button', { name: 'Choose products' }).click();
  await page.getByRole('checkbox', { name: 'Wool coat' }).click();
  await page.getByRole('searchbox').fill('scarf');
  await page.getByRole('checkbox', { name: 'Cashmere scarf' }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Reorder' }).click();
  await page.getByRole('radio', { name: 'No. 2, Cashmere scarf' }).click();
  await page.getByRole('button', { name: 'To top' }).click();
  await page.getByRole('button', { name: 'Done', exact: true }).click();
  await page.getByRole('button', { name: 'Create broadcast' }).click();

  await expect(page.getByText('Waiting for the encoder')).toBeVisible();
  expect(await getOnlyBroadcast(backend, store.id)).toMatchObject({
    title: 'Knit night',
    featured_product_ids: [scarf.id, coat.id],
  });
});

test('a replaced stream key is shown only on request and is never stored on the device', async ({
  backend,
  openApp,
  page,
}) => {
  const { store, owner } = await insertStore(backend.context);
  const broadcast = await insertBroadcast(backend.context, store.id);
  await openApp({ user: owner, path: `/broadcasts/${broadcast.id}/encoder` });

  await page.getByRole('button', { name: 'Replace key' }).click();
  await page.getByRole('button', { name: 'Replace', exact: true }).click();
  await expect(page.getByText('Stream key replaced')).toBeVisible();

  const secret = getStreamSecret(backend.context, await getOnlyBroadcast(backend, store.id));
  expect(secret).not.toBe(getStreamSecret(backend.context, broadcast));
  await expect(page.getByText(secret)).toBeHidden();
  await page.getByRole('button', { name: 'Show stream key' }).click();
  await expect(page.getByText(`${broadcast.id}?key=${secret}`)).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(secret);
});

test('a suspended store sees the reason instead of a stream key', async ({ backend, openApp, page }) => {
  const { store, owner } = await insertStore(backend.context, { trial_ends_at: Date.now() - DAY_MS });
  const broadcast = await insertBroadcast(backend.context, store.id);

  await openApp({ user: owner, path: `/broadcasts/${broadcast.id}/encoder` });

  await expect(page.getByText("You can't go live right now")).toBeVisible();
  await expect(page.getByRole('button', { name: 'See plans' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Show stream key' })).toBeHidden();
});

test('a failed replay is saved after a retry', async ({ backend, openApp, page, streamTestSender }) => {
  const { store, owner } = await insertStore(backend.context);
  const broadcast = await insertBroadcast(backend.context, store.id);
  await streamTestSender.startEncoder(broadcast);
  backend.fakes.media.setFault('fail');
  await backend.callAction(owner, 'endBroadcast', { broadcastId: broadcast.id });
  await openApp({ user: owner, path: `/broadcasts/${broadcast.id}/settlement` });
  await expect(page.getByText('Replay processing failed — retry')).toBeVisible();

  backend.fakes.media.setFault('none');
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('Replay saved')).toBeVisible();
});

test('staff send a revision after an order is cancelled', async ({ backend, openApp, page }) => {
  const { context, fakes } = backend;
  const { store, staff } = await insertStore(context);
  const { id: broadcastId } = await insertBroadcast(context, store.id, { state: 'live' });
  const product = await insertProduct(context, store.id, { price_krw: 29_000 });
  await placeFixtureOrder(context, product, { state: 'paid' });
  const unpaidOrder = await placeFixtureOrder(context, product);
  await backend.callAction(staff, 'endBroadcast', { broadcastId });
  await openApp({ user: staff, path: `/broadcasts/${broadcastId}/settlement` });
  await expect(page.getByRole('button', { name: 'Review 1 unpaid order' })).toBeVisible();

  await backend.callAction(staff, 'transitionOrders', { orderIds: [unpaidOrder.id], toState: 'cancelled' });
  await expect(page.getByLabel('Net: Statement ₩58,000, Now ₩29,000')).toBeVisible();
  await page.getByRole('button', { name: 'Send revision 2' }).click();

  await expect(page.getByText('Orders changed since the statement')).toBeHidden();
  await expect
    .poll(() => fakes.inbox.mails.map((mail) => mail.subject))
    .toEqual([
      expect.stringContaining('₩58,000'),
      expect.stringContaining('revision 2: Winter coat night · ₩29,000'),
    ]);
});
