import { spawn } from 'node:child_process';
import { closeSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { killProcessTree } from './killProcessTree';
import { waitUntil } from './waitUntil';

const START_TIMEOUT_MS = 240_000;
const STOP_TIMEOUT_MS = 5_000;
const LOG_TAIL_LENGTH = 3000;

interface ProcessOptions {
  command: string;
  args: string[];
  cwd: string;
  /** Added to this process's environment. */
  env?: NodeJS.ProcessEnv;
  /** Receives the process's stdout and stderr. */
  logPath: string;
  isReady: (logText: string) => boolean | Promise<boolean>;
}

export interface RunningProcess {
  /** Sends SIGINT, and kills after a timeout: the Functions emulator would wait minutes for a chat relay. */
  stop: () => Promise<void>;
  /** Sends SIGKILL to the process and its descendants. */
  kill: () => Promise<void>;
  hasExited: () => boolean;
}

const stopFunctions = new Set<() => Promise<void>>();

export async function stopAllProcesses(): Promise<void> {
  await Promise.all([...stopFunctions].map((stop) => stop()));
}

/** Starts a long-running child process and resolves once it is ready. It never outlives this process. */
export async function startProcess(options: ProcessOptions): Promise<RunningProcess> {
  const { command, args, cwd, env, logPath, isReady } = options;
  mkdirSync(dirname(logPath), { recursive: true });
  const logDescriptor = openSync(logPath, 'w');
  // A separate process group keeps Ctrl-C from reaching the child twice: the Firebase CLI treats a
  // second SIGINT as an order to exit at once, which leaves its Java process running.
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', logDescriptor, logDescriptor],
    detached: true,
  });
  closeSync(logDescriptor);

  function interrupt(): void {
    if (!child.killed) child.kill('SIGINT');
  }

  stopFunctions.add(stop);
  process.once('exit', interrupt);
  let hasExited = false;
  const exit = new Promise<void>((resolve) =>
    child.once('exit', resolve).once('error', () => resolve()),
  ).then(() => {
    hasExited = true;
    stopFunctions.delete(stop);
    process.off('exit', interrupt);
  });

  async function kill(): Promise<void> {
    if (!hasExited && child.pid !== undefined) killProcessTree(child.pid);
    await exit;
  }

  async function stop(): Promise<void> {
    interrupt();
    const killTimer = setTimeout(() => void kill(), STOP_TIMEOUT_MS);
    await exit;
    clearTimeout(killTimer);
  }

  function checkReadiness(): boolean | Promise<boolean> {
    const logText = readFileSync(logPath, 'utf8');
    if (hasExited) {
      throw new Error(
        `Process exited during start-up: command=${command}, logPath=${logPath}\n${logText.slice(-LOG_TAIL_LENGTH)}`,
      );
    }
    return isReady(logText);
  }

  try {
    await waitUntil(checkReadiness, {
      description: `${command} is ready (see ${logPath})`,
      timeoutMs: START_TIMEOUT_MS,
    });
  } catch (error) {
    await stop();
    throw error;
  }
  return { stop, kill, hasExited: () => hasExited };
}
