import {
  getChannelCondition,
  isSocialChatKind,
  type Channel,
  type ChannelCondition,
  type ChannelKind,
  type ChatRelay,
} from '@dangol/domain';
import { useDateFormat } from '../useDateFormat';
import { useQuery, type QueryState } from '../useQuery';
import { useSellerQuery } from '../useSellerQuery';
import { useIsOwner, useStore } from '../useSession';
import { useStrings } from '../useStrings';

/** What a channel's card shows. */
export interface ChannelSummary {
  kind: ChannelKind;
  name: string;
  description: string;
  condition: ChannelCondition;
  /** Null unless an account is connected, with or without an error. */
  channel: Channel | null;
  problem: { message: string; needsReconnect: boolean } | null;
}

interface ChannelOverview {
  query: QueryState;
  isLoaded: boolean;
  getSummary: (kind: ChannelKind) => ChannelSummary;
}

export function useChannelOverview(): ChannelOverview {
  const { channels: strings, common } = useStrings();
  const { formatRecentTime } = useDateFormat();
  const store = useStore();
  const isOwner = useIsOwner();
  const liveBroadcastId = store.live_broadcast_id;
  const query = useQuery({ collection: 'channels' });
  const relays = useQuery(
    liveBroadcastId
      ? { collection: 'chat_relays', filters: [['broadcast_id', '==', liveBroadcastId]] }
      : null,
  ).documents;
  // Until this answers, every platform is offered. The server refuses one that is not configured anyway.
  const configuredKinds = useSellerQuery('listConfiguredPlatforms', {}).output?.kinds;

  function getDescription(kind: ChannelKind, channel: Channel | null): string {
    const accountName = channel?.account_name;
    if (kind === 'messenger')
      return channel ? strings.messengerSummary(store.sender_nickname) : strings.messengerPitch;
    if (kind === 'video_c') return accountName ? strings.accountWithoutChat(accountName) : strings.videoOnly;
    if (!accountName) return strings.videoAndChat;
    return channel.status === 'error' ? accountName : strings.accountWithChat(accountName);
  }

  function getProblem(channel: Channel | null, relay: ChatRelay | undefined): ChannelSummary['problem'] {
    if (!channel || !isSocialChatKind(channel.kind)) return null;
    const platform = common.channelNames[channel.kind];
    const videoNotice = relay && !relay.has_remote_broadcast ? strings.videoNotStarted : null;
    if (channel.last_error) {
      const sentences = [
        strings.faults[channel.last_error](platform, formatRecentTime(channel.updated_at)),
        liveBroadcastId && (videoNotice ?? strings.broadcastStillRunning),
        isOwner ? !liveBroadcastId && strings.reconnectBeforeBroadcast : strings.askOwner,
      ];
      return { message: sentences.filter(Boolean).join(' '), needsReconnect: true };
    }
    if (!relay?.pause_reason) return null;
    const sentences = [strings.pauseReasons[relay.pause_reason](platform), videoNotice];
    return { message: sentences.filter(Boolean).join(' '), needsReconnect: false };
  }

  function getSummary(kind: ChannelKind): ChannelSummary {
    const channel = query.documents.find(
      (candidate) => candidate.kind === kind && candidate.status !== 'disconnected',
    );
    const relay = relays.find(({ source }) => source === kind);
    const isConfigured = !isSocialChatKind(kind) || (configuredKinds?.includes(kind) ?? true);
    return {
      kind,
      name: kind === 'store' ? strings.yourStore : common.channelNames[kind],
      description: isConfigured ? getDescription(kind, channel ?? null) : strings.notConfigured,
      condition: getChannelCondition({ kind, channel, relay, isConfigured }),
      channel: channel ?? null,
      problem: isConfigured ? getProblem(channel ?? null, relay) : null,
    };
  }

  // Every store has its own channel, so an empty result means that nothing has loaded.
  return { query, isLoaded: query.documents.length > 0, getSummary };
}
