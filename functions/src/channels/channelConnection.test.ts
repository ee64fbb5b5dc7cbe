import { getChannelId, HOUR_MS, SOCIAL_CHAT_KINDS, type SocialChatKind } from '@dangol/domain';
import { describe, expect, it } from 'vitest';
import { insertStore } from '../../../dev/fixtures/storeFixtures';
import { createSimulcastTest } from '../../test/createSimulcastTest';
import { createTestServer } from '../../test/createTestServer';
import { followCallback, giveConsent, submitConsentPage } from '../../test/giveConsent';
import { createSocialPlatforms } from '../adapters/social/createSocialPlatforms';
import { findDocument } from '../core/documents';

const PAGES = [
  { id: '101', name: 'Mini Shop Page', isEligible: true },
  { id: '102', name: 'Mini Kids', isEligible: true },
  { id: '103', name: 'Mini Outlet', isEligible: false },
];

async function setUpStore() {
  const server = await createTestServer();
  const { store, owner, staff } = await insertStore(server.context);
  async function connectPlatform(kind: SocialChatKind, decision?: 'partial') {
    const { connectionCode } = await giveConsent(server, owner, kind, decision);
    return {
      connectionCode,
      ...(await server.callAction(owner, 'completeChannelConnection', { connectionCode })),
    };
  }
  const getChannel = (kind: SocialChatKind) =>
    findDocument(server.context, 'channels', getChannelId(store.id, kind));
  return { ...server, server, owner, staff, connect: connectPlatform, getChannel };
}

describe.each(SOCIAL_CHAT_KINDS)('connecting %s', (kind) => {
  it('stores the account that gave consent', async () => {
    const { connect, getChannel, fakes } = await setUpStore();

    await connect(kind);

    const { id, name } = fakes.social[kind].accounts[0]!;
    expect(await getChannel(kind)).toMatchObject({
      status: 'connected',
      external_id: id,
      account_name: name,
    });
  });

  it('reports a denied consent', async () => {
    const { server, owner } = await setUpStore();

    expect((await giveConsent(server, owner, kind, 'deny')).error).toBe('consent_denied');
  });

  it('refuses a consent that left out a scope', async () => {
    const { connect, getChannel } = await setUpStore();

    await expect(connect(kind, 'partial')).rejects.toMatchObject({ code: 'permission_missing' });
    expect(await getChannel(kind)).toBeNull();
  });

  it('refuses an account that cannot go live', async () => {
    const { connect, fakes } = await setUpStore();
    fakes.social[kind].accounts[0]!.isEligible = false;

    await expect(connect(kind)).rejects.toMatchObject({ code: 'account_ineligible' });
  });

  it('refuses a person without a channel or Page', async () => {
    const { connect, fakes } = await setUpStore();
    fakes.social[kind].accounts = [];

    await expect(connect(kind)).rejects.toMatchObject({ code: 'account_not_found' });
  });

  it('reports an outage as unavailable', async () => {
    const { connect, fakes } = await setUpStore();
    fakes.social[kind].setFault('outage');

    await expect(connect(kind)).rejects.toMatchObject({ code: 'service_unavailable' });
  });
});

describe('the state and the connection code', () => {
  it('accepts a state once', async () => {
    const { server, callAction, owner } = await setUpStore();
    const { authorizationUrl } = await callAction(owner, 'startChannelConnection', { kind: 'video_a' });
    const callbackUrl = await submitConsentPage(authorizationUrl, 'approve');
    await followCallback(server, callbackUrl);

    expect(await followCallback(server, callbackUrl)).toEqual({ error: 'connection_expired' });
  });

  it('refuses an expired state', async () => {
    const { server, callAction, owner, clock } = await setUpStore();
    const { authorizationUrl } = await callAction(owner, 'startChannelConnection', { kind: 'video_a' });
    const callbackUrl = await submitConsentPage(authorizationUrl, 'approve');
    clock.advance(HOUR_MS);

    expect(await followCallback(server, callbackUrl)).toEqual({ error: 'connection_expired' });
  });

  it('returns to the app when the callback has no state', async () => {
    const { server } = await setUpStore();

    expect(await followCallback(server, new URL('?code=abc', server.fakes.url))).toEqual({
      error: 'connection_expired',
    });
  });

  it('does not accept the state as a connection code', async () => {
    const { callAction, owner } = await setUpStore();
    const { authorizationUrl } = await callAction(owner, 'startChannelConnection', { kind: 'video_a' });
    const connectionCode = new URL(authorizationUrl).searchParams.get('state')!;

    await expect(callAction(owner, 'completeChannelConnection', { connectionCode })).rejects.toMatchObject({
      code: 'connection_expired',
    });
  });

  it("refuses the code of another store's owner", async () => {
    const { server, callAction, owner, context } = await setUpStore();
    const { connectionCode } = await giveConsent(server, (await insertStore(context)).owner, 'video_a');

    await expect(callAction(owner, 'completeChannelConnection', { connectionCode })).rejects.toMatchObject({
      code: 'connection_expired',
    });
  });

  it('accepts a code once', async () => {
    const { connect, callAction, owner } = await setUpStore();
    const { connectionCode } = await connect('video_a');

    await expect(callAction(owner, 'completeChannelConnection', { connectionCode })).rejects.toMatchObject({
      code: 'connection_expired',
    });
  });

  it('answers a repeat of the same request as before', async () => {
    const { server, callAction, owner } = await setUpStore();
    const { connectionCode } = await giveConsent(server, owner, 'video_a');
    await callAction(owner, 'completeChannelConnection', { connectionCode }, 'request-1');

    expect(await callAction(owner, 'completeChannelConnection', { connectionCode }, 'request-1')).toEqual({
      accountChoices: [],
    });
  });
});

describe('several Pages', () => {
  it('offers every Page, across result pages, without tokens', async () => {
    const { connect, fakes, getChannel } = await setUpStore();
    Object.assign(fakes.social.video_b, { accounts: PAGES, maxPageSize: 2 });

    const { accountChoices } = await connect('video_b');

    expect(accountChoices).toEqual(
      PAGES.map(({ id, name, isEligible }) => ({ accountId: id, name, isEligible })),
    );
    expect(await getChannel('video_b')).toBeNull();
  });

  it('connects the chosen Page', async () => {
    const { connect, fakes, getChannel, callAction, owner } = await setUpStore();
    fakes.social.video_b.accounts = PAGES;
    const { connectionCode } = await connect('video_b');

    await callAction(owner, 'chooseChannelAccount', { connectionCode, accountId: '102' });

    expect(await getChannel('video_b')).toMatchObject({ status: 'connected', account_name: 'Mini Kids' });
  });

  it.each([
    ['103', 'account_ineligible'],
    ['999', 'account_not_found'],
  ])('refuses the Page %s as %s', async (accountId, code) => {
    const { connect, fakes, callAction, owner } = await setUpStore();
    fakes.social.video_b.accounts = PAGES;
    const { connectionCode } = await connect('video_b');

    await expect(
      callAction(owner, 'chooseChannelAccount', { connectionCode, accountId }),
    ).rejects.toMatchObject({ code });
  });
});

describe('reconnecting during a broadcast', () => {
  it('selects the Page that is live without asking', async () => {
    const test = await createSimulcastTest();
    (await test.startRelay('video_b')).accounts.unshift(...PAGES);
    const { connectionCode } = await giveConsent(test, test.owner, 'video_b');

    await test.callAction(test.owner, 'completeChannelConnection', { connectionCode });

    expect(await test.getChannel('video_b')).toMatchObject({ external_id: '100000000000001' });
    expect((await test.getRelay('video_b'))?.restart_count).toBe(1);
  });

  it('refuses another account', async () => {
    const test = await createSimulcastTest();
    (await test.startRelay('video_a')).accounts = [{ id: 'UCother', name: 'Other', isEligible: true }];
    const { connectionCode } = await giveConsent(test, test.owner, 'video_a');

    await expect(
      test.callAction(test.owner, 'completeChannelConnection', { connectionCode }),
    ).rejects.toMatchObject({ code: 'account_mismatch' });
  });
});

it('lets only the owner start a connection', async () => {
  const { callAction, staff } = await setUpStore();

  await expect(callAction(staff, 'startChannelConnection', { kind: 'video_a' })).rejects.toMatchObject({
    code: 'forbidden',
  });
});

it('reports a platform that the operator has not configured', async () => {
  const { callAction, owner, context } = await setUpStore();
  context.socialPlatforms = { ...createSocialPlatforms({}), video_b: context.socialPlatforms.video_b };

  expect(await callAction(owner, 'listConfiguredPlatforms', {})).toEqual({ kinds: ['video_b'] });
  await expect(callAction(owner, 'startChannelConnection', { kind: 'video_a' })).rejects.toMatchObject({
    code: 'not_configured',
  });
});
