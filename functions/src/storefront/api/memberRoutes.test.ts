import { VERIFICATION_RESEND_INTERVAL_MS, type Store } from '@dangol/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import type { BuyerClient } from '../../../../dev/buyer/createBuyerClient';
import { insertMember } from '../../../../dev/fixtures/memberFixtures';
import { insertStore } from '../../../../dev/fixtures/storeFixtures';
import { createTestBuyer } from '../../../test/createTestBuyer';
import { createTestServer, type TestServer } from '../../../test/createTestServer';
import { getCollection, getStoreDocument, listDocuments, queryStoreDocuments } from '../../core/documents';
import { SESSION_LIFETIME_MS } from '../buyerSession';
import { JOIN_TOKEN_LIFETIME_MS } from '../joinStore';

const PHONE_NUMBER = '+821023456789';

let server: TestServer;
let store: Store;
let buyer: BuyerClient;

beforeEach(async () => {
  server = await createTestServer();
  ({ store } = await insertStore(server.context));
  buyer = createTestBuyer(server, store);
});

async function verifyPhone(typedNumber = '010-2345-6789') {
  await buyer.sendCode(typedNumber);
  const { joinToken } = await buyer.verify(typedNumber, server.fakes.gateway.getLatestCode(PHONE_NUMBER));
  return joinToken ?? '';
}

describe('joining', () => {
  it('signs the new member in', async () => {
    await buyer.join({ joinToken: await verifyPhone(), name: ' 김민지 ' });

    expect(await buyer.getProfile()).toMatchObject({ name: '김민지', maskedPhone: '010-****-6789' });
  });

  it('records the consent and the loyal opt-in', async () => {
    const { id } = await buyer.join({ joinToken: await verifyPhone(), name: '김민지', isLoyalOptIn: true });

    expect(await getStoreDocument(server.context, 'members', store.id, id)).toMatchObject({
      consented_at: server.clock.getNowMs(),
      loyal_opt_in: true,
    });
  });

  it('refuses a join without consent', async () => {
    const fields = { name: '김민지', hasConsented: false, isLoyalOptIn: false, inviteCode: null };

    const response = await buyer.request('/api/join', { ...fields, joinToken: await verifyPhone() });

    expect(await response.json()).toMatchObject({ error: { code: 'invalid_request' } });
  });

  it('creates one member when the same phone joins several times at once', async () => {
    const joinToken = await verifyPhone();

    const profiles = await Promise.all([1, 2, 3].map(() => buyer.join({ joinToken, name: '김민지' })));

    const members = await listDocuments(queryStoreDocuments(server.context, 'members', store.id));
    expect(members).toHaveLength(1);
    expect(profiles.map(({ id }) => id)).toEqual(Array(3).fill(members[0]?.id));
  });

  it('links the inviter, whatever the case of the invite code', async () => {
    const inviter = await insertMember(server.context, store.id);
    const inviteCode = inviter.invite_code.toLowerCase();

    const { id } = await buyer.join({ joinToken: await verifyPhone(), name: '김민지', inviteCode });

    expect((await getStoreDocument(server.context, 'members', store.id, id)).invited_by).toBe(inviter.id);
  });

  it("refuses another store's invite code", async () => {
    const { invite_code: inviteCode } = await insertMember(server.context, 'otherStore');

    await expect(
      buyer.join({ joinToken: await verifyPhone(), name: '김민지', inviteCode }),
    ).rejects.toMatchObject({
      code: 'invite_code_unknown',
    });
  });

  it("refuses another store's join token", async () => {
    const { store: otherStore } = await insertStore(server.context);
    const request = { joinToken: await verifyPhone(), name: '김민지' };

    await expect(createTestBuyer(server, otherStore).join(request)).rejects.toMatchObject({
      code: 'code_expired',
    });
  });

  it('refuses an expired join token', async () => {
    const joinToken = await verifyPhone();
    server.clock.advance(JOIN_TOKEN_LIFETIME_MS);

    await expect(buyer.join({ joinToken, name: '김민지' })).rejects.toMatchObject({ code: 'code_expired' });
  });

  it('refuses a malformed join token', async () => {
    await expect(buyer.join({ joinToken: 'a.b', name: '김민지' })).rejects.toMatchObject({
      code: 'code_expired',
    });
  });
});

describe('phone verification', () => {
  it.each(['010-2345-6789', '01023456789', '+82 10-2345-6789'])(
    'signs a member in by %s',
    async (typedNumber) => {
      const member = await insertMember(server.context, store.id, { phoneNumber: PHONE_NUMBER });

      await verifyPhone(typedNumber);

      expect((await buyer.getProfile()).id).toBe(member.id);
    },
  );

  it('refuses a number that is not a mobile number', async () => {
    await expect(buyer.sendCode('02-123-4567')).rejects.toMatchObject({ code: 'invalid_phone' });
  });

  it('refuses a code that another store sent', async () => {
    const { store: otherStore } = await insertStore(server.context);
    await createTestBuyer(server, otherStore).sendCode(PHONE_NUMBER);

    await expect(
      buyer.verify(PHONE_NUMBER, server.fakes.gateway.getLatestCode(PHONE_NUMBER)),
    ).rejects.toMatchObject({
      code: 'code_expired',
    });
  });

  it('limits how often a code is sent', async () => {
    await buyer.sendCode(PHONE_NUMBER);
    server.clock.advance(VERIFICATION_RESEND_INTERVAL_MS - 1);

    await expect(buyer.sendCode(PHONE_NUMBER)).rejects.toMatchObject({ code: 'rate_limited' });
  });
});

describe('sessions', () => {
  it("sets an HttpOnly cookie that is limited to the store's path", async () => {
    const fields = { name: '김민지', hasConsented: true, isLoyalOptIn: false, inviteCode: null };

    const response = await buyer.request('/api/join', { ...fields, joinToken: await verifyPhone() });

    expect(response.headers.get('set-cookie')?.split('; ')).toEqual(
      expect.arrayContaining(['HttpOnly', 'SameSite=Lax', `Path=/functions/serveStorefront/s/${store.slug}`]),
    );
  });

  it("refuses one store's session in another", async () => {
    const member = await insertMember(server.context, store.id);
    const { store: otherStore } = await insertStore(server.context);

    await expect(createTestBuyer(server, otherStore, member).getProfile()).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  it('refuses an expired session', async () => {
    const memberBuyer = createTestBuyer(server, store, await insertMember(server.context, store.id));
    server.clock.advance(SESSION_LIFETIME_MS);

    await expect(memberBuyer.getProfile()).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it("refuses an erased member's session", async () => {
    const member = await insertMember(server.context, store.id);
    await getCollection(server.context, 'members').doc(member.id).update({ erased_at: 1 });

    await expect(createTestBuyer(server, store, member).getProfile()).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  it('ends on sign-out', async () => {
    const memberBuyer = createTestBuyer(server, store, await insertMember(server.context, store.id));

    await memberBuyer.request('/api/sign-out', {});

    await expect(memberBuyer.getProfile()).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it.each<Record<string, string>>([{ 'content-type': 'text/plain' }, { 'sec-fetch-site': 'same-site' }])(
    'refuses a post that another origin could have sent: %j',
    async (headers) => {
      const memberBuyer = createTestBuyer(server, store, await insertMember(server.context, store.id));

      const response = await memberBuyer.request('/api/member', { isLoyalOptIn: true }, headers);

      expect(response.status).toBe(403);
    },
  );

  it('lets a member withdraw the loyal opt-in', async () => {
    const member = await insertMember(server.context, store.id, { loyal_opt_in: true });
    const memberBuyer = createTestBuyer(server, store, member);

    await memberBuyer.request('/api/member', { isLoyalOptIn: false });

    expect((await memberBuyer.getProfile()).isLoyalOptIn).toBe(false);
  });
});
