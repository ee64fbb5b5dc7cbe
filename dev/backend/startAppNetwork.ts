import { getEmulatorHosts } from '../emulators/emulatorHosts';
import { startTcpProxy, type NetworkFaults } from '../network/startTcpProxy';
import { LOOPBACK_HOST } from '../process/ports';
import type { DevAppConfig } from './appConfig';

interface AppNetwork {
  faults: NetworkFaults;
  appConfig: DevAppConfig;
  stop: () => Promise<void>;
}

function getPort(hostAndPort: string): number {
  return Number(new URL(`http://${hostAndPort}`).port);
}

/** Routes the app's Firestore, Auth and functions traffic through proxies that a test can cut and stall. */
export async function startAppNetwork(projectId: string, functionsUrl: string): Promise<AppNetwork> {
  const emulatorHosts = getEmulatorHosts();
  const { host: functionsHost, pathname: functionsPath } = new URL(functionsUrl);
  const firestoreProxy = await startTcpProxy({ targetPort: getPort(emulatorHosts.firestore) });
  const authProxy = await startTcpProxy({ targetPort: getPort(emulatorHosts.auth) });
  const functionsProxy = await startTcpProxy({ targetPort: getPort(functionsHost) });
  const proxies = [firestoreProxy, authProxy, functionsProxy];
  return {
    faults: {
      cut: () => proxies.forEach((proxy) => proxy.cut()),
      stall: () => proxies.forEach((proxy) => proxy.stall()),
      restore: () => proxies.forEach((proxy) => proxy.restore()),
    },
    appConfig: {
      projectId,
      firestoreHost: LOOPBACK_HOST,
      firestorePort: firestoreProxy.port,
      authUrl: `http://${LOOPBACK_HOST}:${authProxy.port}`,
      functionsUrl: `http://${LOOPBACK_HOST}:${functionsProxy.port}${functionsPath}`,
      autoSignInToken: null,
      initialPath: null,
    },
    async stop() {
      await Promise.all(proxies.map((proxy) => proxy.stop()));
    },
  };
}
