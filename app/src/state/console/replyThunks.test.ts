import {
  getReplyMessageId,
  REPLY_LIFETIME_MS,
  SECOND_MS,
  type StaffMember,
  type Store,
} from '@dangol/domain';
import { buildMessage } from '../../../test/consoleFixtures';
import { AppError } from '../../lib/appError';
import type { AppServices } from '../../services/appServices';
import { createAppStore } from '../appStore';
import { probeStatusChanged } from '../connectionSlice';
import { sessionRestored } from '../sessionSlice';
import { queueReply, removeStoredReplies, resumeQueuedReplies, retryQueuedReply } from './replyThunks';

const BROADCAST_ID = 'broadcast';

/** Starts the app's store over whatever device storage holds, with a recording seller client. */
async function startApp({ isOffline = false, liveBroadcastId = BROADCAST_ID } = {}) {
  const call = jest.fn().mockResolvedValue({});
  const store = createAppStore({
    sellerClient: { call, getServerNowMs: () => Date.now() },
  } as unknown as AppServices);
  store.dispatch(
    sessionRestored({
      user: { id: 'user', email: null, displayName: null },
      member: {} as StaffMember,
      store: { id: 'store', live_broadcast_id: liveBroadcastId } as Store,
    }),
  );
  if (isOffline) store.dispatch(probeStatusChanged('offline'));
  await store.dispatch(resumeQueuedReplies());
  return {
    store,
    call,
    queue: (body: string) => void store.dispatch(queueReply(BROADCAST_ID, body, null)),
    getReplies: () => store.getState().console.replyQueue.replies,
    listSentInputs: () => call.mock.calls.map(([, , input]) => input as { body: string; replyId: string }),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends replies queued offline once each, in order, after reconnecting', async () => {
  const { store, queue, listSentInputs } = await startApp({ isOffline: true });
  queue('first');
  queue('second');
  await jest.advanceTimersByTimeAsync(30 * SECOND_MS);

  store.dispatch(probeStatusChanged('online'));
  await jest.advanceTimersByTimeAsync(REPLY_LIFETIME_MS);

  expect(listSentInputs()).toMatchObject([{ body: 'first' }, { body: 'second' }]);
});

it('marks a reply failed after 60 s offline and does not send it after reconnecting', async () => {
  const { store, call, queue, getReplies } = await startApp({ isOffline: true });
  queue('late');
  await jest.advanceTimersByTimeAsync(REPLY_LIFETIME_MS + SECOND_MS);

  store.dispatch(probeStatusChanged('online'));
  await jest.advanceTimersByTimeAsync(REPLY_LIFETIME_MS);

  expect(getReplies()).toMatchObject([{ status: 'failed', errorCode: 'reply_expired' }]);
  expect(call).not.toHaveBeenCalled();
});

it('repeats the reply id after a lost response', async () => {
  const { call, queue, listSentInputs } = await startApp();
  call.mockRejectedValueOnce(new AppError('connection_failed', 'Response lost'));

  queue('hello');
  await jest.advanceTimersByTimeAsync(REPLY_LIFETIME_MS);

  const [firstInput] = listSentInputs();
  expect(listSentInputs()).toEqual([firstInput, firstInput]);
});

it('does not retry a refusal by itself', async () => {
  const { call, queue, getReplies } = await startApp();
  call.mockRejectedValue(new AppError('chat_closed', 'Broadcast is not live'));

  queue('hello');
  await jest.advanceTimersByTimeAsync(REPLY_LIFETIME_MS);

  expect(getReplies()).toMatchObject([{ status: 'failed', errorCode: 'chat_closed' }]);
  expect(call).toHaveBeenCalledTimes(1);
});

it('reuses the reply id for a manual retry of an expired reply', async () => {
  const { store, queue, getReplies, listSentInputs } = await startApp({ isOffline: true });
  queue('hello');
  await jest.advanceTimersByTimeAsync(2 * REPLY_LIFETIME_MS);
  const { replyId } = getReplies()[0]!;
  store.dispatch(probeStatusChanged('online'));

  await store.dispatch(retryQueuedReply(replyId));

  expect(listSentInputs()).toMatchObject([{ replyId }]);
});

it("drops a failed reply when the server's copy appears in the chat", async () => {
  const { store, queue, getReplies } = await startApp({ isOffline: true });
  queue('hello');
  await jest.advanceTimersByTimeAsync(2 * REPLY_LIFETIME_MS);
  const id = getReplyMessageId(BROADCAST_ID, getReplies()[0]!.replyId);

  store.dispatch(removeStoredReplies([buildMessage('hello', { id })]));

  expect(getReplies()).toEqual([]);
});

describe('after a restart', () => {
  async function queueOfflineAndQuit(): Promise<void> {
    (await startApp({ isOffline: true })).queue('hello');
    await jest.advanceTimersByTimeAsync(SECOND_MS);
    jest.clearAllTimers();
  }

  it('sends a reply that is still within its lifetime, and not again after a second restart', async () => {
    await queueOfflineAndQuit();

    expect((await startApp()).listSentInputs()).toMatchObject([{ body: 'hello' }]);
    expect((await startApp()).listSentInputs()).toEqual([]);
  });

  it('marks an expired reply failed without sending it', async () => {
    await queueOfflineAndQuit();
    jest.advanceTimersByTime(REPLY_LIFETIME_MS);

    const { call, getReplies } = await startApp();

    expect(getReplies()).toMatchObject([{ body: 'hello', status: 'failed' }]);
    expect(call).not.toHaveBeenCalled();
  });

  it('drops a reply to a broadcast that is no longer live', async () => {
    await queueOfflineAndQuit();

    expect((await startApp({ liveBroadcastId: 'later' })).getReplies()).toEqual([]);
  });
});
