import { findCardPaymentUrlProblem, validateBankAccount, type BankAccount } from '@dangol/domain';
import { useForm, type Form } from '../useForm';
import { useCallSellerAction } from '../useSellerAction';
import { useStore } from '../useSession';
import { useStrings } from '../useStrings';
import { useFinishSaving } from './useFinishSaving';

interface PaymentSettingsValues extends BankAccount {
  isBankEnabled: boolean;
  isCardEnabled: boolean;
  cardPaymentUrl: string;
  paymentDeadlineHours: number;
}

const EMPTY_BANK_ACCOUNT: BankAccount = { bank_name: '', account_number: '', holder_name: '' };

export function usePaymentSettingsForm(): Form<PaymentSettingsValues> {
  const store = useStore();
  const callAction = useCallSellerAction();
  const finishSaving = useFinishSaving();
  return useForm({
    initialValues: {
      ...(store.bank_account ?? EMPTY_BANK_ACCOUNT),
      // A store without any payment method starts with the bank fields open, since most sellers use them.
      isBankEnabled: store.bank_account !== null || store.card_payment_url === null,
      isCardEnabled: store.card_payment_url !== null,
      cardPaymentUrl: store.card_payment_url ?? '',
      paymentDeadlineHours: store.payment_deadline_hours,
    },
    validate: (values) => ({
      ...(values.isBankEnabled && validateBankAccount(values)),
      cardPaymentUrl: values.isCardEnabled ? findCardPaymentUrlProblem(values.cardPaymentUrl.trim()) : null,
    }),
    messages: useStrings().settings.fieldProblems,
    async onSubmit({ isBankEnabled, isCardEnabled, cardPaymentUrl, paymentDeadlineHours, ...bankAccount }) {
      await callAction('updatePaymentSettings', {
        bankAccount: isBankEnabled ? bankAccount : null,
        cardPaymentUrl: isCardEnabled ? cardPaymentUrl : null,
        paymentDeadlineHours,
      });
      finishSaving();
    },
  });
}
