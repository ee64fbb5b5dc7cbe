import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function MessengerFormScreen(): ReactElement {
  return <Screen title="MessengerForm" />;
}
