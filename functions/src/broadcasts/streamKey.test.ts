import { describe, expect, it } from 'vitest';
import { insertBroadcast } from '../../../dev/fixtures/broadcastFixtures';
import { insertStore } from '../../../dev/fixtures/storeFixtures';
import { createBroadcastScenario, createLiveScenario } from '../../test/createBroadcastScenario';
import { replaceScheduledStreamKeys } from './replaceStreamKeys';
import { getStreamSecret } from './streamKey';

describe('stream keys', () => {
  it('gives staff a key that the ingest host accepts', async () => {
    const { callAction, sendIngestEvent, staff, broadcastId } = await createBroadcastScenario();

    const { streamKey } = await callAction(staff, 'getEncoderSettings', { broadcastId });

    const [keyBroadcastId, streamSecret] = streamKey.split('?key=');
    expect(
      await sendIngestEvent({ type: 'authorize_publish', broadcastId: keyBroadcastId, streamSecret }),
    ).toEqual({
      isAuthorized: true,
    });
  });

  it('keeps the secret out of the document that clients read', async () => {
    const { context, getBroadcast } = await createBroadcastScenario();

    const broadcast = await getBroadcast();

    expect(JSON.stringify(broadcast)).not.toContain(getStreamSecret(context, broadcast));
  });

  it("refuses another store's owner", async () => {
    const { callAction, context, broadcastId } = await createBroadcastScenario();
    const { owner } = await insertStore(context);

    await expect(callAction(owner, 'getEncoderSettings', { broadcastId })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('accepts only the new key after a replacement', async () => {
    const { callAction, isPublishAuthorized, getBroadcast, staff, broadcast } =
      await createBroadcastScenario();

    await callAction(staff, 'replaceStreamKey', { broadcastId: broadcast.id });

    expect(await isPublishAuthorized(broadcast)).toBe(false);
    expect(await isPublishAuthorized(await getBroadcast())).toBe(true);
  });

  it('replaces the keys of scheduled and failed broadcasts but not of the live one', async () => {
    const { context, store, broadcast, getBroadcast } = await createLiveScenario();
    const scheduled = await insertBroadcast(context, store.id);
    const failed = await insertBroadcast(context, store.id, { state: 'failed' });

    await context.firestore.runTransaction((transaction) =>
      replaceScheduledStreamKeys(context, transaction, store.id),
    );

    expect((await getBroadcast(scheduled.id)).stream_key).not.toBe(scheduled.stream_key);
    expect((await getBroadcast(failed.id)).stream_key).not.toBe(failed.stream_key);
    expect((await getBroadcast()).stream_key).toBe(broadcast.stream_key);
  });
});
