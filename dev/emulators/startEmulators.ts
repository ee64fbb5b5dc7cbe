import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { findFreePort, LOOPBACK_HOST } from '../process/ports';
import { startProcess, type RunningProcess } from '../process/startProcess';
import { DEFAULT_PROJECT_ID, exportEmulatorHosts } from './emulatorHosts';
import { assertPrerequisites } from './prerequisites';

interface EmulatorOptions {
  configPath: string;
  emulatorNames: ('auth' | 'firestore' | 'functions')[];
  hubPort: number;
  logPath: string;
  env?: NodeJS.ProcessEnv;
}

export function startEmulators({
  configPath,
  emulatorNames,
  hubPort,
  logPath,
  env,
}: EmulatorOptions): Promise<RunningProcess> {
  assertPrerequisites();
  return startProcess({
    command: 'firebase',
    args: [
      'emulators:start',
      `--config=${configPath}`,
      `--only=${emulatorNames.join(',')}`,
      `--project=${DEFAULT_PROJECT_ID}`,
    ],
    cwd: dirname(configPath),
    logPath,
    env: {
      // These keep the CLI off the network and away from ports that the configuration does not name.
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
      START_LOGGING_EMULATOR: 'false',
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      VSCODE_WEBHOOK_PORT: String(hubPort),
      // By default the Functions emulator starts one 130 MB process for each concurrent request.
      FUNCTIONS_EMULATOR_PARALLEL: '4',
      ...env,
    },
    isReady: (logText) => logText.includes('All emulators ready'),
  });
}

/**
 * Starts Firestore and Auth on free ports, so that tests can run beside `npm run dev`, and exports
 * their addresses. Returns the function that stops them.
 */
export async function startTestEmulators(): Promise<() => Promise<void>> {
  const host = LOOPBACK_HOST;
  const [authPort, firestorePort, websocketPort, hubPort] = await Promise.all([
    findFreePort(),
    findFreePort(),
    findFreePort(),
    findFreePort(),
  ]);
  const emulators = {
    auth: { host, port: authPort },
    firestore: { host, port: firestorePort, websocketPort },
    hub: { host, port: hubPort },
    ui: { enabled: false },
    singleProjectMode: false,
  };
  const workingDirectory = mkdtempSync(join(tmpdir(), 'dangol-emulators-'));
  const configPath = join(workingDirectory, 'firebase.json');
  writeFileSync(configPath, JSON.stringify({ emulators }));

  const emulatorProcess = await startEmulators({
    configPath,
    emulatorNames: ['auth', 'firestore'],
    hubPort,
    logPath: join(workingDirectory, 'emulators.log'),
  });
  exportEmulatorHosts({ firestore: `${host}:${firestorePort}`, auth: `${host}:${authPort}` });
  return async () => {
    await emulatorProcess.stop();
    rmSync(workingDirectory, { recursive: true, force: true });
  };
}
