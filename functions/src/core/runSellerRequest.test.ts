import { MAX_REQUEST_BODY_BYTES } from '@dangol/domain';
import { describe, expect, it } from 'vitest';
import { insertStore } from '../../../dev/fixtures/storeFixtures';
import { createTestServer } from '../../test/createTestServer';
import { SELLER_ACTIONS } from '../sellerActions';

function listActionNames(...requiredRoles) {
  return Object.keys(SELLER_ACTIONS)
    .filter((name) => requiredRoles.includes(SELLER_ACTIONS[name].requiredRole))
    .sort();
}

/** Returns the actions that did not refuse `user` with `expectedCode`. */
async function listUnrefusedActions(server, user, actionNames, expectedCode) {
  const errors = await Promise.all(
    actionNames.map((name) => server.callAction(user, name, {}).catch((error) => error)),
  );
  return actionNames.filter((_name, index) => errors[index].code !== expectedCode);
}

// Written out, so that weakening an action's role, or adding an action without a store check, fails a test.
describe('required roles', () => {
  it('opens only sign-in to anonymous callers', () => {
    expect(listActionNames('anonymous')).toEqual([
      'finishProviderSignIn',
      'sendSignInCode',
      'startProviderSignIn',
      'verifySignInCode',
    ]);
  });

  it('lets a user without a store only set one up, join one or delete the account', () => {
    expect(listActionNames('signed_in')).toEqual([
      'acceptEmailInvite',
      'checkSlug',
      'createStore',
      'deleteAccount',
      'getServerTime',
      'redeemStaffInviteCode',
    ]);
  });

  it.each([
    ['plan', ['startPlanCheckout', 'cancelSubscription']],
    ['staff', ['inviteStaff', 'resendStaffInvite', 'removeStaff']],
    ['store settings', ['updatePaymentSettings', 'updateBusinessDetails', 'updateStatementSettings']],
    ['domain', ['setCustomDomain', 'verifyCustomDomain', 'removeCustomDomain']],
    [
      'channels',
      [
        'startChannelConnection',
        'completeChannelConnection',
        'chooseChannelAccount',
        'connectInstagram',
        'connectMessenger',
        'disconnectChannel',
      ],
    ],
    ['points', ['adjustMemberPoints', 'updateInvitePoints']],
    ['exports', ['exportMembers', 'exportStoreData']],
    ['deletion', ['eraseMember', 'requestStoreDeletion', 'cancelStoreDeletion']],
  ])('reserves %s for the owner', (_topic, actionNames) => {
    expect(listActionNames('owner')).toEqual(expect.arrayContaining(actionNames));
  });
});

describe('role checks', () => {
  it('refuses a signed-out caller every action that is not anonymous', async () => {
    const server = await createTestServer();

    expect(
      await listUnrefusedActions(
        server,
        null,
        listActionNames('signed_in', 'staff', 'owner'),
        'unauthenticated',
      ),
    ).toEqual([]);
  });

  it("refuses another store's owner every store action", async () => {
    const server = await createTestServer();
    const { store } = await insertStore(server.context);
    const { owner: otherOwner } = await insertStore(server.context);

    expect(
      await listUnrefusedActions(
        server,
        { ...otherOwner, storeId: store.id },
        listActionNames('staff', 'owner'),
        'forbidden',
      ),
    ).toEqual([]);
  });

  it('refuses staff every owner action', async () => {
    const server = await createTestServer();
    const { staff } = await insertStore(server.context);

    expect(await listUnrefusedActions(server, staff, listActionNames('owner'), 'forbidden')).toEqual([]);
  });
});

describe('input checks', () => {
  it.each(['unknownAction', 'constructor'])('refuses the action name %s', async (actionName) => {
    const server = await createTestServer();

    await expect(server.callAction(null, actionName, {})).rejects.toMatchObject({ code: 'invalid_request' });
  });

  it('refuses a body above the limit', async () => {
    const server = await createTestServer();

    const request = server.callAction(null, 'markAlertsRead', {
      padding: 'x'.repeat(MAX_REQUEST_BODY_BYTES),
    });

    await expect(request).rejects.toThrow('too large');
  });

  it('refuses a document id that holds a path', async () => {
    const server = await createTestServer();
    const { owner } = await insertStore(server.context);

    await expect(
      server.callAction(owner, 'markOrderRefunded', { orderId: 'a/b/c', amountKrw: 1 }),
    ).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });
});
