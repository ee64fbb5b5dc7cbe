import type { Language } from '@dangol/domain';
import type { WriteBatch } from 'firebase-admin/firestore';
import type { DevEnvironment } from '../backend/startBackend';

export type LocalizedText = Record<Language, string>;

/** What each part of the seed receives. All parts write to one batch, which keeps seeding fast. */
export interface SeedContext extends Pick<DevEnvironment, 'context' | 'fakes'> {
  batch: WriteBatch;
  storeId: string;
  language: Language;
  nowMs: number;
}

/** Returns the item at `index`, wrapping around, so that the seed varies without being random. */
export function pickCyclically<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error(`No item to pick: itemCount=${items.length}, index=${index}`);
  return item;
}
