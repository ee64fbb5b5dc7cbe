import type { Store } from '@dangol/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { insertStore } from '../../../dev/fixtures/storeFixtures';
import { createTestServer, type TestServer } from '../../test/createTestServer';
import { createStorefrontApp } from './createStorefrontApp';

const CUSTOM_DOMAIN = { hostname: 'shop.mini.example', verification_token: 'token', verified: true };

let server: TestServer;

beforeEach(async () => {
  server = await createTestServer();
});

async function insertMiniShop(overrides: Partial<Store> = {}) {
  await insertStore(server.context, { slug: 'mini', name: 'Mini Shop', ...overrides });
}

async function getPage(url: string) {
  const settings = {
    ...server.context.settings,
    storefrontUrl: 'https://functions.example/serveStorefront',
    storefrontBaseDomain: 'dangol.example',
  };
  const response = await createStorefrontApp({ ...server.context, settings }).request(url);
  return { status: response.status, html: await response.text() };
}

describe('store addresses', () => {
  it.each([
    { url: 'https://mini.dangol.example/', basePath: '', functionPath: '' },
    { url: 'https://shop.mini.example/', basePath: '', functionPath: '' },
    {
      url: 'https://functions.example/s/mini',
      basePath: '/serveStorefront/s/mini',
      functionPath: '/serveStorefront',
    },
  ])(
    'serves the store at $url with links that stay on that address',
    async ({ url, basePath, functionPath }) => {
      await insertMiniShop({ custom_domain: CUSTOM_DOMAIN });

      const { html } = await getPage(url);

      expect(html).toContain('<title>Mini Shop</title>');
      expect(html).toContain(`href="${basePath}/me"`);
      expect(html).toContain(`src="${functionPath}/assets/store.js?v=`);
    },
  );

  it('does not serve an unverified domain', async () => {
    await insertMiniShop({ custom_domain: { ...CUSTOM_DOMAIN, verified: false } });

    expect((await getPage('https://shop.mini.example/')).status).toBe(404);
  });

  it("does not serve another store by path on a store's own hostname", async () => {
    await insertMiniShop();
    await insertStore(server.context, { slug: 'other', name: 'Other Shop' });

    expect((await getPage('https://mini.dangol.example/s/other')).html).not.toContain('Other Shop');
  });

  it('shows a page for an unknown store', async () => {
    expect(await getPage('https://nobody.dangol.example/?lang=en')).toEqual({
      status: 404,
      html: expect.stringContaining('No store at this address'),
    });
  });

  it('answers an API call to an unknown store in JSON', async () => {
    const { html } = await getPage('https://nobody.dangol.example/api/member');

    expect(JSON.parse(html)).toMatchObject({ error: { code: 'not_found' } });
  });

  it('treats a store that is being purged as unknown', async () => {
    await insertMiniShop({ deletion_requested_at: 1, purge_started_at: 2 });

    expect((await getPage('https://mini.dangol.example/')).html).not.toContain('Mini Shop');
  });

  it('shows the closed page once deletion is requested', async () => {
    await insertMiniShop({ deletion_requested_at: 1 });

    expect(await getPage('https://mini.dangol.example/')).toEqual({
      status: 410,
      html: expect.stringContaining('This store has closed'),
    });
  });

  it('keeps a suspended store open, with its live shows paused', async () => {
    await insertMiniShop({ trial_ends_at: 0, status: 'suspended' });

    expect(await getPage('https://mini.dangol.example/')).toEqual({
      status: 200,
      html: expect.stringContaining('Live shows are paused'),
    });
  });
});
