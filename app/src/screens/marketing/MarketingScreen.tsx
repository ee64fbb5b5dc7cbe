import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function MarketingScreen(): ReactElement {
  return <Screen title="Marketing" />;
}
