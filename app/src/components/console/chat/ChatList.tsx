import type { Broadcast, ChatFilter, ChatMessage } from '@dangol/domain';
import { useEffect, useLayoutEffect, useRef, type ReactElement } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { darkTheme, MIN_TOUCH_SIZE } from '../../../constants';
import { useFeedQueryState } from '../../../hooks/console/useFeedQueryState';
import { useListHold } from '../../../hooks/console/useListHold';
import { useChatMutes } from '../../../hooks/console/useMutedViewers';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppState';
import { useStrings } from '../../../hooks/useStrings';
import { chatHoldChanged } from '../../../state/console/chatFeed';
import { selectShownMessages } from '../../../state/console/chatSelectors';
import { loadOlderMessages } from '../../../state/console/chatThunks';
import { Button } from '../../common';
import { FeedPlaceholder } from '../FeedPlaceholder';
import { NewRowsButton } from '../NewRowsButton';
import { ChatSkeleton } from './ChatSkeleton';
import { MessageRow } from './MessageRow';
import { QueuedReplyRow } from './QueuedReplyRow';
import { ReplyRow } from './ReplyRow';

const HOLD_RELEASE_DELAY_MS = 700;

function OlderPageStatus(): ReactElement | null {
  const dispatch = useAppDispatch();
  const strings = useStrings();
  const olderPage = useAppSelector((state) => state.console.chatFeed.held?.olderPage);
  if (olderPage === 'loading') {
    return (
      <ActivityIndicator
        color={darkTheme.secondary}
        aria-label={strings.common.loading}
        style={styles.spinner}
      />
    );
  }
  if (olderPage !== 'failed') return null;
  return (
    <Button
      label={strings.console.chat.olderFailed}
      icon="refresh"
      variant="link"
      size="small"
      onPress={() => void dispatch(loadOlderMessages())}
    />
  );
}

function NewMessagesButton({ onPress }: { onPress: () => void }): ReactElement {
  const newCount = useAppSelector((state) => state.console.chatFeed.held?.newCount ?? 0);
  return <NewRowsButton newCount={newCount} edge="bottom" onPress={onPress} />;
}

interface ChatListProps {
  broadcast: Broadcast;
  filter: ChatFilter;
  onRetry: () => void;
}

/** Inverted, so that offset 0 is the newest message and following the chat needs no scrolling. */
export function ChatList({ broadcast, filter, onRetry }: ChatListProps): ReactElement {
  const dispatch = useAppDispatch();
  const { chat } = useStrings().console;
  const query = useFeedQueryState('chatFeed', onRetry);
  const messages = useAppSelector(selectShownMessages);
  const queuedReplies = useAppSelector(
    (state) => state.console.replyQueue.replies.filter((reply) => reply.broadcastId === broadcast.id),
    shallowEqual,
  );
  const mutedMemberIds = new Set<string | null>(useChatMutes().map((mute) => mute.member_id));
  const hold = useListHold(HOLD_RELEASE_DELAY_MS);
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const newestReplyId = queuedReplies.findLast((reply) => reply.status === 'queued')?.replyId;

  useLayoutEffect(() => {
    if (!hold.isHeld) return undefined;
    dispatch(chatHoldChanged(true));
    return () => void dispatch(chatHoldChanged(false));
  }, [dispatch, hold.isHeld]);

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
        onEndReached={() => void dispatch(loadOlderMessages())}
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
