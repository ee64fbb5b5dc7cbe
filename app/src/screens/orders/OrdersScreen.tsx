import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function OrdersScreen(): ReactElement {
  return <Screen title="Orders" />;
}
