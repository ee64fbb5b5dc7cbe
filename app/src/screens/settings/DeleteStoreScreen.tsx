import { useState, type ReactElement } from 'react';
import { AppText, Button, Divider, FormSection, Screen, showToast } from '../../components/common';
import { DeletionCountdown } from '../../components/settings/DeletionCountdown';
import { IconList } from '../../components/settings/IconList';
import { RequestDeletionDialog } from '../../components/settings/RequestDeletionDialog';
import { StoreDataCounts } from '../../components/settings/StoreDataCounts';
import { useIsOffline } from '../../hooks/useConnection';
import { useSellerAction } from '../../hooks/useSellerAction';
import { useSellerQuery } from '../../hooks/useSellerQuery';
import { useStore } from '../../hooks/useSession';
import { useStrings } from '../../hooks/useStrings';
import type { StackScreenProps } from '../../navigation/routes';

export function DeleteStoreScreen({ navigation }: StackScreenProps<'DeleteStore'>): ReactElement {
  const { deletion } = useStrings().settings;
  const { name: storeName, deletion_requested_at: requestedAtMs } = useStore();
  const isOffline = useIsOffline();
  const summary = useSellerQuery('getExportSummary', {});
  const cancelDeletion = useSellerAction('cancelStoreDeletion');
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  async function keepStore(): Promise<void> {
    const { isSuccess } = await cancelDeletion.run({});
    if (!isSuccess) return;
    showToast(deletion.cancelled);
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      title={deletion.title}
      subtitle={storeName}
      footer={
        requestedAtMs === null ? (
          <Button
            label={deletion.request}
            variant="dangerOutline"
            isDisabled={isOffline}
            onPress={() => setIsDialogVisible(true)}
          />
        ) : (
          <Button
            label={deletion.keepStore}
            variant="accent"
            icon="arrow-undo-outline"
            isLoading={cancelDeletion.isPending}
            isDisabled={isOffline}
            onPress={() => void keepStore()}
          />
        )
      }
    >
      {requestedAtMs !== null && <DeletionCountdown requestedAtMs={requestedAtMs} />}
      <FormSection title={deletion.recordsTitle}>
        <AppText variant="bodySmall" color="body">
          {deletion.recordsMessage}
        </AppText>
        <Button
          label={deletion.exportFirst}
          icon="download-outline"
          size="small"
          onPress={() => navigation.navigate('DataExport')}
        />
      </FormSection>
      <FormSection title={deletion.lossesTitle} description={deletion.lossesDescription}>
        <StoreDataCounts summary={summary} />
        <Divider />
        <IconList icon="close-circle" tone="danger" lines={deletion.losses} />
      </FormSection>
      {isDialogVisible && <RequestDeletionDialog onClose={() => setIsDialogVisible(false)} />}
    </Screen>
  );
}
