import type { ChatFilter, ChatMessage } from '@dangol/domain';
import { buildChatQuery, CHAT_PAGE_SIZE } from '../../services/chatQueries';
import type { AppThunk, RootState } from '../appStore';
import { callSellerAction, openStoreDatabase } from '../serverAccess';
import {
  chatFeedClosed,
  chatFeedOpened,
  chatWindowReceived,
  hiddenOverrideChanged,
  olderPageReceived,
  olderPageStatusChanged,
} from './chatFeed';
import { removeStoredReplies } from './replyThunks';
import { subscribeToFeed } from './subscribeToFeed';

/** Keeps the chat feed current. Returns the function that stops it and frees its messages. */
export function openChatFeed(storeId: string, broadcastId: string, filter: ChatFilter): AppThunk<() => void> {
  return (dispatch) => {
    dispatch(chatFeedOpened({ broadcastId, filter }));
    const unsubscribe = dispatch(
      subscribeToFeed(storeId, buildChatQuery(broadcastId, filter), (list) => {
        dispatch(chatWindowReceived(list));
        dispatch(removeStoredReplies(list.documents));
      }),
    );
    return () => {
      unsubscribe();
      dispatch(chatFeedClosed());
    };
  };
}

function selectOldestHeldMessage(state: RootState): ChatMessage | undefined {
  return state.console.chatFeed.held?.messages.at(-1);
}

/** Appends the page before the oldest held message. */
export function loadOlderMessages(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { filter, held } = getState().console.chatFeed;
    const oldestMessage = selectOldestHeldMessage(getState());
    if (!oldestMessage || held?.olderPage === 'loading' || held?.olderPage === 'none') return;

    dispatch(olderPageStatusChanged('loading'));
    const query = buildChatQuery(oldestMessage.broadcast_id, filter, CHAT_PAGE_SIZE);
    const page = await dispatch(openStoreDatabase(oldestMessage.store_id))
      .fetchPage(query, oldestMessage)
      .catch(() => null);
    // The seller may have returned to the newest messages or changed the filter meanwhile.
    const isSameList =
      getState().console.chatFeed.filter === filter &&
      selectOldestHeldMessage(getState())?.id === oldestMessage.id;
    if (isSameList) dispatch(page ? olderPageReceived(page) : olderPageStatusChanged('failed'));
  };
}

/** Shows the change at once. On a refusal it restores the row and rejects with the AppError. */
export function setMessageHidden(messageId: string, isHidden: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const previousOverride = getState().console.chatFeed.hiddenOverrides[messageId];
    dispatch(hiddenOverrideChanged({ messageId, isHidden }));
    try {
      await dispatch(callSellerAction('setChatMessageHidden', { messageId, isHidden }));
    } catch (error) {
      dispatch(hiddenOverrideChanged({ messageId, isHidden: previousOverride }));
      throw error;
    }
  };
}
