import type { EmptyObject } from '../common';
import type { ClipInput } from './clipForm';
import type { MainPageSection, ShortClip } from './documents';

export * from './clipForm';
export * from './documents';
export * from './invitePoints';

export interface MarketingCollections {
  short_clips: ShortClip;
  main_page_sections: MainPageSection;
}

export interface MarketingActions {
  /** A null `clipId` creates the clip. */
  saveClip: { input: ClipInput & { clipId: string | null }; output: { clipId: string } };
  deleteClip: { input: { clipId: string }; output: EmptyObject };
  updateInvitePoints: { input: { isEnabled: boolean; amount: number }; output: EmptyObject };
}

export type MarketingErrorCode = never;
