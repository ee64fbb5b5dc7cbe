import type { StoreDocument } from '../common';

export interface ShortClip extends StoreDocument {
  title: string;
  video_url: string;
  thumb_url: string | null;
  product_ids: string[];
  views: number;
  created_at: number;
}

export const MAIN_PAGE_SECTION_KINDS = ['live_preview', 'products', 'content', 'loyal'] as const;
export type MainPageSectionKind = (typeof MAIN_PAGE_SECTION_KINDS)[number];

export interface MainPageSection extends StoreDocument {
  kind: MainPageSectionKind;
  position: number;
  visible: boolean;
}

export function createDefaultMainPageSections(storeId: string): MainPageSection[] {
  return MAIN_PAGE_SECTION_KINDS.map((kind, position) => ({
    id: `${storeId}_${kind}`,
    store_id: storeId,
    kind,
    position,
    visible: true,
  }));
}
