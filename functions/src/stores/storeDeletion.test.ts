import { DAY_MS, DELETION_GRACE_PERIOD_MS, getStaffMemberId } from '@dangol/domain';
import { describe, expect, it, vi } from 'vitest';
import { insertBroadcast } from '../../../dev/fixtures/broadcastFixtures';
import { connectFixtureChannels } from '../../../dev/fixtures/channelFixtures';
import { placeFixtureOrder } from '../../../dev/fixtures/orderFixtures';
import { insertProduct } from '../../../dev/fixtures/productFixtures';
import { createFixtureUser, insertStore, type StoreFixture } from '../../../dev/fixtures/storeFixtures';
import { createTestServer, type TestServer } from '../../test/createTestServer';
import { findDocument, getCollection, getStore, listDocuments } from '../core/documents';
import { purgeDueStores } from './purgeStores';

/** A store with accounts, media, an invite, an order, a broadcast and a collection that no type declares. */
async function insertUsedStore({ context, fakes, callAction }: TestServer): Promise<StoreFixture> {
  const fixture = await insertStore(context);
  const { store, owner, staff } = fixture;
  await Promise.all([
    context.auth.createUser({ uid: owner.userId }),
    context.auth.createUser({ uid: staff.userId }),
    fakes.media.putObject(`stores/${store.id}/logo/logo.png`, Buffer.from('logo')),
    context.firestore.collection('future_feature').add({ store_id: store.id }),
    insertBroadcast(context, store.id),
  ]);
  await callAction(owner, 'inviteStaff', { email: 'hana@example.com' });
  await placeFixtureOrder(context, await insertProduct(context, store.id), { state: 'paid' });
  return fixture;
}

async function createServerWithDueStore() {
  const server = await createTestServer();
  const fixture = await insertUsedStore(server);
  await server.callAction(fixture.owner, 'requestStoreDeletion', {});
  server.clock.advance(DELETION_GRACE_PERIOD_MS);
  return { ...server, ...fixture };
}

/** Every document, in any collection, that holds the store's id in any field. */
async function listDocumentsMentioning({ context }: TestServer, storeId: string): Promise<unknown[]> {
  const collections = await context.firestore.listCollections();
  const documents = await Promise.all(collections.map((collection) => listDocuments(collection)));
  return documents.flat().filter((document) => JSON.stringify(document).includes(storeId));
}

async function listAccountIds({ context }: TestServer): Promise<string[]> {
  return (await context.auth.listUsers()).users.map(({ uid }) => uid);
}

describe('a deletion request', () => {
  it('sets the status and stops billing', async () => {
    const { callAction, context, deliverOutbox, fakes } = await createTestServer();
    const { owner, store } = await insertStore(context);

    await callAction(owner, 'requestStoreDeletion', {});
    await deliverOutbox();

    expect((await getStore(context, store.id)).status).toBe('deleted_requested');
    expect(fakes.gateway.billing.cancelledStoreIds).toEqual([store.id]);
  });

  it('keeps its first time when repeated', async () => {
    const { callAction, clock, context } = await createTestServer();
    const { owner, store } = await insertStore(context);
    const firstRequestMs = clock.getNowMs();
    await callAction(owner, 'requestStoreDeletion', {});
    clock.advance(DAY_MS);

    await callAction(owner, 'requestStoreDeletion', {});

    expect((await getStore(context, store.id)).deletion_requested_at).toBe(firstRequestMs);
  });

  it('is refused during a live broadcast', async () => {
    const { callAction, context } = await createTestServer();
    const { owner, store } = await insertStore(context);
    await insertBroadcast(context, store.id, { state: 'live' });

    await expect(callAction(owner, 'requestStoreDeletion', {})).rejects.toMatchObject({
      code: 'store_is_live',
    });
  });

  it.each([
    { elapsedDays: 5, paidDays: null, expectedStatus: 'trial' },
    { elapsedDays: 20, paidDays: null, expectedStatus: 'suspended' },
    { elapsedDays: 20, paidDays: 25, expectedStatus: 'active' },
  ])(
    'restores $expectedStatus when cancelled on day $elapsedDays',
    async ({ elapsedDays, paidDays, expectedStatus }) => {
      const { callAction, clock, context } = await createTestServer();
      const { owner, store } = await insertStore(context, {
        paid_until: paidDays && clock.getNowMs() + paidDays * DAY_MS,
      });
      await callAction(owner, 'requestStoreDeletion', {});
      clock.advance(elapsedDays * DAY_MS);

      await callAction(owner, 'cancelStoreDeletion', {});

      expect((await getStore(context, store.id)).status).toBe(expectedStatus);
    },
  );
});

describe('the purge', () => {
  it('waits for the full 30 days', async () => {
    const server = await createServerWithDueStore();
    server.clock.advance(-1);

    await purgeDueStores(server.context);

    expect((await getStore(server.context, server.store.id)).purge_started_at).toBeNull();
  });

  it('leaves no document, media object or account of the store', async () => {
    const server = await createServerWithDueStore();

    await purgeDueStores(server.context);

    expect(await listDocumentsMentioning(server, server.store.id)).toEqual([]);
    expect(await server.fakes.media.listObjectKeys('stores/')).toEqual([]);
    expect(await listAccountIds(server)).toEqual([]);
  });

  it('leaves another store untouched', async () => {
    const server = await createServerWithDueStore();
    const other = await insertUsedStore(server);
    const documentsBefore = await listDocumentsMentioning(server, other.store.id);

    await purgeDueStores(server.context);

    expect(await listDocumentsMentioning(server, other.store.id)).toEqual(documentsBefore);
    expect(await server.fakes.media.listObjectKeys('stores/')).toEqual([
      `stores/${other.store.id}/logo/logo.png`,
    ]);
    expect((await listAccountIds(server)).sort()).toEqual([other.owner.userId, other.staff.userId].sort());
  });

  it("revokes the store's channel tokens", async () => {
    const server = await createServerWithDueStore();
    await connectFixtureChannels(server.context, server.fakes.social, server.store.id, ['video_a']);
    const revokeTokens = vi.spyOn(server.context.socialPlatforms.video_a!, 'revokeTokens');

    await purgeDueStores(server.context);

    expect(revokeTokens).toHaveBeenCalledOnce();
  });

  it('keeps an account that belongs to another store too', async () => {
    const server = await createServerWithDueStore();
    const { context, staff, store } = server;
    const membership = await findDocument(context, 'staff_members', getStaffMemberId(store.id, staff.userId));
    const id = getStaffMemberId('otherStore', staff.userId);
    await getCollection(context, 'staff_members')
      .doc(id)
      .set({ ...membership!, id, store_id: 'otherStore' });

    await purgeDueStores(context);

    expect(await listAccountIds(server)).toEqual([staff.userId]);
  });

  it('runs on the schedule and frees the slug', async () => {
    const { callAction, runScheduledJobs, store } = await createServerWithDueStore();

    await runScheduledJobs();

    expect(
      await callAction(createFixtureUser(null, 'Yuna'), 'checkSlug', { slug: store.slug }),
    ).toMatchObject({ problem: null });
  });

  it('refuses a cancellation once it has started', async () => {
    const { callAction, context, owner, store } = await createServerWithDueStore();
    vi.spyOn(context.mediaStore, 'removeAll').mockRejectedValue(new Error('Injected media fault'));
    await purgeDueStores(context);

    await expect(callAction(owner, 'cancelStoreDeletion', {})).rejects.toMatchObject({ code: 'forbidden' });
    expect((await getStore(context, store.id)).status).toBe('deleted_requested');
  });

  it('either spares the store or refuses a cancellation that races it', async () => {
    const { callAction, context, owner, store } = await createServerWithDueStore();

    const [cancellation] = await Promise.allSettled([
      callAction(owner, 'cancelStoreDeletion', {}),
      purgeDueStores(context),
    ]);

    const isStoreKept = (await findDocument(context, 'stores', store.id)) !== null;
    expect(isStoreKept).toBe(cancellation.status === 'fulfilled');
  });

  it('resumes after a failure', async () => {
    const server = await createServerWithDueStore();
    vi.spyOn(server.context.mediaStore, 'removeAll').mockRejectedValueOnce(new Error('Injected media fault'));
    await purgeDueStores(server.context);
    expect(await findDocument(server.context, 'stores', server.store.id)).not.toBeNull();

    await purgeDueStores(server.context);

    expect(await listDocumentsMentioning(server, server.store.id)).toEqual([]);
  });

  it('waits for a platform that fails to revoke a token', async () => {
    const server = await createServerWithDueStore();
    await connectFixtureChannels(server.context, server.fakes.social, server.store.id, ['video_a']);
    const revokeTokens = vi.spyOn(server.context.socialPlatforms.video_a!, 'revokeTokens');
    revokeTokens.mockRejectedValueOnce(new Error('Injected platform fault'));
    await purgeDueStores(server.context);

    await purgeDueStores(server.context);

    expect(revokeTokens).toHaveBeenCalledTimes(2);
  });

  it('finishes when a revocation still fails after a day', async () => {
    const server = await createServerWithDueStore();
    await connectFixtureChannels(server.context, server.fakes.social, server.store.id, ['video_a']);
    const revokeTokens = vi.spyOn(server.context.socialPlatforms.video_a!, 'revokeTokens');
    revokeTokens.mockRejectedValue(new Error('Injected platform fault'));
    await purgeDueStores(server.context);
    server.clock.advance(DAY_MS);

    await purgeDueStores(server.context);

    expect(await listDocumentsMentioning(server, server.store.id)).toEqual([]);
  });

  it('deletes a document that is written while it runs', async () => {
    const server = await createServerWithDueStore();
    vi.spyOn(server.context.mediaStore, 'removeAll').mockImplementationOnce(async (storeId) => {
      await server.context.firestore.collection('outbox').add({ store_id: storeId });
    });

    await purgeDueStores(server.context);

    expect(await listDocumentsMentioning(server, server.store.id)).toEqual([]);
  });

  it('resumes after it runs out of time', async () => {
    const server = await createServerWithDueStore();
    const getNowMs = vi.spyOn(server.clock, 'getNowMs').mockImplementation(() => server.clock.advance(5000));
    await purgeDueStores(server.context);
    getNowMs.mockRestore();
    expect(await findDocument(server.context, 'stores', server.store.id)).not.toBeNull();

    await purgeDueStores(server.context);

    expect(await listDocumentsMentioning(server, server.store.id)).toEqual([]);
  });
});
