import { spawnSync } from 'node:child_process';
import { findExecutable } from '../process/findExecutable';
import { UsageError } from '../process/runMain';

const MINIMUM_NODE_VERSION = '20.19.4';

interface HostEnvironment {
  nodeVersion: string;
  searchPath: string | undefined;
}

/** Returns one installation hint for each missing prerequisite. */
export function findMissingPrerequisites({ nodeVersion, searchPath }: HostEnvironment): string[] {
  const hints: string[] = [];
  if (nodeVersion.localeCompare(MINIMUM_NODE_VERSION, 'en', { numeric: true }) < 0) {
    hints.push(
      `Node.js ${MINIMUM_NODE_VERSION} or later is required, found ${nodeVersion}: https://nodejs.org`,
    );
  }
  // macOS ships a `java` launcher that fails without a runtime, so the command has to be run.
  if (spawnSync('java', ['-version'], { env: { ...process.env, PATH: searchPath } }).status !== 0) {
    hints.push(
      'Java is required by the Firestore emulator, and `java -version` failed: https://adoptium.net',
    );
  }
  if (!findExecutable(['firebase'], searchPath)) {
    hints.push(
      'The Firebase CLI is required, and `firebase` is not on PATH: https://firebase.google.com/docs/cli',
    );
  }
  return hints;
}

export function assertPrerequisites(): void {
  const hints = findMissingPrerequisites({
    nodeVersion: process.versions.node,
    searchPath: process.env.PATH,
  });
  if (hints.length > 0) throw new UsageError(['Missing prerequisites:', ...hints].join('\n- '));
}
