import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function StaffScreen(): ReactElement {
  return <Screen title="Staff" />;
}
