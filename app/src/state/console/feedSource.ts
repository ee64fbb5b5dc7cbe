import type { LiveListState } from '../../services/database/liveList';

/** Where a feed's rows came from, and why its listener failed if it did. */
export type FeedSource = Pick<LiveListState<unknown>, 'origin' | 'errorCode'>;

export const EMPTY_FEED_SOURCE: FeedSource = { origin: 'none', errorCode: null };

export function toFeedSource({ origin, errorCode }: FeedSource): FeedSource {
  return { origin, errorCode };
}
