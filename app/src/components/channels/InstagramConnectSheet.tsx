import type { ReactElement } from 'react';
import { useInstagramAccountForm } from '../../hooks/channels/useInstagramForms';
import { useIsOffline } from '../../hooks/useConnection';
import { useStrings } from '../../hooks/useStrings';
import { AppText, Banner, Button, Sheet, TextField } from '../common';

/** Stays mounted while hidden, so that closing it by accident keeps what was typed. */
export function InstagramConnectSheet({
  isVisible,
  onClose,
}: {
  isVisible: boolean;
  onClose: () => void;
}): ReactElement {
  const { channels: strings, common } = useStrings();
  const isOffline = useIsOffline();
  const form = useInstagramAccountForm(onClose);
  return (
    <Sheet
      isVisible={isVisible}
      title={strings.connectChannel(common.channelNames.video_c)}
      onClose={onClose}
      footer={
        <>
          {form.submitError && !form.errors.username ? (
            <Banner tone="danger" message={form.submitError} />
          ) : null}
          <Button
            label={strings.connect}
            isLoading={form.isSubmitting}
            isDisabled={isOffline}
            onPress={form.submit}
          />
        </>
      }
    >
      <AppText variant="bodySmall" color="body">
        {strings.instagram.description}
      </AppText>
      <TextField
        {...form.getTextFieldProps('username')}
        label={strings.instagram.username}
        hint={strings.instagram.requirement}
        prefix="@"
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="email-address"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}
