import { getMaxSizeMegabytes } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, lightTheme, radius, spacing } from '../../constants';
import { usePlayClip } from '../../hooks/marketing/usePlayClip';
import { useIsOffline } from '../../hooks/useConnection';
import type { MediaItem, MediaUploadState } from '../../hooks/useMediaUpload';
import { useStrings } from '../../hooks/useStrings';
import {
  AppText,
  Banner,
  Button,
  Field,
  Icon,
  IconButton,
  IconTile,
  MediaIssueBanner,
  ProgressBar,
  Touchable,
} from '../common';

function PickedVideo({ media, item }: { media: MediaUploadState; item: MediaItem }): ReactElement {
  const { common, marketing } = useStrings();
  const strings = marketing.clipForm;
  const isOffline = useIsOffline();
  const playClip = usePlayClip();
  const { url, status } = item;
  const { label, icon, tone } = {
    uploading: {
      label: strings.uploading(Math.round(item.progress * 100)),
      icon: 'cloud-upload-outline',
      tone: 'primary',
    } as const,
    uploaded: { label: strings.videoReady, icon: 'checkmark', tone: 'success' } as const,
    failed: { label: strings.uploadFailed, icon: 'alert', tone: 'danger' } as const,
  }[status];

  return (
    <View style={styles.picked}>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.status}>
          <AppText variant="subtitle">{label}</AppText>
          {status === 'uploading' && (
            <ProgressBar progress={item.progress} accessibilityLabel={common.media.uploading} />
          )}
        </View>
        <IconButton
          icon="close"
          label={status === 'uploading' ? common.media.cancelUpload : strings.removeVideo}
          onPress={() => media.remove(item.id)}
        />
      </View>
      {/* Also shown during the upload, so that the fields below do not move when it finishes. */}
      {status !== 'failed' && (
        <View style={styles.row}>
          <Button
            label={marketing.clips.play}
            icon="play"
            variant="tint"
            size="small"
            isDisabled={isOffline || url === null}
            onPress={() => url && playClip(url)}
            style={styles.button}
          />
          <Button
            label={strings.replaceVideo}
            variant="outline"
            size="small"
            isDisabled={isOffline}
            onPress={() => void media.pick('library')}
            style={styles.button}
          />
        </View>
      )}
      {media.uploadErrorMessage ? (
        <Banner
          tone="danger"
          message={media.uploadErrorMessage}
          action={{ label: common.retry, isDisabled: isOffline, onPress: () => media.retry(item.id) }}
        />
      ) : null}
    </View>
  );
}

export function VideoSlot({
  media,
  error,
}: {
  media: MediaUploadState;
  error: string | undefined;
}): ReactElement {
  const strings = useStrings().marketing.clipForm;
  const isOffline = useIsOffline();
  const [item] = media.items;
  return (
    <Field label={strings.video} hint={strings.videoHint(getMaxSizeMegabytes('clip'))} error={error}>
      {item ? (
        <PickedVideo media={media} item={item} />
      ) : (
        <Touchable disabled={isOffline} onPress={() => void media.pick('library')} style={styles.emptySlot}>
          <Icon
            name="videocam-outline"
            size={28}
            color={isOffline ? lightTheme.disabled : lightTheme.primary}
          />
          <AppText variant="label" color={isOffline ? 'disabled' : 'primary'}>
            {strings.chooseVideo}
          </AppText>
        </Touchable>
      )}
      <MediaIssueBanner issue={media.pickerIssue} />
    </Field>
  );
}

const styles = StyleSheet.create({
  emptySlot: {
    minHeight: 126,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.button,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.dashedBorder,
    backgroundColor: lightTheme.background,
  },
  picked: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: lightTheme.border,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  status: { flex: 1, gap: spacing.xs },
  button: { flex: 1 },
});
