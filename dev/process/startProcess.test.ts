import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { findFreePort, isPortOpen } from './ports';
import { startProcess } from './startProcess';

function startScript(script: string, isReady: () => boolean | Promise<boolean>) {
  const cwd = mkdtempSync(join(tmpdir(), 'dangol-process-'));
  onTestFinished(() => rmSync(cwd, { recursive: true }));
  return startProcess({
    command: process.execPath,
    args: ['--eval', script],
    cwd,
    logPath: join(cwd, 'process.log'),
    isReady,
  });
}

it('stops the detached child of a process that ignores SIGINT', async () => {
  const port = await findFreePort();
  const childScript = `net.createServer().listen(${port}, '127.0.0.1')`;
  const parentScript = `
    process.on('SIGINT', () => {});
    child_process.spawn(process.execPath, ['--eval', ${JSON.stringify(childScript)}], { detached: true });`;
  const runningProcess = await startScript(parentScript, () => isPortOpen(port));

  await runningProcess.stop();

  await expect.poll(() => isPortOpen(port), { timeout: 10_000 }).toBe(false);
});

it('reports the output of a process that exits during start-up', async () => {
  await expect(startScript('console.error("Port taken")', () => false)).rejects.toThrow('Port taken');
});
