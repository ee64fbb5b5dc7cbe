import { parseStock, type SupplierItem } from '@dangol/domain';
import type { ReactElement } from 'react';
import { useForm } from '../../hooks/useForm';
import { useCallSellerAction } from '../../hooks/useSellerAction';
import { useStrings } from '../../hooks/useStrings';
import { FormSheet, showToast, TextField } from '../common';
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
    <FormSheet
      form={form}
      title={strings.supplier.addToStore}
      submitLabel={strings.supplier.addToStore}
      onClose={onClose}
    >
      <SupplierItemSummary item={item} />
      <TextField
        label={strings.form.stock}
        hint={strings.supplier.stockHint}
        keyboardType="number-pad"
        autoFocus
        {...form.getTextFieldProps('stockText')}
      />
    </FormSheet>
  );
}
