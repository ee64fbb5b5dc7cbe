import type { Product } from '@dangol/domain';
import type { ReactElement } from 'react';
import { useSellerAction } from '../../hooks/useSellerAction';
import { useStrings } from '../../hooks/useStrings';
import { ConfirmDialog, showToast } from '../common';

export function DeleteProductDialog({
  product,
  onClose,
}: {
  product: Product;
  onClose: () => void;
}): ReactElement {
  const { common, products: strings } = useStrings();
  const deleteAction = useSellerAction('deleteProduct', { shouldToastError: false });

  async function deleteProduct(): Promise<void> {
    const result = await deleteAction.run({ productId: product.id });
    if (!result.isSuccess) return;
    onClose();
    showToast(strings.deletedToast);
  }

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      icon="trash-outline"
      title={strings.deleteTitle}
      message={strings.deleteMessage(product.name)}
      confirmLabel={common.delete}
      isLoading={deleteAction.isPending}
      isConfirmDisabled={deleteAction.isDisabled}
      error={deleteAction.errorMessage}
      onConfirm={() => void deleteProduct()}
      onCancel={onClose}
    />
  );
}
