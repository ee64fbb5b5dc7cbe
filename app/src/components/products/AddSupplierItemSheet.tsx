import { parseStock, type SupplierItem } from '@dangol/domain';
import type { ReactElement } from 'react';
import { useIsOffline } from '../../hooks/useConnection';
import { useForm } from '../../hooks/useForm';
import { useCallSellerAction } from '../../hooks/useSellerAction';
import { useStrings } from '../../hooks/useStrings';
import { Banner, Button, Sheet, showToast, TextField } from '../common';
import { SupplierItemSummary } from './SupplierItemSummary';

export function AddSupplierItemSheet({
  item,
  onClose,
}: {
  item: SupplierItem;
  onClose: () => void;
}): ReactElement {
  const strings = useStrings().products;
  const callAction = useCallSellerAction();
  const isOffline = useIsOffline();
  const form = useForm({
    initialValues: { stockText: '' },
    validate: ({ stockText }) =>
      parseStock(stockText) === null ? { stockText: 'stockInvalid' as const } : {},
    messages: strings.fieldErrors,
    async onSubmit({ stockText }) {
      await callAction('addSupplierItem', { supplierItemId: item.id, stock: parseStock(stockText) ?? 0 });
      onClose();
      showToast(strings.supplier.addedToast(item.name));
    },
  });

  return (
    <Sheet
      isVisible
      title={strings.supplier.addToStore}
      onClose={onClose}
      footer={
        <Button
          label={strings.supplier.addToStore}
          isLoading={form.isSubmitting}
          isDisabled={isOffline}
          onPress={form.submit}
        />
      }
    >
      <SupplierItemSummary item={item} />
      <TextField
        label={strings.form.stock}
        hint={strings.supplier.stockHint}
        keyboardType="number-pad"
        autoFocus
        {...form.getTextFieldProps('stockText')}
      />
      {form.submitError && !form.errors.stockText ? (
        <Banner tone="danger" message={form.submitError} />
      ) : null}
    </Sheet>
  );
}
