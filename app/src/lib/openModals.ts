import { delay } from './delay';

/** Slightly longer than the fade of a native modal. */
const DISMISSAL_DURATION_MS = 500;

let openModalCount = 0;
let dismissalEndMs = 0;

/** Returns the function to call when the modal closes. */
export function registerOpenModal(): () => void {
  openModalCount += 1;
  return () => {
    openModalCount -= 1;
    dismissalEndMs = Date.now() + DISMISSAL_DURATION_MS;
  };
}

export function isAnyModalOpen(): boolean {
  return openModalCount > 0;
}

/** iOS cannot present a view controller while a modal fades out, and an unmounted Modal has no `onDismiss`. */
export async function waitForModalDismissal(): Promise<void> {
  const remainingMs = dismissalEndMs - Date.now();
  if (remainingMs > 0) await delay(remainingMs);
}
