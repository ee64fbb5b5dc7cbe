import type { Product, ShortClip, Store } from '@dangol/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import type { BuyerClient } from '../../../dev/buyer/createBuyerClient';
import { insertBroadcast } from '../../../dev/fixtures/broadcastFixtures';
import { insertMember } from '../../../dev/fixtures/memberFixtures';
import { placeFixtureOrder } from '../../../dev/fixtures/orderFixtures';
import { insertProduct } from '../../../dev/fixtures/productFixtures';
import { insertStore } from '../../../dev/fixtures/storeFixtures';
import { createTestBuyer } from '../../test/createTestBuyer';
import { createTestServer, type TestServer } from '../../test/createTestServer';
import { getCollection, getStoreDocument } from '../core/documents';
import { CLIP_PLAY_LIMIT } from './api/clipRoutes';
import { PRODUCT_PAGE_SIZE } from './pageRoutes';

const MARKUP = `"'><img src=x onerror=alert(1)>`;

let server: TestServer;
let store: Store;
let visitor: BuyerClient;

beforeEach(async () => {
  server = await createTestServer();
  ({ store } = await insertStore(server.context));
  visitor = createTestBuyer(server, store);
});

async function getHtml(path: string, buyer = visitor, headers?: Record<string, string>) {
  return (await buyer.request(path, undefined, headers)).text();
}

async function insertClip(overrides: Partial<ShortClip> = {}) {
  const clip: ShortClip = {
    id: 'clip1',
    store_id: store.id,
    title: 'Three ways to tie a scarf',
    video_url: 'https://media.example/clip.mp4',
    thumb_url: null,
    product_ids: [],
    views: 0,
    created_at: 1,
    ...overrides,
  };
  await getCollection(server.context, 'short_clips').doc(clip.id).set(clip);
  return clip;
}

/** Links `product` from a clip, a scheduled broadcast and a replay, and returns every path that could show it. */
async function linkProductEverywhere(product: Product, title: string) {
  const { context } = server;
  const fields = { title, featured_product_ids: [product.id] };
  const clip = await insertClip({ title, product_ids: [product.id] });
  const scheduled = await insertBroadcast(context, store.id, fields);
  const replayFields = {
    state: 'ended',
    ended_at: 1,
    replay_status: 'saved',
    vod_url: clip.video_url,
  } as const;
  const replay = await insertBroadcast(context, store.id, { ...fields, ...replayFields });
  return [
    '/',
    '/products',
    `/products/${product.id}`,
    `/clips/${clip.id}`,
    `/live/${scheduled.id}`,
    `/live/${replay.id}`,
    `/sheets/featured/${scheduled.id}`,
    `/sheets/checkout/${product.id}`,
  ];
}

describe('the main page', () => {
  it("shows the visible sections in the seller's order", async () => {
    const sections = getCollection(server.context, 'main_page_sections');
    await sections.doc(`${store.id}_loyal`).update({ position: -1 });
    await sections.doc(`${store.id}_content`).update({ visible: false });

    const headings = [...(await getHtml('/')).matchAll(/<h2 class="grow">(.*?)</g)].map(
      ([, heading]) => heading,
    );

    expect(headings).toEqual(['Our regulars', 'Live shows', 'Products']);
  });

  it('lists only loyal customers who opted in, with masked names', async () => {
    await insertMember(server.context, store.id, {
      name: '김민지',
      loyal_opt_in: true,
      total_spent_krw: 1000,
    });
    await insertMember(server.context, store.id, {
      name: '박서연',
      loyal_opt_in: false,
      total_spent_krw: 9000,
    });

    expect((await getHtml('/')).match(/[김박].[지연]/g)).toEqual(['김*지']);
  });

  it('has a link preview with the cover of the next broadcast', async () => {
    await insertBroadcast(server.context, store.id, { cover_url: 'https://media.example/cover.png' });

    expect(await getHtml('/')).toContain(
      '<meta property="og:image" content="https://media.example/cover.png"',
    );
  });

  it('has a content security policy that allows only its own script files', async () => {
    const { headers } = await visitor.request('/');

    expect(headers.get('content-security-policy')?.split('; ')).toEqual(
      expect.arrayContaining(["default-src 'none'", "script-src 'self'", "frame-ancestors 'none'"]),
    );
  });
});

describe('language', () => {
  it.each([
    ['ko-KR,ko;q=0.9,en;q=0.8', 'ko'],
    ['fr,en-GB;q=0.8,ko;q=0.5', 'en'],
    ['fr', 'en'],
  ])('serves Accept-Language %s in %s', async (header, expectedLanguage) => {
    expect(await getHtml('/', visitor, { 'accept-language': header })).toContain(
      `<html lang="${expectedLanguage}"`,
    );
  });

  it("remembers the buyer's choice", async () => {
    await getHtml('/?lang=ko');

    expect(await getHtml('/', visitor, { 'accept-language': 'en' })).toContain('<html lang="ko"');
  });
});

describe('products', () => {
  it.each(['draft', 'hidden'] as const)('shows a %s product on no page', async (status) => {
    const product = await insertProduct(server.context, store.id, { name: 'Secret coat', status });
    const buyer = createTestBuyer(server, store, await insertMember(server.context, store.id));

    for (const path of await linkProductEverywhere(product, 'Winter coat night')) {
      expect(await getHtml(path, buyer), path).not.toContain('Secret coat');
    }
  });

  it("reports another store's product as not found", async () => {
    const product = await insertProduct(server.context, 'otherStore');

    expect((await visitor.request(`/products/${product.id}`)).status).toBe(404);
  });

  it('pages through products that were created at the same time, each once', async () => {
    const productCount = PRODUCT_PAGE_SIZE + 2;
    await Promise.all(Array.from({ length: productCount }, () => insertProduct(server.context, store.id)));

    const firstHtml = await getHtml('/products');
    const secondHtml = await getHtml(`/products${/href="(\?after=\w+)"/.exec(firstHtml)?.[1]}`);

    const productPaths = (firstHtml + secondHtml).match(/\/products\/product\w+/g) ?? [];
    expect([productPaths.length, new Set(productPaths).size]).toEqual([productCount, productCount]);
  });
});

describe('markup in seller and buyer text', () => {
  it('stays text on every page', async () => {
    const { context } = server;
    await getCollection(context, 'stores')
      .doc(store.id)
      .update({
        name: MARKUP,
        logo_url: MARKUP,
        brand_color: MARKUP,
        bank_account: { bank_name: MARKUP, account_number: MARKUP, holder_name: MARKUP },
        business_details: {
          trade_name: MARKUP,
          representative_name: MARKUP,
          address: MARKUP,
          phone: MARKUP,
          email: MARKUP,
          registration_number: MARKUP,
          mail_order_number: MARKUP,
        },
      });
    const product = await insertProduct(context, store.id, {
      name: MARKUP,
      description: MARKUP,
      options: [{ name: MARKUP, values: [MARKUP] }],
      variants: [{ id: 'variant1', option_values: [MARKUP], stock: 10, price_krw: null }],
    });
    const member = await insertMember(context, store.id, { name: MARKUP });
    const order = await placeFixtureOrder(context, product, {
      memberId: member.id,
      variantId: 'variant1',
      depositorName: MARKUP,
      address: { recipientName: MARKUP, postalCode: '06236', addressLine: MARKUP, detailLine: MARKUP },
    });
    const liveBroadcast = await insertBroadcast(context, store.id, { title: MARKUP, state: 'live' });
    const memberPaths = ['/me', `/orders/${order.id}`, `/sheets/orders/${order.id}`, '/sheets/welcome'];
    const paths = [
      ...(await linkProductEverywhere(product, MARKUP)),
      ...memberPaths,
      `/live/${liveBroadcast.id}`,
      '/policy',
    ];

    for (const path of paths) {
      const html = await getHtml(path, createTestBuyer(server, store, member));
      expect(html, path).toContain('&lt;img src=x');
      expect(html, path).not.toContain('<img src=x');
    }
  });
});

describe('the order page', () => {
  it('is not found for another member', async () => {
    const order = await placeFixtureOrder(server.context, await insertProduct(server.context, store.id));
    const otherBuyer = createTestBuyer(server, store, await insertMember(server.context, store.id));

    expect((await otherBuyer.request(`/orders/${order.id}`)).status).toBe(404);
    expect((await otherBuyer.request(`/sheets/orders/${order.id}`)).status).toBe(404);
  });

  it('shows the error page when the order cannot be read', async () => {
    const member = await insertMember(server.context, store.id);
    const product = await insertProduct(server.context, store.id);
    const order = await placeFixtureOrder(server.context, product, { memberId: member.id });
    await getCollection(server.context, 'orders').doc(order.id).update({ address_enc: 'corrupt' });

    const response = await createTestBuyer(server, store, member).request(`/orders/${order.id}`);

    expect([response.status, await response.text()]).toEqual([
      500,
      expect.stringContaining('<h1>Something went wrong</h1>'),
    ]);
  });

  it('asks a signed-out visitor to sign in', async () => {
    const order = await placeFixtureOrder(server.context, await insertProduct(server.context, store.id));

    expect(await getHtml(`/orders/${order.id}`)).toContain('<h1>Sign in or join</h1>');
  });
});

describe('the checkout sheet', () => {
  it('says that a product is sold out before it asks anyone to sign in', async () => {
    const product = await insertProduct(server.context, store.id, { stock: 0, status: 'sold_out' });

    expect(await getHtml(`/sheets/checkout/${product.id}`)).toContain('<h2>Sold out</h2>');
  });

  it('says so when the store has no way to be paid', async () => {
    await getCollection(server.context, 'stores').doc(store.id).update({ bank_account: null });
    const product = await insertProduct(server.context, store.id);

    expect(await getHtml(`/sheets/checkout/${product.id}`)).toContain('not taking orders yet');
  });

  it('fills in the code of an invite link that was opened earlier', async () => {
    const product = await insertProduct(server.context, store.id);
    await getHtml('/join?invite=K7MQ2XWA');

    expect(await getHtml(`/sheets/checkout/${product.id}`)).toContain('value="K7MQ2XWA"');
  });
});

describe('clip plays', () => {
  it('counts each of many simultaneous plays', async () => {
    const clip = await insertClip();

    await Promise.all(
      Array.from({ length: 25 }, () => createTestBuyer(server, store).countClipPlay(clip.id)),
    );

    expect((await getStoreDocument(server.context, 'short_clips', store.id, clip.id)).views).toBe(25);
  });

  it("refuses another store's clip", async () => {
    const clip = await insertClip({ store_id: 'otherStore' });

    await expect(visitor.countClipPlay(clip.id)).rejects.toMatchObject({ code: 'not_found' });
  });

  it("limits an address's plays per minute", async () => {
    const clip = await insertClip();
    await Promise.all(
      Array.from({ length: CLIP_PLAY_LIMIT.maxRequests }, () => visitor.countClipPlay(clip.id)),
    );

    await expect(visitor.countClipPlay(clip.id)).rejects.toMatchObject({ code: 'rate_limited' });
  });
});
