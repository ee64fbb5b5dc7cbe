import { useState, type ReactElement } from 'react';
import { useIsOffline } from '../../hooks/useConnection';
import { useSellerAction } from '../../hooks/useSellerAction';
import { useIsOwner, useSessionUser, useSignOut } from '../../hooks/useSession';
import { useStrings } from '../../hooks/useStrings';
import { AppText, ConfirmDialog, ListGroup, ListRow, Sheet, showToast } from '../common';

type AccountDialogName = 'signOut' | 'deleteAccount';

/** Sign-out, and account deletion for everyone but an owner, whose account goes with the store. */
function AccountRows({ onOpenDialog }: { onOpenDialog: (name: AccountDialogName) => void }): ReactElement {
  const { common, settings } = useStrings();
  const isOwner = useIsOwner();
  const isOffline = useIsOffline();
  return (
    <ListGroup>
      <ListRow
        icon="log-out-outline"
        tone="neutral"
        title={common.signOut}
        onPress={() => onOpenDialog('signOut')}
      />
      {!isOwner && (
        <ListRow
          icon="trash-outline"
          title={settings.account.delete}
          isDestructive
          isDisabled={isOffline}
          onPress={() => onOpenDialog('deleteAccount')}
        />
      )}
    </ListGroup>
  );
}

interface AccountDialogsProps {
  openDialog: AccountDialogName | null;
  onClose: () => void;
}

function AccountDialogs({ openDialog, onClose }: AccountDialogsProps): ReactElement {
  const { common, settings } = useStrings();
  const { account } = settings;
  const signOut = useSignOut();
  const deleteAccount = useSellerAction('deleteAccount', { shouldToastError: false });

  function closeDialog(): void {
    onClose();
    deleteAccount.clearError();
  }

  async function deleteAndSignOut(): Promise<void> {
    const { isSuccess } = await deleteAccount.run({});
    if (!isSuccess) return;
    await signOut();
    showToast(account.deleted);
  }

  return (
    <>
      <ConfirmDialog
        isVisible={openDialog === 'signOut'}
        icon="log-out-outline"
        title={account.signOutTitle}
        message={account.signOutMessage}
        confirmLabel={common.signOut}
        onConfirm={() => void signOut()}
        onCancel={closeDialog}
      />
      <ConfirmDialog
        isVisible={openDialog === 'deleteAccount'}
        icon="trash-outline"
        title={account.deleteTitle}
        message={account.deleteMessage}
        confirmLabel={account.deleteConfirm}
        isDestructive
        isLoading={deleteAccount.isPending}
        error={deleteAccount.errorMessage}
        onConfirm={() => void deleteAndSignOut()}
        onCancel={closeDialog}
      />
    </>
  );
}

export function AccountGroup(): ReactElement {
  const [openDialog, setOpenDialog] = useState<AccountDialogName | null>(null);
  return (
    <>
      <AccountRows onOpenDialog={setOpenDialog} />
      <AccountDialogs openDialog={openDialog} onClose={() => setOpenDialog(null)} />
    </>
  );
}

/** The same actions for a user who has no store, and so no Settings screen. */
export function AccountSheet({
  isVisible,
  onClose,
}: {
  isVisible: boolean;
  onClose: () => void;
}): ReactElement {
  const { account } = useStrings().settings;
  const email = useSessionUser()?.email ?? null;
  const [openDialog, setOpenDialog] = useState<AccountDialogName | null>(null);
  return (
    <Sheet
      isVisible={isVisible}
      title={account.title}
      onClose={onClose}
      overlay={<AccountDialogs openDialog={openDialog} onClose={() => setOpenDialog(null)} />}
    >
      <AppText color="secondary">{account.signedInAs(email)}</AppText>
      <AccountRows onOpenDialog={setOpenDialog} />
    </Sheet>
  );
}
