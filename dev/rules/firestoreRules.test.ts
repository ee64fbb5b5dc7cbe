import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { STAFF_READABLE_COLLECTIONS } from '@dangol/domain';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { REPOSITORY_ROOT } from '../repositoryRoot';

const SERVER_ONLY_COLLECTIONS = [
  'broadcast_playbacks',
  'channel_authorizations',
  'channel_credentials',
  'chat_relay_leases',
  'identity_grants',
  'invite_claims',
  'link_claims',
  'messenger_claims',
  'outbox',
  'rate_limits',
  'request_receipts',
  'sign_in_requests',
  'simulcasts',
  'social_replies',
  'staff_invite_codes',
  'store_slugs',
  'verification_codes',
  'viewer_shards',
  'any_other_collection',
];
const CALLERS = ['owner', 'staff', 'invitee', 'otherOwner', 'signedOut'] as const;
const STORE_ID = 'shop';

type Caller = (typeof CALLERS)[number];
type ClientFirestore = ReturnType<ReturnType<RulesTestEnvironment['unauthenticatedContext']>['firestore']>;

let environment: RulesTestEnvironment;
let clients: Record<Caller, ClientFirestore>;

function createDocuments(): Record<string, object> {
  const branding = { name: 'Mini Shop', sender_nickname: 'minishop', brand_color: '#C2410C', logo_url: null };
  const sampleDocuments = [...STAFF_READABLE_COLLECTIONS, ...SERVER_ONLY_COLLECTIONS].map((name) => [
    `${name}/sample`,
    { store_id: STORE_ID },
  ]);
  return {
    ...Object.fromEntries(sampleDocuments),
    'stores/shop': { ...branding, store_id: STORE_ID, owner_id: 'owner', plan_tier: 'trial' },
    'stores/other': { ...branding, store_id: 'other', owner_id: 'otherOwner' },
    'staff_members/shop_owner': { store_id: STORE_ID, user_id: 'owner', role: 'owner', accepted: true },
    'staff_members/shop_staff': { store_id: STORE_ID, user_id: 'staff', role: 'staff', accepted: true },
    'staff_members/shop_invitee': { store_id: STORE_ID, user_id: null, role: 'staff', accepted: false },
    'staff_members/other_otherOwner': {
      store_id: 'other',
      user_id: 'otherOwner',
      role: 'owner',
      accepted: true,
    },
    'main_page_sections/shop_loyal': { store_id: STORE_ID, kind: 'loyal', position: 0, visible: true },
    'supplier_brands/sample': { name: 'Onda Home' },
    'supplier_items/sample': { name: 'Soy candle' },
  };
}

/** Runs `request` as each caller and returns those whom the rules allowed. */
async function getAllowedCallers(
  request: (firestore: ClientFirestore) => Promise<unknown>,
): Promise<Caller[]> {
  const allowedCallers: Caller[] = [];
  for (const caller of CALLERS) {
    try {
      await request(clients[caller]);
      allowedCallers.push(caller);
    } catch (error) {
      if ((error as { code?: string }).code !== 'permission-denied') throw error;
    }
  }
  return allowedCallers;
}

async function getAllowedWriters(collectionName: string): Promise<Caller[]> {
  return [
    ...(await getAllowedCallers((firestore) =>
      firestore.doc(`${collectionName}/new`).set({ store_id: STORE_ID }),
    )),
    ...(await getAllowedCallers((firestore) =>
      firestore.doc(`${collectionName}/sample`).update({ stock: 1 }),
    )),
    ...(await getAllowedCallers((firestore) => firestore.doc(`${collectionName}/sample`).delete())),
  ];
}

function getAllowedUpdaters(documentPath: string, changes: object): Promise<Caller[]> {
  return getAllowedCallers((firestore) => firestore.doc(documentPath).update(changes));
}

beforeAll(async () => {
  // The SDK logs a warning for every refused write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-${randomUUID()}`,
    firestore: { rules: readFileSync(join(REPOSITORY_ROOT, 'firestore.rules'), 'utf8') },
  });
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    await Promise.all(Object.entries(createDocuments()).map(([path, data]) => firestore.doc(path).set(data)));
  });
  const getContext = (caller: Caller) =>
    caller === 'signedOut' ? environment.unauthenticatedContext() : environment.authenticatedContext(caller);
  clients = Object.fromEntries(
    CALLERS.map((caller) => [caller, getContext(caller).firestore()]),
  ) as typeof clients;
});

afterAll(() => environment.cleanup());

describe.each(STAFF_READABLE_COLLECTIONS)('%s', (collectionName) => {
  it('lets only the owner and accepted staff get a document', async () => {
    expect(await getAllowedCallers((firestore) => firestore.doc(`${collectionName}/sample`).get())).toEqual([
      'owner',
      'staff',
    ]);
  });

  it("lets only the owner and accepted staff list the store's documents", async () => {
    const callers = await getAllowedCallers((firestore) =>
      firestore.collection(collectionName).where('store_id', '==', STORE_ID).get(),
    );

    expect(callers).toEqual(['owner', 'staff']);
  });

  it('lets nobody list across stores', async () => {
    expect(await getAllowedCallers((firestore) => firestore.collection(collectionName).get())).toEqual([]);
  });

  it('lets nobody create, delete or freely update a document', async () => {
    expect(await getAllowedWriters(collectionName)).toEqual([]);
  });
});

describe.each(SERVER_ONLY_COLLECTIONS)('%s', (collectionName) => {
  it('lets nobody read', async () => {
    expect(await getAllowedCallers((firestore) => firestore.doc(`${collectionName}/sample`).get())).toEqual(
      [],
    );
  });

  it('lets nobody write', async () => {
    expect(await getAllowedWriters(collectionName)).toEqual([]);
  });
});

describe.each(['supplier_items', 'supplier_brands'])('%s', (collectionName) => {
  it('lets every signed-in user read', async () => {
    expect(await getAllowedCallers((firestore) => firestore.collection(collectionName).get())).toEqual([
      'owner',
      'staff',
      'invitee',
      'otherOwner',
    ]);
  });

  it('lets nobody write', async () => {
    expect(await getAllowedWriters(collectionName)).toEqual([]);
  });
});

describe('a store', () => {
  it('lets only the owner edit its branding', async () => {
    const branding = {
      name: '미니샵',
      sender_nickname: '미니',
      brand_color: '#112233',
      logo_url: 'https://media.example/logo.png',
    };

    expect(await getAllowedUpdaters('stores/shop', branding)).toEqual(['owner']);
  });

  it.each([
    { plan_tier: 'max' },
    { viewer_cap: 5000 },
    { trial_ends_at: Number.MAX_SAFE_INTEGER },
    { paid_until: Number.MAX_SAFE_INTEGER },
    { status: 'active' },
    { slug: 'taken' },
    { owner_id: 'staff' },
    { store_id: 'other' },
    { name: 'Renamed', plan_tier: 'pro' },
  ])('lets nobody set %o', async (changes) => {
    expect(await getAllowedUpdaters('stores/shop', changes)).toEqual([]);
  });

  it.each([
    { name: ' ' },
    { name: 7 },
    { sender_nickname: 'a'.repeat(21) },
    { brand_color: 'red' },
    { logo_url: 'logo.png' },
  ])('refuses the malformed branding %o', async (changes) => {
    expect(await getAllowedUpdaters('stores/shop', changes)).toEqual([]);
  });

  it('lets nobody delete it', async () => {
    expect(await getAllowedCallers((firestore) => firestore.doc('stores/shop').delete())).toEqual([]);
  });
});

describe('roles', () => {
  it('lets nobody promote a staff member', async () => {
    expect(await getAllowedUpdaters('staff_members/shop_staff', { role: 'owner' })).toEqual([]);
  });

  it('lets nobody accept an invite', async () => {
    expect(
      await getAllowedUpdaters('staff_members/shop_invitee', { accepted: true, user_id: 'invitee' }),
    ).toEqual([]);
  });

  it('lets nobody add a membership', async () => {
    const membership = { store_id: STORE_ID, user_id: 'otherOwner', role: 'owner', accepted: true };

    expect(
      await getAllowedCallers((firestore) => firestore.doc('staff_members/shop_otherOwner').set(membership)),
    ).toEqual([]);
  });

  it("lets only a user list that user's memberships", async () => {
    const callers = await getAllowedCallers((firestore) =>
      firestore.collection('staff_members').where('user_id', '==', 'staff').get(),
    );

    expect(callers).toEqual(['staff']);
  });
});

describe('a main page section', () => {
  it('lets only the owner move and hide it', async () => {
    expect(
      await getAllowedUpdaters('main_page_sections/shop_loyal', { position: 2, visible: false }),
    ).toEqual(['owner']);
  });

  it.each([{ kind: 'products' }, { store_id: 'other' }, { position: 4 }, { visible: 'yes' }])(
    'lets nobody set %o',
    async (changes) => {
      expect(await getAllowedUpdaters('main_page_sections/shop_loyal', changes)).toEqual([]);
    },
  );
});
