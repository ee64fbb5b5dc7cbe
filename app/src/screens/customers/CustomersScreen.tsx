import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function CustomersScreen(): ReactElement {
  return <Screen title="Customers" />;
}
