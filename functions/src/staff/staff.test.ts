import {
  getStaffMemberId,
  MAX_STAFF_MEMBERS,
  STAFF_INVITE_LIFETIME_MS,
  formatStaffInviteCode,
} from '@dangol/domain';
import { describe, expect, it } from 'vitest';
import { insertBroadcast } from '../../../dev/fixtures/broadcastFixtures';
import { createFixtureUser, insertStore, type FixtureUser } from '../../../dev/fixtures/storeFixtures';
import { createTestServer } from '../../test/createTestServer';
import { findDocument, getCollection, listDocuments } from '../core/documents';
import { listMemberships } from './memberships';

const INVITED_EMAIL = 'hana@example.com';

async function createServerWithInvite(storeName = 'Mini Shop') {
  const server = await createTestServer();
  const fixture = await insertStore(server.context, { name: storeName });
  const { inviteCode } = await server.callAction(fixture.owner, 'inviteStaff', {
    email: ' Hana@Example.com ',
  });
  const [invite] = await listDocuments(
    getCollection(server.context, 'staff_members').where('accepted', '==', false),
  );
  return {
    ...server,
    ...fixture,
    inviteCode,
    inviteId: invite!.id,
    invitee: { ...createFixtureUser(null, 'Hana'), verifiedEmail: INVITED_EMAIL },
    redeem: (user: FixtureUser, code: string) =>
      server.callAction(user, 'redeemStaffInviteCode', { inviteCode: code, displayName: 'Hana' }),
  };
}

function createPhoneUser(): FixtureUser {
  return { ...createFixtureUser(null, 'Hana'), verifiedEmail: null, displayName: null };
}

describe('inviting', () => {
  it('mails the code to the invited address', async () => {
    const { deliverOutbox, fakes, inviteCode } = await createServerWithInvite();

    await deliverOutbox();

    expect(fakes.inbox.mails).toMatchObject([
      {
        to: [INVITED_EMAIL],
        subject: 'Join Mini Shop on Dangol',
        text: expect.stringContaining(formatStaffInviteCode(inviteCode)),
      },
    ]);
  });

  it("escapes the store's name in the mail", async () => {
    const { deliverOutbox, fakes } = await createServerWithInvite('<b>Mini</b>');

    await deliverOutbox();

    expect(fakes.inbox.mails[0]?.html).toContain('&lt;b&gt;Mini&lt;/b&gt;');
  });

  it('stores the code nowhere in plain text', async () => {
    const { context, inviteCode } = await createServerWithInvite();

    const documents = await Promise.all(
      (await context.firestore.listCollections()).map((collection) => listDocuments(collection)),
    );

    expect(JSON.stringify(documents)).not.toContain(inviteCode);
  });

  it('sends one mail for a repeated request', async () => {
    const { context, callAction, deliverOutbox, fakes } = await createTestServer();
    const { owner } = await insertStore(context);

    await callAction(owner, 'inviteStaff', { email: INVITED_EMAIL }, 'same-request');
    await callAction(owner, 'inviteStaff', { email: INVITED_EMAIL }, 'same-request');
    await deliverOutbox();

    expect(fakes.inbox.mails).toHaveLength(1);
  });

  it("refuses a current member's address", async () => {
    const { callAction, owner, staff } = await createServerWithInvite();

    await expect(callAction(owner, 'inviteStaff', { email: staff.verifiedEmail! })).rejects.toMatchObject({
      code: 'already_staff',
    });
  });

  it('refuses an invite beyond the staff limit', async () => {
    const { callAction, owner } = await createServerWithInvite();
    for (let memberCount = 3; memberCount < MAX_STAFF_MEMBERS; memberCount += 1) {
      await callAction(owner, 'inviteStaff', { email: `staff${memberCount}@example.com` });
    }

    await expect(callAction(owner, 'inviteStaff', { email: 'extra@example.com' })).rejects.toMatchObject({
      code: 'staff_limit_reached',
    });
  });

  it('refuses a request that names a role', async () => {
    const { callAction, owner } = await createServerWithInvite();
    const input = { email: 'extra@example.com', role: 'owner' };

    await expect(callAction(owner, 'inviteStaff', input)).rejects.toMatchObject({ code: 'invalid_request' });
  });

  it('refuses staff', async () => {
    const { callAction, staff } = await createServerWithInvite();

    await expect(callAction(staff, 'inviteStaff', { email: 'extra@example.com' })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});

describe('matching by e-mail', () => {
  it('makes the invited account a staff member', async () => {
    const { callAction, context, invitee, store } = await createServerWithInvite();

    await callAction(invitee, 'acceptEmailInvite', {});

    expect(await listMemberships(context, invitee.userId)).toMatchObject([
      { id: getStaffMemberId(store.id, invitee.userId), role: 'staff', display_name: 'Hana' },
    ]);
  });

  it('matches nothing without a verified address', async () => {
    const { callAction } = await createServerWithInvite();

    expect(await callAction(createPhoneUser(), 'acceptEmailInvite', {})).toEqual({ storeId: null });
  });

  it('ignores an expired invite', async () => {
    const { callAction, clock, invitee } = await createServerWithInvite();
    clock.advance(STAFF_INVITE_LIFETIME_MS);

    expect(await callAction(invitee, 'acceptEmailInvite', {})).toEqual({ storeId: null });
  });

  it("uses up the invite's code", async () => {
    const { callAction, invitee, inviteCode, redeem } = await createServerWithInvite();
    await callAction(invitee, 'acceptEmailInvite', {});

    await expect(redeem(createPhoneUser(), inviteCode)).rejects.toMatchObject({
      code: 'staff_invite_invalid',
    });
  });
});

describe('an invite code', () => {
  it('admits a phone account, in any case and with its hyphen', async () => {
    const { inviteCode, redeem, store } = await createServerWithInvite();

    expect(await redeem(createPhoneUser(), formatStaffInviteCode(inviteCode).toLowerCase())).toEqual({
      storeId: store.id,
    });
  });

  it('admits one of two accounts that use it at once', async () => {
    const { inviteCode, redeem } = await createServerWithInvite();

    const results = await Promise.allSettled([
      redeem(createPhoneUser(), inviteCode),
      redeem(createPhoneUser(), inviteCode),
    ]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('expires', async () => {
    const { clock, inviteCode, redeem } = await createServerWithInvite();
    clock.advance(STAFF_INVITE_LIFETIME_MS);

    await expect(redeem(createPhoneUser(), inviteCode)).rejects.toMatchObject({
      code: 'staff_invite_invalid',
    });
  });

  it('is replaced by a resend', async () => {
    const { callAction, inviteCode, inviteId, owner, redeem, store } = await createServerWithInvite();

    const resent = await callAction(owner, 'resendStaffInvite', { staffMemberId: inviteId });

    await expect(redeem(createPhoneUser(), inviteCode)).rejects.toMatchObject({
      code: 'staff_invite_invalid',
    });
    expect(await redeem(createPhoneUser(), resent.inviteCode)).toEqual({ storeId: store.id });
  });

  it('is refused after ten wrong guesses', async () => {
    const { inviteCode, redeem } = await createServerWithInvite();
    const user = createPhoneUser();
    for (let attemptCount = 0; attemptCount < 10; attemptCount += 1) {
      await expect(redeem(user, '0000000000')).rejects.toMatchObject({ code: 'staff_invite_invalid' });
    }

    await expect(redeem(user, inviteCode)).rejects.toMatchObject({ code: 'rate_limited' });
  });

  it('cannot demote the owner who enters it', async () => {
    const { inviteCode, owner, redeem } = await createServerWithInvite();

    await expect(redeem(owner, inviteCode)).rejects.toMatchObject({ code: 'already_in_store' });
  });
});

describe('removing', () => {
  it("refuses the removed member's next request", async () => {
    const { callAction, owner, staff, store } = await createServerWithInvite();

    await callAction(owner, 'removeStaff', { staffMemberId: getStaffMemberId(store.id, staff.userId) });

    await expect(callAction(staff, 'getStoreAddress', {})).rejects.toMatchObject({ code: 'forbidden' });
  });

  it("replaces a scheduled broadcast's stream key", async () => {
    const { callAction, context, owner, staff, store } = await createServerWithInvite();
    const broadcast = await insertBroadcast(context, store.id);

    await callAction(owner, 'removeStaff', { staffMemberId: getStaffMemberId(store.id, staff.userId) });

    expect(await findDocument(context, 'broadcasts', broadcast.id)).toMatchObject({
      stream_key: expect.not.stringContaining(broadcast.stream_key),
    });
  });

  it('withdraws a pending invite', async () => {
    const { callAction, invitee, inviteId, owner } = await createServerWithInvite();

    await callAction(owner, 'removeStaff', { staffMemberId: inviteId });

    expect(await callAction(invitee, 'acceptEmailInvite', {})).toEqual({ storeId: null });
  });

  it('refuses to remove the owner', async () => {
    const { callAction, owner, store } = await createServerWithInvite();

    await expect(
      callAction(owner, 'removeStaff', { staffMemberId: getStaffMemberId(store.id, owner.userId) }),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });

  it("leaves another store's member alone", async () => {
    const { callAction, context, owner } = await createServerWithInvite();
    const other = await insertStore(context);

    await callAction(owner, 'removeStaff', {
      staffMemberId: getStaffMemberId(other.store.id, other.staff.userId),
    });

    expect(await listMemberships(context, other.staff.userId)).toHaveLength(1);
  });
});
