import type { Member, Store } from '@dangol/domain';
import { createBuyerClient, type BuyerClient } from '../../dev/buyer/createBuyerClient';
import { createSessionCookie } from '../../dev/buyer/createMemberClient';
import type { TestServer } from './createTestServer';

/** A buyer of `store` whose requests reach the test server in process. Signed in if `member` is given. */
export function createTestBuyer(
  server: TestServer,
  store: Pick<Store, 'slug'>,
  member?: Member,
): BuyerClient {
  const { origin } = new URL(server.context.settings.storefrontUrl);
  return createBuyerClient(`${origin}/s/${store.slug}`, {
    cookie: member && createSessionCookie(server.context, member),
    sendRequest: async (url, request) => server.storefrontApp.request(url, request),
  });
}
