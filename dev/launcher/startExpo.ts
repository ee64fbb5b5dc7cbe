import { join } from 'node:path';
import { DEV_PORTS } from '../backend/devAddresses';
import { EXPO_ENVIRONMENT } from '../build/expoEnvironment';
import { startProcess, type RunningProcess } from '../process/startProcess';
import { LOG_DIRECTORY, REPOSITORY_ROOT } from '../repositoryRoot';

export const WEB_APP_URL = `http://localhost:${DEV_PORTS.expo}`;

/** Builds the web bundle now, so that the first page load does not sit blank while Metro works. */
async function warmUpWebBundle(): Promise<void> {
  const pageHtml = await (await fetch(WEB_APP_URL)).text();
  const bundlePath = /src="([^"]+\.bundle[^"]*)"/.exec(pageHtml)?.[1];
  if (bundlePath) await (await fetch(new URL(bundlePath, WEB_APP_URL))).arrayBuffer();
}

export async function startExpo(host: string): Promise<RunningProcess> {
  const expoProcess = await startProcess({
    command: process.execPath,
    args: [
      require.resolve('expo/bin/cli'),
      'start',
      host.startsWith('127.') ? '--localhost' : '--lan',
      `--port=${DEV_PORTS.expo}`,
    ],
    cwd: join(REPOSITORY_ROOT, 'dev'),
    env: {
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_BACKEND_URL: `http://${host}:${DEV_PORTS.control}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
    logPath: join(LOG_DIRECTORY, 'expo.log'),
    isReady: (logText) => logText.includes('Waiting on'),
  });
  await warmUpWebBundle();
  return expoProcess;
}
