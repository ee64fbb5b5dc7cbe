import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { probeVideo, type VideoFile } from './probeVideo';

const execFileAsync = promisify(execFile);

const AUDIO_BITS_PER_SECOND = 128_000;
const MAX_VIDEO_BITS_PER_SECOND = 6_000_000;
/** Leaves room for the container and for the encoder's overshoot. */
const SIZE_BUDGET_RATIO = 0.9;

interface JoinRequest {
  segmentPaths: string[];
  outputDirectory: string;
  maxSizeBytes: number;
  signal: AbortSignal;
}

async function runFfmpeg(ffmpegArguments: string[], signal: AbortSignal): Promise<void> {
  await execFileAsync('ffmpeg', ['-nostdin', '-loglevel', 'fatal', '-y', ...ffmpegArguments], {
    signal,
  });
}

function canCopySegments(segments: VideoFile[], maxSizeBytes: number): boolean {
  const sizeBytes = segments.reduce((sum, segment) => sum + segment.sizeBytes, 0);
  return (
    sizeBytes <= maxSizeBytes * SIZE_BUDGET_RATIO &&
    segments.every((segment) => segment.videoCodec === 'h264') &&
    new Set(segments.map((segment) => segment.encodingSignature)).size === 1
  );
}

/** Gives every segment the picture size of the longest one, and a bit rate that fits the limit. */
async function reencodeSegments(segments: VideoFile[], request: JoinRequest): Promise<string[]> {
  const { width, height } = segments.reduce((longest, segment) =>
    segment.durationSeconds > longest.durationSeconds ? segment : longest,
  );
  const durationSeconds = segments.reduce((sum, segment) => sum + segment.durationSeconds, 0);
  const budgetBitsPerSecond = (request.maxSizeBytes * 8 * SIZE_BUDGET_RATIO) / durationSeconds;
  const videoBitRate = String(
    Math.floor(Math.min(MAX_VIDEO_BITS_PER_SECOND, budgetBitsPerSecond - AUDIO_BITS_PER_SECOND)),
  );
  const videoFilter = `scale=${width}:${height}:force_original_aspect_ratio=decrease,pad=${width}:${height}:-1:-1,setsar=1,fps=30`;

  const outputPaths: string[] = [];
  for (const [index, segment] of segments.entries()) {
    const outputPath = path.join(request.outputDirectory, `segment-${index}.mp4`);
    const audioArguments = segment.hasAudio
      ? ['-map', '0:a:0']
      : ['-f', 'lavfi', '-i', 'anullsrc', '-map', '1:a', '-t', String(segment.durationSeconds)];
    await runFfmpeg(
      [
        ...['-i', segment.filePath, ...audioArguments, '-map', '0:v:0', '-vf', videoFilter],
        ...['-c:v', 'libx264', '-preset', 'veryfast', '-pix_fmt', 'yuv420p'],
        ...['-maxrate', videoBitRate, '-bufsize', videoBitRate],
        ...['-c:a', 'aac', '-ar', '48000', '-ac', '2', '-b:a', String(AUDIO_BITS_PER_SECOND)],
        outputPath,
      ],
      request.signal,
    );
    outputPaths.push(outputPath);
  }
  return outputPaths;
}

/**
 * Joins a recording into one MP4. Streams are copied where possible; copying across a change of
 * encoder settings would silently put audio and video out of sync.
 */
export async function joinSegments(request: JoinRequest): Promise<VideoFile> {
  const segments: VideoFile[] = [];
  for (const segmentPath of request.segmentPaths) {
    const segment = await probeVideo(segmentPath);
    if (segment) segments.push(segment);
  }
  if (segments.length === 0) {
    throw new Error(`No playable segment: segmentCount=${request.segmentPaths.length}`);
  }

  const inputPaths = canCopySegments(segments, request.maxSizeBytes)
    ? segments.map((segment) => segment.filePath)
    : await reencodeSegments(segments, request);
  const listPath = path.join(request.outputDirectory, 'segments.txt');
  const listLines = inputPaths.map((inputPath) => `file '${inputPath.replaceAll("'", "'\\''")}'`);
  await writeFile(listPath, listLines.join('\n'));

  const replayPath = path.join(request.outputDirectory, 'replay.mp4');
  await runFfmpeg(
    [
      ...['-f', 'concat', '-safe', '0', '-i', listPath],
      ...['-c', 'copy', '-movflags', '+faststart', replayPath],
    ],
    request.signal,
  );
  const replay = await probeVideo(replayPath);
  if (!replay) throw new Error(`Joined replay is not playable: replayPath=${replayPath}`);
  return replay;
}
