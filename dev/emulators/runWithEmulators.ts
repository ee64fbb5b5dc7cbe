// Usage: tsx dev/emulators/runWithEmulators.ts COMMAND [ARGUMENT...]
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { runMain } from '../process/runMain';
import setUpEmulators from './setUpEmulators';

runMain(async () => {
  const [command, ...args] = process.argv.slice(2);
  if (!command) throw new Error('Missing argument: COMMAND');
  const stopEmulators = await setUpEmulators();
  try {
    const child = spawn(command, args, { stdio: 'inherit' });
    process.once('exit', () => child.kill());
    await once(child, 'exit');
    process.exitCode = child.exitCode ?? 1;
  } finally {
    await stopEmulators();
  }
});
