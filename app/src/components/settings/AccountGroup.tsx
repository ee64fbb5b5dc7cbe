import { useState, type ReactElement } from 'react';
import { useSellerAction } from '../../hooks/useSellerAction';
import { useIsOwner, useSignOut } from '../../hooks/useSession';
import { useStrings } from '../../hooks/useStrings';
import { ConfirmDialog, ListGroup, ListRow, showToast } from '../common';

/** Sign-out, and account deletion for everyone but an owner, whose account goes with the store. */
export function AccountGroup(): ReactElement {
  const { common, settings } = useStrings();
  const { account } = settings;
  const isOwner = useIsOwner();
  const signOut = useSignOut();
  const deleteAccount = useSellerAction('deleteAccount', { shouldToastError: false });
  const [openDialog, setOpenDialog] = useState<'signOut' | 'deleteAccount' | null>(null);

  function closeDialog(): void {
    setOpenDialog(null);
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
      <ListGroup>
        <ListRow
          icon="log-out-outline"
          tone="neutral"
          title={common.signOut}
          onPress={() => setOpenDialog('signOut')}
        />
        {!isOwner && (
          <ListRow
            icon="trash-outline"
            title={account.delete}
            isDestructive
            isDisabled={deleteAccount.isDisabled}
            onPress={() => setOpenDialog('deleteAccount')}
          />
        )}
      </ListGroup>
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
        confirmLabel={common.delete}
        isDestructive
        isLoading={deleteAccount.isPending}
        error={deleteAccount.errorMessage}
        onConfirm={() => void deleteAndSignOut()}
        onCancel={closeDialog}
      />
    </>
  );
}
