import type { Locator } from '@playwright/test';

type ConsentAnswer = 'Allow all' | 'Allow only some' | 'Deny' | 'close';

/** Presses `connectButton`, then answers or closes the fake platform's consent page that it opens. */
export async function answerConsentPage(connectButton: Locator, answer: ConsentAnswer): Promise<void> {
  const [consentPage] = await Promise.all([
    connectButton.page().waitForEvent('popup'),
    connectButton.click(),
  ]);
  await consentPage.getByRole('heading', { name: 'Dangol asks for access' }).waitFor();
  if (answer === 'close') await consentPage.close();
  // The page closes itself after the redirects, so there is no navigation to wait for.
  else await consentPage.getByRole('button', { name: answer }).click({ noWaitAfter: true });
}
