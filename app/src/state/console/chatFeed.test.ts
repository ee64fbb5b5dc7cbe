import type { UnknownAction } from '@reduxjs/toolkit';
import { buildMessage, createServerResult } from '../../../test/consoleFixtures';
import { CHAT_PAGE_SIZE, CHAT_WINDOW_SIZE } from '../../services/chatQueries';
import {
  chatFeedReducer,
  chatHoldChanged,
  chatWindowReceived,
  hiddenOverrideChanged,
  olderPageReceived,
  type ChatFeedState,
} from './chatFeed';

const [a, b, c] = [buildMessage('a'), buildMessage('b'), buildMessage('c')];
const FULL_WINDOW = Array.from({ length: CHAT_WINDOW_SIZE }, (_, index) => buildMessage(`message ${index}`));

function reduceActions(...actions: UnknownAction[]): ChatFeedState {
  return actions.reduce(chatFeedReducer, chatFeedReducer(undefined, { type: 'init' }));
}

function receiveWindow(...messages: (typeof a)[]): UnknownAction {
  return chatWindowReceived(createServerResult(messages));
}

it('counts new messages while held and keeps the held rows', () => {
  const state = reduceActions(
    receiveWindow(a),
    chatHoldChanged(true),
    receiveWindow(b, a),
    receiveWindow(c, b),
  );

  expect(state.held).toMatchObject({ messages: [a], newCount: 2 });
});

it('applies an edit to a held row without counting it as new', () => {
  const hiddenA = { ...a, hidden: true };

  const state = reduceActions(receiveWindow(a), chatHoldChanged(true), receiveWindow(hiddenA));

  expect(state.held).toMatchObject({ messages: [hiddenA], newCount: 0 });
});

it('offers another page after a full page and none after a short one', () => {
  const heldActions = [receiveWindow(...FULL_WINDOW), chatHoldChanged(true)];

  expect(
    reduceActions(...heldActions, olderPageReceived(FULL_WINDOW.slice(0, CHAT_PAGE_SIZE))).held?.olderPage,
  ).toBe('available');
  expect(reduceActions(...heldActions, olderPageReceived([a])).held?.olderPage).toBe('none');
});

it('frees the older pages when the hold ends', () => {
  const state = reduceActions(
    receiveWindow(...FULL_WINDOW),
    chatHoldChanged(true),
    olderPageReceived([a]),
    chatHoldChanged(false),
  );

  expect(state).toMatchObject({ held: null, latestMessages: FULL_WINDOW });
});

it('keeps a hide until the listener reports it', () => {
  const hideActions = [
    receiveWindow(a),
    hiddenOverrideChanged({ messageId: a.id, isHidden: true }),
    receiveWindow(b, a),
  ];

  expect(reduceActions(...hideActions).hiddenOverrides).toEqual({ a: true });
  expect(reduceActions(...hideActions, receiveWindow(b, { ...a, hidden: true })).hiddenOverrides).toEqual({});
});
