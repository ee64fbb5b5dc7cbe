import { Hono } from 'hono';
import type { ServerContext } from '../core/serverContext';

export function createSignInCallbackRoutes(_context: ServerContext): Hono {
  return new Hono();
}
