import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function SettlementScreen(): ReactElement {
  return <Screen title="Settlement" />;
}
