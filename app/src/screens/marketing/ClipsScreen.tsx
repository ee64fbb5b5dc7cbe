import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function ClipsScreen(): ReactElement {
  return <Screen title="Clips" />;
}
