import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function ChannelsScreen(): ReactElement {
  return <Screen title="Channels" />;
}
