import AsyncStorage from '@react-native-async-storage/async-storage';
import { clearCaches, createListWriter, readCachedList } from './listCache';

const MEGABYTE = 1024 * 1024;

function buildDocuments(documentCount: number): { id: string; name: string }[] {
  return Array.from({ length: documentCount }, (_, index) => ({
    id: `order-${index}`,
    name: '캐시미어'.repeat(250),
  }));
}

async function listStoredValues(): Promise<string[]> {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, value]) => value ?? '');
}

it('returns 400 documents with the time at which they were cached', async () => {
  const list = { documents: buildDocuments(400), cachedAtMs: 1234 };

  await createListWriter('orders')(list);

  expect(await readCachedList('orders')).toEqual({ ...list, isTruncated: false });
});

it('keeps each value under 1 MB for 10,000 documents of Hangul', async () => {
  await createListWriter('orders')({ documents: buildDocuments(10_000), cachedAtMs: 0 });

  expect(Math.max(...(await listStoredValues()).map((value) => Buffer.byteLength(value)))).toBeLessThan(
    MEGABYTE,
  );
});

it('reports that only the start of 10,000 documents is cached', async () => {
  await createListWriter('orders')({ documents: buildDocuments(10_000), cachedAtMs: 0 });

  expect((await readCachedList('orders'))?.isTruncated).toBe(true);
});

it('stores no stream key and no encrypted field', async () => {
  await createListWriter('rows')({
    documents: [{ id: 'row', stream_key: 'secret', phone_enc: 'secret' }],
    cachedAtMs: 0,
  });

  expect((await listStoredValues()).join()).not.toContain('secret');
});

it.each(['{"truncated', '42'])('treats the stored value %s as a miss', async (unreadableValue) => {
  await createListWriter('orders')({ documents: buildDocuments(1), cachedAtMs: 0 });
  await AsyncStorage.multiSet((await AsyncStorage.getAllKeys()).map((key) => [key, unreadableValue]));

  expect(await readCachedList('orders')).toBeNull();
});

it('treats a failed read as a miss', async () => {
  await createListWriter('orders')({ documents: buildDocuments(1), cachedAtMs: 0 });
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));

  expect(await readCachedList('orders')).toBeNull();
});

it('evicts the oldest list when the cache is full', async () => {
  for (const cacheKey of ['oldest', 'middle', 'newest'])
    await createListWriter(cacheKey)({ documents: buildDocuments(1100), cachedAtMs: 0 });

  expect(await readCachedList('oldest')).toBeNull();
  expect((await readCachedList('middle'))?.documents).toHaveLength(1100);
});

it('drops a write from a list that was opened before the caches were cleared', async () => {
  const writeList = createListWriter('orders');
  await clearCaches();

  await writeList({ documents: buildDocuments(1), cachedAtMs: 0 });

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
