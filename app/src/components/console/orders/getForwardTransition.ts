import { getNextOrderState, type OrderState } from '@dangol/domain';

/** The console's one-tap step for an order. Shipping needs a tracking number and belongs to the Orders screen. */
export function getForwardTransition(state: OrderState): 'paid' | 'confirmed' | null {
  const nextState = getNextOrderState(state);
  return nextState === 'paid' || nextState === 'confirmed' ? nextState : null;
}
