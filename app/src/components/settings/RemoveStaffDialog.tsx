import type { StaffMember } from '@dangol/domain';
import type { ReactElement } from 'react';
import { useSellerAction } from '../../hooks/useSellerAction';
import { useStrings } from '../../hooks/useStrings';
import { ConfirmDialog, showToast } from '../common';

export function RemoveStaffDialog({
  member,
  onClose,
}: {
  member: StaffMember;
  onClose: () => void;
}): ReactElement {
  const { staff } = useStrings();
  const removeStaff = useSellerAction('removeStaff', { shouldToastError: false });
  const texts = member.accepted ? staff.removal : staff.withdrawal;

  async function confirmRemoval(): Promise<void> {
    const { isSuccess } = await removeStaff.run({ staffMemberId: member.id });
    if (!isSuccess) return;
    onClose();
    showToast(texts.done);
  }

  return (
    <ConfirmDialog
      isVisible
      icon="person-remove-outline"
      title={texts.title(member.accepted ? member.display_name : (member.invited_email ?? ''))}
      message={texts.message}
      confirmLabel={texts.confirm}
      cancelLabel={staff.keep}
      isDestructive
      isLoading={removeStaff.isPending}
      error={removeStaff.errorMessage}
      onConfirm={() => void confirmRemoval()}
      onCancel={onClose}
    />
  );
}
