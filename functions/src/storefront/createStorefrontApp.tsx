/** @jsxImportSource hono/jsx */
import { Hono } from 'hono';
import type { ServerContext } from '../core/serverContext';

export function createStorefrontApp(_context: ServerContext): Hono {
  return new Hono();
}
