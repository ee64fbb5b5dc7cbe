import type { Channel, ChannelKind } from './channel';
import type { ChatRelay } from './chatRelay';

export type ChannelCondition =
  | 'always_on'
  | 'connected'
  | 'chat_paused'
  | 'not_streaming'
  | 'needs_reconnect'
  | 'disconnected'
  | 'not_configured';

interface ChannelFacts {
  kind: ChannelKind;
  /** Absent until the first connection. */
  channel: Pick<Channel, 'status'> | undefined;
  /** The channel's relay in the live broadcast, if any. */
  relay: Pick<ChatRelay, 'status' | 'has_remote_broadcast'> | undefined;
  isConfigured: boolean;
}

/** Combines a channel's stored status with its live relay and the operator's configuration. */
export function getChannelCondition({ kind, channel, relay, isConfigured }: ChannelFacts): ChannelCondition {
  if (kind === 'store') return 'always_on';
  if (!isConfigured) return 'not_configured';
  if (!channel || channel.status === 'disconnected') return 'disconnected';
  if (relay?.status === 'paused') return relay.has_remote_broadcast ? 'chat_paused' : 'not_streaming';
  return channel.status === 'error' ? 'needs_reconnect' : 'connected';
}
