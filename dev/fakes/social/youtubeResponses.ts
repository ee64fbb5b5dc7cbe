import type { FakeComment, PlatformFault } from './fakePlatformState';

export function createYouTubeError(status: number, reason: string, message = reason): Response {
  const errors = [{ message, domain: status === 401 ? 'global' : 'youtube.liveBroadcast', reason }];
  return Response.json({ error: { code: status, message, errors } }, { status });
}

export function createYouTubeFaultResponse(fault: PlatformFault): Response {
  if (fault === 'quota') {
    return createYouTubeError(
      403,
      'quotaExceeded',
      'The request cannot be completed because you have exceeded your quota.',
    );
  }
  if (fault === 'throttle')
    return createYouTubeError(403, 'rateLimitExceeded', 'The request was sent too quickly.');
  return createYouTubeError(503, 'backendError', 'The service is currently unavailable.');
}

export function toLiveChatMessage(comment: FakeComment, liveChatId: string): object {
  const content =
    comment.body === ''
      ? { type: 'tombstone', hasDisplayContent: false }
      : {
          type: 'textMessageEvent',
          hasDisplayContent: true,
          displayMessage: comment.body,
          textMessageDetails: { messageText: comment.body },
        };
  return {
    kind: 'youtube#liveChatMessage',
    id: comment.id,
    snippet: { liveChatId, publishedAt: new Date(comment.sentAtMs).toISOString(), ...content },
    ...(comment.authorName !== null && {
      authorDetails: {
        displayName: comment.authorName,
        isChatOwner: comment.isFromSeller,
        isChatModerator: false,
      },
    }),
  };
}
