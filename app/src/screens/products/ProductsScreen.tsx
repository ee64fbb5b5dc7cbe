import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function ProductsScreen(): ReactElement {
  return <Screen title="Products" />;
}
