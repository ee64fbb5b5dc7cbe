import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function DataExportScreen(): ReactElement {
  return <Screen title="DataExport" />;
}
