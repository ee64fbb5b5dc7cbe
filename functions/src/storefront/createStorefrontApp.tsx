/** @jsxImportSource hono/jsx */
import { Hono } from 'hono';
import { createJsonErrorResponse } from '../core/errorResponses';
import { RequestError } from '../core/requestError';
import type { ServerContext } from '../core/serverContext';
import { createBuyerApi } from './api/createBuyerApi';
import { createSiteResolver, type StoreEnv } from './storeSite';

export function createStorefrontApp(context: ServerContext): Hono {
  const resolveSite = createSiteResolver(context);
  const storeApp = new Hono<StoreEnv>({ getPath: (_request, options) => options?.env?.path ?? '/' }).route(
    '/api',
    createBuyerApi(context),
  );

  return new Hono().onError(createJsonErrorResponse).all('*', async (route) => {
    const site = await resolveSite(new URL(route.req.url));
    if (!site) throw new RequestError('not_found', 'No store has this address');
    return storeApp.fetch(route.req.raw, site);
  });
}
