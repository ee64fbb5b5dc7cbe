import type { IngestContext } from '../ingestContext';
import { getErrorMessage } from '../logging';
import type { Publisher } from '../mediaServer';
import { repeatUntilAborted } from '../repeatUntilAborted';
import { runStreamSession } from './runStreamSession';

const CONNECTION_POLL_INTERVAL_MS = 500;

interface StreamSession {
  abortController: AbortController;
  finished: Promise<void>;
}

/**
 * Keeps one session for each encoder connection. Polling the connection list, unlike MediaMTX's
 * hooks, cannot miss an event or see two in the wrong order.
 */
export async function superviseStreams(context: IngestContext, signal: AbortSignal): Promise<void> {
  const { mediaServer, log } = context;
  const sessionsBySourceId = new Map<string, StreamSession>();

  function startSession(publisher: Publisher): void {
    const abortController = new AbortController();
    const finished = runStreamSession(context, publisher, abortController.signal)
      .catch((error: unknown) => log(`Stream session failed: ${getErrorMessage(error)}`))
      .finally(() => sessionsBySourceId.delete(publisher.sourceId));
    sessionsBySourceId.set(publisher.sourceId, { abortController, finished });
  }

  const intervalMs = CONNECTION_POLL_INTERVAL_MS;
  await repeatUntilAborted({ name: 'Connection poll', intervalMs, signal, log }, async () => {
    const { publishers, unauthorizedReaderIds } = await mediaServer.listConnections();
    for (const [sourceId, session] of sessionsBySourceId) {
      const isConnected = publishers.some((publisher) => publisher.sourceId === sourceId);
      if (!isConnected) session.abortController.abort();
    }
    publishers.filter(({ sourceId }) => !sessionsBySourceId.has(sourceId)).forEach(startSession);
    await Promise.all(unauthorizedReaderIds.map((readerId) => mediaServer.disconnect(readerId)));
  });

  const sessions = [...sessionsBySourceId.values()];
  for (const session of sessions) session.abortController.abort();
  await Promise.all(sessions.map((session) => session.finished));
}
