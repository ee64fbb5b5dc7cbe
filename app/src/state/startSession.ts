import { monitorConnectivity, type ConnectionStatus } from '../services/connectivity';
import { clearCaches, omitSecretFields } from '../services/database/listCache';
import { readLanguageOverride, readSessionValue, writeSessionValue } from '../services/deviceStorage';
import {
  subscribeToStoreAccess,
  subscribeToUser,
  type SessionUser,
  type StoreAccess,
} from '../services/session';
import type { AppThunk } from './appStore';
import { listenerDropChanged, probeStatusChanged } from './connectionSlice';
import { languageOverrideChanged } from './languageSlice';
import { sessionRestored, storeAccessChanged, storeDataCleared, userChanged } from './sessionSlice';

const CACHED_SESSION_KEY = 'current';

type CachedSession = StoreAccess & { user: SessionUser };

/** Restores the language and the last session, so that a cold start works before Firebase answers, or offline. */
function restoreFromDevice(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { auth }) => {
    const [language, cachedSession] = await Promise.all([
      readLanguageOverride(),
      readSessionValue<Partial<CachedSession>>(CACHED_SESSION_KEY),
    ]);
    dispatch(languageOverrideChanged(language));
    const { user, member, store } = cachedSession ?? {};
    const isOtherUserSignedIn = auth.currentUser !== null && auth.currentUser.uid !== user?.id;
    if (user && member && store && !isOtherUserSignedIn) dispatch(sessionRestored({ user, member, store }));
    else await clearCaches();
  };
}

/** Keeps the session and connection slices current. Returns the function that stops every listener. */
export function startSession(): AppThunk<() => void> {
  return (dispatch, getState, { auth, firestore, sellerClient, clearFileCaches, clearLaunchUrl }) => {
    let isStopped = false;
    let unsubscribeFromUser: (() => void) | undefined;
    let userSubscriptions: (() => void)[] = [];
    let lastCacheClear = Promise.resolve();

    function clearStoreData(): void {
      dispatch(storeDataCleared());
      lastCacheClear = clearCaches();
      clearFileCaches().catch(() => undefined);
    }

    function handleStoreAccess(access: StoreAccess | null): void {
      const { user, store: previousStore } = getState().session;
      dispatch(storeAccessChanged(access));
      if (previousStore && previousStore.id !== access?.store.id) clearStoreData();
      if (!access) return;
      void lastCacheClear.then(() =>
        writeSessionValue(CACHED_SESSION_KEY, {
          user,
          member: omitSecretFields(access.member),
          store: omitSecretFields(access.store),
        }),
      );
    }

    function syncServerClock(): void {
      // Every response corrects the clock offset, so after a failure the next action does it.
      sellerClient.call('getServerTime', null, {}).catch(() => undefined);
    }

    function handleProbeStatus(status: ConnectionStatus): void {
      dispatch(probeStatusChanged(status));
      if (status === 'online' && !isStopped && auth.currentUser) syncServerClock();
    }

    function followUser(userId: string | undefined): void {
      userSubscriptions.forEach((unsubscribe) => unsubscribe());
      userSubscriptions = userId
        ? [
            subscribeToStoreAccess(firestore, userId, handleStoreAccess, (isDropped) =>
              dispatch(listenerDropChanged(isDropped)),
            ),
            monitorConnectivity(firestore, userId, handleProbeStatus),
          ]
        : [];
    }

    function handleUser(user: SessionUser | null): void {
      const previousUserId = getState().session.user?.id;
      if (previousUserId && user?.id !== previousUserId) clearLaunchUrl();
      dispatch(userChanged(user));
      if (user) syncServerClock();
      if (user?.id === previousUserId) return;
      if (previousUserId) clearStoreData();
      followUser(user?.id);
    }

    void dispatch(restoreFromDevice()).then(() => {
      if (isStopped) return;
      followUser(getState().session.user?.id);
      unsubscribeFromUser = subscribeToUser(auth, handleUser);
    });

    return () => {
      isStopped = true;
      unsubscribeFromUser?.();
      followUser(undefined);
    };
  };
}
