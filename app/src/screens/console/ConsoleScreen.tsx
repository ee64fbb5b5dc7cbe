import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function ConsoleScreen(): ReactElement {
  return <Screen title="Console" />;
}
