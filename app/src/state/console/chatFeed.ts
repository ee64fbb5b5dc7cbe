import type { ChatFilter, ChatMessage } from '@dangol/domain';
import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { CHAT_PAGE_SIZE, CHAT_WINDOW_SIZE } from '../../services/chatQueries';
import type { LiveListState } from '../../services/database/liveList';
import { EMPTY_FEED_SOURCE, toFeedSource, type FeedSource } from './feedSource';

export type OlderPageStatus = 'available' | 'loading' | 'failed' | 'none';

/** The rows on screen while the seller touches the list or has scrolled up. */
interface HeldChat {
  messages: ChatMessage[];
  newCount: number;
  olderPage: OlderPageStatus;
}

/** Every list of messages is newest first. */
export interface ChatFeedState extends FeedSource {
  broadcastId: string | null;
  filter: ChatFilter;
  latestMessages: ChatMessage[];
  held: HeldChat | null;
  /** The seller's hide and unhide taps, by message id, until the listener reports them. */
  hiddenOverrides: Partial<Record<string, boolean>>;
}

const INITIAL_STATE: ChatFeedState = {
  ...EMPTY_FEED_SOURCE,
  broadcastId: null,
  filter: 'all',
  latestMessages: [],
  held: null,
  hiddenOverrides: {},
};

export const chatFeedOpened = createAction<{ broadcastId: string; filter: ChatFilter }>('chatFeed/opened');
export const chatFeedClosed = createAction('chatFeed/closed');
export const chatWindowReceived = createAction<LiveListState<ChatMessage>>('chatFeed/windowReceived');
export const chatHoldChanged = createAction<boolean>('chatFeed/holdChanged');
export const olderPageStatusChanged = createAction<'loading' | 'failed'>('chatFeed/olderPageStatusChanged');
export const olderPageReceived = createAction<ChatMessage[]>('chatFeed/olderPageReceived');
export const hiddenOverrideChanged = createAction<{ messageId: string; isHidden: boolean | undefined }>(
  'chatFeed/hiddenOverrideChanged',
);

function holdMessages(messages: ChatMessage[]): HeldChat {
  return { messages, newCount: 0, olderPage: messages.length >= CHAT_WINDOW_SIZE ? 'available' : 'none' };
}

/** Held rows take edits in place. New messages are only counted, so that no row moves. */
function updateHeldChat(held: HeldChat, previousWindow: ChatMessage[], nextWindow: ChatMessage[]): HeldChat {
  if (held.messages.length === 0) return holdMessages(nextWindow);
  const previousIds = new Set(previousWindow.map((message) => message.id));
  const nextMessagesById = new Map(nextWindow.map((message) => [message.id, message]));
  const messages = held.messages.map((message) => nextMessagesById.get(message.id) ?? message);
  const hasEdits = messages.some((message, index) => message !== held.messages[index]);
  return {
    ...held,
    messages: hasEdits ? messages : held.messages,
    newCount: held.newCount + nextWindow.filter((message) => !previousIds.has(message.id)).length,
  };
}

function receiveWindow(state: ChatFeedState, list: LiveListState<ChatMessage>): ChatFeedState {
  const unreportedOverrides = Object.entries(state.hiddenOverrides).filter(
    ([messageId, isHidden]) =>
      !list.documents.some(({ id, hidden }) => id === messageId && hidden === isHidden),
  );
  return {
    ...state,
    ...toFeedSource(list),
    latestMessages: list.documents,
    held: state.held && updateHeldChat(state.held, state.latestMessages, list.documents),
    hiddenOverrides: Object.fromEntries(unreportedOverrides),
  };
}

/** A plain reducer: Immer would draft and deep-freeze the window on every update. */
export function chatFeedReducer(state: ChatFeedState = INITIAL_STATE, action: UnknownAction): ChatFeedState {
  if (chatFeedOpened.match(action)) return { ...INITIAL_STATE, ...action.payload };
  if (chatFeedClosed.match(action)) return INITIAL_STATE;
  if (chatWindowReceived.match(action)) return receiveWindow(state, action.payload);
  if (chatHoldChanged.match(action)) {
    return { ...state, held: action.payload ? (state.held ?? holdMessages(state.latestMessages)) : null };
  }
  if (hiddenOverrideChanged.match(action)) {
    const { messageId, isHidden } = action.payload;
    return { ...state, hiddenOverrides: { ...state.hiddenOverrides, [messageId]: isHidden } };
  }
  if (olderPageStatusChanged.match(action) && state.held) {
    return { ...state, held: { ...state.held, olderPage: action.payload } };
  }
  if (olderPageReceived.match(action) && state.held) {
    const messages = [...state.held.messages, ...action.payload];
    const olderPage = action.payload.length === CHAT_PAGE_SIZE ? 'available' : 'none';
    return { ...state, held: { ...state.held, messages, olderPage } };
  }
  return state;
}
