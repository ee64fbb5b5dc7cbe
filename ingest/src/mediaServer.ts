import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as delay } from 'node:timers/promises';

import { z } from 'zod';

import type { Log } from './logging';
import type { IngestSettings } from './settings';

const CONFIGURATION_PATH = path.join(__dirname, '..', 'mediamtx.yml');
const API_TIMEOUT_MS = 3_000;
const START_TIMEOUT_MS = 20_000;
const START_POLL_INTERVAL_MS = 100;
const STREAM_PATH_PATTERN = /^live\/([\w-]+)$/;

const connectionListSchema = z.object({
  items: z.array(z.object({ id: z.string(), state: z.string(), path: z.string(), query: z.string() })),
});

export interface Publisher {
  broadcastId: string;
  sourceId: string;
}

interface Connections {
  publishers: Publisher[];
  unauthorizedReaderIds: string[];
}

export interface MediaServer {
  listConnections(): Promise<Connections>;
  disconnect(connectionId: string): Promise<void>;
  /** The RTMP address at which the supervisor's own ffmpeg processes read a stream. */
  getSourceUrl(broadcastId: string): string;
  /** Resolves when the process has exited, for whatever reason. */
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

export function parseBroadcastId(streamPath: string): string | null {
  return STREAM_PATH_PATTERN.exec(streamPath)?.[1] ?? null;
}

export async function startMediaServer(
  settings: IngestSettings,
  authorizationUrl: string,
  log: Log,
): Promise<MediaServer> {
  const { listenHost, rtmpPort, internalApiPort } = settings;
  const readerQuery = `reader=${randomUUID()}`;
  const sourceHost = listenHost === '0.0.0.0' ? '127.0.0.1' : listenHost;

  const child = spawn('mediamtx', [CONFIGURATION_PATH], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      PATH: process.env.PATH,
      MTX_AUTHHTTPADDRESS: authorizationUrl,
      MTX_APIADDRESS: `127.0.0.1:${internalApiPort}`,
      MTX_HLSADDRESS: `127.0.0.1:${settings.internalHlsPort}`,
      MTX_RTMPADDRESS: `${listenHost}:${rtmpPort}`,
      // Epoch seconds and microseconds, so that file names sort in recording order.
      MTX_PATHDEFAULTS_RECORDPATH: path.join(settings.dataDirectory, '%path', '%s-%f'),
    },
  });
  await once(child, 'spawn');
  const exited = once(child, 'close');
  createInterface(child.stdout).on('line', (line) => log(`mediamtx: ${line}`));

  async function callApi(method: string, apiPath: string): Promise<Response> {
    const response = await fetch(`http://127.0.0.1:${internalApiPort}/v3/rtmpconns/${apiPath}`, {
      method,
      signal: AbortSignal.timeout(API_TIMEOUT_MS),
    });
    // 404 is a connection that has already closed.
    if (response.ok || response.status === 404) return response;
    throw new Error(`MediaMTX API call failed: path=${apiPath}, status=${response.status}`);
  }

  async function listConnections(): Promise<Connections> {
    const response = await callApi('GET', 'list?itemsPerPage=100000');
    const { items } = connectionListSchema.parse(await response.json());
    return {
      publishers: items.flatMap((item) => {
        const broadcastId = parseBroadcastId(item.path);
        return item.state === 'publish' && broadcastId ? [{ broadcastId, sourceId: item.id }] : [];
      }),
      unauthorizedReaderIds: items
        .filter((item) => item.state === 'read' && item.query !== readerQuery)
        .map((item) => item.id),
    };
  }

  async function stopMediaServer(): Promise<void> {
    child.kill('SIGINT');
    await exited;
  }

  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (!(await listConnections().catch(() => null))) {
    if (child.exitCode !== null || Date.now() > deadlineMs) {
      await stopMediaServer();
      throw new Error(`MediaMTX did not start: exitCode=${child.exitCode}, rtmpPort=${rtmpPort}`);
    }
    await delay(START_POLL_INTERVAL_MS);
  }

  return {
    listConnections,
    exited,
    stop: stopMediaServer,
    getSourceUrl: (broadcastId) => `rtmp://${sourceHost}:${rtmpPort}/live/${broadcastId}?${readerQuery}`,
    async disconnect(connectionId) {
      await callApi('POST', `kick/${connectionId}`);
    },
  };
}
