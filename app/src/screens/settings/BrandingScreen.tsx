import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function BrandingScreen(): ReactElement {
  return <Screen title="Branding" />;
}
