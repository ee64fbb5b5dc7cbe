import { normalizeText } from '@dangol/domain';
import { useState, type ReactElement } from 'react';
import { useSellerAction } from '../../hooks/useSellerAction';
import { useStore } from '../../hooks/useSession';
import { useStrings } from '../../hooks/useStrings';
import { ConfirmDialog, TextField } from '../common';

export function RequestDeletionDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { deletion } = useStrings().settings;
  const store = useStore();
  const requestDeletion = useSellerAction('requestStoreDeletion', { shouldToastError: false });
  const [typedSlug, setTypedSlug] = useState('');

  async function confirmRequest(): Promise<void> {
    const { isSuccess } = await requestDeletion.run({});
    if (isSuccess) onClose();
  }

  return (
    <ConfirmDialog
      isVisible
      icon="trash-outline"
      title={deletion.confirmTitle}
      message={deletion.confirmMessage}
      confirmLabel={deletion.confirm}
      isDestructive
      isLoading={requestDeletion.isPending}
      isConfirmDisabled={normalizeText(typedSlug) !== store.slug}
      error={requestDeletion.errorMessage}
      onConfirm={() => void confirmRequest()}
      onCancel={onClose}
    >
      <TextField
        label={deletion.typeToConfirm(store.slug)}
        value={typedSlug}
        onChangeText={setTypedSlug}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="ascii-capable"
      />
    </ConfirmDialog>
  );
}
