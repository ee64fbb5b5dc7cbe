import type { Member } from '@dangol/domain';
import type { ReactElement } from 'react';
import { useStrings } from '../../hooks/useStrings';
import { DestructiveActionDialog } from '../common';

export function EraseCustomerDialog({
  member,
  onClose,
}: {
  member: Member;
  onClose: () => void;
}): ReactElement {
  const { erase } = useStrings().customers;
  return (
    <DestructiveActionDialog
      action="eraseMember"
      input={{ memberId: member.id }}
      isVisible={member.erased_at === null}
      title={erase.title(member.name)}
      message={erase.message}
      confirmLabel={erase.confirm}
      successMessage={erase.done}
      onClose={onClose}
    />
  );
}
