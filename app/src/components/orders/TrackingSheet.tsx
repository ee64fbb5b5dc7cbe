import { CARRIERS, getCarrierName, toCarrier, validateTracking, type Order } from '@dangol/domain';
import type { ReactElement } from 'react';
import { useForm } from '../../hooks/useForm';
import { useCallSellerAction } from '../../hooks/useSellerAction';
import { useLanguage, useStrings } from '../../hooks/useStrings';
import { FormSheet, Select, showToast, TextField } from '../common';

export function TrackingSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const { common, orders } = useStrings();
  const language = useLanguage();
  const callAction = useCallSellerAction();
  const form = useForm({
    initialValues: {
      carrier: toCarrier(order.carrier) ?? CARRIERS[0],
      trackingNumber: order.tracking_number ?? '',
    },
    validate: validateTracking,
    messages: orders.form.problems,
    async onSubmit(tracking) {
      await callAction('setOrderTracking', { orderId: order.id, tracking });
      onClose();
      showToast(common.saved);
    },
  });
  return (
    <FormSheet form={form} title={orders.detail.tracking} onClose={onClose}>
      <Select
        label={orders.form.carrier}
        options={CARRIERS.map((carrier) => ({ value: carrier, label: getCarrierName(carrier, language) }))}
        value={form.values.carrier}
        onChange={(carrier) => form.setValue('carrier', carrier)}
      />
      <TextField
        label={orders.form.trackingNumber}
        hint={orders.form.trackingHint}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.getTextFieldProps('trackingNumber')}
      />
    </FormSheet>
  );
}
