import { expect, it } from 'vitest';
import { insertStore } from '../../../dev/fixtures/storeFixtures';
import { createTestServer } from '../../test/createTestServer';
import { listMemberships } from '../staff/memberships';

it("deletes a staff member's account and membership", async () => {
  const { context, callAction } = await createTestServer();
  const { staff } = await insertStore(context);
  await context.auth.createUser({ uid: staff.userId });

  await callAction(staff, 'deleteAccount', {});

  expect((await context.auth.getUsers([{ uid: staff.userId }])).users).toEqual([]);
  expect(await listMemberships(context, staff.userId)).toEqual([]);
});

it('refuses an owner, whose store would be left without one', async () => {
  const { context, callAction } = await createTestServer();
  const { owner } = await insertStore(context);

  await expect(callAction(owner, 'deleteAccount', {})).rejects.toMatchObject({ code: 'account_owns_store' });
});
