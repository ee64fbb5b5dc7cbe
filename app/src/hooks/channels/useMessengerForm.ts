import {
  formatReceivingNumber,
  parseMessengerSenderId,
  parseReceivingNumber,
  type Channel,
} from '@dangol/domain';
import { useNavigation } from '@react-navigation/native';
import { showToast } from '../../components/common';
import { useForm, type Form } from '../useForm';
import { useCallSellerAction } from '../useSellerAction';
import { useStrings } from '../useStrings';

interface MessengerValues {
  senderId: string;
  receivingNumber: string;
}

export function useMessengerForm(channel: Channel | null): Form<MessengerValues> {
  const navigation = useNavigation();
  const callAction = useCallSellerAction();
  const { channels: strings, common } = useStrings();
  return useForm({
    initialValues: {
      senderId: channel?.external_id?.replace(/^@/, '') ?? '',
      receivingNumber: formatReceivingNumber(channel?.receiving_number ?? ''),
    },
    validate: ({ senderId, receivingNumber }) => ({
      senderId: parseMessengerSenderId(senderId) === null ? ('invalid_sender_id' as const) : null,
      receivingNumber: parseReceivingNumber(receivingNumber) === null ? ('invalid_number' as const) : null,
    }),
    messages: strings.messenger.fieldErrors,
    async onSubmit(values) {
      await callAction('connectMessenger', values);
      showToast(strings.connected(common.channelNames.messenger));
      navigation.goBack();
    },
  });
}
