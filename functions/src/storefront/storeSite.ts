import { isValidSlug, type Store } from '@dangol/domain';
import type { Context } from 'hono';
import { getCollection, listDocuments } from '../core/documents';
import type { ServerContext } from '../core/serverContext';
import { createOneSecondCache } from './oneSecondCache';

const PATH_ADDRESS_PATTERN = /^\/s\/([^/]+)(\/.*)?$/;

/** The store that a request addresses, and how the buyer's browser reaches it. */
export interface StoreSite {
  /** Up to a second old. Transactions read the store again. */
  store: Store;
  /** The prefix of every link, without a trailing slash. Empty on a subdomain or custom domain. */
  basePath: string;
  /** The requested path below `basePath`. */
  path: string;
  isHttps: boolean;
}

export interface StoreEnv {
  Bindings: StoreSite;
}

export type StoreRoute = Context<StoreEnv>;

/**
 * Returns the path at which the browser reaches this function, such as `/serveStorefront`. The platform
 * strips it from `requestUrl`. It is empty on a store's own hostname.
 */
export function getFunctionPath(context: ServerContext, requestUrl: URL): string {
  const { hostname, pathname } = new URL(context.settings.storefrontUrl);
  const isPathAddress = requestUrl.hostname === hostname || PATH_ADDRESS_PATTERN.test(requestUrl.pathname);
  return isPathAddress ? pathname.replace(/\/$/, '') : '';
}

/** Returns a function that resolves a subdomain, a verified custom domain or a `/s/<slug>` path. */
export function createSiteResolver(context: ServerContext): (url: URL) => Promise<StoreSite | null> {
  const { storefrontBaseDomain } = context.settings;
  const storefrontUrl = new URL(context.settings.storefrontUrl);
  const isHttps = storefrontUrl.protocol === 'https:';
  const storeCache = createOneSecondCache<Store | null>(context.clock);

  function findStore(field: 'slug' | 'custom_domain.hostname', value: string): Promise<Store | null> {
    return storeCache(`${field}=${value}`, async () => {
      const stores = await listDocuments(getCollection(context, 'stores').where(field, '==', value));
      // Several stores may have entered one hostname, but only one can have verified it.
      const isOwner = (store: Store): boolean => field === 'slug' || store.custom_domain?.verified === true;
      return stores.find((store) => isOwner(store) && store.purge_started_at === null) ?? null;
    });
  }

  function findStoreByHostname(hostname: string): Promise<Store | null> {
    const subdomainSuffix = `.${storefrontBaseDomain}`;
    return storefrontBaseDomain && hostname.endsWith(subdomainSuffix)
      ? findStore('slug', hostname.slice(0, -subdomainSuffix.length))
      : findStore('custom_domain.hostname', hostname);
  }

  return async (url) => {
    const { hostname, pathname } = url;
    const hostStore = hostname === storefrontUrl.hostname ? null : await findStoreByHostname(hostname);
    if (hostStore) return { store: hostStore, basePath: '', path: pathname, isHttps };

    const [, slug = '', path = '/'] = PATH_ADDRESS_PATTERN.exec(pathname) ?? [];
    const pathStore = isValidSlug(slug) ? await findStore('slug', slug) : null;
    return (
      pathStore && { store: pathStore, basePath: `${getFunctionPath(context, url)}/s/${slug}`, path, isHttps }
    );
  };
}
