import { onClick } from './dom';

const TOAST_DURATION_MS = 2000;

function showToast(message: string): void {
  const toast = Object.assign(document.createElement('p'), { className: 'toast', textContent: message });
  toast.setAttribute('role', 'status');
  // An open dialog covers everything outside it.
  (document.querySelector('dialog[open]') ?? document.body).append(toast);
  setTimeout(() => toast.remove(), TOAST_DURATION_MS);
}

async function copyText(text: string, button: HTMLElement): Promise<void> {
  try {
    await navigator.clipboard.writeText(text);
    showToast(document.body.dataset.copied ?? '');
  } catch {
    // Some messengers' built-in browsers refuse the clipboard. A prompt lets the buyer copy by hand.
    prompt(button.getAttribute('aria-label') ?? button.innerText, text);
  }
}

async function shareUrl(url: string, button: HTMLElement): Promise<void> {
  if (typeof navigator.share !== 'function') return copyText(url, button);
  try {
    await navigator.share({ url });
  } catch (error) {
    const isCancelled = error instanceof DOMException && error.name === 'AbortError';
    if (!isCancelled) await copyText(url, button);
  }
}

export function setUpSharing(): void {
  onClick(document.body, '[data-copy]', (button) => copyText(button.dataset.copy ?? '', button));
  onClick(document.body, '[data-share]', (button) => shareUrl(button.dataset.share ?? '', button));
}
