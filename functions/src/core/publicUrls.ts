import type { Store } from '@dangol/domain';
import type { ServerContext } from './serverContext';

type SettingsContext = Pick<ServerContext, 'settings'>;
type StoreAddress = Pick<Store, 'slug' | 'custom_domain'>;

/** The web store's address without a trailing slash: its own domain, else its subdomain, else its path. */
export function getStoreUrl({ settings }: SettingsContext, store: StoreAddress): string {
  if (store.custom_domain?.verified) return `https://${store.custom_domain.hostname}`;
  if (settings.storefrontBaseDomain) return `https://${store.slug}.${settings.storefrontBaseDomain}`;
  return `${settings.storefrontUrl}/s/${store.slug}`;
}

export function getBroadcastUrl(context: SettingsContext, store: StoreAddress, broadcastId: string): string {
  return `${getStoreUrl(context, store)}/live/${broadcastId}`;
}

export const APP_URL_PREFIX = 'dangol://';

/** Returns where to redirect a browser so that the app receives `deepLink`. */
export function getAppUrl({ settings }: SettingsContext, deepLink: string): string {
  return settings.appBaseUrl + deepLink.slice(APP_URL_PREFIX.length);
}
