// Usage: npm run dev [-- --lan | --host ADDRESS]
import { createServer } from 'node:http';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { MINUTE_MS } from '@dangol/domain';
import { getRequestListener } from '@hono/node-server';
import { deliverOutboxMessage } from '../../functions/src/outbox/deliverOutboxMessage';
import { relayChat } from '../../functions/src/relay/relayChat';
import { runScheduledJobs } from '../../functions/src/scheduledJobs';
import type { DevAppConfig } from '../backend/appConfig';
import { DEV_PORTS } from '../backend/devAddresses';
import { watchTriggers } from '../backend/watchTriggers';
import { createControlApp } from '../control/createControlApp';
import { DEFAULT_PROJECT_ID } from '../emulators/emulatorHosts';
import { assertPrerequisites } from '../emulators/prerequisites';
import { isPortOpen, listenOnPort, LOOPBACK_HOST } from '../process/ports';
import { runMain, UsageError } from '../process/runMain';
import { startLoop } from '../process/startLoop';
import { LOG_DIRECTORY } from '../repositoryRoot';
import { startSimulator } from '../simulator/startSimulator';
import { startDevEnvironment } from './startDevEnvironment';
import { startExpo, WEB_APP_URL } from './startExpo';
import { startLiveShop } from './startLiveShop';

function getHost(): string {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' }, host: { type: 'string' } } });
  if (!values.lan) return values.host ?? LOOPBACK_HOST;
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!lanInterface) throw new UsageError('--lan found no network interface. Pass --host ADDRESS instead.');
  return lanInterface.address;
}

async function assertPortsAreFree(): Promise<void> {
  for (const [name, port] of Object.entries(DEV_PORTS)) {
    if (await isPortOpen(port))
      throw new UsageError(`Port ${port} (${name}) is in use. Is \`npm run dev\` already running?`);
  }
}

runMain(async () => {
  const host = getHost();
  assertPrerequisites();
  await assertPortsAreFree();
  console.log(`Starting the emulators and bundling the app. Logs: ${LOG_DIRECTORY}`);
  const [environment] = await Promise.all([startDevEnvironment(host), startExpo(host)]);

  console.log('Seeding Mini Shop and going live');
  const { shop, sender, ownerSignInToken } = await startLiveShop(environment);
  const simulator = startSimulator(environment, 'normal');
  // The emulator never fires scheduled functions.
  startLoop(
    'Scheduled jobs',
    () => MINUTE_MS,
    () => runScheduledJobs(environment.context),
  );
  // The emulator holds back later trigger events while a chat relay runs, so this process handles them
  // too. Leases make the second invocation harmless.
  watchTriggers(environment.context.firestore, {
    onOutboxMessageCreated: (messageId) => deliverOutboxMessage(environment.context, messageId),
    onChatRelayWritten: (relayId) => relayChat(environment.context, relayId),
  });

  const appConfig: DevAppConfig = {
    projectId: DEFAULT_PROJECT_ID,
    firestoreHost: host,
    firestorePort: DEV_PORTS.firestore,
    authUrl: `http://${host}:${DEV_PORTS.auth}`,
    functionsUrl: environment.functionsUrl,
    autoSignInToken: ownerSignInToken,
    initialPath: `/console/${shop.broadcasts.next.id}`,
  };
  const links = {
    'Seller app': WEB_APP_URL,
    'Web store': shop.storeUrl,
    'DNS records': `${environment.fakes.url}/dns`,
  };
  const controlApp = createControlApp({ environment, sender, simulator, appConfig, links });
  await listenOnPort(
    createServer(getRequestListener(controlApp.fetch, { overrideGlobalObjects: false })),
    DEV_PORTS.control,
    host,
  );

  const phoneAddress =
    host === LOOPBACK_HOST ? 'restart with `npm run dev -- --lan`' : `exp://${host}:${DEV_PORTS.expo}`;
  console.log(`
Dangol is running. Ctrl-C stops everything.

  Seller app    ${WEB_APP_URL}
  Web store     ${shop.storeUrl}
  Control page  http://${host}:${DEV_PORTS.control}
  Expo Go       ${phoneAddress}
`);
});
