import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function StoreSetupScreen(): ReactElement {
  return <Screen title="StoreSetup" />;
}
