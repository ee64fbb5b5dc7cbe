import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function BroadcastFormScreen(): ReactElement {
  return <Screen title="BroadcastForm" />;
}
