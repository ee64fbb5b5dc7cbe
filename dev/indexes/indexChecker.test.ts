import { initializeApp } from 'firebase-admin/app';
import { AggregateField, FieldPath, Filter, getFirestore } from 'firebase-admin/firestore';
import { describe, expect, it } from 'vitest';
import type { CompositeIndex } from './findMissingIndexes';
import { createIndexChecker } from './indexChecker';

const orders = getFirestore(initializeApp({ projectId: 'demo-index-checker' })).collection('orders');
const storeOrders = orders.where('store_id', '==', 'store-1');

function createIndex(...fieldSpecs: string[]): CompositeIndex {
  const fields = fieldSpecs.map((fieldSpec) => {
    const [fieldPath, mode = 'ASCENDING'] = fieldSpec.split(' ');
    return mode === 'CONTAINS' ? { fieldPath, arrayConfig: mode } : { fieldPath, order: mode };
  });
  return { collectionGroup: 'orders', queryScope: 'COLLECTION', fields } as CompositeIndex;
}

async function runQuery(query: { get: () => Promise<unknown> }, declaredIndexes: CompositeIndex[] = []) {
  const indexChecker = createIndexChecker(declaredIndexes);
  indexChecker.watchAdminQueries();
  await query.get();
  return indexChecker.assertNoMissingIndexes;
}

describe('server queries', () => {
  it.each([
    ['equality filters', storeOrders.where('state', 'in', ['paid']).where('tags', 'array-contains', 'a')],
    ['a range on its sort field', orders.where('created_at', '>', 0).orderBy('created_at', 'desc')],
    ['paging by document id', storeOrders.orderBy(FieldPath.documentId())],
    ['a count of equality matches', storeOrders.count()],
  ])('needs no composite index for %s', async (_description, query) => {
    expect(await runQuery(query)).not.toThrow();
  });

  it.each([
    ['a filter and a sort', storeOrders.orderBy('created_at', 'desc'), ['store_id', 'created_at DESCENDING']],
    ['a filter and a range', storeOrders.where('created_at', '<', 5), ['store_id', 'created_at']],
    [
      'an array filter and a sort',
      orders.where('tags', 'array-contains', 'a').orderBy('number'),
      ['tags CONTAINS', 'number'],
    ],
    [
      'a filtered sum',
      storeOrders.aggregate({ total: AggregateField.sum('total_krw') }),
      ['store_id', 'total_krw'],
    ],
    [
      'one branch of an OR',
      orders.where(Filter.or(Filter.where('a', '==', 1), Filter.where('b', '==', 1))).orderBy('number'),
      ['b', 'number'],
    ],
  ])('prints the missing index for %s', async (_description, query, expectedFields) => {
    expect(await runQuery(query)).toThrow(JSON.stringify(createIndex(...expectedFields)));
  });

  it('accepts a declared index whose equality fields are in another order', async () => {
    const query = storeOrders.where('state', '==', 'paid').orderBy('number');

    expect(await runQuery(query, [createIndex('state', 'store_id', 'number')])).not.toThrow();
  });

  it('accepts two indexes that Firestore can merge', async () => {
    const query = storeOrders.where('state', '==', 'paid').orderBy('number');

    expect(
      await runQuery(query, [createIndex('state', 'number'), createIndex('store_id', 'number')]),
    ).not.toThrow();
  });

  it('rejects an index in the opposite sort direction', async () => {
    expect(
      await runQuery(storeOrders.orderBy('number', 'desc'), [createIndex('store_id', 'number')]),
    ).toThrow();
  });

  it('rejects an index with a field that the query does not filter on', async () => {
    expect(
      await runQuery(storeOrders.orderBy('number'), [createIndex('store_id', 'state', 'number')]),
    ).toThrow();
  });
});

it('prints the missing index for a web listener', () => {
  const structuredQuery = {
    from: [{ collectionId: 'orders' }],
    where: { fieldFilter: { field: { fieldPath: 'store_id' }, op: 'EQUAL' } },
    orderBy: ['number', '__name__'].map((fieldPath) => ({ field: { fieldPath }, direction: 'DESCENDING' })),
  };
  const listenRequest = JSON.stringify({ addTarget: { query: { structuredQuery } } });
  const indexChecker = createIndexChecker([]);

  indexChecker.checkWebRequest(new URLSearchParams({ count: '1', req0___data__: listenRequest }).toString());

  expect(indexChecker.assertNoMissingIndexes).toThrow(
    JSON.stringify(createIndex('store_id', 'number DESCENDING')),
  );
});
