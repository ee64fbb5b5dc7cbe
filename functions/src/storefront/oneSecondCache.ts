import { SECOND_MS } from '@dangol/domain';
import type { Clock } from '../adapters/serverAdapters';

interface CacheEntry<Value> {
  value: Promise<Value>;
  isLoading: boolean;
}

export type OneSecondCache<Value> = (key: string, loadValue: () => Promise<Value>) => Promise<Value>;

/**
 * Loads each key at most once per clock second, with one load in flight, so that Firestore reads do not
 * grow with the number of callers. A rejection is shared in the same way.
 */
export function createOneSecondCache<Value>(clock: Clock): OneSecondCache<Value> {
  const entriesByKey = new Map<string, CacheEntry<Value>>();
  let cachedSecond = 0;

  function evictExpiredEntries(): void {
    const currentSecond = Math.floor(clock.getNowMs() / SECOND_MS);
    if (currentSecond === cachedSecond) return;
    cachedSecond = currentSecond;
    for (const [key, entry] of entriesByKey) {
      if (!entry.isLoading) entriesByKey.delete(key);
    }
  }

  return (key, loadValue) => {
    evictExpiredEntries();
    const cachedEntry = entriesByKey.get(key);
    if (cachedEntry) return cachedEntry.value;
    const entry: CacheEntry<Value> = {
      isLoading: true,
      value: loadValue().finally(() => (entry.isLoading = false)),
    };
    entriesByKey.set(key, entry);
    return entry.value;
  };
}
