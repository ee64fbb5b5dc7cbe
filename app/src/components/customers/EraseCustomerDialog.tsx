import type { Member } from '@dangol/domain';
import type { ReactElement } from 'react';
import { useSellerAction } from '../../hooks/useSellerAction';
import { useStrings } from '../../hooks/useStrings';
import { ConfirmDialog, showToast } from '../common';

export function EraseCustomerDialog({
  member,
  onClose,
}: {
  member: Member;
  onClose: () => void;
}): ReactElement {
  const { erase } = useStrings().customers;
  const eraseRequest = useSellerAction('eraseMember', { shouldToastError: false });

  async function eraseMember(): Promise<void> {
    const { isSuccess } = await eraseRequest.run({ memberId: member.id });
    if (!isSuccess) return;
    onClose();
    showToast(erase.done);
  }

  return (
    <ConfirmDialog
      isVisible={member.erased_at === null}
      isDestructive
      icon="trash-outline"
      title={erase.title(member.name)}
      message={erase.message}
      confirmLabel={erase.confirm}
      isLoading={eraseRequest.isPending}
      isConfirmDisabled={eraseRequest.isDisabled}
      error={eraseRequest.errorMessage}
      onConfirm={() => void eraseMember()}
      onCancel={onClose}
    />
  );
}
