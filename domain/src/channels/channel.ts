import { DAY_MS, type StoreDocument } from '../common';

export type VideoChannelKind = 'video_a' | 'video_b' | 'video_c';
export type ChannelKind = 'store' | VideoChannelKind | 'messenger';

/** The platforms that connect through OAuth and carry chat. */
export const SOCIAL_CHAT_KINDS = ['video_a', 'video_b'] as const;
export type SocialChatKind = (typeof SOCIAL_CHAT_KINDS)[number];

export const CONNECTABLE_CHANNEL_KINDS = ['video_a', 'video_b', 'video_c', 'messenger'] as const;
export type ConnectableChannelKind = (typeof CONNECTABLE_CHANNEL_KINDS)[number];

/** Faults of the connected account, which last until the owner reconnects it. */
export const CHANNEL_FAULTS = ['token_expired', 'permission_missing', 'account_ineligible'] as const;
export type ChannelFault = (typeof CHANNEL_FAULTS)[number];

/** YouTube's developer policies require stored API data to be refreshed or deleted within 30 days. */
export const ACCOUNT_NAME_REFRESH_INTERVAL_MS = 28 * DAY_MS;

export const PLATFORM_NAMES: Record<VideoChannelKind, string> = {
  video_a: 'YouTube',
  video_b: 'Facebook',
  video_c: 'Instagram',
};

export interface Channel extends StoreDocument {
  kind: ChannelKind;
  external_id: string | null;
  account_name: string | null;
  /** When `account_name` is read from the platform again. Only on a YouTube channel that has tokens. */
  account_name_due_at?: number;
  /** The messenger's number that viewers text, as digits. Absent on other kinds. */
  receiving_number?: string;
  status: 'connected' | 'error' | 'disconnected';
  /** A stable code that the app translates. Never a platform's own message, which may hold a secret. */
  last_error: ChannelFault | null;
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

export function isChannelFault(reason: string | null): reason is ChannelFault {
  return CHANNEL_FAULTS.some((fault) => fault === reason);
}

export function isSocialChatKind(kind: ChannelKind): kind is SocialChatKind {
  return SOCIAL_CHAT_KINDS.some((socialKind) => socialKind === kind);
}
