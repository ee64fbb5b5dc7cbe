import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function DeleteStoreScreen(): ReactElement {
  return <Screen title="DeleteStore" />;
}
