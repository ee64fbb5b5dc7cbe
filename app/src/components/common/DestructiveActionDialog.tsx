import type { SellerActionInput, SellerActionName } from '@dangol/domain';
import type { ReactElement } from 'react';
import { useSellerAction } from '../../hooks/useSellerAction';
import { useStrings } from '../../hooks/useStrings';
import { ConfirmDialog } from './ConfirmDialog';
import type { IconName } from './Icon';
import { showToast } from './Toast';

interface DestructiveActionDialogProps<Name extends SellerActionName> {
  action: Name;
  input: SellerActionInput<Name>;
  title: string;
  message: string;
  successMessage: string;
  onClose: () => void;
  /** Defaults to "Delete". */
  confirmLabel?: string;
  cancelLabel?: string;
  icon?: IconName;
  isVisible?: boolean;
}

/** Asks before running a seller action, and stays open with the reason if the server refuses it. */
export function DestructiveActionDialog<Name extends SellerActionName>({
  action,
  input,
  successMessage,
  onClose,
  confirmLabel,
  icon = 'trash-outline',
  isVisible = true,
  ...texts
}: DestructiveActionDialogProps<Name>): ReactElement {
  const { common } = useStrings();
  const { run, isPending, isDisabled, errorMessage } = useSellerAction(action, { shouldToastError: false });

  async function confirmAction(): Promise<void> {
    const { isSuccess } = await run(input);
    if (!isSuccess) return;
    onClose();
    showToast(successMessage, 'success');
  }

  return (
    <ConfirmDialog
      {...texts}
      isVisible={isVisible}
      isDestructive
      icon={icon}
      confirmLabel={confirmLabel ?? common.delete}
      isLoading={isPending}
      isConfirmDisabled={isDisabled}
      error={errorMessage}
      onConfirm={() => void confirmAction()}
      onCancel={onClose}
    />
  );
}
