import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { REPOSITORY_ROOT } from '../repositoryRoot';
import { EXPO_ENVIRONMENT } from './expoEnvironment';

/** Runs `expo export` in a workspace: `app` is the production entry and `dev` the development entry. */
export function exportApp(workspace: 'app' | 'dev', outputDirectory: string, exportArgs: string[]): void {
  execFileSync('npx', ['expo', 'export', '--output-dir', outputDirectory, ...exportArgs], {
    cwd: join(REPOSITORY_ROOT, workspace),
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
