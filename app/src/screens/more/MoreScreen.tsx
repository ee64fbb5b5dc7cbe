import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function MoreScreen(): ReactElement {
  return <Screen title="More" />;
}
