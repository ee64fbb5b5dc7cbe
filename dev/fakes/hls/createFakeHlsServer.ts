import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { SECOND_MS } from '@dangol/domain';
import { Hono } from 'hono';
import { cors } from 'hono/cors';

const SEGMENT_SECONDS = 3;
const PLAYLIST_SEGMENT_COUNT = 4;

function createPlaylist(firstSequence: number): string {
  const segments = Array.from({ length: PLAYLIST_SEGMENT_COUNT }, (_, index) =>
    [`#EXTINF:${SEGMENT_SECONDS},`, `segments/${firstSequence + index}`].join('\n'),
  );
  return [
    '#EXTM3U',
    '#EXT-X-VERSION:3',
    `#EXT-X-TARGETDURATION:${SEGMENT_SECONDS}`,
    `#EXT-X-MEDIA-SEQUENCE:${firstSequence}`,
    `#EXT-X-DISCONTINUITY-SEQUENCE:${firstSequence}`,
    // Every segment is the same file, so the timestamps restart at each.
    `${segments.join('\n#EXT-X-DISCONTINUITY\n')}\n`,
  ].join('\n');
}

/** Loops the seed's sample video as an endless live stream, at the stream test sender's playback URL. */
export function createFakeHlsServer(): { routes: Hono } {
  const startMs = Date.now();
  const routes = new Hono().use(cors());
  routes.get('/:broadcastId/index.m3u8', (route) => {
    const firstSequence = Math.floor((Date.now() - startMs) / (SEGMENT_SECONDS * SECOND_MS));
    return route.body(createPlaylist(firstSequence), 200, {
      'content-type': 'application/vnd.apple.mpegurl',
    });
  });
  routes.get('/:broadcastId/segments/:sequence', async (route) =>
    route.body(await readFile(join(__dirname, 'segment.mpegts')), 200, { 'content-type': 'video/mp2t' }),
  );
  return { routes };
}
