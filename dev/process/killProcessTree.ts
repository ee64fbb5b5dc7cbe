import { spawnSync } from 'node:child_process';

function listChildIds(parentId: number): number[] {
  const { stdout } = spawnSync('pgrep', ['-P', String(parentId)], { encoding: 'utf8' });
  return (stdout?.match(/\d+/g) ?? []).map(Number);
}

/** Follows parent ids rather than the process group, because the Firebase CLI starts Java in a group of its own. */
export function killProcessTree(processId: number): void {
  const childIds = listChildIds(processId);
  try {
    process.kill(processId, 'SIGKILL');
  } catch (error) {
    const hasAlreadyExited = (error as NodeJS.ErrnoException).code === 'ESRCH';
    if (!hasAlreadyExited) throw error;
  }
  childIds.forEach(killProcessTree);
}
