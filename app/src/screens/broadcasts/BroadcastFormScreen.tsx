import { isBroadcastEditable } from '@dangol/domain';
import type { ReactElement } from 'react';
import { BroadcastForm } from '../../components/broadcasts/BroadcastForm';
import { ErrorState, QueryFallback, Screen, showToast } from '../../components/common';
import { useDocument, useQuery } from '../../hooks/useQuery';
import { useStrings } from '../../hooks/useStrings';
import type { StackScreenProps } from '../../navigation/routes';

export function BroadcastFormScreen({ navigation, route }: StackScreenProps<'BroadcastForm'>): ReactElement {
  const { broadcasts: strings, common } = useStrings();
  const { broadcastId, duplicateOfId } = route.params ?? {};
  const templateId = broadcastId ?? duplicateOfId;
  // The form reads its initial values once, so they must not come from an outdated copy on the device.
  const templateQuery = useDocument('broadcasts', templateId, { isCached: false });
  const channelQuery = useQuery({ collection: 'channels' }, { isCached: false });
  const template = templateQuery.document;
  const savedBroadcast = broadcastId ? template : null;
  const editTitle =
    savedBroadcast?.state === 'failed' ? strings.form.rescheduleTitle : strings.form.editTitle;
  const title = broadcastId ? editTitle : strings.newBroadcast;

  function handleSaved(savedBroadcastId: string): void {
    if (broadcastId) navigation.goBack();
    else navigation.replace('EncoderSetup', { broadcastId: savedBroadcastId });
    showToast(common.saved, 'success');
  }

  const isTemplateMissing = templateId !== undefined && template === null;
  if (isTemplateMissing || channelQuery.documents.length === 0) {
    return (
      <Screen title={title}>
        <QueryFallback query={isTemplateMissing ? templateQuery : channelQuery} />
      </Screen>
    );
  }
  if (savedBroadcast && !isBroadcastEditable(savedBroadcast)) {
    return (
      <Screen title={title}>
        <ErrorState
          icon="radio-outline"
          title={strings.form.startedTitle}
          message={strings.form.startedMessage}
        />
      </Screen>
    );
  }
  return (
    <BroadcastForm
      title={title}
      savedBroadcast={savedBroadcast}
      template={template}
      channels={channelQuery.documents}
      onSaved={handleSaved}
    />
  );
}
