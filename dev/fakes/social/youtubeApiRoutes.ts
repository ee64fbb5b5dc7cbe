import { Hono } from 'hono';
import {
  createFakeId,
  getBearerToken,
  type FakeBroadcast,
  type FakePlatformState,
} from './fakePlatformState';
import { createYouTubeError, createYouTubeFaultResponse, toLiveChatMessage } from './youtubeResponses';

const LIFE_CYCLE_STATUSES = { ready: 'ready', live: 'live', ended: 'complete' };
const MAX_TITLE_LENGTH = 100;
const MAX_MESSAGE_LENGTH = 200;

interface BroadcastResource {
  snippet: { title: string; description: string; scheduledStartTime?: string };
  status?: { privacyStatus?: string };
}

function toBroadcastResource(broadcast: FakeBroadcast): object {
  return {
    kind: 'youtube#liveBroadcast',
    id: broadcast.id,
    snippet: { title: broadcast.title, liveChatId: broadcast.chatId },
    status: { lifeCycleStatus: LIFE_CYCLE_STATUSES[broadcast.status] },
  };
}

function createBroadcastRoutes(state: FakePlatformState): Hono {
  const streamKeysById = new Map<string, string>();
  const findBroadcast = (id: string | undefined): FakeBroadcast | undefined =>
    state.broadcasts.find((broadcast) => broadcast.id === id);

  return new Hono()
    .use('/:resource{liveStreams|liveBroadcasts}', async (_route, next) =>
      state.accounts[0]?.isEligible ? next() : createYouTubeError(403, 'liveStreamingNotEnabled'),
    )
    .post('/liveStreams', (route) => {
      const id = createFakeId();
      const streamName = state.issueSecret('yt-key-');
      streamKeysById.set(id, streamName);
      // Nothing listens here. A real ingest host that is given this address reports the destination as retrying.
      const ingestionInfo = { streamName, rtmpsIngestionAddress: 'rtmp://127.0.0.1:19351/live2' };
      return route.json({ kind: 'youtube#liveStream', id, cdn: { ingestionType: 'rtmp', ingestionInfo } });
    })
    .get('/liveBroadcasts', (route) => {
      const id = route.req.query('id');
      const broadcasts = state.broadcasts.filter((broadcast) => broadcast.id === (id ?? broadcast.id));
      return route.json({ items: broadcasts.map(toBroadcastResource) });
    })
    .post('/liveBroadcasts', async (route) => {
      const { snippet, status } = await route.req.json<BroadcastResource>();
      const { title, description } = snippet;
      if (Array.from(title).length > MAX_TITLE_LENGTH || /[<>]/.test(title))
        return createYouTubeError(400, 'invalidTitle');
      if (!snippet.scheduledStartTime) return createYouTubeError(400, 'scheduledStartTimeRequired');
      if (!status?.privacyStatus) return createYouTubeError(400, 'privacyStatusRequired');
      const accountId = state.accounts[0]?.id ?? '';
      return route.json(
        toBroadcastResource(state.createBroadcast({ accountId, title, description, streamKey: null })),
      );
    })
    .delete('/liveBroadcasts', (route) => {
      const broadcast = findBroadcast(route.req.query('id'));
      if (!broadcast) return createYouTubeError(404, 'liveBroadcastNotFound');
      state.broadcasts.splice(state.broadcasts.indexOf(broadcast), 1);
      return route.body(null, 204);
    })
    .post('/liveBroadcasts/bind', (route) => {
      const broadcast = findBroadcast(route.req.query('id'));
      const streamKey = streamKeysById.get(route.req.query('streamId') ?? '');
      if (!broadcast) return createYouTubeError(404, 'liveBroadcastNotFound');
      if (!streamKey) return createYouTubeError(404, 'liveStreamNotFound');
      broadcast.streamKey = streamKey;
      return route.json(toBroadcastResource(broadcast));
    })
    .post('/liveBroadcasts/transition', (route) => {
      const broadcast = findBroadcast(route.req.query('id'));
      if (!broadcast) return createYouTubeError(404, 'liveBroadcastNotFound');
      if (broadcast.status === 'ended') return createYouTubeError(403, 'redundantTransition');
      if (broadcast.status === 'ready' || route.req.query('broadcastStatus') !== 'complete') {
        return createYouTubeError(403, 'invalidTransition');
      }
      broadcast.status = 'ended';
      return route.json(toBroadcastResource(broadcast));
    })
    .get('/videos', (route) => {
      const liveStreamingDetails =
        state.viewerCount > 0 ? { concurrentViewers: String(state.viewerCount) } : {};
      const broadcast = findBroadcast(route.req.query('id'));
      return route.json({ items: broadcast ? [{ id: broadcast.id, liveStreamingDetails }] : [] });
    });
}

function createChatRoutes(state: FakePlatformState): Hono {
  const findBroadcast = (chatId: string | undefined): FakeBroadcast | undefined =>
    state.broadcasts.find((broadcast) => broadcast.chatId === chatId);

  return new Hono()
    .get('/', (route) => {
      state.chatReadCount += 1;
      const { liveChatId, pageToken = 'offset-0' } = route.req.query();
      const broadcast = findBroadcast(liveChatId);
      if (!broadcast) return createYouTubeError(404, 'liveChatNotFound');
      if (broadcast.status === 'ended') return createYouTubeError(403, 'liveChatEnded');
      const offset = Number(/^offset-(\d+)$/.exec(pageToken)?.[1]);
      if (Number.isNaN(offset)) return createYouTubeError(400, 'pageTokenInvalid');
      const endOffset = Math.min(broadcast.comments.length, offset + state.maxPageSize);
      const comments = broadcast.comments.slice(Math.max(0, offset - state.repeatedMessageCount), endOffset);
      return route.json({
        kind: 'youtube#liveChatMessageListResponse',
        nextPageToken: `offset-${endOffset}`,
        pollingIntervalMillis: state.pollIntervalMs,
        items: comments.map((comment) => toLiveChatMessage(comment, broadcast.chatId)),
      });
    })
    .post('/', async (route) => {
      const { snippet } = await route.req.json<{
        snippet: { liveChatId: string; textMessageDetails: { messageText: string } };
      }>();
      const { messageText } = snippet.textMessageDetails;
      const broadcast = findBroadcast(snippet.liveChatId);
      if (!broadcast) return createYouTubeError(404, 'liveChatNotFound');
      if (broadcast.status === 'ended') return createYouTubeError(403, 'liveChatEnded');
      if (Array.from(messageText).length > MAX_MESSAGE_LENGTH)
        return createYouTubeError(400, 'messageTextInvalid');
      const comment = state.postReply(broadcast, messageText, null);
      return comment
        ? route.json(toLiveChatMessage(comment, broadcast.chatId))
        : createYouTubeFaultResponse('outage');
    });
}

/** The parts of the YouTube Data API v3 that the adapter calls. */
export function createYouTubeApiRoutes(state: FakePlatformState): Hono {
  return new Hono()
    .use(async (route, next) => {
      if (state.fault) return createYouTubeFaultResponse(state.fault);
      const token = getBearerToken(route.req.raw);
      const grant = state.findGrant(token, 'access');
      // The message quotes the token, so that a test notices if a platform's text ever reaches a log.
      if (!grant) return createYouTubeError(401, 'authError', `Invalid Credentials: ${token}`);
      return grant.scopes.length > 0 ? next() : createYouTubeError(403, 'insufficientPermissions');
    })
    .get('/channels', (route) => {
      const items = state.accounts.slice(0, 1).map(({ id, name }) => ({ id, snippet: { title: name } }));
      return route.json({ kind: 'youtube#channelListResponse', ...(items.length > 0 && { items }) });
    })
    .route('/liveChat/messages', createChatRoutes(state))
    .route('/', createBroadcastRoutes(state));
}
