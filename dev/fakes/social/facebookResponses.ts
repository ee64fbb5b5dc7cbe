import type { FakeBroadcast, FakeComment, PlatformFault } from './fakePlatformState';

export function createGraphError(
  error: { code: number; error_subcode?: number; message: string },
  { status = 400, headers }: ResponseInit = {},
): Response {
  return Response.json(
    { error: { type: 'OAuthException', fbtrace_id: 'AbCdEfGh', ...error } },
    { status, headers },
  );
}

/** Facebook has no daily quota. Its nearest equivalent is the Page's budget, which names a wait. */
export function createGraphFaultResponse(fault: PlatformFault): Response {
  if (fault === 'throttle')
    return createGraphError({ code: 4, message: '(#4) Application request limit reached' });
  if (fault === 'quota') {
    const usage = { 1: [{ type: 'pages', call_count: 100, estimated_time_to_regain_access: 3 }] };
    return createGraphError(
      { code: 80001, message: '(#80001) There have been too many calls to this Page account.' },
      { headers: { 'x-business-use-case-usage': JSON.stringify(usage) } },
    );
  }
  return createGraphError({ code: 2, message: 'Service temporarily unavailable' }, { status: 503 });
}

export function toGraphComment(comment: FakeComment, broadcast: FakeBroadcast): object {
  return {
    id: comment.id,
    message: comment.body,
    created_time: `${new Date(comment.sentAtMs).toISOString().slice(0, 19)}+0000`,
    ...(comment.authorName !== null && {
      from: { id: comment.isFromSeller ? broadcast.accountId : '900000000000001', name: comment.authorName },
    }),
  };
}

/** Returns one page of `items`. `next` is present only while more remain, and an empty page has no `paging`. */
export function toGraphPage(items: object[], after: string | undefined, pageSize: number): object {
  const startIndex = Number(after ?? 0);
  const data = items.slice(startIndex, startIndex + pageSize);
  if (data.length === 0) return { data };
  const endIndex = startIndex + data.length;
  const cursors = { before: String(startIndex), after: String(endIndex) };
  return { data, paging: { cursors, ...(endIndex < items.length && { next: `?after=${endIndex}` }) } };
}
