import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function ProductFormScreen(): ReactElement {
  return <Screen title="ProductForm" />;
}
