import { combineReducers } from '@reduxjs/toolkit';
import { chatFeedReducer } from './chatFeed';
import { composerSlice } from './composerSlice';
import { orderFeedReducer } from './orderFeed';
import { replyQueueSlice } from './replyQueueSlice';

export const consoleReducer = combineReducers({
  chatFeed: chatFeedReducer,
  orderFeed: orderFeedReducer,
  composer: composerSlice.reducer,
  replyQueue: replyQueueSlice.reducer,
});
