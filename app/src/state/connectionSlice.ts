import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ConnectionStatus } from '../services/connectivity';

interface ConnectionState {
  probeStatus: ConnectionStatus;
  droppedListenerCount: number;
}

const initialState: ConnectionState = { probeStatus: 'online', droppedListenerCount: 0 };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    probeStatusChanged(state, { payload }: PayloadAction<ConnectionStatus>) {
      state.probeStatus = payload;
    },
    listenerDropChanged(state, { payload: isDropped }: PayloadAction<boolean>) {
      state.droppedListenerCount += isDropped ? 1 : -1;
    },
  },
  selectors: {
    selectConnectionStatus: ({ probeStatus, droppedListenerCount }): ConnectionStatus =>
      probeStatus === 'online' && droppedListenerCount > 0 ? 'reconnecting' : probeStatus,
  },
});

export const { probeStatusChanged, listenerDropChanged } = connectionSlice.actions;
export const { selectConnectionStatus } = connectionSlice.selectors;
