import { MINUTE_MS } from '@dangol/domain';
import { z } from 'zod';
import { ignoredBodySchema } from './platformHttp';
import type { BroadcastDetails, PlatformBroadcasts } from './socialPlatform';
import type { YouTubeClient } from './youtubeClient';
import { hasYouTubeReason } from './youtubeErrors';

const MAX_TITLE_LENGTH = 100;

const streamSchema = z.object({
  id: z.string(),
  cdn: z.object({ ingestionInfo: z.object({ rtmpsIngestionAddress: z.string(), streamName: z.string() }) }),
});
const broadcastSchema = z.object({ id: z.string(), snippet: z.object({ liveChatId: z.string() }) });
const statusListSchema = z.object({
  items: z.array(z.object({ status: z.object({ lifeCycleStatus: z.string() }) })).default([]),
});
const videoListSchema = z.object({
  items: z
    .array(
      z.object({
        liveStreamingDetails: z.object({ concurrentViewers: z.coerce.number().optional() }).optional(),
      }),
    )
    .default([]),
});

/** YouTube refuses angle brackets in a title or a description. */
function replaceAngleBrackets(text: string): string {
  return text.replaceAll('<', '‹').replaceAll('>', '›');
}

function buildStreamResource(title: string): object {
  return {
    snippet: { title },
    cdn: { ingestionType: 'rtmp', resolution: 'variable', frameRate: 'variable' },
    contentDetails: { isReusable: false },
  };
}

function buildBroadcastResource({ title, description, nowMs }: BroadcastDetails): object {
  return {
    // The time has to be in the future. Automatic start ignores it and goes live when video arrives.
    snippet: { title, description, scheduledStartTime: new Date(nowMs + MINUTE_MS).toISOString() },
    status: { privacyStatus: 'public', selfDeclaredMadeForKids: false },
    contentDetails: {
      enableAutoStart: true,
      // Automatic stop would end the broadcast for good during an encoder drop that the store survives.
      enableAutoStop: false,
      latencyPreference: 'low',
      monitorStream: { enableMonitorStream: false },
    },
  };
}

export function createYouTubeBroadcasts({ callApi }: YouTubeClient): PlatformBroadcasts {
  function deleteBroadcast(accessToken: string, id: string): Promise<unknown> {
    return callApi(
      accessToken,
      { method: 'DELETE', path: '/liveBroadcasts', query: { id } },
      ignoredBodySchema,
    );
  }

  return {
    async createBroadcast({ accessToken, accountId }, details) {
      const title = Array.from(replaceAngleBrackets(details.title)).slice(0, MAX_TITLE_LENGTH).join('');
      const description = replaceAngleBrackets(details.description);
      const stream = await callApi(
        accessToken,
        {
          method: 'POST',
          path: '/liveStreams',
          query: { part: 'snippet,cdn,contentDetails' },
          body: buildStreamResource(title),
        },
        streamSchema,
      );
      const broadcast = await callApi(
        accessToken,
        {
          method: 'POST',
          path: '/liveBroadcasts',
          query: { part: 'snippet,status,contentDetails' },
          body: buildBroadcastResource({ ...details, title, description }),
        },
        broadcastSchema,
      );
      try {
        const query = { part: 'id', id: broadcast.id, streamId: stream.id };
        await callApi(
          accessToken,
          { method: 'POST', path: '/liveBroadcasts/bind', query },
          ignoredBodySchema,
        );
      } catch (error) {
        // An unbound broadcast would stay on the seller's channel as an upcoming one.
        await Promise.allSettled([deleteBroadcast(accessToken, broadcast.id)]);
        throw error;
      }
      const { rtmpsIngestionAddress, streamName } = stream.cdn.ingestionInfo;
      return {
        remoteBroadcast: {
          account_id: accountId,
          broadcast_id: broadcast.id,
          chat_id: broadcast.snippet.liveChatId,
        },
        destinationUrl: `${rtmpsIngestionAddress}/${streamName}`,
      };
    },

    async endBroadcast({ accessToken }, { broadcast_id: id }) {
      const query = { part: 'id', id, broadcastStatus: 'complete' };
      try {
        await callApi(
          accessToken,
          { method: 'POST', path: '/liveBroadcasts/transition', query },
          ignoredBodySchema,
        );
      } catch (error) {
        if (hasYouTubeReason(error, 'redundantTransition', 'liveBroadcastNotFound')) return;
        if (!hasYouTubeReason(error, 'invalidTransition')) throw error;
        // Deleting is only for a broadcast that never aired. One that did holds the seller's recording.
        const statusQuery = { part: 'status', id };
        const { items } = await callApi(
          accessToken,
          { method: 'GET', path: '/liveBroadcasts', query: statusQuery },
          statusListSchema,
        );
        const lifeCycleStatus = items[0]?.status.lifeCycleStatus;
        if (lifeCycleStatus === 'created' || lifeCycleStatus === 'ready')
          await deleteBroadcast(accessToken, id);
        else if (lifeCycleStatus !== 'complete') throw error;
      }
    },

    async readViewerCount({ accessToken }, { broadcast_id: id }) {
      const query = { part: 'liveStreamingDetails', id };
      const { items } = await callApi(
        accessToken,
        { method: 'GET', path: '/videos', query },
        videoListSchema,
      );
      return items[0]?.liveStreamingDetails?.concurrentViewers ?? null;
    },
  };
}
