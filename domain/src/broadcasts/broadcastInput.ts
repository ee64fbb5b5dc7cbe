import type { VideoChannelKind } from '../channels';
import { countCharacters, DAY_MS, MINUTE_MS } from '../common';
import { MAX_FEATURED_PRODUCTS, type Broadcast } from './broadcast';

/** The longest title that every simulcast platform accepts. */
export const MAX_BROADCAST_TITLE_LENGTH = 100;
const MAX_SCHEDULE_LEAD_MS = 365 * DAY_MS;
/** Lets a seller who chose "now" take some time over the rest of the form. */
const PAST_SCHEDULE_TOLERANCE_MS = 30 * MINUTE_MS;

export interface BroadcastInput {
  title: string;
  scheduledAt: number;
  coverUrl: string | null;
  featuredProductIds: string[];
  /** The store itself is always a target. */
  videoChannelKinds: VideoChannelKind[];
}

export interface BroadcastInputErrors {
  title?: 'required' | 'too_long';
  scheduledAt?: 'in_past' | 'too_distant';
  featuredProductIds?: 'too_many';
}

/** `savedBroadcast` is null for a new broadcast. A late one that is still scheduled may keep its time. */
export function validateBroadcastInput(
  input: Pick<BroadcastInput, 'title' | 'scheduledAt' | 'featuredProductIds'>,
  savedBroadcast: Pick<Broadcast, 'state' | 'scheduled_at'> | null,
  nowMs: number,
): BroadcastInputErrors {
  const errors: BroadcastInputErrors = {};
  const titleLength = countCharacters(input.title.trim());
  if (titleLength === 0) errors.title = 'required';
  if (titleLength > MAX_BROADCAST_TITLE_LENGTH) errors.title = 'too_long';

  const isTimeKept =
    savedBroadcast?.state === 'scheduled' && savedBroadcast.scheduled_at === input.scheduledAt;
  if (!isTimeKept && input.scheduledAt < nowMs - PAST_SCHEDULE_TOLERANCE_MS) errors.scheduledAt = 'in_past';
  if (input.scheduledAt > nowMs + MAX_SCHEDULE_LEAD_MS) errors.scheduledAt = 'too_distant';

  if (input.featuredProductIds.length > MAX_FEATURED_PRODUCTS) errors.featuredProductIds = 'too_many';
  return errors;
}
