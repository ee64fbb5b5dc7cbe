import { countCharacters, normalizeText } from '../common';

export const MAX_CLIP_TITLE_LENGTH = 60;
export const MAX_CLIP_PRODUCTS = 10;

export interface ClipInput {
  title: string;
  videoUrl: string;
  thumbUrl: string | null;
  productIds: string[];
}

export function validateClipTitle(title: string): 'titleRequired' | 'titleTooLong' | null {
  if (normalizeText(title) === '') return 'titleRequired';
  return countCharacters(title.trim()) > MAX_CLIP_TITLE_LENGTH ? 'titleTooLong' : null;
}
