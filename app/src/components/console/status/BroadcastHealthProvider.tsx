import type { Broadcast } from '@dangol/domain';
import type { ReactElement, ReactNode } from 'react';
import { BroadcastHealthContext, useBroadcastHealthSource } from '../../../hooks/console/useBroadcastHealth';

/** Confines the clock's and the heartbeat's re-renders to the components that show them. */
export function BroadcastHealthProvider({
  broadcast,
  children,
}: {
  broadcast: Broadcast;
  children: ReactNode;
}): ReactElement {
  return (
    <BroadcastHealthContext value={useBroadcastHealthSource(broadcast)}>{children}</BroadcastHealthContext>
  );
}
