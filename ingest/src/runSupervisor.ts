import { getErrorMessage } from './logging';
import { parseIngestSettings } from './settings';
import { startSupervisor } from './startSupervisor';

function writeLogLine(message: string): void {
  process.stdout.write(`${new Date().toISOString()} ${message}\n`);
}

/** Runs until SIGINT or SIGTERM. Any other end sets a failure exit code, for the process manager. */
export async function runSupervisor(environment: NodeJS.ProcessEnv): Promise<void> {
  process.exitCode = 1;
  try {
    const settings = parseIngestSettings(environment);
    const supervisor = await startSupervisor(settings, writeLogLine);
    for (const signalName of ['SIGINT', 'SIGTERM']) {
      process.once(signalName, () => {
        process.exitCode = 0;
        void supervisor.stop();
      });
    }
    writeLogLine(`Ingest is listening: url=rtmp://${settings.listenHost}:${settings.rtmpPort}/live`);
    await supervisor.stopped;
    writeLogLine('Ingest stopped');
  } catch (error) {
    writeLogLine(getErrorMessage(error));
  }
}
