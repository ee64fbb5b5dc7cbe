import { expect, it } from 'vitest';
import { createGroupQueue } from './groupQueue';

function createDoublingQueue(maxGroupSize) {
  const groups = [];
  const enqueue = createGroupQueue({
    maxGroupSize,
    async processGroup(_context, _key, requests) {
      groups.push(requests);
      if (requests.includes(0)) throw new Error('Injected fault');
      return requests.map((request) => request * 2);
    },
  });
  return { groups, enqueue: (request, key = 'store') => enqueue(null, key, request) };
}

it('answers each request with its own result', async () => {
  const { enqueue } = createDoublingQueue(2);

  expect(await Promise.all([enqueue(1), enqueue(2), enqueue(3)])).toEqual([2, 4, 6]);
});

it('groups requests in arrival order up to the size limit', async () => {
  const { enqueue, groups } = createDoublingQueue(2);

  await Promise.all([enqueue(1), enqueue(2), enqueue(3)]);

  expect(groups).toEqual([[1, 2], [3]]);
});

it('never groups requests of different keys', async () => {
  const { enqueue, groups } = createDoublingQueue(2);

  await Promise.all([enqueue(1, 'storeA'), enqueue(2, 'storeB')]);

  expect(groups).toEqual([[1], [2]]);
});

it('processes the next group after one fails', async () => {
  const { enqueue } = createDoublingQueue(1);

  const results = await Promise.allSettled([enqueue(0), enqueue(1)]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
