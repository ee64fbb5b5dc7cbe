import type { Reporter } from '@playwright/test/reporter';
import { isDebugLogLine } from '../../dev/backend/debugLogs';

/** Prints what the workers write, except the functions' debug lines. */
export default class ServerLogReporter implements Reporter {
  onStdOut(chunk: string | Buffer): void {
    if (!isDebugLogLine(chunk.toString())) process.stdout.write(chunk);
  }

  onStdErr(chunk: string | Buffer): void {
    process.stderr.write(chunk);
  }
}
