import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { listenOnPort, LOOPBACK_HOST } from '../process/ports';

interface TcpProxyOptions {
  /** A port on loopback. */
  targetPort: number;
  listenPort?: number;
  listenHost?: string;
}

/** The two ways in which a phone loses its network. A browser's offline switch resembles neither. */
export interface NetworkFaults {
  /** Resets every connection and refuses new ones, as airplane mode does. */
  cut: () => void;
  /** Keeps connections open and forwards nothing, as a weak signal does. */
  stall: () => void;
  restore: () => void;
}

export interface TcpProxy extends NetworkFaults {
  port: number;
  stop: () => Promise<void>;
}

export async function startTcpProxy({
  targetPort,
  listenPort,
  listenHost,
}: TcpProxyOptions): Promise<TcpProxy> {
  const sockets = new Set<Socket>();
  let state: 'open' | 'cut' | 'stalled' = 'open';

  function forwardData(source: Socket, destination: Socket): void {
    sockets.add(source);
    source.setNoDelay();
    source.on('data', (chunk) => destination.write(chunk));
    source.on('end', () => destination.end());
    source.on('error', () => destination.destroy());
    source.on('close', () => sockets.delete(source));
    if (state === 'stalled') source.pause();
  }

  const server = createServer((clientSocket) => {
    if (state === 'cut') {
      clientSocket.resetAndDestroy();
      return;
    }
    const targetSocket = connect(targetPort, LOOPBACK_HOST);
    forwardData(clientSocket, targetSocket);
    forwardData(targetSocket, clientSocket);
  });

  function cut(): void {
    state = 'cut';
    for (const socket of sockets) socket.destroy();
  }

  return {
    port: await listenOnPort(server, listenPort, listenHost),
    cut,
    stall() {
      state = 'stalled';
      for (const socket of sockets) socket.pause();
    },
    restore() {
      state = 'open';
      for (const socket of sockets) socket.resume();
    },
    async stop() {
      cut();
      await once(server.close(), 'close');
    },
  };
}
