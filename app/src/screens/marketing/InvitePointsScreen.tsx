import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function InvitePointsScreen(): ReactElement {
  return <Screen title="InvitePoints" />;
}
