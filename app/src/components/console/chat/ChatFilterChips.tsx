import { getSocialChatSources, type Broadcast, type ChatFilter } from '@dangol/domain';
import type { ReactElement } from 'react';
import { useChatRelays } from '../../../hooks/console/useBroadcastHealth';
import { useOpenQuestionCount } from '../../../hooks/console/useChatFeed';
import { useStrings } from '../../../hooks/useStrings';
import { ChipRow } from '../../common';

interface ChatFilterChipsProps {
  broadcast: Broadcast;
  filter: ChatFilter;
  onChange: (filter: ChatFilter) => void;
}

export function ChatFilterChips({ broadcast, filter, onChange }: ChatFilterChipsProps): ReactElement {
  const {
    common,
    console: { chat },
  } = useStrings();
  const relays = useChatRelays(broadcast.id);
  const openQuestionCount = useOpenQuestionCount(broadcast.id);

  const platformOptions = getSocialChatSources(broadcast.store_id, broadcast.target_channel_ids).map(
    (source) => {
      const name = common.channelNames[source];
      const isPaused = relays.some((relay) => relay.source === source && relay.status === 'paused');
      return isPaused
        ? { value: source, label: chat.pausedSource(name), icon: 'pause-circle' as const }
        : { value: source, label: name };
    },
  );
  const storeOptions =
    platformOptions.length > 0 ? [{ value: 'store' as const, label: common.channelNames.store }] : [];

  return (
    <ChipRow<ChatFilter>
      value={filter}
      onChange={onChange}
      options={[
        { value: 'all', label: common.all },
        { value: 'questions', label: chat.questions, count: openQuestionCount || undefined },
        ...storeOptions,
        ...platformOptions,
      ]}
    />
  );
}
