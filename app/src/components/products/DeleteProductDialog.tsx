import type { Product } from '@dangol/domain';
import type { ReactElement } from 'react';
import { useStrings } from '../../hooks/useStrings';
import { DestructiveActionDialog } from '../common';

export function DeleteProductDialog({
  product,
  onClose,
}: {
  product: Product;
  onClose: () => void;
}): ReactElement {
  const strings = useStrings().products;
  return (
    <DestructiveActionDialog
      action="deleteProduct"
      input={{ productId: product.id }}
      title={strings.deleteTitle}
      message={strings.deleteMessage(product.name)}
      successMessage={strings.deletedToast}
      onClose={onClose}
    />
  );
}
