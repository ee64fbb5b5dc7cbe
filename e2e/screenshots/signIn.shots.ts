import { CATALOGS } from '../../app/src/locales';
import { createFixtureUser, insertStore } from '../../dev/fixtures/storeFixtures';
import { createPhoneNumber, injectActionFault, openIdentityPage } from '../account/accountSteps';
import { expect, test } from '../harness';
import { createPhotoFile, pickFiles } from '../products/pickFiles';

test('welcome', async ({ backend, openApp, page, capture, language }) => {
  const { auth, common } = CATALOGS[language];
  const googleButton = page.getByRole('button', { name: auth.continueWith('Google') });
  await openApp();
  await expect(googleButton).toBeVisible();
  await capture('welcome');

  const identityPage = await openIdentityPage(googleButton);
  await capture('local-identity-page', { page: identityPage });
  await capture('welcome-pending');
  await identityPage.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByText(auth.errors.sign_in_denied)).toBeVisible();
  await capture('welcome-refused');

  const endFault = await injectActionFault(page, 'startProviderSignIn', 'hang');
  await googleButton.click();
  await expect(page.getByText(auth.takingLong)).toBeVisible();
  await capture('welcome-slow');

  endFault();
  backend.context.identityProviders = {};
  await page.getByRole('button', { name: common.retry }).click();
  await expect(page.getByText(auth.providerUnavailable('Google'))).toBeVisible();
  await capture('welcome-not-configured');
});

test('phone', async ({ backend, openApp, page, capture, language }) => {
  const { auth, storeSetup } = CATALOGS[language];
  const phoneNumber = createPhoneNumber();
  await openApp({ path: '/sign-in/phone' });
  await expect(page.getByText(auth.phone.numberTitle)).toBeVisible();
  await capture('phone');

  await page.getByRole('textbox').fill('02-345');
  await page.getByRole('button', { name: auth.phone.sendCode }).click();
  await expect(page.getByText(auth.errors.invalid_phone)).toBeVisible();
  await capture('phone-invalid');

  await page.getByRole('textbox').fill(phoneNumber.typed);
  await page.getByRole('button', { name: auth.phone.sendCode }).click();
  await page.getByLabel(auth.phone.codeLabel).fill('481');
  await capture('code');

  const code = backend.fakes.gateway.getLatestCode(phoneNumber.e164);
  await page.getByLabel(auth.phone.codeLabel).fill(code === '481027' ? '481028' : '481027');
  await expect(page.getByText(auth.errors.code_incorrect)).toBeVisible();
  await capture('code-incorrect');

  await page.getByLabel(auth.phone.codeLabel).fill(code);
  await page.getByRole('button', { name: storeSetup.submit }).click();
  await page.getByText(storeSetup.statementEmail).scrollIntoViewIfNeeded();
  await capture('setup-phone-account');
});

test('setup', async ({ backend, openApp, page, capture, language }) => {
  const { common, settings, staff, storeSetup } = CATALOGS[language];
  backend.context.settings.storefrontBaseDomain = 'dangol.example';
  await insertStore(backend.context, { slug: 'mini-shop' });
  const endFailure = await injectActionFault(page, 'acceptEmailInvite', 'fail');
  await openApp({ user: createFixtureUser(null, 'Yuna') });
  await expect(page.getByText(common.errors.connection_failed)).toBeVisible();
  await capture('setup-error');

  endFailure();
  const endHang = await injectActionFault(page, 'acceptEmailInvite', 'hang');
  await page.getByRole('button', { name: common.retry }).click();
  await capture('setup-loading');

  endHang();
  await page.reload();
  await expect(page.getByLabel(storeSetup.storeName)).toBeVisible();
  await capture('setup-empty');

  await page.getByLabel(storeSetup.storeName).fill('Mini Shop');
  await expect(page.getByText(storeSetup.errors.taken)).toBeVisible();
  await capture('setup-taken');

  await page.getByLabel(storeSetup.storeName).fill(language === 'ko' ? '유나의 옷장' : 'Yuna Closet');
  await page.getByLabel(storeSetup.slug).fill('yuna-closet');
  await page.getByRole('radio', { name: storeSetup.colorNames.rose }).click();
  await expect(page.getByText(storeSetup.slugAvailable)).toBeVisible();
  await capture('setup-filled');

  await pickFiles(page.getByRole('button', { name: common.media.library }), createPhotoFile());
  await page.getByText(storeSetup.nicknameHint).scrollIntoViewIfNeeded();
  await capture('setup-logo');

  await page.getByRole('button', { name: settings.account.title }).click();
  await capture('setup-account');
  await page.getByRole('button', { name: common.close }).click();

  await page.getByRole('button', { name: storeSetup.enterInviteCode }).click();
  await capture('join');
  await page.getByRole('textbox', { name: staff.join.codeLabel }).fill('ABCDE-FGHJK');
  await page.getByRole('button', { name: staff.join.submit, exact: true }).click();
  await expect(page.getByText(staff.errors.staff_invite_invalid)).toBeVisible();
  await capture('join-refused');
});
