import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function BusinessDetailsScreen(): ReactElement {
  return <Screen title="BusinessDetails" />;
}
