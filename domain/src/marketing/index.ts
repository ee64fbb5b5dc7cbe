import type { MainPageSection, ShortClip } from './documents';

export * from './documents';

export interface MarketingCollections {
  short_clips: ShortClip;
  main_page_sections: MainPageSection;
}

export interface MarketingActions {}

export type MarketingErrorCode = never;
