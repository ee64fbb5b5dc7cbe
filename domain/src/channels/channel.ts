import type { StoreDocument } from '../common';

export type VideoChannelKind = 'video_a' | 'video_b' | 'video_c';
export type ChannelKind = 'store' | VideoChannelKind | 'messenger';

export const PLATFORM_NAMES: Record<VideoChannelKind, string> = {
  video_a: 'YouTube',
  video_b: 'Facebook',
  video_c: 'Instagram',
};

export interface Channel extends StoreDocument {
  kind: ChannelKind;
  external_id: string | null;
  account_name: string | null;
  status: 'connected' | 'error' | 'disconnected';
  /** A stable code that the app translates. Never a platform's own message, which may hold a secret. */
  last_error: string | null;
  updated_at: number;
}

export function getChannelId(storeId: string, kind: ChannelKind): string {
  return `${storeId}_${kind}`;
}

/** The store's own channel, which is always connected. */
export function createStoreChannel(storeId: string, nowMs: number): Channel {
  return {
    id: getChannelId(storeId, 'store'),
    store_id: storeId,
    kind: 'store',
    external_id: null,
    account_name: null,
    status: 'connected',
    last_error: null,
    updated_at: nowMs,
  };
}
