import { getStaffMemberId, STAFF_INVITE_LIFETIME_MS } from '@dangol/domain';
import { CATALOGS } from '../../app/src/locales';
import { insertStore } from '../../dev/fixtures/storeFixtures';
import { injectActionFault } from '../account/accountSteps';
import { expect, test } from '../harness';

test.beforeEach(({ backend }) => {
  backend.context.settings.storefrontBaseDomain = 'dangol.example';
});

test('owner', async ({ backend, openApp, page, capture, language }) => {
  const { common, settings, storeSetup } = CATALOGS[language];
  const name = language === 'ko' ? '미니샵' : 'Mini Shop';
  const { owner } = await insertStore(backend.context, { name, slug: 'mini-shop', language });
  const openRow = (title: string) => page.getByRole('button', { name: title }).first().click();
  const pressButton = (label: string) => page.getByRole('button', { name: label, exact: true }).click();
  await openApp({ user: owner, path: '/settings' });
  await expect(page.getByText('mini-shop.dangol.example')).toBeVisible();
  await capture('owner');

  await openRow(settings.statements.title);
  await capture('statements');
  await pressButton(common.close);
  await openRow(common.signOut);
  await capture('sign-out');
  await pressButton(common.cancel);
  await capture('owner-end');
  await openRow(settings.appLanguage);
  await capture('language');
  await pressButton(common.close);

  await openRow(settings.branding.subtitle);
  await expect(page.getByTestId('store-preview').getByText('mini-shop.dangol.example')).toBeVisible();
  await capture('branding');
  await page
    .getByLabel(storeSetup.storeName)
    .fill('프리미엄 호주산 메리노 울 캐시미어 핸드메이드 전문 편집숍');
  await pressButton(storeSetup.useOwnColor);
  await page.getByLabel(storeSetup.colorCode).fill('0F7');
  await pressButton(common.save);
  await capture('branding-invalid');
  await page.getByLabel(storeSetup.colorCode).fill('0F766E');
  await pressButton(common.save);
  await expect(page.getByText(common.saved, { exact: true })).toBeVisible();
  await page.getByRole('button', { name: settings.viewStore }).scrollIntoViewIfNeeded();
  await expect(page.getByText(common.saved, { exact: true })).toBeHidden();
  await capture('long-name');

  await openRow(settings.business.title);
  await capture('business');
  await page.getByLabel(settings.business.registrationNumber).fill('123-45-67890');
  await pressButton(common.save);
  await capture('business-invalid');

  await openApp({ path: '/settings/payment' });
  await expect(page.getByText(settings.payment.noCommission)).toBeVisible();
  await capture('payment');
  await page.getByRole('switch', { name: settings.payment.bankTransfer }).click();
  await capture('payment-none');
  await page.getByRole('switch', { name: settings.payment.card }).click();
  backend.network.cut();
  await expect(page.getByText(common.offline, { exact: true }).filter({ visible: true })).toBeVisible();
  await capture('payment-offline');
});

test('staff member', async ({ backend, openApp, page, capture, language }) => {
  const { common, settings, storeSetup } = CATALOGS[language];
  const { owner, staff, store } = await insertStore(backend.context, { slug: 'mini-shop' });
  await openApp({ user: staff, path: '/settings' });
  await expect(page.getByText('mini-shop.dangol.example')).toBeVisible();
  await capture('staff-view');
  await page.getByRole('button', { name: settings.account.delete }).click();
  await capture('delete-account');
  await page.getByRole('button', { name: common.cancel }).click();

  await backend.callAction(owner, 'removeStaff', { staffMemberId: getStaffMemberId(store.id, staff.userId) });
  await expect(page.getByText(storeSetup.accessEnded(store.name))).toBeVisible();
  await capture('access-ended');
});

test('staff list', async ({ backend, createPhonePage, openApp, page, capture, language }) => {
  const { common, staff } = CATALOGS[language];
  const { owner, store } = await insertStore(backend.context, { language });
  backend.clock.advance(-STAFF_INVITE_LIFETIME_MS);
  await backend.callAction(owner, 'inviteStaff', {
    email: 'seoyeon.park.weekend.helper@long-company-name.example',
  });
  backend.clock.advance(STAFF_INVITE_LIFETIME_MS);
  await openApp({ user: owner, path: '/settings/staff' });

  await page.getByRole('button', { name: staff.invite }).click();
  await page.getByLabel(staff.emailLabel).fill('hana@example.com');
  await capture('staff-invite');
  await page.getByRole('button', { name: staff.sendInvite }).click();
  await expect(page.getByTestId('invite-code')).toBeVisible();
  await capture('staff-invite-sent');
  await page.getByRole('button', { name: common.done }).click();
  await capture('staff-list');

  await page.getByRole('button', { name: staff.optionsFor('hana@example.com') }).click();
  await capture('staff-menu');
  await page.getByRole('menuitem', { name: staff.withdraw }).click();
  await capture('staff-withdraw');
  await page.getByRole('button', { name: staff.keep }).click();
  await page.getByRole('button', { name: staff.optionsFor('Joon') }).click();
  await page.getByRole('menuitem', { name: staff.remove }).click();
  await capture('staff-remove');
  await page.getByRole('button', { name: staff.keep }).click();

  const staffMembers = await backend.context.firestore
    .collection('staff_members')
    .where('store_id', '==', store.id)
    .where('role', '==', 'staff')
    .get();
  for (const { id } of staffMembers.docs)
    await backend.callAction(owner, 'removeStaff', { staffMemberId: id });
  await expect(page.getByText(staff.emptyTitle)).toBeVisible();
  await capture('staff-empty');

  await expect.poll(() => backend.fakes.inbox.mails).toHaveLength(2);
  const mailPage = await createPhonePage();
  await mailPage.setContent(backend.fakes.inbox.mails[1]!.html);
  await capture('staff-invite-mail', { page: mailPage });
});

test('staff list while it loads', async ({ backend, openApp, page, capture, language }) => {
  const { common, staff } = CATALOGS[language];
  await openApp({ user: (await insertStore(backend.context)).owner, path: '/settings' });
  const staffRow = page.getByRole('button', { name: new RegExp(`^${staff.title}`) });
  await expect(staffRow).toBeVisible();
  backend.network.stall();
  await staffRow.click();
  await expect(page.getByLabel(common.loading).last()).toBeVisible();
  await capture('staff-loading');
});

test('export and deletion', async ({ shop, openApp, page, capture, language }) => {
  const { common, settings } = CATALOGS[language];
  const { deletion } = settings;
  const pressButton = (label: string) => page.getByRole('button', { name: label, exact: true }).click();
  const orderCount = page.getByText(String(shop.orders.length), { exact: true }).filter({ visible: true });
  await openApp({ user: shop.owner, path: '/settings/delete' });
  await expect(orderCount).toBeVisible();
  await capture('delete');

  await pressButton(deletion.exportFirst);
  await expect(orderCount).toBeVisible();
  await capture('export');
  const endHang = await injectActionFault(page, 'exportStoreData', 'hang');
  await pressButton(settings.export.start);
  await capture('export-progress');
  await pressButton(common.cancel);
  endHang();
  const endFailure = await injectActionFault(page, 'exportStoreData', 'fail');
  await pressButton(settings.export.start);
  await expect(page.getByText(common.errors.connection_failed)).toBeVisible();
  await capture('export-error');
  endFailure();
  await Promise.all([page.waitForEvent('download'), pressButton(common.retry)]);
  await capture('export-finished');

  await pressButton(common.back);
  await pressButton(deletion.request);
  await page.getByRole('textbox').fill(shop.store.slug);
  await capture('delete-confirm');
  await pressButton(deletion.confirm);
  await expect(page.getByText(deletion.daysLeft(30))).toBeVisible();
  await capture('delete-requested');
});
