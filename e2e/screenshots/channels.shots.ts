import { CATALOGS } from '../../app/src/locales';
import { insertStore } from '../../dev/fixtures/storeFixtures';
import { answerConsentPage } from '../channels/answerConsentPage';
import { getButton } from '../console/consoleScenario';
import { expect, test } from '../harness';

const LONG_PAGE_NAME = '미니샵 프리미엄 키즈 · 베이비 의류 라이브 특가 공식 페이지 (서울 성수 본점)';

test('connecting', async ({ backend, openApp, page, capture, language }) => {
  const { channels: strings, common } = CATALOGS[language];
  const { video_a: youtube, video_b: facebook } = backend.fakes.social;
  const getConnectButton = (kind: keyof typeof common.channelNames) =>
    getButton(page, strings.connectChannel(common.channelNames[kind]));
  await openApp({ user: (await insertStore(backend.context)).owner, path: '/channels' });
  await expect(getConnectButton('video_a')).toBeVisible();
  await capture('none-connected');

  const [consentPage] = await Promise.all([page.waitForEvent('popup'), getConnectButton('video_a').click()]);
  await capture('waiting-for-consent');
  youtube.accounts = [{ id: 'UCnew', name: 'New channel', isEligible: false }];
  await getButton(consentPage, 'Allow all').click({ noWaitAfter: true });
  await expect(page.getByText(strings.accountErrors.video_a.account_ineligible)).toBeVisible();
  await capture('ineligible');

  facebook.accounts.push(
    { id: '102', name: LONG_PAGE_NAME, isEligible: true },
    { id: '103', name: 'Mini Outlet', isEligible: false },
  );
  await answerConsentPage(getConnectButton('video_b'), 'Allow all');
  await page.getByRole('radio', { name: LONG_PAGE_NAME }).click();
  await capture('page-choice');
  await getButton(page, strings.pageChoice.confirm).click();
  await expect(page.getByText(strings.accountWithChat(LONG_PAGE_NAME))).toBeVisible();
  await capture('just-connected');

  await getConnectButton('video_c').click();
  await expect(page.getByText(strings.instagram.description)).toBeVisible();
  await capture('instagram');
});

test('connected', async ({ backend, shop, openApp, page, capture, language }) => {
  const { channels: strings, common } = CATALOGS[language];
  await openApp({ user: shop.owner, path: '/channels' });
  await expect(page.getByText(strings.statuses.connected, { exact: true })).toHaveCount(4);
  await capture('connected');

  await page.getByTestId('channel-messenger').getByRole('button').click();
  await capture('messenger-details');
  await getButton(page, common.close).click();
  await page.getByTestId('channel-video_a').getByRole('button').click();
  await capture('details');
  await getButton(page, strings.disconnect).click();
  await capture('disconnect');
  await getButton(page, common.cancel).click();
  await getButton(page, common.close).click();

  backend.network.cut();
  await expect(page.getByText(common.offline).last()).toBeVisible();
  await capture('offline');
});

test('faults during a broadcast', async ({
  backend,
  shop,
  openApp,
  page,
  createPhonePage,
  capture,
  language,
  streamTestSender,
}) => {
  const { channels: strings } = CATALOGS[language];
  backend.fakes.social.video_a.setFault('quota');
  await streamTestSender.startEncoder(shop.broadcasts.next);
  await expect.poll(() => backend.fakes.social.video_b.chatReadCount).toBeGreaterThan(0);
  backend.fakes.social.video_b.expireTokens();
  await openApp({ user: shop.owner, path: '/channels' });
  await expect(page.getByText(strings.statuses.chat_paused, { exact: true })).toBeVisible();
  await capture('paused');

  const staffPage = await openApp({ user: shop.staff, path: '/channels', page: await createPhonePage() });
  await expect(staffPage.getByText(strings.statuses.chat_paused, { exact: true })).toBeVisible();
  await capture('staff', { page: staffPage });
});

test('not configured', async ({ backend, openApp, page, capture, language }) => {
  backend.context.socialPlatforms = {};
  await openApp({ user: (await insertStore(backend.context)).owner, path: '/channels' });
  await expect(page.getByText(CATALOGS[language].channels.notConfigured)).toHaveCount(2);
  await capture('not-configured');
});

test('messenger form', async ({ backend, openApp, page, capture, language }) => {
  const { messenger: strings, errors } = CATALOGS[language].channels;
  await openApp({ user: (await insertStore(backend.context)).owner, path: '/channels/messenger' });
  await expect(page.getByText(strings.howItWorks)).toBeVisible();
  await capture('messenger-form');

  await getButton(page, strings.submit).click();
  await expect(page.getByText(strings.fieldErrors.invalid_number)).toBeVisible();
  await capture('messenger-invalid');

  await page.getByLabel(strings.senderId).fill('unowned');
  await page.getByLabel(strings.receivingNumber).fill('070-4512-8800');
  await getButton(page, strings.submit).click();
  await expect(page.getByText(errors.messenger_not_owned)).toBeVisible();
  await capture('messenger-refused');
});

test('Instagram key', async ({ shop, openApp, page, capture, language }) => {
  const strings = CATALOGS[language].channels.instagram;
  await openApp({ user: shop.owner, path: `/broadcasts/${shop.broadcasts.next.id}/encoder` });
  const card = page.getByTestId('instagram-key');
  await card.getByLabel(strings.streamUrl).fill('rtmps://video.example/rtmp/');
  await card.getByLabel(strings.streamKey).fill('17900000000000000?s_bl=1');
  await getButton(card, strings.saveKey).click();
  await expect(card.getByText(strings.keyErrors.not_instagram)).toBeVisible();
  await capture('instagram-key-invalid');

  await card.getByLabel(strings.streamUrl).fill('rtmps://edgetee-upload-icn2-1.xx.fbcdn.net:443/rtmp/');
  await getButton(card, strings.saveKey).click();
  await expect(card.getByText(strings.keyReady)).toBeVisible();
  await capture('instagram-key-saved');
});

test('loading', async ({ backend, openApp, page, capture, language }) => {
  const { channels: strings, common } = CATALOGS[language];
  await openApp({ user: (await insertStore(backend.context)).owner, path: '/more' });
  const channelsRow = page.getByText(strings.title, { exact: true });
  await expect(channelsRow).toBeVisible();
  backend.network.stall();
  await channelsRow.click();
  await expect(page.getByRole('progressbar', { name: common.loading })).toBeVisible();
  await capture('loading');

  await expect(page.getByText(common.noCacheTitle)).toBeVisible();
  await capture('offline-without-cache');
});
