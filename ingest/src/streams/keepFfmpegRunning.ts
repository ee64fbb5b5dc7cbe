import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { clearTimeout, setTimeout } from 'node:timers';

import { getErrorMessage } from '../logging';
import { waitUnlessAborted } from '../repeatUntilAborted';

const STALL_TIMEOUT_MS = 30_000;
const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 10_000;
const STABLE_RUN_DURATION_MS = 30_000;

interface FfmpegJob {
  ffmpegArguments: string[];
  signal: AbortSignal;
  /** Called about twice a second while the output advances. */
  onProgress?(): void;
  /** `errorText` is ffmpeg's last error line, which can hold the URLs that it was given. */
  onFailure(errorText: string): void;
}

/** With the default 5 s of analysis, a late first keyframe leaves the video track undetected. */
export function getLiveInputArguments(sourceUrl: string): string[] {
  return ['-analyzeduration', '10000000', '-i', sourceUrl];
}

async function runFfmpeg({ ffmpegArguments, signal, onProgress }: FfmpegJob): Promise<string> {
  const commonArguments = ['-nostdin', '-loglevel', 'error', '-progress', 'pipe:1'];
  const child = spawn('ffmpeg', [...commonArguments, ...ffmpegArguments]);
  // ffmpeg ignores a first SIGTERM while it is blocked on a socket.
  const killChild = (): boolean => child.kill('SIGKILL');
  const stallTimer = setTimeout(killChild, STALL_TIMEOUT_MS);
  signal.addEventListener('abort', killChild);

  let lastErrorLine = 'no output';
  let lastTimeLine = 'out_time_us=N/A';
  createInterface(child.stderr).on('line', (line) => (lastErrorLine = line));
  createInterface(child.stdout).on('line', (line) => {
    if (!line.startsWith('out_time_us=') || line === lastTimeLine) return;
    lastTimeLine = line;
    stallTimer.refresh();
    onProgress?.();
  });

  try {
    await once(child, 'close');
    return lastErrorLine;
  } catch (error) {
    return getErrorMessage(error);
  } finally {
    clearTimeout(stallTimer);
    signal.removeEventListener('abort', killChild);
  }
}

/** Restarts ffmpeg with exponential backoff whenever it exits or stalls, until `signal` aborts. */
export async function keepFfmpegRunning(job: FfmpegJob): Promise<void> {
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  while (!job.signal.aborted) {
    const startedAtMs = Date.now();
    const errorText = await runFfmpeg(job);
    if (job.signal.aborted) return;
    job.onFailure(errorText);
    if (Date.now() - startedAtMs > STABLE_RUN_DURATION_MS) retryDelayMs = MIN_RETRY_DELAY_MS;
    await waitUnlessAborted(retryDelayMs, job.signal);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }
}
