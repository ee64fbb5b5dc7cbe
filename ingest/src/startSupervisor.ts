import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';

import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';

import { createAuthorizationRoutes } from './authorizationRoutes';
import type { Log } from './logging';
import { startMediaServer, type MediaServer } from './mediaServer';
import { createPlaybackRoutes } from './playback';
import { superviseReplays } from './replays/superviseReplays';
import type { IngestSettings } from './settings';
import { superviseStreams } from './streams/superviseStreams';
import { createWebhookClient } from './webhookClient';

const execFileAsync = promisify(execFile);

const VERSION_FLAGS_BY_PROGRAM = { mediamtx: '--version', ffmpeg: '-version', ffprobe: '-version' };

export interface Supervisor {
  /** Resolves once everything has shut down, after `stop` or because MediaMTX exited. */
  stopped: Promise<void>;
  stop(): Promise<void>;
}

async function assertProgramsInstalled(): Promise<void> {
  for (const [program, versionFlag] of Object.entries(VERSION_FLAGS_BY_PROGRAM)) {
    await execFileAsync(program, [versionFlag]).catch(() => {
      throw new Error(`Required program is not on PATH: program=${program}. See docs/ingest.md.`);
    });
  }
}

export async function startSupervisor(settings: IngestSettings, log: Log): Promise<Supervisor> {
  await assertProgramsInstalled();
  const sendEvent = createWebhookClient(settings);
  const httpServers: Server[] = [];

  async function serveRoutes(routes: Hono, host: string, port: number): Promise<number> {
    const server = createServer(getRequestListener(routes.fetch)).listen(port, host);
    await once(server, 'listening');
    httpServers.push(server);
    return (server.address() as AddressInfo).port;
  }

  function closeHttpServers(): void {
    for (const server of httpServers) server.close().closeAllConnections();
  }

  let mediaServer: MediaServer;
  try {
    await serveRoutes(createPlaybackRoutes(settings), settings.listenHost, settings.hlsPort);
    const port = await serveRoutes(createAuthorizationRoutes(sendEvent, log), '127.0.0.1', 0);
    mediaServer = await startMediaServer(settings, `http://127.0.0.1:${port}/`, log);
  } catch (error) {
    closeHttpServers();
    throw error;
  }

  const context = { settings, mediaServer, sendEvent, log };
  const abortController = new AbortController();
  const loops = [
    superviseStreams(context, abortController.signal),
    superviseReplays(context, abortController.signal),
  ];
  const stopped = mediaServer.exited.then(async () => {
    abortController.abort();
    closeHttpServers();
    await Promise.all(loops);
  });

  async function stopSupervisor(): Promise<void> {
    abortController.abort();
    await mediaServer.stop();
    await stopped;
  }

  return { stopped, stop: stopSupervisor };
}
