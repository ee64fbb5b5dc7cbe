import type { Channel } from '@dangol/domain';
import type { ReactElement } from 'react';
import { PurchaseLinkPreview } from '../../components/channels/PurchaseLinkPreview';
import {
  FormScreen,
  FormSection,
  QueryFallback,
  Screen,
  SkeletonList,
  TextField,
} from '../../components/common';
import { useChannelOverview } from '../../hooks/channels/useChannelOverview';
import { useMessengerForm } from '../../hooks/channels/useMessengerForm';
import { useStore } from '../../hooks/useSession';
import { useStrings } from '../../hooks/useStrings';

function MessengerForm({ channel }: { channel: Channel | null }): ReactElement {
  const strings = useStrings().channels.messenger;
  const store = useStore();
  const form = useMessengerForm(channel);
  return (
    <FormScreen title={strings.title} subtitle={strings.subtitle} form={form} submitLabel={strings.submit}>
      <FormSection title={strings.accountTitle} description={strings.accountDescription(store.slug)}>
        <TextField
          {...form.getTextFieldProps('senderId')}
          label={strings.senderId}
          hint={strings.senderIdHint}
          prefix="@"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <TextField
          {...form.getTextFieldProps('receivingNumber')}
          label={strings.receivingNumber}
          hint={strings.receivingNumberHint}
          keyboardType="phone-pad"
          onSubmitEditing={form.submit}
        />
      </FormSection>
      <FormSection title={strings.howItWorks}>
        <PurchaseLinkPreview />
      </FormSection>
    </FormScreen>
  );
}

export function MessengerFormScreen(): ReactElement {
  const strings = useStrings().channels.messenger;
  const { query, isLoaded, getSummary } = useChannelOverview();
  const { channel } = getSummary('messenger');
  if (isLoaded) return <MessengerForm channel={channel} />;
  return (
    <Screen title={strings.title} subtitle={strings.subtitle}>
      <QueryFallback query={query} skeleton={<SkeletonList rowCount={2} />} />
    </Screen>
  );
}
