import {
  parseInstagramUsername,
  validateInstagramDestination,
  type InstagramDestination,
} from '@dangol/domain';
import { useState } from 'react';
import { showToast } from '../../components/common';
import { useForm, type Form } from '../useForm';
import { useCallSellerAction } from '../useSellerAction';
import { useSellerQuery } from '../useSellerQuery';
import { useStrings } from '../useStrings';

export function useInstagramAccountForm(onConnected: () => void): Form<{ username: string }> {
  const callAction = useCallSellerAction();
  const { channels: strings, common } = useStrings();
  return useForm({
    initialValues: { username: '' },
    validate: ({ username }) => ({
      username: parseInstagramUsername(username) === null ? ('invalid' as const) : null,
    }),
    messages: { invalid: strings.instagram.invalidUsername },
    async onSubmit(values) {
      await callAction('connectInstagram', values);
      onConnected();
      showToast(strings.connected(common.channelNames.video_c));
    },
  });
}

interface InstagramKeyState {
  form: Form<InstagramDestination>;
  isLoading: boolean;
  /** Null while the broadcast has no key, or its status is unknown. */
  savedAtMs: number | null;
  isReplacing: boolean;
  setIsReplacing: (isReplacing: boolean) => void;
}

export function useInstagramKeyForm(broadcastId: string): InstagramKeyState {
  const callAction = useCallSellerAction();
  const strings = useStrings().channels.instagram;
  const status = useSellerQuery('getInstagramDestinationStatus', { broadcastId });
  const [ownSavedAtMs, setOwnSavedAtMs] = useState<number | null>(null);
  const [isReplacing, setIsReplacing] = useState(false);
  const form: Form<InstagramDestination> = useForm({
    initialValues: { streamUrl: '', streamKey: '' },
    validate: validateInstagramDestination,
    messages: strings.keyErrors,
    async onSubmit(values) {
      const { savedAt } = await callAction('saveInstagramDestination', { broadcastId, ...values });
      setOwnSavedAtMs(savedAt);
      setIsReplacing(false);
      form.reset();
      showToast(strings.keySaved);
    },
  });
  const savedAtMs = ownSavedAtMs ?? status.output?.savedAt ?? null;
  return { form, isLoading: status.isLoading, savedAtMs, isReplacing, setIsReplacing };
}
