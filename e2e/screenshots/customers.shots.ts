import { CATALOGS } from '../../app/src/locales';
import { insertMember } from '../../dev/fixtures/memberFixtures';
import { insertStore } from '../../dev/fixtures/storeFixtures';
import { expect, test } from '../harness';

test('customer list', async ({ shop, openApp, capture, language, backend }) => {
  const { common, customers, more } = CATALOGS[language];
  const page = await openApp({ user: shop.owner, path: '/more' });
  await expect(page.getByText(more.growSection)).toBeVisible();
  await capture('more');

  await page.getByRole('button', { name: more.customers.subtitle }).click();
  await expect(page.getByText(customers.memberCount(shop.members.length))).toBeVisible();
  await expect(page.getByText('010-****').first()).toBeVisible();
  await capture('list');

  await page.getByRole('searchbox').fill('nobody');
  await expect(page.getByText(customers.noMatches.title)).toBeVisible();
  await capture('search-empty');
  await page.getByRole('button', { name: common.clearSearch }).click();

  backend.network.cut();
  await expect(page.getByText(common.offline, { exact: true }).last()).toBeVisible();
  await capture('offline');
});

test('customer detail', async ({ shop, openApp, capture, language }) => {
  const { common, customers } = CATALOGS[language];
  const inviter = shop.members.find(({ points }) => points > 0);
  const page = await openApp({ user: shop.owner, path: `/customers/${inviter?.id}` });
  await expect(page.getByRole('button', { name: customers.detail.call })).toBeVisible();
  await capture('detail');

  await page.getByRole('tab', { name: customers.detail.pointsTab }).click();
  await page.getByRole('button', { name: customers.adjust.title }).click();
  await page.getByRole('textbox', { name: customers.adjust.amount }).fill('2,000');
  await capture('adjust-points');
  await page.getByRole('button', { name: common.save }).click();
  await page.getByText(customers.detail.ledgerReasons.adjust).scrollIntoViewIfNeeded();
  await capture('ledger');

  await page.getByRole('button', { name: customers.erase.action }).click();
  await capture('erase');
});

test('empty and erased', async ({ backend, openApp, capture, language }) => {
  const { customers } = CATALOGS[language];
  const { store, owner } = await insertStore(backend.context);
  const member = await insertMember(backend.context, store.id);
  await backend.callAction(owner, 'eraseMember', { memberId: member.id });

  const page = await openApp({ user: owner, path: '/customers' });
  await expect(page.getByText(customers.empty.title)).toBeVisible();
  await capture('empty');

  await openApp({ user: owner, path: `/customers/${member.id}` });
  await expect(page.getByText(customers.detail.noOrders)).toBeVisible();
  await capture('erased');
});
