import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function MainPageEditorScreen(): ReactElement {
  return <Screen title="MainPageEditor" />;
}
