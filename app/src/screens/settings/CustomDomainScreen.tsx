import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function CustomDomainScreen(): ReactElement {
  return <Screen title="CustomDomain" />;
}
