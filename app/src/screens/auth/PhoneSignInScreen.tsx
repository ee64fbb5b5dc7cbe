import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function PhoneSignInScreen(): ReactElement {
  return <Screen title="PhoneSignIn" />;
}
