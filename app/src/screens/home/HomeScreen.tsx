import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function HomeScreen(): ReactElement {
  return <Screen title="Home" />;
}
