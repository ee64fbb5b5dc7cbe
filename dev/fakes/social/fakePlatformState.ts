import { randomBytes } from 'node:crypto';
import { once } from 'node:events';

export type PlatformFault = 'quota' | 'throttle' | 'outage' | 'stall';

export interface FakeAccount {
  id: string;
  name: string;
  /** False for a YouTube channel without live streaming, or a Page with too few followers. */
  isEligible: boolean;
}

export interface FakeComment {
  id: string;
  /** Null when the platform withholds the author. */
  authorName: string | null;
  /** Empty for an event without text, such as a sticker. */
  body: string;
  sentAtMs: number;
  isFromSeller: boolean;
}

export interface FakeBroadcast {
  id: string;
  chatId: string;
  accountId: string;
  title: string;
  description: string;
  streamKey: string | null;
  /** `ready` until the first comment or `receiveVideo`. */
  status: 'ready' | 'live' | 'ended';
  comments: FakeComment[];
}

/** One consent. Revoking it invalidates every token that came from it. */
export interface FakeGrant {
  scopes: string[];
  isRevoked: boolean;
}

/** What tests, the simulator and the control page can do to a fake platform. */
export interface FakePlatform {
  /** The accounts that the next consent covers. Assign to it to change them. */
  accounts: FakeAccount[];
  broadcasts: FakeBroadcast[];
  grants: FakeGrant[];
  replies: { body: string; replyToId: string | null }[];
  /** Every token and stream key issued so far. */
  secrets: string[];
  chatReadCount: number;
  maxPageSize: number;
  /** YouTube's `pollingIntervalMillis`. */
  pollIntervalMs: number;
  /** How many already delivered messages each read repeats. */
  repeatedMessageCount: number;
  /** Adds a comment to the newest open broadcast. Returns false if there is none. */
  postComment(comment: Pick<FakeComment, 'authorName' | 'body'> & Partial<FakeComment>): boolean;
  /** Puts the newest open broadcast on air, as the first video frame would. */
  receiveVideo(): void;
  setViewerCount(viewerCount: number): void;
  /** Invalidates every grant, as a password change or removing the app does. */
  expireTokens(): void;
  /** Invalidates only the access tokens, which YouTube's refresh token can replace. */
  expireAccessTokens(): void;
  setFault(fault: PlatformFault | null): void;
  /** Makes the next reply appear in the chat although its request fails with a server error. */
  dropNextReplyResponse(): void;
  /** Consents without a browser, and returns the authorization code. */
  issueAuthorizationCode(redirectUri: string, scopes?: string[]): string;
}

/** The control API plus what the wire-format routes need. */
export interface FakePlatformState extends FakePlatform {
  fault: PlatformFault | null;
  viewerCount: number;
  issueSecret(prefix: string): string;
  issueToken(prefix: string, grant: FakeGrant, kind: 'access' | 'refresh'): string;
  findGrant(token: string | undefined, kind: 'access' | 'refresh'): FakeGrant | undefined;
  redeemAuthorizationCode(code: string | undefined, redirectUri: string | undefined): FakeGrant | undefined;
  createBroadcast(
    details: Pick<FakeBroadcast, 'accountId' | 'title' | 'description' | 'streamKey'>,
  ): FakeBroadcast;
  /** Stores the seller's reply. Returns null if the response has to be dropped. */
  postReply(broadcast: FakeBroadcast, body: string, replyToId: string | null): FakeComment | null;
}

export function createFakeId(): string {
  return String(randomBytes(6).readUIntBE(0, 6));
}

/** Resolves once the client has given up, so that a stalled request holds nothing open. */
export async function waitForAbort(request: Request): Promise<void> {
  if (!request.signal.aborted) await once(request.signal, 'abort');
}

export function getBearerToken(request: Request): string | undefined {
  return request.headers.get('authorization')?.replace(/^Bearer /, '');
}

export function createFakePlatformState(defaultAccount: FakeAccount, allScopes: string[]): FakePlatformState {
  const grantsByToken = { access: new Map<string, FakeGrant>(), refresh: new Map<string, FakeGrant>() };
  const consentsByCode = new Map<string, { grant: FakeGrant; redirectUri: string }>();
  let shouldDropReplyResponse = false;

  const findOpenBroadcast = (): FakeBroadcast | undefined =>
    state.broadcasts.findLast((broadcast) => broadcast.status !== 'ended');

  const state: FakePlatformState = {
    accounts: [defaultAccount],
    broadcasts: [],
    grants: [],
    replies: [],
    secrets: [],
    chatReadCount: 0,
    maxPageSize: 200,
    pollIntervalMs: 1000,
    repeatedMessageCount: 0,
    fault: null,
    viewerCount: 0,

    postComment(comment) {
      const broadcast = findOpenBroadcast();
      if (!broadcast) return false;
      broadcast.status = 'live';
      const id = `${broadcast.chatId}_${createFakeId()}`;
      broadcast.comments.push({ id, sentAtMs: Date.now(), isFromSeller: false, ...comment });
      return true;
    },
    receiveVideo() {
      const broadcast = findOpenBroadcast();
      if (broadcast) broadcast.status = 'live';
    },
    setViewerCount(viewerCount) {
      state.viewerCount = viewerCount;
    },
    expireTokens() {
      for (const grant of state.grants) grant.isRevoked = true;
    },
    expireAccessTokens: () => grantsByToken.access.clear(),
    setFault(fault) {
      state.fault = fault;
    },
    dropNextReplyResponse() {
      shouldDropReplyResponse = true;
    },
    issueAuthorizationCode(redirectUri, scopes = allScopes) {
      const grant = { scopes, isRevoked: false };
      const code = state.issueSecret('code-');
      state.grants.push(grant);
      consentsByCode.set(code, { grant, redirectUri });
      return code;
    },

    issueSecret(prefix) {
      const secret = prefix + randomBytes(16).toString('hex');
      state.secrets.push(secret);
      return secret;
    },
    issueToken(prefix, grant, kind) {
      const token = state.issueSecret(prefix);
      grantsByToken[kind].set(token, grant);
      return token;
    },
    findGrant(token, kind) {
      const grant = grantsByToken[kind].get(token ?? '');
      return grant?.isRevoked ? undefined : grant;
    },
    redeemAuthorizationCode(code = '', redirectUri) {
      const consent = consentsByCode.get(code);
      consentsByCode.delete(code);
      return consent?.redirectUri === redirectUri ? consent?.grant : undefined;
    },
    createBroadcast(details) {
      const broadcast: FakeBroadcast = {
        ...details,
        id: createFakeId(),
        chatId: createFakeId(),
        status: 'ready',
        comments: [],
      };
      state.broadcasts.push(broadcast);
      return broadcast;
    },
    postReply(broadcast, body, replyToId) {
      const authorName = state.accounts.find(({ id }) => id === broadcast.accountId)?.name ?? null;
      const id = `${broadcast.chatId}_${createFakeId()}`;
      const comment = { id, authorName, body, sentAtMs: Date.now(), isFromSeller: true };
      broadcast.comments.push(comment);
      state.replies.push({ body, replyToId });
      const isDropped = shouldDropReplyResponse;
      shouldDropReplyResponse = false;
      return isDropped ? null : comment;
    },
  };
  return state;
}
