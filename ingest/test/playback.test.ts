import { chromium } from '@playwright/test';
import { describe, expect, it, onTestFinished } from 'vitest';

import { getChromiumLaunchOptions } from '../../e2e/harness/chromium';
import { findDocument } from '../../functions/src/core/documents';
import { startIngestHost, waitForOutput, type IngestHost } from './support/startIngestHost';

async function startLiveHost(): Promise<IngestHost> {
  const host = await startIngestHost();
  await waitForOutput(host.startEncoder(), 4);
  await host.waitForBroadcast(({ state }) => state === 'live');
  return host;
}

describe('playback', () => {
  it("plays the encoder's video on the web store's live page", async () => {
    const { backend, owner, broadcastId } = await startLiveHost();
    const { watchUrl } = await backend.callAction(owner, 'getEncoderSettings', { broadcastId });
    const browser = await chromium.launch(getChromiumLaunchOptions());
    onTestFinished(() => browser.close());
    const page = await browser.newPage();

    await page.goto(watchUrl);

    const video = page.locator('video').first();
    const countDecodedFrames = (): Promise<number> =>
      video.evaluate((element: HTMLVideoElement) => element.getVideoPlaybackQuality().totalVideoFrames);
    await expect.poll(countDecodedFrames, { timeout: 60_000 }).toBeGreaterThan(60);
    expect(await video.evaluate((element: HTMLVideoElement) => [element.videoWidth, element.paused])).toEqual(
      [180, false],
    );
  });

  it('serves the playlist only at its own token, which is not the stream key', async () => {
    const { backend, broadcastId, streamKey } = await startLiveHost();
    const playback = await findDocument(backend.context, 'broadcast_playbacks', broadcastId);
    const playbackUrl = String(playback?.playback_url);

    const response = await fetch(playbackUrl);
    const guessedResponse = await fetch(playbackUrl.replace(/[0-9a-f]{32}/, '0'.repeat(32)));

    expect(await response.text()).toContain('#EXTM3U');
    expect(guessedResponse.status).toBe(404);
    expect(playbackUrl).not.toContain(streamKey.split('=')[1]);
  });
});
