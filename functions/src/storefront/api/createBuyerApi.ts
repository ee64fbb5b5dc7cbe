import { Hono, type MiddlewareHandler } from 'hono';
import { createJsonErrorResponse } from '../../core/errorResponses';
import { limitRequestBody } from '../../core/limitRequestBody';
import { RequestError } from '../../core/requestError';
import type { ServerContext } from '../../core/serverContext';
import type { StoreEnv } from '../storeSite';
import { createClipRoutes } from './clipRoutes';
import { createLiveRoutes } from './liveRoutes';
import { createMemberRoutes } from './memberRoutes';
import { createOrderRoutes } from './orderRoutes';

/**
 * Stores on sibling subdomains are same-site, so the cookie's SameSite is not enough. A browser sends
 * JSON to another origin only after a CORS preflight, which this API never grants.
 */
const refuseCrossOriginPosts: MiddlewareHandler<StoreEnv> = (route, next) => {
  const mediaType = route.req.header('content-type')?.split(';')[0]?.trim().toLowerCase();
  const fetchSite = route.req.header('sec-fetch-site') ?? 'same-origin';
  if (mediaType === 'application/json' && fetchSite === 'same-origin') return next();
  throw new RequestError('forbidden', 'A POST must be same-origin and have Content-Type: application/json');
};

const refuseClosedStore: MiddlewareHandler<StoreEnv> = (route, next) => {
  const { store } = route.env;
  if (store.deletion_requested_at === null) return next();
  throw new RequestError('store_closed', `Store is being deleted: storeId=${store.id}`);
};

const preventCaching: MiddlewareHandler<StoreEnv> = (route, next) => {
  route.header('cache-control', 'no-store');
  return next();
};

export function createBuyerApi(context: ServerContext): Hono<StoreEnv> {
  return new Hono<StoreEnv>()
    .onError(createJsonErrorResponse)
    .use(preventCaching, refuseClosedStore)
    .post('*', refuseCrossOriginPosts, limitRequestBody)
    .route('/', createMemberRoutes(context))
    .route('/orders', createOrderRoutes(context))
    .route('/live', createLiveRoutes(context))
    .route('/clips', createClipRoutes(context))
    .all('*', (route) => {
      throw new RequestError('not_found', `No such endpoint: method=${route.req.method}`);
    });
}
