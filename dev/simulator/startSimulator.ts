import { randomInt } from 'node:crypto';
import { SECOND_MS } from '@dangol/domain';
import { getCollection, getStore, listDocuments } from '../../functions/src/core/documents';
import type { DevEnvironment } from '../backend/startBackend';
import { startLoop } from '../process/startLoop';
import { createAudience, type Audience } from './audience';

const VIEWER_UPDATE_INTERVAL_MS = 2 * SECOND_MS;

const TRAFFIC_PROFILES = {
  off: { viewerCount: 0, speedFactor: 0 },
  quiet: { viewerCount: 12, speedFactor: 0.25 },
  normal: { viewerCount: 80, speedFactor: 1 },
  busy: { viewerCount: 250, speedFactor: 6 },
};

/** The mean time between two events at the `normal` level. */
const MEAN_INTERVALS_MS = [
  ['postChatMessage', 2 * SECOND_MS],
  ['placeOrder', 10 * SECOND_MS],
  ['payOldestOrder', 12 * SECOND_MS],
  ['sendNicknameText', 30 * SECOND_MS],
] as const;

export type TrafficLevel = keyof typeof TRAFFIC_PROFILES;
export const TRAFFIC_LEVELS = Object.keys(TRAFFIC_PROFILES) as TrafficLevel[];

export interface Simulator {
  getTrafficLevel: () => TrafficLevel;
  setTrafficLevel: (level: TrafficLevel) => void;
  stop: () => Promise<void>;
}

/** Sends viewers, chat, orders, payments and nickname texts to whichever broadcast is live. */
export function startSimulator(environment: DevEnvironment, initialLevel: TrafficLevel): Simulator {
  const { context, fakes } = environment;
  let trafficLevel = initialLevel;
  let audience: Audience | null = null;

  async function followLiveBroadcast(): Promise<void> {
    const [broadcast] = await listDocuments(
      getCollection(context, 'broadcasts').where('state', '==', 'live').limit(1),
    );
    if (broadcast?.id !== audience?.broadcastId) {
      audience = broadcast
        ? createAudience(environment, await getStore(context, broadcast.store_id), broadcast.id)
        : null;
    }
    const viewerCount = Math.round((TRAFFIC_PROFILES[trafficLevel].viewerCount * randomInt(96, 105)) / 100);
    fakes.social.video_a.setViewerCount(viewerCount * 2);
    fakes.social.video_b.setViewerCount(Math.round(viewerCount / 2));
    await audience?.updateViewers(viewerCount);
  }

  function getRandomDelayMs(meanIntervalMs: number): number {
    return (meanIntervalMs * randomInt(30, 170)) / 100 / (TRAFFIC_PROFILES[trafficLevel].speedFactor || 1);
  }

  const stopFunctions = [
    startLoop('Simulated viewers', () => VIEWER_UPDATE_INTERVAL_MS, followLiveBroadcast),
    ...MEAN_INTERVALS_MS.map(([actionName, meanIntervalMs]) =>
      startLoop(
        `Simulated ${actionName}`,
        () => getRandomDelayMs(meanIntervalMs),
        async () => {
          if (trafficLevel !== 'off') await audience?.[actionName]();
        },
      ),
    ),
  ];

  return {
    getTrafficLevel: () => trafficLevel,
    setTrafficLevel(level) {
      trafficLevel = level;
    },
    async stop() {
      await Promise.all(stopFunctions.map((stopLoop) => stopLoop()));
    },
  };
}
