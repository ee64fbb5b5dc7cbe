import { randomInt, randomUUID } from 'node:crypto';
import type {
  BuyerLeaseResponse,
  BuyerOrder,
  BuyerOrderRequest,
  BuyerProfile,
  JoinStoreRequest,
  LiveSnapshot,
  VerifyBuyerResponse,
} from '@dangol/domain';
import { readJsonResponse } from '../backend/functionsClient';
import { FIXTURE_ADDRESS } from '../fixtures/orderFixtures';

export interface BuyerClientOptions {
  cookie?: string;
  /** Replaces `fetch`, to reach an app in the same process. */
  sendRequest?: (url: string, request: RequestInit) => Promise<Response>;
}

/** One buyer's browser, with its own cookie and network address. Refusals reject with RefusedRequestError. */
export interface BuyerClient {
  sendCode: (phoneNumber: string) => Promise<unknown>;
  verify: (phoneNumber: string, code: string) => Promise<VerifyBuyerResponse>;
  join: (
    request: Pick<JoinStoreRequest, 'joinToken' | 'name'> & Partial<JoinStoreRequest>,
  ) => Promise<BuyerProfile>;
  getProfile: () => Promise<BuyerProfile>;
  getLiveSnapshot: (broadcastId: string) => Promise<LiveSnapshot>;
  /** Joins the audience, or renews this buyer's lease. */
  acquireLease: (broadcastId: string) => Promise<BuyerLeaseResponse>;
  releaseLease: (broadcastId: string) => Promise<unknown>;
  postChatMessage: (broadcastId: string, body: string, requestId?: string) => Promise<{ messageId: string }>;
  placeOrder: (request: Pick<BuyerOrderRequest, 'lines'> & Partial<BuyerOrderRequest>) => Promise<BuyerOrder>;
  listOrders: () => Promise<BuyerOrder[]>;
  getOrder: (orderId: string) => Promise<BuyerOrder>;
  countClipPlay: (clipId: string) => Promise<unknown>;
  /** Sends a GET, or a POST if there is a `body`, to a path below the store's address. */
  request: (path: string, body?: unknown, headers?: Record<string, string>) => Promise<Response>;
}

export function createBuyerClient(storeUrl: string, options: BuyerClientOptions = {}): BuyerClient {
  const { sendRequest = fetch } = options;
  // Rate limits count by address, and simulated buyers would otherwise all share the loopback address.
  const networkAddress = `10.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}`;
  const viewerId = randomUUID();
  let shardIndex: number | null = null;
  let cookie = options.cookie ?? '';

  const request: BuyerClient['request'] = async (path, body, headers) => {
    const response = await sendRequest(`${storeUrl}${path}`, {
      method: body === undefined ? 'GET' : 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': networkAddress, cookie, ...headers },
      body: JSON.stringify(body),
    });
    cookie = response.headers.get('set-cookie')?.split(';')[0] ?? cookie;
    return response;
  };

  async function callApi<Output>(path: string, body?: unknown): Promise<Output> {
    return readJsonResponse<Output>(await request(`/api${path}`, body));
  }

  return {
    request,
    sendCode: (phoneNumber) => callApi('/codes', { phoneNumber }),
    verify: (phoneNumber, code) => callApi('/verify', { phoneNumber, code }),
    join: (fields) =>
      callApi('/join', { hasConsented: true, isLoyalOptIn: false, inviteCode: null, ...fields }),
    getProfile: () => callApi('/member'),
    getLiveSnapshot: (broadcastId) => callApi(`/live/${broadcastId}`),
    async acquireLease(broadcastId) {
      const lease = await callApi<BuyerLeaseResponse>(`/live/${broadcastId}/lease`, { viewerId, shardIndex });
      shardIndex = lease.status === 'admitted' ? lease.shardIndex : null;
      return lease;
    },
    releaseLease: (broadcastId) => callApi(`/live/${broadcastId}/release`, { viewerId, shardIndex }),
    postChatMessage: (broadcastId, body, requestId = randomUUID()) =>
      callApi(`/live/${broadcastId}/chat`, { requestId, body }),
    placeOrder: (fields) =>
      callApi('/orders', {
        requestId: randomUUID(),
        pointsToUse: 0,
        payMethod: 'bank_transfer',
        depositorName: null,
        address: FIXTURE_ADDRESS,
        ...fields,
      } satisfies BuyerOrderRequest),
    listOrders: async () => (await callApi<{ orders: BuyerOrder[] }>('/orders')).orders,
    getOrder: (orderId) => callApi(`/orders/${orderId}`),
    countClipPlay: (clipId) => callApi(`/clips/${clipId}/plays`, {}),
  };
}
