import { Hono } from 'hono';

export interface FakeSocialServer {
  routes: Hono;
}

export function createFakeSocialServer(): FakeSocialServer {
  return { routes: new Hono() };
}
