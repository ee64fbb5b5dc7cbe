import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { createFakeDnsServer, type FakeDnsServer } from './dns/createFakeDnsServer';
import { createFakeGateway, type FakeGateway } from './gateway/createFakeGateway';
import { createFakeHlsServer } from './hls/createFakeHlsServer';
import { createFakeIdentityServer, type FakeIdentityServer } from './identity/createFakeIdentityServer';
import { startSmtpInbox, type SmtpInbox } from './mail/startSmtpInbox';
import { createFakeMediaServer, type FakeMediaServer } from './media/createFakeMediaServer';
import { createFakeSocialServer, type FakeSocialServer } from './social/createFakeSocialServer';

interface FakeServicesOptions {
  mediaDirectory: string;
  host?: string;
  port?: number;
}

export interface FakeServices {
  url: string;
  inbox: SmtpInbox;
  gateway: FakeGateway;
  media: FakeMediaServer;
  social: FakeSocialServer;
  identity: FakeIdentityServer;
  dns: FakeDnsServer;
  stop(): Promise<void>;
}

/** Starts local servers that stand in for every outside service. */
export async function startFakeServices({
  mediaDirectory,
  host = '127.0.0.1',
  port = 0,
}: FakeServicesOptions): Promise<FakeServices> {
  const httpFakes = {
    gateway: createFakeGateway(),
    media: createFakeMediaServer(mediaDirectory),
    social: createFakeSocialServer(),
    identity: createFakeIdentityServer(),
    dns: createFakeDnsServer(),
    hls: createFakeHlsServer(),
  };
  const app = new Hono();
  for (const [name, fake] of Object.entries(httpFakes)) app.route(`/${name}`, fake.routes);
  const httpServer = createServer(getRequestListener(app.fetch, { overrideGlobalObjects: false })).listen(
    port,
    host,
  );
  await once(httpServer, 'listening');
  const inbox = await startSmtpInbox(0);

  return {
    ...httpFakes,
    inbox,
    url: `http://${host}:${(httpServer.address() as AddressInfo).port}`,
    async stop() {
      httpServer.close().closeAllConnections();
      await inbox.stop();
    },
  };
}
