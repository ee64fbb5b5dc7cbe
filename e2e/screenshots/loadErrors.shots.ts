import { STAFF_READABLE_COLLECTIONS } from '@dangol/domain';
import { CATALOGS } from '../../app/src/locales';
import { uploadRules } from '../../dev/backend/emulatorProject';
import { expect, test } from '../harness';

test('screens whose data cannot be read', async ({ backend, shop, language, openApp, capture }) => {
  // The session needs the store, and reads the user's own membership under another rule.
  const deniedCollections = STAFF_READABLE_COLLECTIONS.filter((name) => name !== 'stores');
  await uploadRules(backend.appConfig.projectId, deniedCollections);
  const pathsByScreen = {
    home: '/home',
    products: '/products',
    broadcasts: '/broadcasts',
    console: `/console/${shop.broadcasts.next.id}`,
    settlement: `/broadcasts/${shop.broadcasts.ended.id}/settlement`,
    orders: '/orders',
    customers: '/customers',
    clips: '/marketing/clips',
    'main-page': '/marketing/main-page',
    channels: '/channels',
    alerts: '/alerts',
    staff: '/settings/staff',
  };

  for (const [screenName, path] of Object.entries(pathsByScreen)) {
    const page = await openApp({ user: shop.owner, path });
    await expect(page.getByRole('button', { name: CATALOGS[language].common.retry }).last()).toBeVisible();
    await capture(screenName);
  }
});
