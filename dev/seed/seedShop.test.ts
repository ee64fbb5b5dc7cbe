import { calculateSettlement, type CollectionName } from '@dangol/domain';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { listDocuments, queryStoreDocuments } from '../../functions/src/core/documents';
import { startBackend, type Backend } from '../backend/startBackend';
import { seedShop, type SeededShop } from './seedShop';

let backend: Backend;
let shop: SeededShop;

beforeAll(async () => {
  backend = await startBackend();
  shop = await seedShop(backend);
});

afterAll(() => backend.stop());

function listSeeded<Name extends CollectionName>(collectionName: Name) {
  return listDocuments(queryStoreDocuments(backend.context, collectionName, shop.store.id));
}

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

it('has daily sales that add up to its net sales', async () => {
  const dailySales = await listSeeded('daily_sales');

  expect(sum(dailySales.map((sales) => sales.revenue_krw))).toBe(calculateSettlement(shop.orders).net_krw);
});

it('has member totals that add up to the money received', async () => {
  const members = await listSeeded('members');

  expect(sum(members.map((member) => member.total_spent_krw))).toBe(
    calculateSettlement(shop.orders).received_krw,
  );
});

it("has a ledger that explains every member's points", async () => {
  const ledger = await listSeeded('point_ledger');

  const ledgerPoints = shop.members.map(({ id }) =>
    sum(ledger.filter((entry) => entry.member_id === id).map((entry) => entry.delta)),
  );

  expect(ledgerPoints).toEqual(shop.members.map((member) => member.points));
});

it('has a mailed settlement for each ended broadcast', async () => {
  expect((await listSeeded('settlements')).map((settlement) => settlement.mail_status)).toEqual([
    'sent',
    'sent',
  ]);
});

it('serves its product pictures', async () => {
  const response = await fetch(shop.products.coat.images[0]!);

  expect(response.headers.get('content-type')).toBe('image/png');
});
