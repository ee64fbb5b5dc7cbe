import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function ClipFormScreen(): ReactElement {
  return <Screen title="ClipForm" />;
}
