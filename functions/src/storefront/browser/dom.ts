/** Returns an element that the server's markup guarantees. */
export function getElement<Type extends HTMLElement = HTMLElement>(root: ParentNode, selector: string): Type {
  const element = root.querySelector<Type>(selector);
  if (!element) throw new Error(`Element not found: selector=${selector}`);
  return element;
}

export function getInput(root: ParentNode, name: string): HTMLInputElement {
  return getElement<HTMLInputElement>(root, `input[name="${name}"]`);
}

/** Delegates clicks, so that the handler also serves elements that a sheet adds later. */
export function onClick(
  root: HTMLElement,
  selector: string,
  handleClick: (element: HTMLElement) => unknown,
): void {
  root.addEventListener('click', ({ target }) => {
    const element = target instanceof Element ? target.closest<HTMLElement>(selector) : null;
    if (element) handleClick(element);
  });
}

/** Skips an unchanged text, which a screen reader would otherwise announce again. */
export function setText(element: HTMLElement, text: string): void {
  if (element.textContent !== text) element.textContent = text;
}
