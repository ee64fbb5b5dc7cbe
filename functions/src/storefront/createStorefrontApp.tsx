/** @jsxImportSource hono/jsx */
import { Hono, type Context } from 'hono';
import { compress } from 'hono/compress';
import { secureHeaders } from 'hono/secure-headers';
import { createJsonErrorResponse, toRequestError } from '../core/errorResponses';
import { RequestError } from '../core/requestError';
import type { ServerContext } from '../core/serverContext';
import { createBuyerApi } from './api/createBuyerApi';
import { assetRoutes } from './assets';
import { createPageRoutes } from './pageRoutes';
import { ErrorPage, UnknownStorePage } from './pages/NoticePages';
import { createFeaturedBroadcastReader } from './publicCatalog';
import { renderView } from './renderView';
import { createSheetRoutes } from './sheetRoutes';
import { createSiteResolver, type StoreEnv } from './storeSite';

/** The routes of one store, matched against the path below the store's address. */
function createStoreApp(context: ServerContext): Hono<StoreEnv> {
  const getFeaturedBroadcast = createFeaturedBroadcastReader(context);
  return (
    new Hono<StoreEnv>({ getPath: (_request, options) => options?.env?.path ?? '/' })
      .route('/api', createBuyerApi(context))
      // Only HTML is compressed. The API's responses are small, and it is the hot path.
      .use(compress())
      .route('/sheets', createSheetRoutes(context, getFeaturedBroadcast))
      .route('/', createPageRoutes(context, getFeaturedBroadcast))
  );
}

export function createStorefrontApp(context: ServerContext): Hono {
  const resolveSite = createSiteResolver(context);
  const storeApp = createStoreApp(context);

  function respondWithoutStore(error: Error, route: Context): Response | Promise<Response> {
    if (route.req.path.includes('/api/')) return createJsonErrorResponse(error);
    return toRequestError(error).code === 'not_found'
      ? renderView(context, route, null, <UnknownStorePage />, 404)
      : renderView(context, route, null, <ErrorPage />, 500);
  }

  return (
    new Hono()
      .onError(respondWithoutStore)
      // A seller's own domain may have subdomains that are not ours to force onto HTTPS.
      .use(secureHeaders({ strictTransportSecurity: 'max-age=15552000' }))
      .route('/assets', assetRoutes)
      .all('*', async (route) => {
        const url = new URL(route.req.url);
        const site = await resolveSite(url);
        if (!site) throw new RequestError('not_found', `No store has this address: hostname=${url.hostname}`);
        return storeApp.fetch(route.req.raw, site);
      })
  );
}
