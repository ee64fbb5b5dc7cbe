import { validateShippingAddress, type ShippingAddress } from '@dangol/domain';
import type { ReactElement } from 'react';
import { useForm } from '../../hooks/useForm';
import { useCallSellerAction } from '../../hooks/useSellerAction';
import { useStrings } from '../../hooks/useStrings';
import { FormSheet, showToast, TextField } from '../common';

interface AddressSheetProps {
  orderId: string;
  initialAddress: ShippingAddress;
  onClose: () => void;
}

export function AddressSheet({ orderId, initialAddress, onClose }: AddressSheetProps): ReactElement {
  const { common, orders } = useStrings();
  const callAction = useCallSellerAction();
  const form = useForm({
    initialValues: initialAddress,
    validate: validateShippingAddress,
    messages: orders.form.problems,
    async onSubmit(address) {
      await callAction('updateOrderAddress', { orderId, address });
      onClose();
      showToast(common.saved);
    },
  });
  return (
    <FormSheet form={form} title={orders.detail.editAddress} onClose={onClose}>
      <TextField label={orders.form.recipientName} {...form.getTextFieldProps('recipientName')} />
      <TextField
        label={orders.form.postalCode}
        keyboardType="number-pad"
        {...form.getTextFieldProps('postalCode')}
      />
      <TextField label={orders.form.addressLine} {...form.getTextFieldProps('addressLine')} />
      <TextField label={orders.form.detailLine} {...form.getTextFieldProps('detailLine')} />
    </FormSheet>
  );
}
