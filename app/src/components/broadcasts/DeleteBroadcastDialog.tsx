import type { Broadcast } from '@dangol/domain';
import type { ReactElement } from 'react';
import { useSellerAction } from '../../hooks/useSellerAction';
import { useStrings } from '../../hooks/useStrings';
import { ConfirmDialog, showToast } from '../common';

interface DeleteBroadcastDialogProps {
  broadcast: Broadcast;
  onClose: () => void;
}

export function DeleteBroadcastDialog({ broadcast, onClose }: DeleteBroadcastDialogProps): ReactElement {
  const { broadcasts: strings, common } = useStrings();
  const deletion = useSellerAction('deleteBroadcast', { shouldToastError: false });

  async function deleteBroadcast(): Promise<void> {
    const { isSuccess } = await deletion.run({ broadcastId: broadcast.id });
    if (!isSuccess) return;
    onClose();
    showToast(strings.deleted, 'success');
  }

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      icon="trash-outline"
      title={strings.deleteTitle}
      message={strings.deleteMessage(broadcast.title)}
      confirmLabel={common.delete}
      isLoading={deletion.isPending}
      isConfirmDisabled={deletion.isDisabled}
      error={deletion.errorMessage}
      onConfirm={() => void deleteBroadcast()}
      onCancel={onClose}
    />
  );
}
