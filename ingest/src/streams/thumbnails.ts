import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { MAX_THUMBNAIL_DATA_URI_LENGTH } from '@dangol/domain';

import { redactUrls, type Log } from '../logging';
import { getLiveInputArguments, keepFfmpegRunning } from './keepFfmpegRunning';

const SCALE_FILTER = 'scale=320:320:force_original_aspect_ratio=decrease';

interface ThumbnailCapture {
  /** The newest keyframe as a data URI, or null when it is the one returned last time. */
  readChangedThumbnail(): Promise<string | null>;
  stopped: Promise<void>;
}

export async function startThumbnailCapture(
  sourceUrl: string,
  signal: AbortSignal,
  log: Log,
): Promise<ThumbnailCapture> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'dangol-thumbnail-'));
  const outputPath = path.join(outputDirectory, 'thumbnail.jpg');
  let previousDataUri: string | null = null;

  const stopped = keepFfmpegRunning({
    ffmpegArguments: [
      // Decoding keyframes only costs about 1% of a core. More threads would buffer frames.
      ...['-skip_frame', 'nokey', '-threads', '1', ...getLiveInputArguments(sourceUrl)],
      ...['-map', '0:v:0', '-vsync', 'passthrough', '-vf', SCALE_FILTER, '-threads', '1'],
      ...['-q:v', '9', '-update', '1', '-atomic_writing', '1', '-y', outputPath],
    ],
    signal,
    onFailure: (errorText) => log(`Thumbnail failed: error=${redactUrls(errorText, [sourceUrl])}`),
  }).then(() => rm(outputDirectory, { recursive: true, force: true }));

  async function readChangedThumbnail(): Promise<string | null> {
    const base64Content = await readFile(outputPath, 'base64').catch(() => null);
    if (base64Content === null) return null;
    const dataUri = `data:image/jpeg;base64,${base64Content}`;
    if (dataUri === previousDataUri || dataUri.length > MAX_THUMBNAIL_DATA_URI_LENGTH) return null;
    previousDataUri = dataUri;
    return dataUri;
  }

  return { readChangedThumbnail, stopped };
}
