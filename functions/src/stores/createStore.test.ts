import { getTrialDaysLeft, type NewStoreInput } from '@dangol/domain';
import { describe, expect, it } from 'vitest';
import { createFixtureUser, insertStore } from '../../../dev/fixtures/storeFixtures';
import { createTestServer } from '../../test/createTestServer';
import { getCollection, getStore, listDocuments } from '../core/documents';
import { listMemberships } from '../staff/memberships';

const NEW_STORE: NewStoreInput = {
  name: 'My Brand',
  slug: 'my-brand',
  brandColor: '#C2410C',
  senderNickname: 'mybrand',
  ownerName: 'Yuna',
  language: 'ko',
  statementEmail: null,
};

const createSeller = () => createFixtureUser(null, 'Yuna');

describe('createStore', () => {
  it('starts a 15-day trial', async () => {
    const { callAction, clock, context } = await createTestServer();

    const { storeId } = await callAction(createSeller(), 'createStore', NEW_STORE);

    const store = await getStore(context, storeId);
    expect(store).toMatchObject({ status: 'trial', plan_tier: 'trial', viewer_cap: 100 });
    expect(getTrialDaysLeft(store.trial_ends_at, clock.getNowMs())).toBe(15);
  });

  it('makes the caller its owner', async () => {
    const { callAction, context } = await createTestServer();
    const seller = createSeller();

    const { storeId } = await callAction(seller, 'createStore', NEW_STORE);

    expect(await listMemberships(context, seller.userId)).toMatchObject([
      { store_id: storeId, role: 'owner' },
    ]);
  });

  it('gives one store to two simultaneous claims of a slug', async () => {
    const { callAction, context } = await createTestServer();

    const results = await Promise.allSettled([
      callAction(createSeller(), 'createStore', NEW_STORE),
      callAction(createSeller(), 'createStore', NEW_STORE),
    ]);

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'taken' } },
    ]);
    expect(await listDocuments(getCollection(context, 'stores'))).toHaveLength(1);
  });

  it('returns the same store for a repeated request', async () => {
    const { callAction } = await createTestServer();
    const seller = createSeller();
    const firstResult = await callAction(seller, 'createStore', NEW_STORE, 'same-request');

    expect(await callAction(seller, 'createStore', NEW_STORE, 'same-request')).toEqual(firstResult);
  });

  it('refuses a second store, which would restart the trial', async () => {
    const { callAction, context } = await createTestServer();
    const { owner } = await insertStore(context);

    await expect(callAction(owner, 'createStore', NEW_STORE)).rejects.toMatchObject({
      code: 'already_in_store',
    });
  });

  it.each([
    ['www', 'taken'],
    ['-my-brand', 'slug_hyphen'],
    ['a/b/c', 'slug_characters'],
    ['', 'slug_length'],
  ])('refuses the slug "%s" with %s', async (slug, code) => {
    const { callAction } = await createTestServer();

    await expect(callAction(createSeller(), 'createStore', { ...NEW_STORE, slug })).rejects.toMatchObject({
      code,
    });
  });

  it.each([{ plan_tier: 'max' }, { trial_ends_at: 9e12 }, { name: ' ' }, { brandColor: 'red' }])(
    'refuses the input %o',
    async (fields) => {
      const { callAction } = await createTestServer();

      await expect(
        callAction(createSeller(), 'createStore', { ...NEW_STORE, ...fields }),
      ).rejects.toMatchObject({ code: 'invalid_request' });
    },
  );

  it('requires a statement address of an account without one', async () => {
    const { callAction } = await createTestServer();

    await expect(
      callAction({ ...createSeller(), verifiedEmail: null }, 'createStore', NEW_STORE),
    ).rejects.toMatchObject({ code: 'invalid_request' });
  });
});

describe('checkSlug', () => {
  it('reports a claimed slug as taken', async () => {
    const { callAction, context } = await createTestServer();
    await insertStore(context, { slug: 'my-brand' });

    expect(await callAction(createSeller(), 'checkSlug', { slug: 'my-brand' })).toMatchObject({
      problem: 'taken',
    });
  });

  it("returns a free slug's address", async () => {
    const { callAction, context } = await createTestServer();
    context.settings.storefrontBaseDomain = 'dangol.example';

    expect(await callAction(createSeller(), 'checkSlug', { slug: 'my-brand' })).toEqual({
      problem: null,
      url: 'https://my-brand.dangol.example',
    });
  });
});
