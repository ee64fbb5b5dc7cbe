import { Hono } from 'hono';

export interface FakeIdentityServer {
  routes: Hono;
}

export function createFakeIdentityServer(): FakeIdentityServer {
  return { routes: new Hono() };
}
