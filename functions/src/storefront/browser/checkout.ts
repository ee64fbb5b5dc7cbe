import {
  formatWon,
  MAX_LINE_QUANTITY,
  type BuyerOrder,
  type BuyerOrderRequest,
  type PayMethod,
} from '@dangol/domain';
import { createRandomId, getErrorCode, getErrorMessage, postJson } from './api';
import { getElement, getInput, onClick, setText } from './dom';
import { onSubmit, setFormError } from './forms';
import { openSheet, reloadSheet } from './sheet';

function readOrderRequest(form: HTMLFormElement, requestId: string, maxTotalKrw: number): BuyerOrderRequest {
  const formData = new FormData(form);
  const getText = (name: string): string => String(formData.get(name) ?? '');
  return {
    requestId,
    lines: [
      {
        productId: form.dataset.checkout ?? '',
        variantId: getText('variantId') || null,
        quantity: Number(getText('quantity')),
      },
    ],
    pointsToUse: Number(getText('pointsToUse')),
    maxTotalKrw,
    payMethod: getText('payMethod') as PayMethod,
    depositorName: getText('depositorName') || null,
    address: {
      recipientName: getText('recipientName'),
      postalCode: getText('postalCode'),
      addressLine: getText('addressLine'),
      detailLine: getText('detailLine'),
    },
  };
}

/** Warns a buyer who is still filling in the form for a product that has just sold out. */
export function showCheckoutSoldOut(productId: string): void {
  const form = document.querySelector<HTMLFormElement>('[data-checkout]:not([aria-busy])');
  if (form?.dataset.checkout === productId) setFormError(form, getErrorMessage('out_of_stock'));
}

/** Replaces `staleForm` with one that has the current prices and the same entries. */
async function showCurrentPrices(staleForm: HTMLFormElement): Promise<void> {
  const formData = new FormData(staleForm);
  await reloadSheet();
  const form = document.querySelector<HTMLFormElement>('[data-checkout]');
  if (!form) return;
  for (const input of form.querySelectorAll('input')) {
    const value = formData.get(input.name);
    if (input.type === 'radio') input.checked ||= !input.disabled && input.value === value;
    else if (typeof value === 'string') input.value = value;
  }
  getInput(form, 'quantity').dispatchEvent(new Event('input', { bubbles: true }));
  setFormError(form, getErrorMessage('price_increased'));
}

export function setUpCheckout(form: HTMLFormElement): void {
  // One id for the life of the form, so that a retry after a lost response places no second order.
  const requestId = createRandomId();
  const quantityInput = getInput(form, 'quantity');
  const pointsInput = form.querySelector<HTMLInputElement>('[name="pointsToUse"]');

  let displayedTotalKrw = 0;

  /** Updates the limits and the displayed total. The server prices the order itself. */
  function updateForm(): void {
    const { price, stock } = (form.querySelector<HTMLElement>('[name="variantId"]:checked') ?? form).dataset;
    const subtotalKrw = Number(price) * Math.max(Math.trunc(Number(quantityInput.value)), 0);
    const maxPoints = Math.min(Number(form.dataset.points), subtotalKrw);
    const points = Math.min(Math.max(Math.trunc(Number(pointsInput?.value ?? 0)), 0), maxPoints);
    quantityInput.max = String(Math.min(Number(stock), MAX_LINE_QUANTITY));
    if (pointsInput) pointsInput.max = String(maxPoints);
    displayedTotalKrw = subtotalKrw - points;
    setText(getElement(form, '[data-total]'), formatWon(displayedTotalKrw));

    // The choice may be scrolled out of view, so the footer repeats it.
    const payMethodInput = getElement<HTMLInputElement>(form, '[name="payMethod"]:checked');
    setText(getElement(form, '[data-pay-method]'), payMethodInput.closest('label')?.textContent ?? '');
    const depositorFields = getElement<HTMLFieldSetElement>(form, '[data-depositor]');
    depositorFields.disabled = payMethodInput.value !== 'bank_transfer';
    depositorFields.hidden = depositorFields.disabled;
  }

  function setInputValue(input: HTMLInputElement, value: number): void {
    input.value = String(value);
    input.dispatchEvent(new Event('input', { bubbles: true }));
  }

  form.addEventListener('input', updateForm);
  onClick(form, '[data-step]', (button) => {
    const quantity = Number(quantityInput.value) + Number(button.dataset.step);
    setInputValue(quantityInput, Math.max(1, Math.min(quantity, Number(quantityInput.max))));
  });
  onClick(
    form,
    '[data-use-all-points]',
    () => pointsInput && setInputValue(pointsInput, Number(pointsInput.max)),
  );
  onSubmit(form, async () => {
    try {
      const request = readOrderRequest(form, requestId, displayedTotalKrw);
      openSheet(`/orders/${(await postJson<BuyerOrder>('/orders', request)).id}`);
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'price_increased') await showCurrentPrices(form);
      else if (code === 'unauthenticated') await reloadSheet();
      else throw error;
    }
  });
  updateForm();
}
