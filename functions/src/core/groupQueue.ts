import type { ServerContext } from './serverContext';

interface QueuedRequest<Request, Result> {
  request: Request;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

interface GroupQueueOptions<Request, Result> {
  maxGroupSize: number;
  /** Returns one result per request, in order. A rejection fails the whole group. */
  processGroup: (context: ServerContext, key: string, requests: Request[]) => Promise<Result[]>;
}

type EnqueueRequest<Request, Result> = (
  context: ServerContext,
  key: string,
  request: Request,
) => Promise<Result>;

/**
 * Processes one group at a time per key. The first request starts at once, and those that arrive
 * while it is in flight form the next group, so grouping adds no delay when traffic is light.
 */
export function createGroupQueue<Request, Result>(
  options: GroupQueueOptions<Request, Result>,
): EnqueueRequest<Request, Result> {
  const queuesByKey = new Map<string, QueuedRequest<Request, Result>[]>();

  async function drainQueue(
    context: ServerContext,
    key: string,
    queue: QueuedRequest<Request, Result>[],
  ): Promise<void> {
    while (queue.length > 0) {
      const group = queue.splice(0, options.maxGroupSize);
      try {
        const results = await options.processGroup(
          context,
          key,
          group.map(({ request }) => request),
        );
        results.forEach((result, index) => group[index]?.resolve(result));
      } catch (error) {
        group.forEach(({ reject }) => reject(error));
      }
    }
    queuesByKey.delete(key);
  }

  return (context, key, request) =>
    new Promise((resolve, reject) => {
      const activeQueue = queuesByKey.get(key);
      if (activeQueue) {
        activeQueue.push({ request, resolve, reject });
        return;
      }
      const queue = [{ request, resolve, reject }];
      queuesByKey.set(key, queue);
      // Deferred, so that requests enqueued in the same synchronous run share the first group.
      queueMicrotask(() => void drainQueue(context, key, queue));
    });
}
