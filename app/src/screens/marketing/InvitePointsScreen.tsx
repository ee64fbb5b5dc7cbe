import { formatInteger, parseInvitePoints } from '@dangol/domain';
import type { ReactElement } from 'react';
import {
  FormScreen,
  FormSection,
  SectionTitle,
  showToast,
  SwitchRow,
  TextField,
} from '../../components/common';
import { TopInviters } from '../../components/marketing/TopInviters';
import { useIsOffline } from '../../hooks/useConnection';
import { useForm } from '../../hooks/useForm';
import { useCallSellerAction } from '../../hooks/useSellerAction';
import { useStore } from '../../hooks/useSession';
import { useStrings } from '../../hooks/useStrings';

export function InvitePointsScreen(): ReactElement {
  const strings = useStrings().marketing.invitePoints;
  const store = useStore();
  const isOffline = useIsOffline();
  const callAction = useCallSellerAction();
  const form = useForm({
    initialValues: {
      isEnabled: store.invite_points_enabled,
      amountText: formatInteger(store.invite_points_amount),
    },
    validate: ({ isEnabled, amountText }) =>
      isEnabled && parseInvitePoints(amountText) === null ? { amountText: 'pointsInvalid' as const } : {},
    messages: strings.fieldErrors,
    async onSubmit({ isEnabled, amountText }) {
      await callAction('updateInvitePoints', {
        isEnabled,
        amount: parseInvitePoints(amountText) ?? store.invite_points_amount,
      });
      showToast(strings.savedToast);
    },
  });
  const subtitle = store.invite_points_enabled
    ? strings.summaryOn(store.invite_points_amount)
    : strings.summaryOff;

  return (
    <FormScreen title={strings.title} subtitle={subtitle} form={form} isSubmitDisabled={!form.isDirty}>
      <FormSection>
        <SwitchRow
          icon="gift-outline"
          tone="accent"
          title={strings.enable}
          subtitle={strings.enableDescription}
          value={form.values.isEnabled}
          isDisabled={isOffline}
          onChange={(isEnabled) => form.setValue('isEnabled', isEnabled)}
        />
        <TextField
          label={strings.amount}
          hint={strings.amountHint}
          suffix="P"
          keyboardType="number-pad"
          isDisabled={isOffline || !form.values.isEnabled}
          {...form.getTextFieldProps('amountText')}
        />
      </FormSection>
      <SectionTitle title={strings.topInviters} />
      <TopInviters />
    </FormScreen>
  );
}
