import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function EncoderSetupScreen(): ReactElement {
  return <Screen title="EncoderSetup" />;
}
