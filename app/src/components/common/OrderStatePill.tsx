import type { OrderState } from '@dangol/domain';
import type { ReactElement } from 'react';
import type { Tone } from '../../constants';
import { useStrings } from '../../hooks/useStrings';
import { Pill } from './Pill';

const ORDER_STATE_TONES: Record<OrderState, Tone> = {
  pending: 'warning',
  paid: 'info',
  confirmed: 'success',
  shipped: 'violet',
  cancelled: 'neutral',
};

export function OrderStatePill({ state }: { state: OrderState }): ReactElement {
  return <Pill label={useStrings().common.orderStates[state]} tone={ORDER_STATE_TONES[state]} />;
}
