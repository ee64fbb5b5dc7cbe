import type { InstagramDestination } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, spacing } from '../../constants';
import { useInstagramKeyForm } from '../../hooks/channels/useInstagramForms';
import { useIsOffline } from '../../hooks/useConnection';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { Form } from '../../hooks/useForm';
import { useStrings } from '../../hooks/useStrings';
import { AppText, Banner, Button, Card, Pill, Skeleton, TextField } from '../common';
import { NumberedSteps } from '../common/NumberedSteps';
import { ChannelHeading } from './ChannelHeading';

function KeyForm({ form }: { form: Form<InstagramDestination> }): ReactElement {
  const strings = useStrings().channels.instagram;
  const isOffline = useIsOffline();
  const hasFieldErrors = Object.keys(form.errors).length > 0;
  return (
    <>
      <NumberedSteps steps={strings.keySteps} />
      <TextField
        {...form.getTextFieldProps('streamUrl')}
        label={strings.streamUrl}
        placeholder="rtmps://"
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        {...form.getTextFieldProps('streamKey')}
        label={strings.streamKey}
        secureTextEntry
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      {form.submitError && !hasFieldErrors ? <Banner tone="danger" message={form.submitError} /> : null}
      <Button
        label={strings.saveKey}
        size="small"
        isLoading={form.isSubmitting}
        isDisabled={isOffline}
        onPress={form.submit}
      />
    </>
  );
}

/** Stores the Instagram address and key of one broadcast. It saves on its own, apart from any form around it. */
export function InstagramKeyCard({ broadcastId }: { broadcastId: string }): ReactElement {
  const { channels, common } = useStrings();
  const strings = channels.instagram;
  const { formatRecentTime } = useDateFormat();
  const { form, isLoading, savedAtMs, isReplacing, setIsReplacing } = useInstagramKeyForm(broadcastId);
  const isSaved = savedAtMs !== null;
  const isStatusUnknown = isLoading && !isSaved;

  return (
    <Card style={styles.card} testID="instagram-key">
      <ChannelHeading
        kind="video_c"
        title={strings.keyTitle}
        description={strings.keySubtitle}
        badge={
          isStatusUnknown ? (
            <Skeleton width={56} height={20} borderRadius={radius.round} />
          ) : (
            <Pill
              label={isSaved ? strings.keyReady : strings.keyNeeded}
              tone={isSaved ? 'success' : 'warning'}
            />
          )
        }
      />
      {isSaved && !isReplacing && (
        <AppText variant="bodySmall" color="body">
          {strings.keySavedAt(formatRecentTime(savedAtMs))}
        </AppText>
      )}
      {!isStatusUnknown && (!isSaved || isReplacing) && <KeyForm form={form} />}
      {isSaved && (
        <Button
          label={isReplacing ? common.cancel : strings.replaceKey}
          variant="tint"
          size="small"
          onPress={() => setIsReplacing(!isReplacing)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
