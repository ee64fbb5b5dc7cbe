import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function CustomerDetailScreen(): ReactElement {
  return <Screen title="CustomerDetail" />;
}
