import { findEmailProblem, formatStaffInviteCode, type SentStaffInvite } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../constants';
import { useIsOffline } from '../../hooks/useConnection';
import { useForm } from '../../hooks/useForm';
import { useCallSellerAction } from '../../hooks/useSellerAction';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { useStore } from '../../hooks/useSession';
import { useStrings } from '../../hooks/useStrings';
import { AppText, Banner, Button, Sheet } from '../common';
import { EmailField } from './EmailField';

function InviteForm({ onSent }: { onSent: (invite: SentStaffInvite) => void }): ReactElement {
  const { settings, staff } = useStrings();
  const callAction = useCallSellerAction();
  const isOffline = useIsOffline();
  const form = useForm({
    initialValues: { email: '' },
    validate: ({ email }) => ({ email: findEmailProblem(email) }),
    messages: settings.fieldProblems,
    errorFields: { already_staff: 'email' },
    onSubmit: (values) => callAction('inviteStaff', values).then(onSent),
  });
  return (
    <>
      <EmailField
        label={staff.emailLabel}
        hint={staff.emailHint}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={form.submit}
        {...form.getTextFieldProps('email')}
      />
      {form.submitError && !form.errors.email ? <Banner tone="danger" message={form.submitError} /> : null}
      <Button
        label={staff.sendInvite}
        icon="paper-plane-outline"
        isLoading={form.isSubmitting}
        isDisabled={isOffline}
        onPress={form.submit}
      />
    </>
  );
}

function SentInvite({ invite, onClose }: { invite: SentStaffInvite; onClose: () => void }): ReactElement {
  const { common, staff } = useStrings();
  const { shareText } = useDeviceActions();
  const storeName = useStore().name;
  const code = formatStaffInviteCode(invite.inviteCode);
  return (
    <>
      <Banner tone="success" message={staff.sentTo(invite.email)} />
      <View style={styles.codeBox}>
        <AppText variant="label" color="body">
          {staff.join.codeLabel}
        </AppText>
        <AppText
          variant="display"
          color="primary"
          selectable
          adjustsFontSizeToFit
          numberOfLines={1}
          testID="invite-code"
        >
          {code}
        </AppText>
        <AppText variant="caption" color="body" align="center">
          {staff.codeHint}
        </AppText>
      </View>
      <View style={styles.buttons}>
        <Button
          label={staff.shareCode}
          icon="share-outline"
          variant="tint"
          onPress={() => shareText(staff.shareMessage(storeName, code))}
          style={styles.button}
        />
        <Button label={common.done} onPress={onClose} style={styles.button} />
      </View>
    </>
  );
}

interface InviteStaffSheetProps {
  /** Null shows the form. */
  sentInvite: SentStaffInvite | null;
  onSent: (invite: SentStaffInvite) => void;
  onClose: () => void;
}

export function InviteStaffSheet({ sentInvite, onSent, onClose }: InviteStaffSheetProps): ReactElement {
  const { staff } = useStrings();
  return (
    <Sheet isVisible title={sentInvite ? staff.inviteSent : staff.invite} onClose={onClose}>
      {sentInvite ? <SentInvite invite={sentInvite} onClose={onClose} /> : <InviteForm onSent={onSent} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  codeBox: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.primaryTint,
  },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
