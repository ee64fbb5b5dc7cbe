import { SECOND_MS, type BuyerOrder, type UpdateBuyerRequest } from '@dangol/domain';
import { getErrorCode, getErrorMessage, getJson, postJson } from './api';
import { getInput } from './dom';
import { onSubmit, setFormError } from './forms';
import { pollWhileVisible } from './polling';

const ORDER_POLL_INTERVAL_MS = 10 * SECOND_MS;

export function setUpPreferences(form: HTMLFormElement): void {
  const checkbox = getInput(form, 'isLoyalOptIn');
  checkbox.addEventListener('change', async () => {
    const request: UpdateBuyerRequest = { isLoyalOptIn: checkbox.checked };
    setFormError(form, '');
    try {
      await postJson('/member', request);
    } catch (error) {
      checkbox.checked = !request.isLoyalOptIn;
      setFormError(form, getErrorMessage(getErrorCode(error)));
    }
  });
}

export function setUpSignOut(form: HTMLFormElement): void {
  onSubmit(form, async () => {
    await postJson('/sign-out', {});
    location.reload();
  });
}

/** Reloads the order page when the seller moves the order on. */
export function watchOrderState(statusCard: HTMLElement): void {
  const { order: orderId, state } = statusCard.dataset;
  if (state === 'shipped' || state === 'cancelled') return;
  void pollWhileVisible(ORDER_POLL_INTERVAL_MS, async () => {
    const order = await getJson<BuyerOrder>(`/orders/${orderId}`);
    if (order.state !== state) location.reload();
  });
}
