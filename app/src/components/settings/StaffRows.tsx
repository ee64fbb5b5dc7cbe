import {
  getDaysUntil,
  getInviteExpiryMs,
  MINUTE_MS,
  type SentStaffInvite,
  type StaffMember,
} from '@dangol/domain';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, MIN_TOUCH_SIZE } from '../../constants';
import { useIsOffline } from '../../hooks/useConnection';
import { useSellerAction } from '../../hooks/useSellerAction';
import { useServerNow } from '../../hooks/useServerNow';
import { useStrings } from '../../hooks/useStrings';
import { Avatar, IconTile, ListRow, Pill, RowMenu } from '../common';

interface StaffRowProps {
  member: StaffMember;
  onRemove: (member: StaffMember) => void;
}

export function MemberRow({ member, onRemove }: StaffRowProps): ReactElement {
  const { common, staff } = useStrings();
  const isOffline = useIsOffline();
  return (
    <ListRow
      leading={<Avatar name={member.display_name} size={40} />}
      title={member.display_name}
      subtitle={member.invited_email ?? undefined}
      isSingleLine
      trailing={
        member.role === 'owner' ? (
          <Pill label={common.roles.owner} tone="primary" />
        ) : (
          <RowMenu
            label={staff.optionsFor(member.display_name)}
            items={[
              {
                label: staff.remove,
                icon: 'person-remove-outline',
                isDestructive: true,
                isDisabled: isOffline,
                onSelect: () => onRemove(member),
              },
            ]}
          />
        )
      }
    />
  );
}

export function InviteRow({
  member,
  onRemove,
  onResent,
}: StaffRowProps & { onResent: (invite: SentStaffInvite) => void }): ReactElement {
  const { common, staff } = useStrings();
  const resendInvite = useSellerAction('resendStaffInvite');
  const daysLeft = getDaysUntil(
    getInviteExpiryMs(member),
    Math.max(member.created_at, useServerNow(MINUTE_MS)),
  );
  const email = member.invited_email ?? '';
  const { isDisabled } = resendInvite;

  async function sendInviteAgain(): Promise<void> {
    const result = await resendInvite.run({ staffMemberId: member.id });
    if (result.isSuccess) onResent(result.output);
  }

  return (
    <ListRow
      leading={
        <IconTile
          icon={daysLeft > 0 ? 'mail-unread-outline' : 'time-outline'}
          tone={daysLeft > 0 ? 'warning' : 'danger'}
          size={40}
          isRound
        />
      }
      title={email}
      subtitle={daysLeft > 0 ? staff.expiresIn(daysLeft) : staff.expired}
      isSingleLine
      trailing={
        resendInvite.isPending ? (
          <ActivityIndicator color={colors.primary} aria-label={common.loading} style={styles.spinner} />
        ) : (
          <RowMenu
            label={staff.optionsFor(email)}
            items={[
              {
                label: staff.resend,
                icon: 'paper-plane-outline',
                isDisabled,
                onSelect: () => void sendInviteAgain(),
              },
              {
                label: staff.withdraw,
                icon: 'close-circle-outline',
                isDestructive: true,
                isDisabled,
                onSelect: () => onRemove(member),
              },
            ]}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ spinner: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE } });
