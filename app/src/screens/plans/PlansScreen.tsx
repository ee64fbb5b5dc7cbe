import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function PlansScreen(): ReactElement {
  return <Screen title="Plans" />;
}
