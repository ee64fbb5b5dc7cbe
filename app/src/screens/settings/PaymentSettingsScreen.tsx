import { PAYMENT_DEADLINE_HOUR_OPTIONS } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Chip,
  ChipRow,
  FormScreen,
  FormSection,
  SwitchRow,
  TextField,
} from '../../components/common';
import { spacing } from '../../constants';
import { usePaymentSettingsForm } from '../../hooks/settings/usePaymentSettingsForm';
import { useStrings } from '../../hooks/useStrings';

export function PaymentSettingsScreen(): ReactElement {
  const { payment } = useStrings().settings;
  const form = usePaymentSettingsForm();
  const { isBankEnabled, isCardEnabled, paymentDeadlineHours } = form.values;

  return (
    <FormScreen title={payment.title} subtitle={payment.subtitle} form={form}>
      {isBankEnabled || isCardEnabled ? (
        <Banner tone="success" icon="shield-checkmark-outline" message={payment.noCommission} />
      ) : (
        <Banner tone="warning" message={payment.noMethod} />
      )}
      <FormSection>
        <SwitchRow
          icon="business-outline"
          tone="info"
          title={payment.bankTransfer}
          subtitle={payment.bankTransferHint}
          value={isBankEnabled}
          onChange={(isEnabled) => form.setValue('isBankEnabled', isEnabled)}
        />
        {isBankEnabled && (
          <>
            <View>
              <TextField label={payment.bankName} {...form.getTextFieldProps('bank_name')} />
              <ChipRow
                options={payment.commonBanks.map((bankName) => ({ value: bankName, label: bankName }))}
                value={form.values.bank_name}
                onChange={(bankName) => form.setValue('bank_name', bankName)}
                contentStyle={styles.banks}
              />
            </View>
            <TextField
              label={payment.accountNumber}
              keyboardType="number-pad"
              {...form.getTextFieldProps('account_number')}
            />
            <TextField label={payment.holderName} {...form.getTextFieldProps('holder_name')} />
          </>
        )}
      </FormSection>
      <FormSection>
        <SwitchRow
          icon="card-outline"
          tone="violet"
          title={payment.card}
          subtitle={payment.cardHint}
          value={isCardEnabled}
          onChange={(isEnabled) => form.setValue('isCardEnabled', isEnabled)}
        />
        {isCardEnabled && (
          <TextField
            label={payment.cardUrl}
            placeholder={payment.cardUrlPlaceholder}
            keyboardType="url"
            autoCapitalize="none"
            autoCorrect={false}
            {...form.getTextFieldProps('cardPaymentUrl')}
          />
        )}
      </FormSection>
      <FormSection title={payment.deadline} description={payment.deadlineHint}>
        <View style={styles.deadlines} role="radiogroup" aria-label={payment.deadline}>
          {PAYMENT_DEADLINE_HOUR_OPTIONS.map((hours) => (
            <Chip
              key={hours}
              label={payment.hours(hours)}
              isSelected={hours === paymentDeadlineHours}
              onPress={() => form.setValue('paymentDeadlineHours', hours)}
            />
          ))}
        </View>
      </FormSection>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  banks: { paddingHorizontal: 0, paddingTop: spacing.xs },
  deadlines: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginVertical: -6 },
});
