import { fetchText } from './api';
import { getElement, onClick } from './dom';

const dialog = getElement<HTMLDialogElement>(document, '#sheet');
const content = getElement(dialog, '#sheet-content');

let currentPath = '';
let loadCount = 0;
let setUpContent: (content: HTMLElement) => void;

function showTemplate(templateId: 'sheet-loading' | 'sheet-error'): void {
  content.replaceChildren(getElement<HTMLTemplateElement>(dialog, `#${templateId}`).content.cloneNode(true));
}

async function loadSheet(path: string): Promise<void> {
  const loadNumber = ++loadCount;
  currentPath = path;
  showTemplate('sheet-loading');
  const html = await fetchText(`/sheets${path}`).catch(() => null);
  if (loadNumber !== loadCount) return;
  if (html === null) return showTemplate('sheet-error');
  // The server renders and escapes every fragment.
  content.innerHTML = html;
  setUpContent(content);
  if (dialog.open) content.focus();
}

export function openSheet(path: string): void {
  // A form that was dismissed, perhaps by a stray tap, comes back with what was typed into it.
  const hasDraft = path === currentPath && content.querySelector('[data-edited]') !== null;
  if (!hasDraft) void loadSheet(path);
  if (!dialog.open) dialog.showModal();
}

export function reloadSheet(): Promise<void> {
  return loadSheet(currentPath);
}

/** Waits for the buyer to finish in the sheet, so that a broadcast's start or end never interrupts an order. */
export function reloadPageAfterSheet(): void {
  if (dialog.open) dialog.onclose = () => location.reload();
  else location.reload();
}

export function setUpSheet(setUpLoadedContent: (content: HTMLElement) => void): void {
  setUpContent = setUpLoadedContent;
  onClick(document.body, '[data-sheet]', (button) => openSheet(button.dataset.sheet ?? ''));
  onClick(dialog, '[data-close-sheet]', () => dialog.close());
  onClick(dialog, '[data-reload-sheet]', () => void reloadSheet());
  content.addEventListener('input', ({ target }) => (target as Element).setAttribute('data-edited', ''));
  // A click on the backdrop has the dialog itself as its target.
  dialog.addEventListener('click', ({ target }) => {
    if (target === dialog) dialog.close();
  });
}
