import { randomInt } from 'node:crypto';
import type { SellerActionName } from '@dangol/domain';
import type { Locator, Page } from '@playwright/test';

/** The Auth emulator is shared between tests, so each test signs in with its own number. */
export function createPhoneNumber(): { typed: string; e164: string } {
  const subscriberNumber = randomInt(20_000_000, 50_000_000);
  return { typed: `010${subscriberNumber}`, e164: `+8210${subscriberNumber}` };
}

/** Presses a provider's button and returns the local identity page that opens. */
export async function openIdentityPage(providerButton: Locator): Promise<Page> {
  const [identityPage] = await Promise.all([
    providerButton.page().waitForEvent('popup'),
    providerButton.click(),
  ]);
  await identityPage.getByRole('heading', { name: 'Choose an account' }).waitFor();
  return identityPage;
}

export async function signInWithProvider(
  providerButton: Locator,
  name: string,
  email: string,
): Promise<void> {
  const identityPage = await openIdentityPage(providerButton);
  await identityPage.getByLabel('Name').fill(name);
  await identityPage.getByLabel('E-mail').fill(email);
  await identityPage.getByRole('button', { name: 'Continue' }).click();
}

/** Makes the app's calls of `action` hang or fail. Returns the function that ends the fault. */
export async function injectActionFault(
  page: Page,
  action: SellerActionName,
  fault: 'hang' | 'fail',
): Promise<() => void> {
  let isActive = true;
  await page.route('**/handleSellerRequest', async (route) => {
    if (!isActive || !route.request().postData()?.includes(`"action":"${action}"`)) await route.fallback();
    else if (fault === 'fail') await route.abort();
  });
  return () => {
    isActive = false;
  };
}
