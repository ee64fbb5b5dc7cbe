import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function JoinStoreScreen(): ReactElement {
  return <Screen title="JoinStore" />;
}
