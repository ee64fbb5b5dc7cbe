import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function WelcomeScreen(): ReactElement {
  return <Screen title="Welcome" />;
}
