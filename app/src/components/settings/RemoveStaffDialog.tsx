import type { StaffMember } from '@dangol/domain';
import type { ReactElement } from 'react';
import { useStrings } from '../../hooks/useStrings';
import { DestructiveActionDialog } from '../common';

export function RemoveStaffDialog({
  member,
  onClose,
}: {
  member: StaffMember;
  onClose: () => void;
}): ReactElement {
  const { staff } = useStrings();
  const texts = member.accepted ? staff.removal : staff.withdrawal;
  return (
    <DestructiveActionDialog
      action="removeStaff"
      input={{ staffMemberId: member.id }}
      icon="person-remove-outline"
      title={texts.title(member.accepted ? member.display_name : (member.invited_email ?? ''))}
      message={texts.message}
      confirmLabel={texts.confirm}
      cancelLabel={staff.keep}
      successMessage={texts.done}
      onClose={onClose}
    />
  );
}
