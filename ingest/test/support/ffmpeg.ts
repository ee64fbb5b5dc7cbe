import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { onTestFinished } from 'vitest';

const execFileAsync = promisify(execFile);

interface TestPattern {
  size?: string;
  /** Null for a stream without audio. */
  sampleRate?: number | null;
}

export interface FfmpegProcess {
  /** Resolves with the exit code, which is null after a signal. */
  exited: Promise<number | null>;
  /** Media time written so far. */
  getOutputSeconds(): number;
  kill(): Promise<void>;
}

/** The process is killed when the current test finishes. */
export function startFfmpeg(ffmpegArguments: string[]): FfmpegProcess {
  const commonArguments = ['-nostdin', '-loglevel', 'quiet', '-progress', 'pipe:1', '-y'];
  const child = spawn('ffmpeg', [...commonArguments, ...ffmpegArguments]);
  const exited = once(child, 'close').then(() => child.exitCode);
  onTestFinished(() => void child.kill('SIGKILL'));
  let outputSeconds = 0;
  createInterface(child.stdout).on('line', (line) => {
    const microseconds = /^out_time_us=(\d+)$/.exec(line)?.[1];
    if (microseconds) outputSeconds = Number(microseconds) / 1e6;
  });
  return {
    exited,
    getOutputSeconds: () => outputSeconds,
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}

/** H.264 with a keyframe every 2 s and AAC, as the encoder guide asks of OBS. */
export function getTestPatternArguments({
  size = '180x320',
  sampleRate = 48_000,
}: TestPattern = {}): string[] {
  return [
    ...['-f', 'lavfi', '-i', `testsrc2=size=${size}:rate=15`],
    ...(sampleRate ? ['-f', 'lavfi', '-i', `sine=sample_rate=${sampleRate}`] : []),
    ...['-c:v', 'libx264', '-preset', 'ultrafast', '-tune', 'zerolatency', '-g', '30'],
    ...['-pix_fmt', 'yuv420p', '-c:a', 'aac'],
  ];
}

/** The seconds of media that each track's packets span, by track type. `source` is a path or a URL. */
export async function measureTrackSeconds(source: string): Promise<Record<string, number>> {
  const { stdout } = await execFileAsync('ffprobe', [
    ...['-loglevel', 'quiet', '-show_entries', 'packet=codec_type,pts_time', '-of', 'json', source],
  ]);
  const { packets } = JSON.parse(stdout) as { packets: { codec_type: string; pts_time: string }[] };
  const trackTypes = new Set(packets.map((packet) => packet.codec_type));
  return Object.fromEntries(
    [...trackTypes].map((trackType) => {
      const times = packets
        .filter((packet) => packet.codec_type === trackType)
        .map((packet) => Number(packet.pts_time));
      return [trackType, Math.max(...times) - Math.min(...times)];
    }),
  );
}
