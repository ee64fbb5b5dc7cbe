import type { Channel, ChannelKind } from './channel';
import type { ChatRelay } from './chatRelay';

export type ChannelCondition =
  'always_on' | 'connected' | 'chat_paused' | 'needs_reconnect' | 'disconnected' | 'not_configured';

interface ChannelFacts {
  kind: ChannelKind;
  /** Absent until the first connection. */
  channel: Pick<Channel, 'status'> | undefined;
  /** The channel's relay in the live broadcast, if any. */
  relay: Pick<ChatRelay, 'status'> | undefined;
  isConfigured: boolean;
}

/** Combines a channel's stored status with its live relay and the operator's configuration. */
export function getChannelCondition({ kind, channel, relay, isConfigured }: ChannelFacts): ChannelCondition {
  if (kind === 'store') return 'always_on';
  if (!isConfigured) return 'not_configured';
  if (!channel || channel.status === 'disconnected') return 'disconnected';
  if (relay?.status === 'paused') return 'chat_paused';
  return channel.status === 'error' ? 'needs_reconnect' : 'connected';
}
