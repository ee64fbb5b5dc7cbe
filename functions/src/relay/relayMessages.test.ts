import { DAY_MS, SOCIAL_CHAT_KINDS } from '@dangol/domain';
import { describe, expect, it } from 'vitest';
import { createSimulcastTest } from '../../test/createSimulcastTest';
import { getCollection } from '../core/documents';

describe.each(SOCIAL_CHAT_KINDS)('relaying %s', (source) => {
  it('stores a comment with its source and author', async () => {
    const { startRelay, runStep, listMessages } = await createSimulcastTest();
    const platform = await startRelay(source);
    platform.postComment({ authorName: '민지맘', body: 'M 사이즈 있나요?', sentAtMs: 1_800_000_000_000 });

    await runStep(source);

    expect(await listMessages()).toMatchObject([
      { source, author_name: '민지맘', body: 'M 사이즈 있나요?', sent_at: 1_800_000_000_000 },
    ]);
  });

  it('stores a, b, c when polls return [a, b] and then [b, c]', async () => {
    const { startRelay, runStep, listBodies } = await createSimulcastTest();
    const platform = await startRelay(source);
    platform.repeatedMessageCount = 1;
    for (const body of ['a', 'b']) platform.postComment({ authorName: 'Sora', body });
    await runStep(source);
    platform.postComment({ authorName: 'Sora', body: 'c' });

    await runStep(source);

    expect(await listBodies()).toEqual(['a', 'b', 'c']);
  });

  it('keeps both comments when two viewers write the same text', async () => {
    const { startRelay, runStep, listBodies } = await createSimulcastTest();
    const platform = await startRelay(source);
    for (const authorName of ['Sora', 'Hana']) platform.postComment({ authorName, body: '저요' });

    await runStep(source);

    expect(await listBodies()).toEqual(['저요', '저요']);
  });

  it('follows the cursor through several pages', async () => {
    const { startRelay, runStep, listBodies } = await createSimulcastTest();
    const platform = await startRelay(source);
    platform.maxPageSize = 2;
    const bodies = ['one', 'two', 'three', 'four', 'five'];
    for (const body of bodies) platform.postComment({ authorName: 'Sora', body });

    for (let pageIndex = 0; pageIndex < 3; pageIndex += 1) await runStep(source);

    expect(await listBodies()).toEqual(bodies);
  });

  it('keeps a comment whose author is withheld', async () => {
    const { startRelay, runStep, listMessages } = await createSimulcastTest();
    (await startRelay(source)).postComment({ authorName: null, body: 'Hello' });

    await runStep(source);

    expect(await listMessages()).toMatchObject([{ author_name: '', body: 'Hello' }]);
  });

  it('skips an event without text', async () => {
    const { startRelay, runStep, listBodies } = await createSimulcastTest();
    const platform = await startRelay(source);
    for (const body of ['', 'Hello']) platform.postComment({ authorName: 'Sora', body });

    await runStep(source);

    expect(await listBodies()).toEqual(['Hello']);
  });

  it('reports the viewer count at most every 30 seconds', async () => {
    const { startRelay, runStep, getRelay, clock } = await createSimulcastTest();
    (await startRelay(source)).setViewerCount(248);
    await runStep(source);
    expect((await getRelay(source))?.viewer_count).not.toBe(248);

    clock.advance(30_000);
    await runStep(source);

    expect((await getRelay(source))?.viewer_count).toBe(248);
  });
});

it('stores a Facebook comment that becomes readable after a newer one', async () => {
  const { startRelay, runStep, listBodies } = await createSimulcastTest();
  const facebook = await startRelay('video_b');
  facebook.postComment({ authorName: 'Sora', body: 'newer' });
  await runStep('video_b');
  facebook.postComment({ authorName: 'Hana', body: 'delayed', sentAtMs: Date.now() - 2000 });

  await runStep('video_b');

  expect(await listBodies()).toEqual(['newer', 'delayed']);
});

it('restarts from recent history when YouTube refuses the page token', async () => {
  const { startRelay, runStep, listBodies, context, clock, crashInvocation, getRelay } =
    await createSimulcastTest();
  const youtube = await startRelay('video_a');
  youtube.postComment({ authorName: 'Sora', body: 'before' });
  await runStep('video_a');
  youtube.postComment({ authorName: 'Sora', body: 'after' });
  const relayId = (await getRelay('video_a'))!.id;
  await getCollection(context, 'chat_relay_leases').doc(relayId).update({ cursor: 'stale' });
  crashInvocation('video_a');
  clock.advance(120_000);

  await runStep('video_a');

  expect(await listBodies()).toEqual(['before', 'after']);
});

it('stores a long backlog in order, in commits of at most 500 messages', async () => {
  const { startRelay, runStep, listBodies, context } = await createSimulcastTest();
  const youtube = await startRelay('video_a');
  youtube.maxPageSize = 2000;
  const bodies = Array.from({ length: 501 }, (_, index) => `message ${index}`);
  for (const body of bodies) youtube.postComment({ authorName: 'Sora', body });

  await runStep('video_a');

  const { docs } = await getCollection(context, 'chat_messages').get();
  expect(new Set(docs.map(({ createTime }) => createTime.valueOf())).size).toBe(2);
  expect(await listBodies()).toEqual(bodies);
});

it('stores up to four pages of Facebook comments in one step', async () => {
  const { startRelay, runStep, listBodies } = await createSimulcastTest();
  const facebook = await startRelay('video_b');
  facebook.maxPageSize = 1;
  for (const body of ['a', 'b', 'c', 'd', 'e']) facebook.postComment({ authorName: 'Sora', body });

  const step = await runStep('video_b');

  expect(await listBodies()).toEqual(['a', 'b', 'c', 'd']);
  expect(step?.delayMs).toBe(0);
});

it('waits for the polling interval that YouTube states', async () => {
  const { startRelay, runStep } = await createSimulcastTest();
  (await startRelay('video_a')).pollIntervalMs = 7000;

  expect((await runStep('video_a'))?.delayMs).toBe(7000);
});

it('does not write the relay document for an ordinary poll', async () => {
  const { startRelay, runStep, getRelay, context } = await createSimulcastTest();
  const youtube = await startRelay('video_a');
  const relayReference = getCollection(context, 'chat_relays').doc((await getRelay('video_a'))!.id);
  const { updateTime } = await relayReference.get();
  youtube.postComment({ authorName: 'Sora', body: 'Hello' });

  await runStep('video_a');

  expect((await relayReference.get()).updateTime).toEqual(updateTime);
});

it('deletes platform chat within 30 days', async () => {
  const { startRelay, runStep, listBodies, clock, runScheduledJobs } = await createSimulcastTest();
  (await startRelay('video_a')).postComment({ authorName: 'Sora', body: 'Hello' });
  await runStep('video_a');
  expect(await listBodies()).toEqual(['Hello']);

  clock.advance(30 * DAY_MS);
  await runScheduledJobs();

  expect(await listBodies()).toEqual([]);
});
