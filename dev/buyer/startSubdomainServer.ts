import { createServer } from 'node:http';
import { getRequestListener } from '@hono/node-server';
import type { ServerContext } from '../../functions/src/core/serverContext';
import { createStorefrontApp } from '../../functions/src/storefront/createStorefrontApp';
import { listenOnPort } from '../process/ports';

/** Serves each store at the root of `<slug>.localhost`, as a load balancer does for the base domain. */
export async function startSubdomainServer(
  context: ServerContext,
): Promise<{ port: number; stop: () => void }> {
  const settings = { ...context.settings, storefrontBaseDomain: 'localhost' };
  const app = createStorefrontApp({ ...context, settings });
  const server = createServer(getRequestListener(app.fetch, { overrideGlobalObjects: false }));
  return { port: await listenOnPort(server), stop: () => server.close().closeAllConnections() };
}
