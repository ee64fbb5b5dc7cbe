import { SECOND_MS } from '@dangol/domain';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createOneSecondCache, type OneSecondCache } from './oneSecondCache';

let nowMs: number;
let cache: OneSecondCache<string>;

beforeEach(() => {
  nowMs = 0;
  cache = createOneSecondCache({ getNowMs: () => nowMs });
});

describe('createOneSecondCache', () => {
  it('returns the first value for the rest of the second', async () => {
    await cache('key', async () => 'first');
    nowMs = SECOND_MS - 1;

    expect(await cache('key', async () => 'second')).toBe('first');
  });

  it('loads again in the next second', async () => {
    await cache('key', async () => 'first');
    nowMs = SECOND_MS;

    expect(await cache('key', async () => 'second')).toBe('second');
  });

  it('starts no second load while a slow one is in flight', () => {
    const loadValue = vi.fn(() => new Promise<string>(() => undefined));
    void cache('key', loadValue);
    nowMs = 5 * SECOND_MS;

    void cache('key', loadValue);

    expect(loadValue).toHaveBeenCalledOnce();
  });

  it('recovers from a failed load in the next second', async () => {
    await cache('key', () => Promise.reject(new Error('unavailable'))).catch(() => null);
    nowMs = SECOND_MS;

    expect(await cache('key', async () => 'second')).toBe('second');
  });
});
