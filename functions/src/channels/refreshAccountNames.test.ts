import { DAY_MS, getChannelId } from '@dangol/domain';
import { expect, it } from 'vitest';
import { connectFixtureChannels } from '../../../dev/fixtures/channelFixtures';
import { insertStore } from '../../../dev/fixtures/storeFixtures';
import { createTestServer } from '../../test/createTestServer';
import { findDocument } from '../core/documents';

async function connectYouTube() {
  const { context, fakes, clock, runScheduledJobs } = await createTestServer();
  const { store } = await insertStore(context);
  await connectFixtureChannels(context, fakes.social, store.id, ['video_a']);
  const youtube = fakes.social.video_a;
  youtube.accounts = youtube.accounts.map((account) => ({ ...account, name: 'Renamed channel' }));
  return {
    youtube,
    async getNameAfter(durationMs: number) {
      clock.advance(durationMs);
      await runScheduledJobs();
      return (await findDocument(context, 'channels', getChannelId(store.id, 'video_a')))?.account_name;
    },
  };
}

it('spends no quota on a name that is a day old', async () => {
  const { getNameAfter } = await connectYouTube();

  expect(await getNameAfter(DAY_MS)).not.toBe('Renamed channel');
});

it("refreshes a YouTube channel's name within 30 days", async () => {
  const { getNameAfter } = await connectYouTube();

  expect(await getNameAfter(29 * DAY_MS)).toBe('Renamed channel');
});

it('deletes a name that cannot be refreshed', async () => {
  const { youtube, getNameAfter } = await connectYouTube();
  youtube.expireTokens();

  expect(await getNameAfter(29 * DAY_MS)).toBeNull();
});

it('restores the name a day after an outage', async () => {
  const { youtube, getNameAfter } = await connectYouTube();
  youtube.setFault('outage');
  await getNameAfter(29 * DAY_MS);
  youtube.setFault(null);

  expect(await getNameAfter(DAY_MS)).toBe('Renamed channel');
});
