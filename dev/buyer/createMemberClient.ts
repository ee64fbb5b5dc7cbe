import type { Member, Store } from '@dangol/domain';
import { getStoreUrl } from '../../functions/src/core/publicUrls';
import type { ServerContext } from '../../functions/src/core/serverContext';
import { createSessionToken, SESSION_COOKIE_NAME } from '../../functions/src/storefront/buyerSession';
import { createBuyerClient, type BuyerClient } from './createBuyerClient';

/** Returns a `Cookie` header that signs a fixture member in without a phone code. */
export function createSessionCookie(context: ServerContext, member: Member): string {
  return `${SESSION_COOKIE_NAME}=${createSessionToken(context, member)}`;
}

export function createMemberClient(context: ServerContext, store: Store, member: Member): BuyerClient {
  return createBuyerClient(getStoreUrl(context, store), { cookie: createSessionCookie(context, member) });
}
