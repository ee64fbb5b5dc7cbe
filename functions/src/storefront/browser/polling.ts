function waitUntilVisible(): Promise<unknown> {
  if (!document.hidden) return Promise.resolve();
  return new Promise((resolve) => document.addEventListener('visibilitychange', resolve, { once: true }));
}

/** Runs `poll` now and `intervalMs` after each run ends, while the page is visible. A failed run is retried. */
export async function pollWhileVisible(
  intervalMs: number,
  poll: () => Promise<void>,
  handleFailure?: () => void,
): Promise<never> {
  for (;;) {
    await waitUntilVisible();
    await poll().catch(() => handleFailure?.());
    await new Promise((resolve) => setTimeout(resolve, intervalMs));
  }
}
