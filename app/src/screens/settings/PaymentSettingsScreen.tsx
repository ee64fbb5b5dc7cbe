import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function PaymentSettingsScreen(): ReactElement {
  return <Screen title="PaymentSettings" />;
}
