import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppErrorCode } from '../../lib/appError';

/** A reply from the seller's tap until the chat shows the server's copy of it. */
export interface QueuedReply {
  /** The idempotency key of every attempt, a manual retry included. */
  replyId: string;
  broadcastId: string;
  body: string;
  replyTo: { messageId: string; authorName: string } | null;
  /** On the server's clock. */
  expiresAtMs: number;
  status: 'queued' | 'sent' | 'failed';
  errorCode: AppErrorCode | null;
}

interface ReplyQueueState {
  /** Oldest first. */
  replies: QueuedReply[];
  isRestored: boolean;
  isDraining: boolean;
}

const initialState: ReplyQueueState = { replies: [], isRestored: false, isDraining: false };

export const replyQueueSlice = createSlice({
  name: 'replyQueue',
  initialState,
  reducers: {
    repliesRestored(state, { payload }: PayloadAction<QueuedReply[]>) {
      if (!state.isRestored) state.replies.unshift(...payload);
      state.isRestored = true;
    },
    replyQueued(state, { payload }: PayloadAction<QueuedReply>) {
      state.replies.push(payload);
    },
    replyUpdated(state, { payload }: PayloadAction<Pick<QueuedReply, 'replyId'> & Partial<QueuedReply>>) {
      state.replies = state.replies.map((reply) =>
        reply.replyId === payload.replyId ? { ...reply, ...payload } : reply,
      );
    },
    repliesRemoved(state, { payload: replyIds }: PayloadAction<string[]>) {
      state.replies = state.replies.filter((reply) => !replyIds.includes(reply.replyId));
    },
    drainingChanged(state, { payload }: PayloadAction<boolean>) {
      state.isDraining = payload;
    },
  },
});

export const { repliesRestored, replyQueued, replyUpdated, repliesRemoved, drainingChanged } =
  replyQueueSlice.actions;
