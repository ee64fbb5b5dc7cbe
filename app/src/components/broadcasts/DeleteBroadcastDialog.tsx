import type { Broadcast } from '@dangol/domain';
import type { ReactElement } from 'react';
import { useStrings } from '../../hooks/useStrings';
import { DestructiveActionDialog } from '../common';

interface DeleteBroadcastDialogProps {
  broadcast: Broadcast;
  onClose: () => void;
}

export function DeleteBroadcastDialog({ broadcast, onClose }: DeleteBroadcastDialogProps): ReactElement {
  const strings = useStrings().broadcasts;
  return (
    <DestructiveActionDialog
      action="deleteBroadcast"
      input={{ broadcastId: broadcast.id }}
      title={strings.deleteTitle}
      message={strings.deleteMessage(broadcast.title)}
      successMessage={strings.deleted}
      onClose={onClose}
    />
  );
}
