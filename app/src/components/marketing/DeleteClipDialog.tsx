import type { ShortClip } from '@dangol/domain';
import type { ReactElement } from 'react';
import { useSellerAction } from '../../hooks/useSellerAction';
import { useStrings } from '../../hooks/useStrings';
import { ConfirmDialog, showToast } from '../common';

export function DeleteClipDialog({ clip, onClose }: { clip: ShortClip; onClose: () => void }): ReactElement {
  const { common, marketing } = useStrings();
  const deleteAction = useSellerAction('deleteClip', { shouldToastError: false });

  async function deleteClip(): Promise<void> {
    const result = await deleteAction.run({ clipId: clip.id });
    if (!result.isSuccess) return;
    onClose();
    showToast(marketing.clips.deletedToast);
  }

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      icon="trash-outline"
      title={marketing.clips.deleteTitle}
      message={marketing.clips.deleteMessage(clip.title)}
      confirmLabel={common.delete}
      isLoading={deleteAction.isPending}
      isConfirmDisabled={deleteAction.isDisabled}
      error={deleteAction.errorMessage}
      onConfirm={() => void deleteClip()}
      onCancel={onClose}
    />
  );
}
