import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function AlertsScreen(): ReactElement {
  return <Screen title="Alerts" />;
}
