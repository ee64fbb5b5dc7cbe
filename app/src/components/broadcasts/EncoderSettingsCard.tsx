import type { EncoderSettings } from '@dangol/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { lightTheme, radius, spacing } from '../../constants';
import { useSellerAction } from '../../hooks/useSellerAction';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { useStrings } from '../../hooks/useStrings';
import { AppText, Button, ConfirmDialog, Field, FormSection, IconButton, showToast } from '../common';

const MASKED_KEY = '•'.repeat(20);

interface EncoderSettingsCardProps {
  broadcastId: string;
  settings: EncoderSettings;
}

export function EncoderSettingsCard({ broadcastId, settings }: EncoderSettingsCardProps): ReactElement {
  const strings = useStrings().broadcasts.encoder;
  const { shareText } = useDeviceActions();
  const replacement = useSellerAction('replaceStreamKey', { shouldToastError: false });
  const [isKeyVisible, setIsKeyVisible] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  function closeDialog(): void {
    setIsConfirming(false);
    replacement.clearError();
  }

  async function replaceKey(): Promise<void> {
    const { isSuccess } = await replacement.run({ broadcastId });
    if (!isSuccess) return;
    closeDialog();
    showToast(strings.replaced, 'success');
  }

  return (
    <FormSection title={strings.connection}>
      <Field label={strings.ingestUrl}>
        <View style={styles.valueBox}>
          <AppText selectable style={styles.value}>
            {settings.ingestUrl}
          </AppText>
          <IconButton
            icon="share-outline"
            label={strings.shareIngestUrl}
            onPress={() => shareText(settings.ingestUrl)}
          />
        </View>
      </Field>
      <Field label={strings.streamKey}>
        <View style={styles.valueBox}>
          <AppText selectable={isKeyVisible} aria-hidden={!isKeyVisible} style={styles.value}>
            {isKeyVisible ? settings.streamKey : MASKED_KEY}
          </AppText>
          <IconButton
            icon={isKeyVisible ? 'eye-off-outline' : 'eye-outline'}
            label={isKeyVisible ? strings.hideKey : strings.showKey}
            onPress={() => setIsKeyVisible(!isKeyVisible)}
          />
          <IconButton
            icon="share-outline"
            label={strings.shareStreamKey}
            onPress={() => shareText(settings.streamKey)}
          />
        </View>
        <View style={styles.keyFooter}>
          <AppText variant="caption" color="secondary" style={styles.keyHint}>
            {strings.keyHint}
          </AppText>
          <Button
            label={strings.replaceKey}
            variant="link"
            size="small"
            isDisabled={replacement.isDisabled}
            onPress={() => setIsConfirming(true)}
          />
        </View>
      </Field>
      <ConfirmDialog
        isVisible={isConfirming}
        icon="key-outline"
        title={strings.replaceTitle}
        message={strings.replaceMessage}
        confirmLabel={strings.replace}
        isLoading={replacement.isPending}
        isConfirmDisabled={replacement.isDisabled}
        error={replacement.errorMessage}
        onConfirm={() => void replaceKey()}
        onCancel={closeDialog}
      />
    </FormSection>
  );
}

const styles = StyleSheet.create({
  valueBox: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: lightTheme.border,
    borderRadius: radius.input,
    backgroundColor: lightTheme.background,
  },
  value: { flex: 1, minWidth: 0, paddingVertical: spacing.sm },
  keyFooter: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: -spacing.sm },
  keyHint: { flex: 1 },
});
