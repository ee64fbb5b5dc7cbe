import { LANGUAGES } from '@dangol/domain';
import { browserLocalPersistence, signInWithCustomToken } from 'firebase/auth';
import { createAppServices, type AppServices } from '../../../app/src/services/appServices';
import { writeLanguageOverride } from '../../../app/src/services/deviceStorage';
import { signInOnFirstLaunch } from '../autoSignIn';
import { DEV_LEGAL_URLS } from '../devLegalUrls';
import { createEmulatorClients, fetchDevAppConfig } from '../emulatorClients';
import { createBrowserServices } from './browserServices';
import { preparePage } from './preparePage';

const BACKEND_URL_KEY = 'dangol-dev:backend-url';

/** Returns the value of a query parameter and removes it from the address, so that a reload does not repeat it. */
function takeQueryParameter(name: string): string | null {
  const url = new URL(window.location.href);
  const value = url.searchParams.get(name);
  url.searchParams.delete(name);
  window.history.replaceState(null, '', url);
  return value;
}

function getBackendUrl(): string | undefined {
  const requestedUrl = takeQueryParameter('backend');
  if (requestedUrl) sessionStorage.setItem(BACKEND_URL_KEY, requestedUrl);
  return sessionStorage.getItem(BACKEND_URL_KEY) ?? process.env.EXPO_PUBLIC_BACKEND_URL;
}

/**
 * The browser preview's services. `?backend=<url>` selects the backend, `?token=<custom token>` signs in
 * and `?language=ko` sets the language.
 */
export async function launchInBrowser(): Promise<AppServices> {
  const [config] = await Promise.all([fetchDevAppConfig(getBackendUrl()), preparePage()]);
  const clients = createEmulatorClients(config, browserLocalPersistence);

  const requestedLanguage = takeQueryParameter('language');
  const language = LANGUAGES.find((candidate) => candidate === requestedLanguage);
  if (language) await writeLanguageOverride(language);

  const token = takeQueryParameter('token');
  if (token) {
    await signInWithCustomToken(clients.auth, token);
  } else {
    const initialPath = await signInOnFirstLaunch(clients.auth, config);
    if (initialPath && window.location.pathname === '/')
      window.history.replaceState(null, '', `/${initialPath}`);
  }
  return createAppServices(clients, createBrowserServices(), DEV_LEGAL_URLS);
}
