/** Fields that every stored document repeats, so that a snapshot's data is the whole typed value. */
export interface StoreDocument {
  id: string;
  store_id: string;
}

export const LANGUAGES = ['en', 'ko'] as const;
export type Language = (typeof LANGUAGES)[number];
