import { validateBusinessDetails, type BusinessDetails } from '@dangol/domain';
import { useForm, type Form } from '../useForm';
import { useCallSellerAction } from '../useSellerAction';
import { useStore } from '../useSession';
import { useStrings } from '../useStrings';
import { useFinishSaving } from './useFinishSaving';

export function useBusinessDetailsForm(): Form<BusinessDetails> {
  const store = useStore();
  const callAction = useCallSellerAction();
  const finishSaving = useFinishSaving();
  return useForm({
    initialValues: store.business_details ?? {
      trade_name: store.name,
      representative_name: '',
      address: '',
      phone: '',
      email: '',
      registration_number: '',
      mail_order_number: '',
    },
    validate: validateBusinessDetails,
    messages: useStrings().settings.fieldProblems,
    async onSubmit(details) {
      await callAction('updateBusinessDetails', details);
      finishSaving();
    },
  });
}
