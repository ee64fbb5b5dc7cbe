import { createFixtureId, createFixtureUser, insertStore } from '../../dev/fixtures/storeFixtures';
import { getCollection, listDocuments } from '../../functions/src/core/documents';
import { expect, test } from '../harness';
import { createPhotoFile, pickFiles } from '../products/pickFiles';
import { createPhoneNumber, signInWithProvider } from './accountSteps';

test('acceptance check 1: a new account sets up "my-brand" and Home shows "15 days left"', async ({
  backend,
  openApp,
  page,
}) => {
  await openApp();
  await signInWithProvider(
    page.getByRole('button', { name: 'Continue with Google' }),
    'Yuna',
    `${createFixtureId('yuna')}@example.com`,
  );

  await page.getByLabel('Store name').fill('My Brand');
  await expect(page.getByLabel('Store address')).toHaveValue('my-brand');
  await pickFiles(page.getByRole('button', { name: 'Library' }), createPhotoFile());
  await page.getByRole('button', { name: 'Open my store' }).click();

  await expect(page.getByText('15 days left')).toBeVisible();
  await expect
    .poll(() => listDocuments(getCollection(backend.context, 'stores')))
    .toMatchObject([{ slug: 'my-brand', logo_url: expect.stringContaining('/logo/') }]);
});

test('acceptance check 2: submitting a slug that exists shows an inline "taken" error', async ({
  backend,
  openApp,
  page,
}) => {
  await openApp({ user: createFixtureUser(null, 'Yuna') });
  await page.getByLabel('Store name').fill('My Brand');
  await expect(page.getByText('Available')).toBeVisible();
  await insertStore(backend.context, { slug: 'my-brand' });

  await page.getByRole('button', { name: 'Open my store' }).click();

  await expect(page.getByRole('alert').filter({ hasText: 'taken' })).toBeVisible();
  await expect(page.getByLabel('Store name')).toHaveValue('My Brand');
});

test('an invited address that signs in with Apple reaches the store without setup', async ({
  backend,
  openApp,
  page,
}) => {
  const { owner } = await insertStore(backend.context);
  const email = `${createFixtureId('hana')}@example.com`;
  await backend.callAction(owner, 'inviteStaff', { email });
  await openApp();

  await signInWithProvider(page.getByRole('button', { name: 'Continue with Apple' }), 'Hana', email);

  await expect(page.getByRole('heading', { name: 'Mini Shop' })).toBeVisible();
});

test('a phone account joins a store with an invite code', async ({ backend, openApp, page }) => {
  const { owner } = await insertStore(backend.context);
  const { inviteCode } = await backend.callAction(owner, 'inviteStaff', { email: 'hana@example.com' });
  const phoneNumber = createPhoneNumber();
  await openApp();

  await page.getByRole('button', { name: 'Continue with phone' }).click();
  await page.getByLabel('Mobile number').fill(phoneNumber.typed);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Check your texts')).toBeVisible();
  await page.getByLabel('Six-digit code').fill(backend.fakes.gateway.getLatestCode(phoneNumber.e164));
  await page.getByRole('button', { name: 'Enter invite code' }).click();
  await page.getByRole('textbox', { name: 'Invite code' }).fill(inviteCode);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Hana');
  await page.getByRole('button', { name: 'Join store' }).click();

  await expect(page.getByRole('heading', { name: 'Mini Shop' })).toBeVisible();
});
