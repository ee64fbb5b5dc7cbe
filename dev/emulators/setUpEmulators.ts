import { exportEmulatorHosts, findEmulatorHosts } from './emulatorHosts';
import { startTestEmulators } from './startEmulators';

/**
 * Global set-up of every test runner: reuses the emulators that the environment names, and otherwise
 * starts a pair. Returns the teardown.
 */
export default async function setUpEmulators(): Promise<() => Promise<void>> {
  const runningHosts = findEmulatorHosts();
  if (!runningHosts) return startTestEmulators();
  exportEmulatorHosts(runningHosts);
  return () => Promise.resolve();
}
