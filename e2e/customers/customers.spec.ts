import { readFile } from 'node:fs/promises';
import { insertMember } from '../../dev/fixtures/memberFixtures';
import { placeFixtureOrder } from '../../dev/fixtures/orderFixtures';
import { insertProduct } from '../../dev/fixtures/productFixtures';
import { insertStore } from '../../dev/fixtures/storeFixtures';
import { expect, test } from '../harness';

test("acceptance check 12: an invitee's first paid order earns the inviter 1,000 points", async ({
  backend,
  openApp,
}) => {
  const { context } = backend;
  const { store, owner } = await insertStore(context);
  const inviter = await insertMember(context, store.id, { name: 'Hana Seo' });
  const invitee = await insertMember(context, store.id, { name: '박지우', invited_by: inviter.id });
  const order = await placeFixtureOrder(context, await insertProduct(context, store.id), {
    memberId: invitee.id,
  });
  const page = await openApp({ user: owner, path: `/orders/${order.id}` });

  await page.getByRole('button', { name: 'Mark paid' }).click();
  await expect(page.getByText('#1001 marked paid')).toBeVisible();

  await page.getByRole('button', { name: '박지우' }).click();
  await page.getByRole('button', { name: 'Invited by' }).click();
  await page.getByRole('tab', { name: 'Points history' }).click();
  await expect(page.getByText('1,000 P', { exact: true })).toBeVisible();
  await expect(page.getByText('Invite reward')).toBeVisible();
  await expect(page.getByText('+1,000 P')).toBeVisible();
});

test('each sort order applies to a search', async ({ backend, openApp }) => {
  const { context } = backend;
  const { store, staff } = await insertStore(context);
  await insertMember(context, store.id, {
    name: 'Kim Ara',
    joined_at: 1,
    total_spent_krw: 1000,
    points: 900,
  });
  await insertMember(context, store.id, {
    name: 'Kim Bora',
    joined_at: 2,
    total_spent_krw: 9000,
    points: 100,
  });
  await insertMember(context, store.id, { name: 'Lee Chae', joined_at: 3 });
  const page = await openApp({ user: staff, path: '/customers' });
  await page.getByRole('searchbox').fill('kim');

  for (const [sortLabel, names] of [
    ['Newest', ['Kim Bora', 'Kim Ara']],
    ['Most points', ['Kim Ara', 'Kim Bora']],
    ['Top spenders', ['Kim Bora', 'Kim Ara']],
    ['Name', ['Kim Ara', 'Kim Bora']],
  ] as const) {
    await page.getByRole('radio', { name: sortLabel }).click();
    await expect(page.getByText(/^(Kim|Lee) /)).toHaveText([...names]);
  }
});

test('the owner exports the customers as CSV', async ({ backend, openApp }) => {
  const { store, owner } = await insertStore(backend.context);
  await insertMember(backend.context, store.id, { name: '김민지', phoneNumber: '+821023456789' });
  const page = await openApp({ user: owner, path: '/customers' });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export CSV' }).click(),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^\uFEFFName,Phone,.*\r\n김민지,010-2345-6789,/,
  );
});
