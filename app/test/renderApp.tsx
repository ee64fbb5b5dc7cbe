import { render } from '@testing-library/react-native';
import { signInWithCustomToken } from 'firebase/auth';
import type { FixtureUser } from '../../dev/fixtures/storeFixtures';
import { App } from '../src/App';
import type { AppServices } from '../src/services/appServices';
import type { DeviceServices } from '../src/services/device/deviceServices';
import { createTestServices } from './createTestServices';
import type { TestBackend } from './setUpBackend';

/** Firebase keys the stored sign-in by app name, so a constant name lets it survive `quitApp`. */
const APP_NAME = 'app-under-test';

interface RenderAppOptions {
  /** Omitted to start with whatever sign-in device storage holds. */
  user?: FixtureUser;
  path?: string;
  deviceServices?: Partial<DeviceServices>;
}

/** Starts the whole app against `backend`. Returns its services, whose device facilities are Jest mocks. */
export async function renderApp(
  backend: TestBackend,
  { user, path = '', deviceServices }: RenderAppOptions = {},
): Promise<AppServices> {
  const launchUrl = `dangol://${path.replace(/^\//, '')}`;
  const services = createTestServices(
    await backend.getAppConfig(),
    { getLaunchUrl: () => launchUrl, ...deviceServices },
    APP_NAME,
  );
  if (user) await signInWithCustomToken(services.auth, await backend.createSignInToken(user));
  render(<App services={services} />);
  return services;
}
