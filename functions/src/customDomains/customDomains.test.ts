import { getVerificationRecord } from '@dangol/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { insertStore, type StoreFixture } from '../../../dev/fixtures/storeFixtures';
import { createTestServer, type TestServer } from '../../test/createTestServer';
import { getStore } from '../core/documents';

const HOSTNAME = 'shop.mini.example';

let server: TestServer;
let shop: StoreFixture;

beforeEach(async () => {
  server = await createTestServer();
  shop = await insertStore(server.context);
});

async function getCustomDomain({ store }: StoreFixture) {
  return (await getStore(server.context, store.id)).custom_domain;
}

function setDomain({ owner }: StoreFixture, hostname = HOSTNAME) {
  return server.callAction(owner, 'setCustomDomain', { hostname });
}

function verifyDomain({ owner }: StoreFixture) {
  return server.callAction(owner, 'verifyCustomDomain', {});
}

async function setDomainAndPublishRecord(fixture: StoreFixture) {
  await setDomain(fixture);
  const { name, value } = getVerificationRecord((await getCustomDomain(fixture))!);
  server.fakes.dns.addTxtRecord(name, value);
}

describe('setCustomDomain', () => {
  it('stores the hostname as unverified', async () => {
    await setDomain(shop, 'https://Shop.Mini.example/');

    expect(await getCustomDomain(shop)).toMatchObject({ hostname: HOSTNAME, verified: false });
  });

  it('stores a Hangul domain in its ASCII form', async () => {
    await setDomain(shop, '한국.example');

    expect((await getCustomDomain(shop))?.hostname).toBe('xn--3e0b707e.example');
  });

  it("refuses a hostname below the platform's base domain", async () => {
    server.context.settings.storefrontBaseDomain = 'dangol.example';

    await expect(setDomain(shop, 'other-shop.dangol.example')).rejects.toMatchObject({
      code: 'domain_invalid',
    });
  });

  it('refuses a hostname that another store has verified', async () => {
    await insertStore(server.context, {
      custom_domain: { hostname: HOSTNAME, verification_token: 't', verified: true },
    });

    await expect(setDomain(shop)).rejects.toMatchObject({ code: 'domain_taken' });
  });

  it('keeps a verified domain verified when the request is repeated', async () => {
    await setDomainAndPublishRecord(shop);
    await verifyDomain(shop);

    await setDomain(shop);

    expect((await getCustomDomain(shop))?.verified).toBe(true);
  });
});

describe('verifyCustomDomain', () => {
  it('verifies the owner, although another store entered the hostname first', async () => {
    await setDomain(await insertStore(server.context));
    await setDomainAndPublishRecord(shop);

    await verifyDomain(shop);

    expect((await getCustomDomain(shop))?.verified).toBe(true);
  });

  it('refuses while the record is missing', async () => {
    await setDomain(shop);

    await expect(verifyDomain(shop)).rejects.toMatchObject({ code: 'domain_record_missing' });
  });

  it("refuses another store's record", async () => {
    await setDomainAndPublishRecord(await insertStore(server.context));
    await setDomain(shop);

    await expect(verifyDomain(shop)).rejects.toMatchObject({ code: 'domain_record_missing' });
  });

  it('reports a failed lookup as unavailable', async () => {
    await setDomainAndPublishRecord(shop);
    server.fakes.dns.setFailing(true);

    await expect(verifyDomain(shop)).rejects.toMatchObject({ code: 'service_unavailable' });
  });

  it('verifies only one of two stores that prove a hostname at once', async () => {
    const otherShop = await insertStore(server.context);
    await setDomainAndPublishRecord(shop);
    await setDomainAndPublishRecord(otherShop);

    const results = await Promise.allSettled([verifyDomain(shop), verifyDomain(otherShop)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('removeCustomDomain', () => {
  it('frees the hostname for another store', async () => {
    const otherShop = await insertStore(server.context);
    await setDomainAndPublishRecord(shop);
    await verifyDomain(shop);

    await server.callAction(shop.owner, 'removeCustomDomain', {});
    await setDomain(otherShop);

    expect((await getCustomDomain(otherShop))?.hostname).toBe(HOSTNAME);
  });
});
