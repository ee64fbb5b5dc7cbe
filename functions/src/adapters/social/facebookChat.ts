import { SECOND_MS } from '@dangol/domain';
import { z } from 'zod';
import { nextPageCursorSchema, type FacebookClient } from './facebookClient';
import { ignoredBodySchema } from './platformHttp';
import type { ChatPage, PlatformChat, PlatformMessage, PlatformSession } from './socialPlatform';

const MAX_COMMENTS_PER_PAGE = 100;
/** This many requests time out within the relay's lease. */
const MAX_PAGES_PER_READ = 4;
// `since` has a resolution of one second, and a comment can become readable after a newer one.
const OVERLAP_SECONDS = 5;

const commentSchema = z.object({
  id: z.string(),
  // Empty for a sticker or a picture.
  message: z.string().default(''),
  created_time: z.string(),
  from: z.object({ id: z.string(), name: z.string().optional() }).optional(),
});
const commentListSchema = z.object({ data: z.array(commentSchema), paging: nextPageCursorSchema });

/** The cursor is the query string that continues the read: `since` and, within one result set, `after`. */
function getNextCursor(
  cursor: URLSearchParams,
  nextPageCursor: string | null,
  comments: readonly PlatformMessage[],
): string {
  const sinceSeconds = Number(cursor.get('since'));
  if (nextPageCursor !== null) {
    return new URLSearchParams({ since: String(sinceSeconds), after: nextPageCursor }).toString();
  }
  const overlapStarts = comments.map(({ sentAtMs }) => Math.floor(sentAtMs / SECOND_MS) - OVERLAP_SECONDS);
  return new URLSearchParams({ since: String(Math.max(sinceSeconds, ...overlapStarts)) }).toString();
}

export function createFacebookChat({ callGraph, settings }: FacebookClient): PlatformChat {
  async function readPage(
    { accessToken, accountId }: PlatformSession,
    liveVideoId: string,
    cursor: string | null,
  ): Promise<ChatPage> {
    const cursorQuery = new URLSearchParams(cursor ?? '');
    const query = {
      ...Object.fromEntries(cursorQuery),
      fields: 'id,message,created_time,from',
      order: 'chronological',
      // The defaults hide replies and the comments that Facebook rates as low quality, such as "저요".
      filter: 'stream',
      live_filter: 'no_filter',
      limit: String(MAX_COMMENTS_PER_PAGE),
    };
    const { data, paging } = await callGraph(
      { operation: 'read comments', method: 'GET', path: `/${liveVideoId}/comments`, query, accessToken },
      commentListSchema,
    );
    const comments = data
      .map((comment) => ({
        externalId: comment.id,
        authorName: comment.from?.name ?? null,
        body: comment.message,
        sentAtMs: Date.parse(comment.created_time),
        isFromSeller: comment.from?.id === accountId,
      }))
      .sort((first, second) => first.sentAtMs - second.sentAtMs);
    return {
      messages: comments.filter(({ body }) => body !== ''),
      nextCursor: getNextCursor(cursorQuery, paging, comments),
      pollIntervalMs: paging === null ? settings.pollIntervalMs : 0,
    };
  }

  return {
    async readChat(session, { broadcast_id: liveVideoId }, cursor) {
      // A busy chat fills several pages between two polls, and the relay commits once for each read.
      let page = await readPage(session, liveVideoId, cursor);
      for (let pageCount = 1; page.pollIntervalMs === 0 && pageCount < MAX_PAGES_PER_READ; pageCount += 1) {
        const nextPage = await readPage(session, liveVideoId, page.nextCursor);
        page = { ...nextPage, messages: [...page.messages, ...nextPage.messages] };
      }
      return page;
    },

    async sendReply({ accessToken }, { chat_id: videoId }, { body: message, replyToExternalId }) {
      const path = `/${encodeURIComponent(replyToExternalId ?? videoId)}/comments`;
      await callGraph(
        {
          operation: 'post comment',
          method: 'POST',
          path,
          body: new URLSearchParams({ message }),
          accessToken,
        },
        ignoredBodySchema,
      );
    },
  };
}
