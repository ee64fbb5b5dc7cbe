import type { Member, Store } from '@dangol/domain';
import type { Page } from '@playwright/test';
import type { Backend } from '../../dev/backend/startBackend';
import { FIXTURE_ADDRESS } from '../../dev/fixtures/orderFixtures';
import { insertMember } from '../../dev/fixtures/memberFixtures';
import { encryptJson } from '../../functions/src/core/encryption';
import { getStoreUrl } from '../../functions/src/core/publicUrls';
import { createSessionToken, SESSION_COOKIE_NAME } from '../../functions/src/storefront/buyerSession';

/** Creates a member who has a saved address, and signs `page` in as them. */
export async function signInReturningBuyer(
  page: Page,
  { context }: Backend,
  store: Store,
  overrides: Partial<Member> = {},
): Promise<Member> {
  const member = await insertMember(context, store.id, {
    address_enc: encryptJson(context, FIXTURE_ADDRESS),
    ...overrides,
  });
  const url = `${getStoreUrl(context, store)}/`;
  await page
    .context()
    .addCookies([{ name: SESSION_COOKIE_NAME, value: createSessionToken(context, member), url }]);
  return member;
}
