import type { StaffMember, Store } from '@dangol/domain';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SessionUser, StoreAccess } from '../services/session';

export interface SessionState {
  /** `restoring` lasts until the device's stored state is read, and `loadingStore` until the user's store is known. */
  status: 'restoring' | 'signedOut' | 'loadingStore' | 'noStore' | 'ready';
  user: SessionUser | null;
  member: StaffMember | null;
  store: Store | null;
  /** The name of the store that the user has just lost access to. */
  lostStoreName: string | null;
}

const initialState: SessionState = {
  status: 'restoring',
  user: null,
  member: null,
  store: null,
  lostStoreName: null,
};

/** Resets every slice that holds a store's data. */
export const storeDataCleared = createAction('session/storeDataCleared');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored: (
      _state,
      { payload }: PayloadAction<StoreAccess & { user: SessionUser }>,
    ): SessionState => ({ ...payload, status: 'ready', lostStoreName: null }),
    userChanged(state, { payload: user }: PayloadAction<SessionUser | null>): SessionState {
      if (user && user.id === state.user?.id) return { ...state, user };
      return {
        status: user ? 'loadingStore' : 'signedOut',
        user,
        member: null,
        store: null,
        lostStoreName: null,
      };
    },
    storeAccessChanged: (state, { payload: access }: PayloadAction<StoreAccess | null>): SessionState => ({
      status: access ? 'ready' : 'noStore',
      user: state.user,
      member: access?.member ?? null,
      store: access?.store ?? null,
      lostStoreName: access ? null : (state.store?.name ?? state.lostStoreName),
    }),
  },
});

export const { sessionRestored, userChanged, storeAccessChanged } = sessionSlice.actions;
