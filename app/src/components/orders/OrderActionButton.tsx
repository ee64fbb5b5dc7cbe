import type { ComponentProps, ReactElement } from 'react';
import type { OrderAction } from '../../hooks/orders/useOrderActions';
import { Button } from '../common';

type OrderActionButtonProps = { action: OrderAction } & Pick<
  ComponentProps<typeof Button>,
  'variant' | 'size' | 'style'
>;

export function OrderActionButton({
  action: { run, ...action },
  ...buttonProps
}: OrderActionButtonProps): ReactElement {
  return <Button {...action} {...buttonProps} onPress={() => void run()} />;
}
