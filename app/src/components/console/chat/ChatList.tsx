import type { Broadcast, ChatFilter, ChatMessage } from '@dangol/domain';
import { useEffect, useRef, type ReactElement } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { darkTheme, MIN_TOUCH_SIZE } from '../../../constants';
import { useFeedQueryState } from '../../../hooks/console/useFeedQueryState';
import { useListHold } from '../../../hooks/console/useListHold';
import { useRecentlyMutedMemberIds } from '../../../hooks/console/useMutedViewers';
import { useChatMessages, useNewMessageCount, useOlderMessages } from '../../../hooks/console/useChatFeed';
import { useQueuedReplies } from '../../../hooks/console/useReplies';
import { useStrings } from '../../../hooks/useStrings';
import { Button } from '../../common';
import { FeedPlaceholder } from '../FeedPlaceholder';
import { NewRowsButton } from '../NewRowsButton';
import { ChatSkeleton } from './ChatSkeleton';
import { MessageRow } from './MessageRow';
import { QueuedReplyRow } from './QueuedReplyRow';
import { ReplyRow } from './ReplyRow';

const HOLD_RELEASE_DELAY_MS = 700;

function OlderPageStatus(): ReactElement | null {
  const strings = useStrings();
  const { status, load } = useOlderMessages();
  if (status === 'loading') {
    return (
      <ActivityIndicator
        color={darkTheme.secondary}
        aria-label={strings.common.loading}
        style={styles.spinner}
      />
    );
  }
  if (status !== 'failed') return null;
  return (
    <Button
      label={strings.console.chat.olderFailed}
      icon="refresh"
      variant="link"
      size="small"
      onPress={load}
    />
  );
}

function NewMessagesButton({ onPress }: { onPress: () => void }): ReactElement {
  const newCount = useNewMessageCount();
  return <NewRowsButton newCount={newCount} edge="bottom" onPress={onPress} />;
}

interface ChatListProps {
  broadcast: Broadcast;
  filter: ChatFilter;
  onRetry: () => void;
}

/** Inverted, so that offset 0 is the newest message and following the chat needs no scrolling. */
export function ChatList({ broadcast, filter, onRetry }: ChatListProps): ReactElement {
  const { chat } = useStrings().console;
  const query = useFeedQueryState('chatFeed', onRetry);
  const hold = useListHold(HOLD_RELEASE_DELAY_MS);
  const messages = useChatMessages(hold.isHeld);
  const loadOlderMessages = useOlderMessages().load;
  const queuedReplies = useQueuedReplies(broadcast.id);
  const mutedMemberIds = useRecentlyMutedMemberIds();

  const listRef = useRef<FlatList<ChatMessage>>(null);
  const newestReplyId = queuedReplies.findLast((reply) => reply.status === 'queued')?.replyId;

  useEffect(() => {
    if (newestReplyId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestReplyId]);

  function showLatest(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    hold.release();
  }

  function renderMessage({ item: message }: { item: ChatMessage }): ReactElement {
    if (message.is_reply) return <ReplyRow message={message} />;
    return <MessageRow message={message} isMuted={mutedMemberIds.has(message.member_id)} />;
  }

  if (messages.length === 0 && queuedReplies.length === 0) {
    const emptyMessage = broadcast.state === 'live' ? chat.emptyMessage : chat.emptyWaitingMessage;
    return (
      <FeedPlaceholder
        query={query}
        skeleton={<ChatSkeleton />}
        icon="chatbubbles-outline"
        title={filter === 'all' ? chat.emptyTitle : chat.emptyFilterTitle}
        message={filter === 'all' ? emptyMessage : chat.emptyFilterMessage}
      />
    );
  }
  return (
    <View style={styles.container}>
      <FlatList
        ref={listRef}
        testID="chat-list"
        inverted
        data={messages}
        renderItem={renderMessage}
        ListHeaderComponent={
          <View>
            {queuedReplies.map((reply) => (
              <QueuedReplyRow key={reply.replyId} queuedReply={reply} />
            ))}
          </View>
        }
        ListFooterComponent={OlderPageStatus}
        onEndReached={loadOlderMessages}
        onScroll={hold.onScroll}
        scrollEventThrottle={32}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        {...hold.touchHandlers}
      />
      {hold.isScrolledAway && <NewMessagesButton onPress={showLatest} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  spinner: { height: MIN_TOUCH_SIZE },
});
