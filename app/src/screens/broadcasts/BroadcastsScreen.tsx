import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function BroadcastsScreen(): ReactElement {
  return <Screen title="Broadcasts" />;
}
