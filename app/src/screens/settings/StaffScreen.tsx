import type { SentStaffInvite, StaffMember } from '@dangol/domain';
import { useState, type ReactElement } from 'react';
import {
  Button,
  EmptyState,
  FormSection,
  ListGroup,
  QueryErrorBanner,
  QueryFallback,
  Screen,
  SectionTitle,
} from '../../components/common';
import { IconList } from '../../components/settings/IconList';
import { InviteStaffSheet } from '../../components/settings/InviteStaffSheet';
import { RemoveStaffDialog } from '../../components/settings/RemoveStaffDialog';
import { InviteRow, MemberRow } from '../../components/settings/StaffRows';
import { useIsOffline } from '../../hooks/useConnection';
import { useQuery } from '../../hooks/useQuery';
import { useStrings } from '../../hooks/useStrings';

export function StaffScreen(): ReactElement {
  const { staff } = useStrings();
  const isOffline = useIsOffline();
  const query = useQuery({ collection: 'staff_members' });
  const [inviteSheet, setInviteSheet] = useState<{ sentInvite: SentStaffInvite | null } | null>(null);
  const [memberToRemove, setMemberToRemove] = useState<StaffMember | null>(null);
  const staffMembers = [...query.documents].sort(
    (first, second) => first.created_at - second.created_at || first.role.localeCompare(second.role),
  );
  const members = staffMembers.filter(({ accepted }) => accepted);
  const invites = staffMembers.filter(({ accepted }) => !accepted);
  const hasStaff = staffMembers.some(({ role }) => role === 'staff');
  const inviteAction = {
    label: staff.invite,
    isDisabled: isOffline,
    onPress: () => setInviteSheet({ sentInvite: null }),
  };
  const showSentInvite = (sentInvite: SentStaffInvite): void => setInviteSheet({ sentInvite });

  return (
    <Screen
      title={staff.title}
      subtitle={staff.subtitle}
      cachedAtMs={query.cachedAtMs}
      footer={hasStaff && <Button {...inviteAction} icon="person-add-outline" />}
    >
      {hasStaff ? (
        <>
          <QueryErrorBanner query={query} />
          <SectionTitle title={staff.members(members.length)} />
          <ListGroup>
            {members.map((member) => (
              <MemberRow key={member.id} member={member} onRemove={setMemberToRemove} />
            ))}
          </ListGroup>
          {invites.length > 0 && (
            <>
              <SectionTitle title={staff.invites(invites.length)} />
              <ListGroup>
                {invites.map((invite) => (
                  <InviteRow
                    key={invite.id}
                    member={invite}
                    onRemove={setMemberToRemove}
                    onResent={showSentInvite}
                  />
                ))}
              </ListGroup>
            </>
          )}
          <FormSection title={staff.permissionsTitle}>
            <IconList icon="checkmark-circle" tone="success" lines={staff.allowed} />
            <IconList icon="lock-closed" tone="neutral" lines={staff.ownerOnly} />
          </FormSection>
        </>
      ) : (
        <QueryFallback
          query={query}
          empty={
            <EmptyState
              icon="person-add-outline"
              sideIcons={['chatbubbles', 'receipt']}
              title={staff.emptyTitle}
              message={staff.emptyMessage}
              action={inviteAction}
            />
          }
        />
      )}
      {inviteSheet && (
        <InviteStaffSheet
          sentInvite={inviteSheet.sentInvite}
          onSent={showSentInvite}
          onClose={() => setInviteSheet(null)}
        />
      )}
      {memberToRemove && (
        <RemoveStaffDialog member={memberToRemove} onClose={() => setMemberToRemove(null)} />
      )}
    </Screen>
  );
}
