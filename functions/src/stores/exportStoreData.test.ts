import type { ExportCursor, ExportPage } from '@dangol/domain';
import { expect, it } from 'vitest';
import { insertBroadcast } from '../../../dev/fixtures/broadcastFixtures';
import { insertMember } from '../../../dev/fixtures/memberFixtures';
import { FIXTURE_ADDRESS, placeFixtureOrder } from '../../../dev/fixtures/orderFixtures';
import { insertProduct } from '../../../dev/fixtures/productFixtures';
import { insertStore, type FixtureUser } from '../../../dev/fixtures/storeFixtures';
import { createTestServer, type TestServer } from '../../test/createTestServer';

async function exportAllPages(server: TestServer, owner: FixtureUser) {
  const pages: ExportPage[] = [];
  let cursor: ExportCursor | null = null;
  do {
    const page: ExportPage = await server.callAction(owner, 'exportStoreData', { cursor });
    pages.push(page);
    cursor = page.nextCursor;
  } while (cursor);
  const text = pages.map((page) => page.text).join('');
  return { pages, text, data: JSON.parse(text) as Record<string, Record<string, unknown>[]> };
}

async function insertLedgerEntries(
  server: TestServer,
  storeId: string,
  entryCount: number,
  note = '',
): Promise<void> {
  const batch = server.context.firestore.batch();
  for (let index = 0; index < entryCount; index += 1) {
    batch.set(server.context.firestore.doc(`point_ledger/entry${index}`), {
      id: `entry${index}`,
      store_id: storeId,
      note,
    });
  }
  await batch.commit();
}

it("decrypts customers' phones and addresses", async () => {
  const server = await createTestServer();
  const { owner, store } = await insertStore(server.context);
  const member = await insertMember(server.context, store.id, { phoneNumber: '+821023456789' });
  await placeFixtureOrder(server.context, await insertProduct(server.context, store.id), {
    memberId: member.id,
  });

  const { data } = await exportAllPages(server, owner);

  expect(data).toMatchObject({
    members: [{ phone: '+821023456789' }],
    orders: [{ address: FIXTURE_ADDRESS }],
  });
});

it('leaves out stream keys, hashes and ciphertexts', async () => {
  const server = await createTestServer();
  const { owner, store } = await insertStore(server.context);
  const broadcast = await insertBroadcast(server.context, store.id);
  const member = await insertMember(server.context, store.id);

  const { text } = await exportAllPages(server, owner);

  expect(
    [broadcast.stream_key, member.phone_hash, member.phone_enc].filter((secret) => text.includes(secret)),
  ).toEqual([]);
});

it('holds nothing of another store', async () => {
  const server = await createTestServer();
  const { owner } = await insertStore(server.context);
  const other = await insertStore(server.context);
  await insertProduct(server.context, other.store.id);

  expect((await exportAllPages(server, owner)).text).not.toContain(other.store.id);
});

// 1,500 entries end the collection exactly at the end of the first page.
it.each([1500, 2300])('holds each of %i records once across pages', async (entryCount) => {
  const server = await createTestServer();
  const { owner, store } = await insertStore(server.context);
  await insertLedgerEntries(server, store.id, entryCount);

  const { data, pages } = await exportAllPages(server, owner);

  expect(pages).toHaveLength(2);
  expect(data.point_ledger).toHaveLength(entryCount);
  expect(new Set(data.point_ledger?.map(({ id }) => id)).size).toBe(entryCount);
});

it('closes a collection whose size is a multiple of the query limit', async () => {
  const server = await createTestServer();
  const { owner, store } = await insertStore(server.context);
  await insertLedgerEntries(server, store.id, 500);

  expect((await exportAllPages(server, owner)).data.point_ledger).toHaveLength(500);
});

it('ends a page early when its records are large', async () => {
  const server = await createTestServer();
  const { owner, store } = await insertStore(server.context);
  await insertLedgerEntries(server, store.id, 6, 'x'.repeat(500_000));

  const { data, pages } = await exportAllPages(server, owner);

  expect(pages[0]?.text.length).toBeLessThan(2_500_000);
  expect(data.point_ledger).toHaveLength(6);
});

it('counts in its summary as many records as it exports', async () => {
  const server = await createTestServer();
  const { owner, store } = await insertStore(server.context);
  await placeFixtureOrder(server.context, await insertProduct(server.context, store.id));

  const { pages } = await exportAllPages(server, owner);

  expect(await server.callAction(owner, 'getExportSummary', {})).toEqual({
    productCount: 1,
    orderCount: 1,
    memberCount: 1,
    broadcastCount: 0,
    totalRecordCount: pages[0]?.recordCount,
  });
});

it("keeps the date of each day's sales", async () => {
  const server = await createTestServer();
  const { owner, store } = await insertStore(server.context);
  server.clock.setNowMs(Date.parse('2027-01-09T15:30Z'));
  await placeFixtureOrder(server.context, await insertProduct(server.context, store.id));

  const { data } = await exportAllPages(server, owner);

  expect(data.daily_sales).toMatchObject([{ date_key: '2027-01-10' }]);
});
