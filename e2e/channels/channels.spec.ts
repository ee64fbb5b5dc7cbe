import { connectFixtureChannels, FIXTURE_RECEIVING_NUMBER } from '../../dev/fixtures/channelFixtures';
import { insertStore } from '../../dev/fixtures/storeFixtures';
import { listDocuments, queryStoreDocuments } from '../../functions/src/core/documents';
import { getButton, getMessage, startConsoleScenario } from '../console/consoleScenario';
import { expect, test } from '../harness';
import { answerConsentPage } from './answerConsentPage';

test('connects YouTube through its consent page, and disconnects it', async ({ backend, openApp }) => {
  const page = await openApp({ user: (await insertStore(backend.context)).owner, path: '/channels' });

  await answerConsentPage(getButton(page, 'Connect YouTube'), 'Allow all');
  await page.getByText('Mini Shop TV · video and chat').click();
  await getButton(page, 'Disconnect').click();
  await getButton(page.getByRole('dialog', { name: 'Disconnect YouTube?' }), 'Disconnect').click();

  await expect(getButton(page, 'Connect YouTube')).toBeVisible();
  await expect.poll(() => backend.fakes.social.video_a.grants).toMatchObject([{ isRevoked: true }]);
});

test('explains a cancelled, a denied and a partial consent, and connects nothing', async ({
  backend,
  openApp,
}) => {
  const page = await openApp({ user: (await insertStore(backend.context)).owner, path: '/channels' });
  const connectButton = getButton(page, 'Connect Facebook');

  await answerConsentPage(connectButton, 'close');
  await expect(page.getByText('Connection cancelled. Nothing changed.')).toBeVisible();
  await answerConsentPage(connectButton, 'Deny');
  await expect(page.getByRole('alert')).toContainText('Access wasn’t allowed');
  await answerConsentPage(connectButton, 'Allow only some');
  await expect(page.getByRole('alert')).toContainText('Some permissions were left off');

  await expect(connectButton).toBeEnabled();
});

test('connects the chosen one of several Pages', async ({ backend, openApp }) => {
  backend.fakes.social.video_b.accounts.push({ id: '102', name: 'Mini Kids', isEligible: true });
  const page = await openApp({ user: (await insertStore(backend.context)).owner, path: '/channels' });

  await answerConsentPage(getButton(page, 'Connect Facebook'), 'Allow all');
  await page.getByRole('radio', { name: 'Mini Kids' }).click();
  await getButton(page, 'Connect this Page').click();

  await expect(page.getByTestId('channel-video_b')).toContainText('Mini Kids · video and chat');
});

test('resumes chat from the console after a token expires', async ({
  backend,
  openApp,
  streamTestSender,
}) => {
  const { owner, path } = await startConsoleScenario(backend, streamTestSender, ['video_a']);
  const youtube = backend.fakes.social.video_a;
  const page = await openApp({ user: owner, path });
  await expect.poll(() => youtube.postComment({ authorName: 'Sora', body: 'Before' })).toBe(true);
  await expect(getMessage(page, 'Before')).toBeVisible();
  youtube.expireTokens();
  await expect(page.getByText('YouTube signed you out, so its chat is paused.')).toBeVisible();
  youtube.postComment({ authorName: 'Sora', body: 'While paused' });

  await answerConsentPage(getButton(page, 'Reconnect'), 'Allow all');

  await expect(getMessage(page, 'While paused')).toHaveCount(1);
  await expect(getMessage(page, 'Before')).toHaveCount(1);
  await expect(page.getByRole('img', { name: 'YouTube: Live' })).toBeVisible();
});

test('connects the messenger after a refused sender id is corrected', async ({ backend, openApp }) => {
  const page = await openApp({ user: (await insertStore(backend.context)).owner, path: '/channels' });
  await getButton(page, 'Connect Messenger').click();
  await page.getByLabel('Sender ID').fill('unowned');
  await page.getByLabel('Receiving number').fill(FIXTURE_RECEIVING_NUMBER);
  await getButton(page, 'Verify and connect').click();
  await expect(page.getByRole('alert')).toContainText('couldn’t confirm these belong to your store');

  await page.getByLabel('Sender ID').fill('minishop');
  await getButton(page, 'Verify and connect').click();

  await expect(page.getByTestId('channel-messenger')).toContainText('Viewers text “minishop” for a link');
});

test('acceptance check 7: a nickname texted twice from one phone sends one link', async ({
  backend,
  openApp,
  streamTestSender,
}) => {
  const { store, owner, broadcast, path } = await startConsoleScenario(backend, streamTestSender);
  await connectFixtureChannels(backend.context, backend.fakes.social, store.id, ['messenger']);
  const page = await openApp({ user: owner, path });
  const text = { receivingNumber: FIXTURE_RECEIVING_NUMBER, fromNumber: '010-2345-6789', text: 'MiniShop' };

  await backend.postWebhook('inbound-text', text);
  await backend.postWebhook('inbound-text', text);

  await expect(page.getByRole('img', { name: 'Purchase links: 1 sent, 0 failed' })).toBeVisible();
  const linkRequests = await listDocuments(queryStoreDocuments(backend.context, 'link_requests', store.id));
  linkRequests.sort((first, second) => first.created_at - second.created_at);
  expect(linkRequests.map(({ result }) => result)).toEqual(['sent', 'ignored']);
  expect(backend.fakes.gateway.purchaseLinks).toMatchObject([
    { phoneNumber: '+821023456789', url: expect.stringContaining(`/live/${broadcast.id}`) },
  ]);
});
