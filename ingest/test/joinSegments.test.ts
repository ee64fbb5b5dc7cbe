import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { MAX_REPLAY_SIZE_BYTES } from '@dangol/domain';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { joinSegments } from '../src/replays/joinSegments';
import type { VideoFile } from '../src/replays/probeVideo';
import { getTestPatternArguments, measureTrackSeconds, startFfmpeg } from './support/ffmpeg';

let outputDirectory: string;

beforeEach(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), "dangol seller's join-"));
});

afterEach(() => rm(outputDirectory, { recursive: true }));

async function createSegment(
  name: string,
  durationSeconds: number,
  encoderArguments = getTestPatternArguments(),
): Promise<string> {
  const segmentPath = path.join(outputDirectory, `${name}.mp4`);
  await startFfmpeg([...encoderArguments, '-t', String(durationSeconds), segmentPath]).exited;
  return segmentPath;
}

async function createTruncatedSegment(): Promise<string> {
  const segmentPath = path.join(outputDirectory, 'truncated.mp4');
  await writeFile(segmentPath, '');
  return segmentPath;
}

function createReplay(segmentPaths: string[], maxSizeBytes = MAX_REPLAY_SIZE_BYTES): Promise<VideoFile> {
  const { signal } = new AbortController();
  return joinSegments({ segmentPaths, outputDirectory, maxSizeBytes, signal });
}

describe('joinSegments', () => {
  it('joins segments with the same settings', async () => {
    const replay = await createReplay([await createSegment('a', 3), await createSegment('b', 4)]);

    expect(replay.durationSeconds).toBeCloseTo(7, 0);
  });

  it('keeps audio and video the same length across a change of encoder settings', async () => {
    const otherSettings = getTestPatternArguments({ size: '320x180', sampleRate: 22_050 });

    const replay = await createReplay([
      await createSegment('a', 3, otherSettings),
      await createSegment('b', 4),
    ]);

    expect(replay).toMatchObject({ width: 180, height: 320 });
    expect(await measureTrackSeconds(replay.filePath)).toEqual({
      video: expect.closeTo(7, 0),
      audio: expect.closeTo(7, 0),
    });
  });

  it('fills a segment that has no audio with silence', async () => {
    const replay = await createReplay([
      await createSegment('a', 3, getTestPatternArguments({ sampleRate: null })),
      await createSegment('b', 4),
    ]);

    expect((await measureTrackSeconds(replay.filePath)).audio).toBeCloseTo(7, 0);
  });

  it('lowers the bit rate of a recording that exceeds maxSizeBytes', async () => {
    const losslessSettings = [...getTestPatternArguments(), '-qp', '0'];

    const replay = await createReplay([await createSegment('a', 20, losslessSettings)], 600_000);

    expect(replay.sizeBytes).toBeLessThanOrEqual(600_000);
    expect(replay.durationSeconds).toBeCloseTo(20, 0);
  });

  it('skips a segment that a crash truncated', async () => {
    const replay = await createReplay([await createSegment('a', 3), await createTruncatedSegment()]);

    expect(replay.durationSeconds).toBeCloseTo(3, 0);
  });

  it('fails when no segment is playable', async () => {
    await expect(createReplay([await createTruncatedSegment()])).rejects.toThrow('No playable segment');
  });
});
