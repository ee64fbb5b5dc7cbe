import { once } from 'node:events';
import { connect, createServer, type Server } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** Starts listening and returns the bound port. Port 0 selects a free one. */
export async function listenOnPort(server: Server, port = 0, host = LOOPBACK_HOST): Promise<number> {
  await once(server.listen(port, host), 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`Server has no TCP address: host=${host}, port=${port}`);
  }
  return address.port;
}

/** For child processes, which must be given a port number before they start. */
export async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnPort(server);
  await once(server.close(), 'close');
  return port;
}

export async function isPortOpen(port: number, host = LOOPBACK_HOST): Promise<boolean> {
  const socket = connect(port, host);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}
