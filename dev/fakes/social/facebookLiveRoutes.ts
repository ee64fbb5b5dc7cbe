import { Hono } from 'hono';
import { createGraphError, createGraphFaultResponse, toGraphComment, toGraphPage } from './facebookResponses';
import type { FakeBroadcast, FakePlatformState } from './fakePlatformState';

const LIVE_VIDEO_STATUSES = { ready: 'UNPUBLISHED', live: 'LIVE', ended: 'VOD' };
const LOW_QUALITY_COMMENT_LENGTH = 2;

function createUnknownObjectError(): Response {
  return createGraphError({
    code: 100,
    error_subcode: 33,
    message: 'Unsupported request: object does not exist',
  });
}

/** The live video and comment edges of the Graph API. */
export function createFacebookLiveRoutes(state: FakePlatformState): Hono {
  const findLiveVideo = (id: string): FakeBroadcast | undefined =>
    state.broadcasts.find((broadcast) => broadcast.id === id);

  return new Hono()
    .post('/:pageId/live_videos', async (route) => {
      const page = state.accounts.find(({ id }) => id === route.req.param('pageId'));
      if (!page) return createUnknownObjectError();
      if (!page.isEligible)
        return createGraphError({ code: 200, error_subcode: 1363144, message: 'Permissions error' });
      const { title = '', description = '' } = await route.req.parseBody<Record<string, string>>();
      const streamKey = state.issueSecret('FB-');
      const { id } = state.createBroadcast({ accountId: page.id, title, description, streamKey });
      // Nothing listens here. A real ingest host that is given this address reports the destination as retrying.
      return route.json({ id, secure_stream_url: `rtmp://127.0.0.1:19352/rtmp/${streamKey}` });
    })
    .get('/:id/comments', (route) => {
      state.chatReadCount += 1;
      const broadcast = findLiveVideo(route.req.param('id'));
      if (!broadcast) return createUnknownObjectError();
      const { since = '0', after, limit = '25', order, live_filter: liveFilter } = route.req.query();
      const comments = broadcast.comments
        .filter((comment) => comment.sentAtMs >= Number(since) * 1000)
        .filter((comment) => liveFilter === 'no_filter' || comment.body.length > LOW_QUALITY_COMMENT_LENGTH)
        .map((comment) => toGraphComment(comment, broadcast));
      if (order !== 'chronological') comments.reverse();
      return route.json(toGraphPage(comments, after, Math.min(Number(limit), state.maxPageSize)));
    })
    .post('/:id/comments', async (route) => {
      const targetId = route.req.param('id');
      const broadcast = state.broadcasts.find(
        ({ chatId, comments }) => chatId === targetId || comments.some(({ id }) => id === targetId),
      );
      if (!broadcast) return createUnknownObjectError();
      const { message = '' } = await route.req.parseBody<Record<string, string>>();
      const comment = state.postReply(broadcast, message, targetId === broadcast.chatId ? null : targetId);
      return comment ? route.json({ id: comment.id }) : createGraphFaultResponse('outage');
    })
    .get('/:id', (route) => {
      const broadcast = findLiveVideo(route.req.param('id'));
      if (!broadcast) return createUnknownObjectError();
      const status = LIVE_VIDEO_STATUSES[broadcast.status];
      return route.json({
        id: broadcast.id,
        status,
        live_views: state.viewerCount,
        video: { id: broadcast.chatId },
      });
    })
    .post('/:id', async (route) => {
      const broadcast = findLiveVideo(route.req.param('id'));
      if (!broadcast) return createUnknownObjectError();
      if (broadcast.status === 'ended')
        return createGraphError({ code: 100, message: 'The live video has ended' });
      const form = await route.req.parseBody();
      if (form.end_live_video === 'true') broadcast.status = 'ended';
      return route.json({ id: broadcast.id });
    });
}
