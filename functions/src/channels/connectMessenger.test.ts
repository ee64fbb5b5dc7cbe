import { getChannelId } from '@dangol/domain';
import { expect, it } from 'vitest';
import { UNOWNED_SENDER_ID_PREFIX } from '../../../dev/fakes/gateway/createFakeGateway';
import { insertStore } from '../../../dev/fixtures/storeFixtures';
import { createTestServer } from '../../test/createTestServer';
import { findDocument } from '../core/documents';

const account = { senderId: 'MiniShop', receivingNumber: '070-4512-8800' };

async function setUpStores() {
  const server = await createTestServer();
  const [{ store, owner }, { owner: otherOwner }] = await Promise.all([
    insertStore(server.context),
    insertStore(server.context),
  ]);
  const getChannel = () => findDocument(server.context, 'channels', getChannelId(store.id, 'messenger'));
  return { ...server, owner, otherOwner, getChannel };
}

it('connects once the gateway confirms ownership', async () => {
  const { callAction, owner, getChannel } = await setUpStores();

  await callAction(owner, 'connectMessenger', account);

  expect(await getChannel()).toMatchObject({
    status: 'connected',
    external_id: '@minishop',
    receiving_number: '07045128800',
  });
});

it('refuses an account whose ownership the gateway denies', async () => {
  const { callAction, owner, getChannel } = await setUpStores();
  const input = { ...account, senderId: UNOWNED_SENDER_ID_PREFIX };

  await expect(callAction(owner, 'connectMessenger', input)).rejects.toMatchObject({
    code: 'messenger_not_owned',
  });
  expect(await getChannel()).toBeNull();
});

it('does not connect while the gateway is down', async () => {
  const { callAction, owner, fakes } = await setUpStores();
  fakes.gateway.setFailing(true);

  await expect(callAction(owner, 'connectMessenger', account)).rejects.toMatchObject({
    code: 'service_unavailable',
  });
});

it.each([
  { senderId: '@minishop', receivingNumber: '1588-1234' },
  { senderId: '@other', receivingNumber: '+82 70 4512 8800' },
])("refuses another store's sender id or number in %j", async (input) => {
  const { callAction, owner, otherOwner } = await setUpStores();
  await callAction(otherOwner, 'connectMessenger', account);

  await expect(callAction(owner, 'connectMessenger', input)).rejects.toMatchObject({
    code: 'messenger_taken',
  });
});

it('gives an account to one of two stores that ask at once', async () => {
  const { callAction, owner, otherOwner } = await setUpStores();

  const results = await Promise.allSettled(
    [owner, otherOwner].map((user) => callAction(user, 'connectMessenger', account)),
  );

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

it('frees the account when it is disconnected', async () => {
  const { callAction, owner, otherOwner, getChannel } = await setUpStores();
  await callAction(otherOwner, 'connectMessenger', account);
  await callAction(otherOwner, 'disconnectChannel', { kind: 'messenger' });

  await callAction(owner, 'connectMessenger', account);

  expect((await getChannel())?.status).toBe('connected');
});

it('frees the account when it is replaced', async () => {
  const { callAction, owner, otherOwner, getChannel } = await setUpStores();
  await callAction(otherOwner, 'connectMessenger', account);
  await callAction(otherOwner, 'connectMessenger', { senderId: '@other', receivingNumber: '1588-1234' });

  await callAction(owner, 'connectMessenger', account);

  expect((await getChannel())?.status).toBe('connected');
});
