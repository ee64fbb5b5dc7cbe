import {
  disableNetwork,
  enableNetwork,
  getCountFromServer,
  limit,
  query,
  type Firestore,
} from 'firebase/firestore';
import { AppState } from 'react-native';
import { toDatabaseError } from './database/listenToQuery';
import { buildMembershipQuery } from './session';

const PROBE_TIMEOUT_MS = 3000;
const ONLINE_PROBE_INTERVAL_MS = 5000;
const OFFLINE_PROBE_INTERVAL_MS = 2000;

export type ConnectionStatus = 'online' | 'reconnecting' | 'offline';

/** One failed probe may be a slow response, so only the second in a row disables writes. */
const STATUS_AFTER_FAILURE: Record<ConnectionStatus, ConnectionStatus> = {
  online: 'reconnecting',
  reconnecting: 'offline',
  offline: 'offline',
};

function probeServer(firestore: Firestore, userId: string): Promise<boolean> {
  return new Promise((resolve) => {
    const timeout = setTimeout(() => resolve(false), PROBE_TIMEOUT_MS);
    void getCountFromServer(query(buildMembershipQuery(firestore, userId), limit(1)))
      // A refusal by the rules is an answer from the server too.
      .then(
        () => true,
        (error: unknown) => toDatabaseError(error).code === 'forbidden',
      )
      .then((isReachable) => {
        clearTimeout(timeout);
        resolve(isReachable);
      });
  });
}

/**
 * Probes Firestore while the app is in the foreground. On a phone the SDK takes from seconds to minutes
 * to notice a lost connection, and reports it to no listener. Returns the function that stops probing.
 */
export function monitorConnectivity(
  firestore: Firestore,
  userId: string,
  onStatusChange: (status: ConnectionStatus) => void,
): () => void {
  let status: ConnectionStatus = 'online';
  let timer: ReturnType<typeof setTimeout> | undefined;
  let probeNumber = 0;
  let wasInBackground = false;

  function setStatus(nextStatus: ConnectionStatus): void {
    if (nextStatus === status) return;
    // Toggling the network replaces a stalled stream, and listeners then resume where they stopped.
    void (nextStatus === 'online' ? enableNetwork(firestore) : disableNetwork(firestore));
    status = nextStatus;
    onStatusChange(status);
  }

  function cancelProbe(): void {
    clearTimeout(timer);
    probeNumber += 1;
  }

  async function runProbe(): Promise<void> {
    cancelProbe();
    const currentProbeNumber = probeNumber;
    const isReachable = await probeServer(firestore, userId);
    if (currentProbeNumber !== probeNumber) return;
    setStatus(isReachable ? 'online' : STATUS_AFTER_FAILURE[status]);
    const intervalMs = {
      online: ONLINE_PROBE_INTERVAL_MS,
      reconnecting: 0,
      offline: OFFLINE_PROBE_INTERVAL_MS,
    }[status];
    timer = setTimeout(() => void runProbe(), intervalMs);
  }

  function resumeProbing(): void {
    if (status === 'online') {
      // The OS may have dropped the stream's socket in the background without closing it.
      void disableNetwork(firestore);
      void enableNetwork(firestore);
    }
    void runProbe();
  }

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') {
      wasInBackground = true;
      cancelProbe();
    } else if (appState === 'active' && wasInBackground) {
      wasInBackground = false;
      resumeProbing();
    }
  });
  void runProbe();

  return () => {
    appStateSubscription.remove();
    cancelProbe();
    setStatus('online');
  };
}
