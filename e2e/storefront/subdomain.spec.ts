import { startSubdomainServer } from '../../dev/buyer/startSubdomainServer';
import { insertMember } from '../../dev/fixtures/memberFixtures';
import { insertStore } from '../../dev/fixtures/storeFixtures';
import { expect, test as base } from '../harness';

const test = base.extend<{ storefrontPort: number }>({
  storefrontPort: async ({ backend }, use) => {
    const server = await startSubdomainServer(backend.context);
    await use(server.port);
    server.stop();
  },
});

test("a member signs in and out on the store's subdomain", async ({ page, backend, storefrontPort }) => {
  const { store } = await insertStore(backend.context);
  const member = await insertMember(backend.context, store.id, { phoneNumber: '+821023456789' });
  await page.goto(`http://${store.slug}.localhost:${storefrontPort}/`);

  await page.getByRole('link', { name: 'My page' }).click();
  await page.getByLabel('Mobile number').fill('01023456789');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('Six-digit code')).toBeVisible();
  await page.getByLabel('Six-digit code').fill(backend.fakes.gateway.getLatestCode('+821023456789'));
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText(member.invite_code)).toBeVisible();
  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('heading', { name: 'Sign in or join' })).toBeVisible();
});
