import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function OrderDetailScreen(): ReactElement {
  return <Screen title="OrderDetail" />;
}
