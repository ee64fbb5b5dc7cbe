import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import express from 'express';
import type { Clock } from '../../functions/src/adapters/serverAdapters';
import type { ServerContext } from '../../functions/src/core/serverContext';
import { createFunctions } from '../../functions/src/createFunctions';
import { deliverOutboxMessage } from '../../functions/src/outbox/deliverOutboxMessage';
import { relayChat } from '../../functions/src/relay/relayChat';
import { runScheduledJobs } from '../../functions/src/scheduledJobs';
import { startFakeServices, type FakeServices } from '../fakes/startFakeServices';
import { createDevAdapters } from '../functions/createDevAdapters';
import type { NetworkFaults } from '../network/startTcpProxy';
import { listenOnPort, LOOPBACK_HOST } from '../process/ports';
import type { DevAppConfig } from './appConfig';
import { createBodyParsers, createFunctionsRouter } from './createFunctionsRouter';
import { createEmulatorProject, getSharedAuth } from './emulatorProject';
import { createFunctionsClient, type FunctionsClient } from './functionsClient';
import { startAppNetwork } from './startAppNetwork';
import { watchTriggers } from './watchTriggers';

interface AdjustableClock extends Clock {
  /** Moves the server's clock, which keeps running from there. */
  advance: (durationMs: number) => void;
}

/** What the seed and the simulator need. Both a test backend and `npm run dev` provide it. */
export interface DevEnvironment extends FunctionsClient {
  context: ServerContext;
  fakes: FakeServices;
  functionsUrl: string;
}

export interface Backend extends DevEnvironment {
  /** Serves `/app-config`. */
  url: string;
  appConfig: DevAppConfig;
  clock: AdjustableClock;
  /** Affects only the addresses in `appConfig`, so a test can still act while the app is offline. */
  network: NetworkFaults;
  runScheduledJobs: () => Promise<void>;
  /** Stops the two Firestore triggers, for a caller that runs them elsewhere. */
  stopTriggers: () => void;
  /** `shouldKeepDocuments` skips their deletion, which takes the emulator minutes for a large project. */
  stop: (options?: { shouldKeepDocuments?: boolean }) => Promise<void>;
}

function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  return {
    getNowMs: () => Date.now() + offsetMs,
    advance(durationMs) {
      offsetMs += durationMs;
    },
  };
}

/** Runs the whole server in this process, on its own Firestore project and with its own fake services. */
export async function startBackend(): Promise<Backend> {
  const project = await createEmulatorProject();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'dangol-media-'));
  const fakes = await startFakeServices({ mediaDirectory });
  const app = express();
  const server = createServer(app);
  const url = `http://${LOOPBACK_HOST}:${await listenOnPort(server)}`;
  const functionsUrl = `${url}/functions`;

  const clock = createAdjustableClock();
  const adapters = createDevAdapters({ fakeServicesUrl: fakes.url, smtpUrl: fakes.inbox.url, functionsUrl });
  const context: ServerContext = { ...adapters, clock, firestore: project.firestore, auth: getSharedAuth() };
  fakes.gateway.setWebhookTarget({ webhookUrl: context.settings.webhookUrl, getNowMs: clock.getNowMs });
  const network = await startAppNetwork(project.projectId, functionsUrl);

  app.use('/functions', createBodyParsers(), createFunctionsRouter(createFunctions(() => context)));
  app.get('/app-config', (_request, response) => {
    response.set('access-control-allow-origin', '*').json(network.appConfig);
  });
  const stopTriggers = watchTriggers(context.firestore, {
    onOutboxMessageCreated: (messageId) => deliverOutboxMessage(context, messageId),
    onChatRelayWritten: (relayId) => relayChat(context, relayId),
  });

  return {
    ...createFunctionsClient(functionsUrl, context.auth, clock),
    context,
    fakes,
    functionsUrl,
    url,
    appConfig: network.appConfig,
    clock,
    network: network.faults,
    runScheduledJobs: () => runScheduledJobs(context),
    stopTriggers,
    async stop({ shouldKeepDocuments = false } = {}) {
      stopTriggers();
      server.close().closeAllConnections();
      await network.stop();
      // The emulator refuses while a transaction is open. That only costs memory, so it fails no test.
      if (!shouldKeepDocuments)
        await project.deleteDocuments().catch((error: unknown) => console.warn(String(error)));
      await fakes.stop();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
