import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { getFirestore } from 'firebase-admin/firestore';
import { DEV_PORTS, getDevFunctionsUrl } from '../backend/devAddresses';
import { getSharedAuth } from '../backend/emulatorProject';
import { createFunctionsClient } from '../backend/functionsClient';
import type { DevEnvironment } from '../backend/startBackend';
import { buildFunctions, DEV_FUNCTIONS, watchFunctions } from '../build/buildFunctions';
import { exportEmulatorHosts } from '../emulators/emulatorHosts';
import { startEmulators } from '../emulators/startEmulators';
import { startFakeServices } from '../fakes/startFakeServices';
import { createDevAdapters, type DevAddresses } from '../functions/createDevAdapters';
import { startTcpProxy } from '../network/startTcpProxy';
import { LOOPBACK_HOST } from '../process/ports';
import { LOG_DIRECTORY, REPOSITORY_ROOT } from '../repositoryRoot';

const MEDIA_DIRECTORY = join(REPOSITORY_ROOT, '.cache/dev-media');

/** Starts the fake services and the three emulators, reachable at `host`. They stop when this process exits. */
export async function startDevEnvironment(host: string): Promise<DevEnvironment> {
  rmSync(MEDIA_DIRECTORY, { recursive: true, force: true });
  const fakes = await startFakeServices({
    mediaDirectory: MEDIA_DIRECTORY,
    host,
    port: DEV_PORTS.fakeServices,
  });
  const functionsUrl = getDevFunctionsUrl(host);
  const addresses: DevAddresses = { fakeServicesUrl: fakes.url, smtpUrl: fakes.inbox.url, functionsUrl };

  await buildFunctions(DEV_FUNCTIONS);
  await watchFunctions(DEV_FUNCTIONS);
  exportEmulatorHosts({
    firestore: `${LOOPBACK_HOST}:${DEV_PORTS.firestore}`,
    auth: `${LOOPBACK_HOST}:${DEV_PORTS.auth}`,
  });
  await startEmulators({
    configPath: join(REPOSITORY_ROOT, 'firebase.dev.json'),
    emulatorNames: ['auth', 'firestore', 'functions'],
    hubPort: DEV_PORTS.emulatorHub,
    logPath: join(LOG_DIRECTORY, 'emulators.log'),
    env: { DANGOL_DEV_ADDRESSES: JSON.stringify(addresses) },
  });
  // The emulators stay on loopback. Only the three ports that a phone needs are forwarded.
  for (const port of host === LOOPBACK_HOST
    ? []
    : [DEV_PORTS.auth, DEV_PORTS.firestore, DEV_PORTS.functions]) {
    await startTcpProxy({ targetPort: port, listenPort: port, listenHost: host });
  }

  const auth = getSharedAuth();
  const context = { ...createDevAdapters(addresses), auth, firestore: getFirestore(auth.app) };
  fakes.gateway.setWebhookTarget({ webhookUrl: context.settings.webhookUrl, getNowMs: Date.now });
  return { ...createFunctionsClient(functionsUrl, auth, context.clock), context, fakes, functionsUrl };
}
