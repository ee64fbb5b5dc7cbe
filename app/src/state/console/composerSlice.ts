import type { ChatMessage } from '@dangol/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { chatFeedOpened, chatWindowReceived } from './chatFeed';
import { replyQueued } from './replyQueueSlice';

/** In the store, so that a draft survives a visit to the Orders tab or another screen. */
interface ComposerState {
  draft: string;
  /** The message to reply to or moderate. Null addresses every channel. */
  selectedMessage: ChatMessage | null;
}

const initialState: ComposerState = { draft: '', selectedMessage: null };

export const composerSlice = createSlice({
  name: 'composer',
  initialState,
  reducers: {
    draftChanged(state, { payload }: PayloadAction<string>) {
      state.draft = payload;
    },
    messageSelected(state, { payload }: PayloadAction<ChatMessage | null>) {
      state.selectedMessage = payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(replyQueued, () => initialState)
      .addCase(chatFeedOpened, (state, { payload }) => {
        if (state.selectedMessage?.broadcast_id !== payload.broadcastId) state.selectedMessage = null;
      })
      .addCase(chatWindowReceived, (state, { payload }) => {
        const selectedId = state.selectedMessage?.id;
        const currentMessage = payload.documents.find((message) => message.id === selectedId);
        if (currentMessage) state.selectedMessage = currentMessage;
      });
  },
});

export const { draftChanged, messageSelected } = composerSlice.actions;
