import { z } from 'zod';
import type { FacebookClient } from './facebookClient';
import { isPlatformError } from './platformError';
import { ignoredBodySchema } from './platformHttp';
import type { PlatformBroadcasts } from './socialPlatform';

const ENDED_STATUSES = ['LIVE_STOPPED', 'PROCESSING', 'VOD'];

const createdLiveVideoSchema = z.object({ id: z.string(), secure_stream_url: z.string() });
const liveVideoSchema = z.object({
  status: z.string(),
  live_views: z.number().optional(),
  video: z.object({ id: z.string() }),
});

export function createFacebookBroadcasts({ callGraph }: FacebookClient): PlatformBroadcasts {
  function readLiveVideo(accessToken: string, liveVideoId: string): Promise<z.infer<typeof liveVideoSchema>> {
    const query = { fields: 'status,live_views,video' };
    return callGraph(
      { operation: 'read live video', method: 'GET', path: `/${liveVideoId}`, query, accessToken },
      liveVideoSchema,
    );
  }

  return {
    async createBroadcast({ accessToken, accountId }, { title, description }) {
      const body = new URLSearchParams({ status: 'LIVE_NOW', title, description });
      const created = await callGraph(
        {
          operation: 'create live video',
          method: 'POST',
          path: `/${accountId}/live_videos`,
          body,
          accessToken,
        },
        createdLiveVideoSchema,
      );
      // A live video's own comments edge takes no POST, so replies go to its video.
      const { video } = await readLiveVideo(accessToken, created.id);
      return {
        remoteBroadcast: { account_id: accountId, broadcast_id: created.id, chat_id: video.id },
        destinationUrl: created.secure_stream_url,
      };
    },

    async endBroadcast({ accessToken }, { broadcast_id: liveVideoId }) {
      const body = new URLSearchParams({ end_live_video: 'true' });
      try {
        await callGraph(
          { operation: 'end live video', method: 'POST', path: `/${liveVideoId}`, body, accessToken },
          ignoredBodySchema,
        );
      } catch (error) {
        if (!isPlatformError(error, 'rejected')) throw error;
        const { status } = await readLiveVideo(accessToken, liveVideoId);
        if (!ENDED_STATUSES.includes(status)) throw error;
      }
    },

    async readViewerCount({ accessToken }, { broadcast_id: liveVideoId }) {
      return (await readLiveVideo(accessToken, liveVideoId)).live_views ?? null;
    },
  };
}
