import {
  parsePointDelta,
  validatePointAdjustment,
  type Member,
  type PointAdjustmentDraft,
} from '@dangol/domain';
import type { ReactElement } from 'react';
import { useForm } from '../../hooks/useForm';
import { useCallSellerAction } from '../../hooks/useSellerAction';
import { useStrings } from '../../hooks/useStrings';
import { FormSheet, showToast, Tabs, TextField } from '../common';

const INITIAL_DRAFT: PointAdjustmentDraft = { direction: 'add', amountText: '', note: '' };

export function PointAdjustmentSheet({
  member,
  onClose,
}: {
  member: Member;
  onClose: () => void;
}): ReactElement {
  const { adjust, points: formatPoints } = useStrings().customers;
  const callAction = useCallSellerAction();
  const form = useForm({
    initialValues: INITIAL_DRAFT,
    validate: (draft) => validatePointAdjustment(draft, member.points),
    messages: adjust.problems,
    errorFields: { insufficient_points: 'amountText' },
    async onSubmit(draft) {
      const { points } = await callAction('adjustMemberPoints', {
        memberId: member.id,
        delta: parsePointDelta(draft) ?? 0,
        note: draft.note,
      });
      onClose();
      showToast(adjust.saved(formatPoints(points)));
    },
  });
  return (
    <FormSheet form={form} title={adjust.title} onClose={onClose}>
      <Tabs
        options={[
          { value: 'add', label: adjust.directions.add },
          { value: 'deduct', label: adjust.directions.deduct },
        ]}
        value={form.values.direction}
        onChange={(direction) => form.setValue('direction', direction)}
      />
      <TextField
        label={adjust.amount}
        hint={adjust.balance(formatPoints(member.points))}
        keyboardType="number-pad"
        {...form.getTextFieldProps('amountText')}
      />
      <TextField
        label={adjust.note}
        placeholder={adjust.notePlaceholder}
        {...form.getTextFieldProps('note')}
      />
    </FormSheet>
  );
}
