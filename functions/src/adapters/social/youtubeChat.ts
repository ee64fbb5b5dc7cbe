import { z } from 'zod';
import { PlatformError } from './platformError';
import { ignoredBodySchema } from './platformHttp';
import type { ChatPage, PlatformChat, PlatformMessage } from './socialPlatform';
import type { YouTubeClient } from './youtubeClient';
import { hasYouTubeReason } from './youtubeErrors';

// A read costs the same quota at any size, so it asks for the maximum.
const MAX_MESSAGES_PER_PAGE = 2000;
const VIEWER_MESSAGE_TYPES = ['textMessageEvent', 'superChatEvent'];

const messageSchema = z.object({
  id: z.string(),
  snippet: z.object({ type: z.string(), publishedAt: z.string(), displayMessage: z.string().optional() }),
  authorDetails: z
    .object({ displayName: z.string().optional(), isChatOwner: z.boolean().optional() })
    .optional(),
});

const messageListSchema = z.object({
  items: z.array(messageSchema).default([]),
  nextPageToken: z.string().optional(),
  pollingIntervalMillis: z.number().default(5000),
  offlineAt: z.string().optional(),
});

/** Returns nothing for events that no viewer wrote, such as bans and tombstones. */
function toPlatformMessages({
  id,
  snippet,
  authorDetails,
}: z.infer<typeof messageSchema>): PlatformMessage[] {
  if (!VIEWER_MESSAGE_TYPES.includes(snippet.type) || !snippet.displayMessage) return [];
  return [
    {
      externalId: id,
      authorName: authorDetails?.displayName ?? null,
      body: snippet.displayMessage,
      sentAtMs: Date.parse(snippet.publishedAt),
      isFromSeller: authorDetails?.isChatOwner ?? false,
    },
  ];
}

export function createYouTubeChat({ callApi, settings }: YouTubeClient): PlatformChat {
  async function readPage(accessToken: string, liveChatId: string, cursor: string | null): Promise<ChatPage> {
    const query = {
      liveChatId,
      part: 'id,snippet,authorDetails',
      maxResults: String(MAX_MESSAGES_PER_PAGE),
      ...(cursor !== null && { pageToken: cursor }),
    };
    const page = await callApi(
      accessToken,
      { method: 'GET', path: '/liveChat/messages', query },
      messageListSchema,
    );
    if (page.offlineAt && page.items.length === 0) {
      throw new PlatformError('chat_closed', `YouTube broadcast is offline: offlineAt=${page.offlineAt}`);
    }
    return {
      messages: page.items.flatMap(toPlatformMessages),
      nextCursor: page.nextPageToken ?? cursor,
      pollIntervalMs: Math.max(page.pollingIntervalMillis, settings.minPollIntervalMs),
    };
  }

  return {
    async readChat({ accessToken }, { chat_id: liveChatId }, cursor) {
      try {
        return await readPage(accessToken, liveChatId, cursor);
      } catch (error) {
        // Without a token YouTube replays recent history, and the relay drops what it has already stored.
        if (hasYouTubeReason(error, 'pageTokenInvalid')) return readPage(accessToken, liveChatId, null);
        throw error;
      }
    },

    async sendReply({ accessToken }, { chat_id: liveChatId }, reply) {
      const body = {
        snippet: { liveChatId, type: 'textMessageEvent', textMessageDetails: { messageText: reply.body } },
      };
      await callApi(
        accessToken,
        { method: 'POST', path: '/liveChat/messages', query: { part: 'snippet' }, body },
        ignoredBodySchema,
      );
    },
  };
}
