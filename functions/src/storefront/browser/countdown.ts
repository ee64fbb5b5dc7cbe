import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, type LiveSnapshot } from '@dangol/domain';
import { getJson } from './api';
import { getElement } from './dom';
import { pollWhileVisible } from './polling';
import { reloadPageAfterSheet } from './sheet';

const START_POLL_INTERVAL_MS = 3 * SECOND_MS;

export function setUpCountdown(root: HTMLElement): void {
  // The server measured the remaining time, so a phone whose clock is wrong still counts correctly.
  const startMs = Date.now() + Number(root.dataset.remainingMs);

  function renderCountdown(): void {
    const remainingMs = Math.max(startMs - Date.now(), 0);
    const values = [
      remainingMs / DAY_MS,
      (remainingMs % DAY_MS) / HOUR_MS,
      (remainingMs % HOUR_MS) / MINUTE_MS,
      (remainingMs % MINUTE_MS) / SECOND_MS,
    ].map((value) => String(Math.floor(value)).padStart(2, '0'));
    root.querySelectorAll('[data-countdown-value]').forEach((element, index) => {
      element.textContent = values[index] ?? '';
    });
    getElement(root, '[data-countdown-running]').hidden = remainingMs === 0;
    getElement(root, '[data-countdown-finished]').hidden = remainingMs > 0;
  }

  renderCountdown();
  setInterval(renderCountdown, SECOND_MS);
  void pollWhileVisible(START_POLL_INTERVAL_MS, async () => {
    const { state } = await getJson<LiveSnapshot>(`/live/${root.dataset.countdown}`);
    if (state !== 'scheduled') reloadPageAfterSheet();
  });
}
