import { Hono } from 'hono';
import type { ServerContext } from '../core/serverContext';

export function createChannelCallbackRoutes(_context: ServerContext): Hono {
  return new Hono();
}
