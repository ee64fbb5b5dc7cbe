import { Hono } from 'hono';

export interface FakeDnsServer {
  routes: Hono;
}

export function createFakeDnsServer(): FakeDnsServer {
  return { routes: new Hono() };
}
