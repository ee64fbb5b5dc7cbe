import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radius, spacing } from '../../constants';
import { useIsOffline } from '../../hooks/useConnection';
import type { MediaItem, MediaUploadState } from '../../hooks/useMediaUpload';
import { useStrings } from '../../hooks/useStrings';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { MediaIssueBanner } from './MediaIssueBanner';
import { Pill } from './Pill';
import { ProgressBar } from './ProgressBar';
import { useTheme } from './ThemeProvider';
import { Thumbnail } from './Thumbnail';
import { Touchable } from './Touchable';

const SLOT_SIZE = 92;

interface ActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function AddSlot({ icon, label, onPress }: ActionProps): ReactElement {
  const theme = useTheme();
  const isOffline = useIsOffline();
  return (
    <Touchable
      onPress={onPress}
      disabled={isOffline}
      style={[styles.addSlot, { backgroundColor: theme.background }]}
    >
      <Icon name={icon} size={24} color={isOffline ? theme.disabled : theme.primary} />
      <AppText variant="caption" weight="medium" color={isOffline ? 'disabled' : 'primary'}>
        {label}
      </AppText>
    </Touchable>
  );
}

function CornerButton({
  icon,
  label,
  onPress,
  corner,
}: ActionProps & { corner: 'topRight' | 'bottomLeft' }): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.cornerButton, styles[corner]]}>
      <View style={styles.cornerCircle}>
        <Icon name={icon} size={14} color={colors.white} />
      </View>
    </Touchable>
  );
}

function FilledSlot({
  media,
  item,
  index,
}: {
  media: MediaUploadState;
  item: MediaItem;
  index: number;
}): ReactElement {
  const strings = useStrings().common.media;
  const isUploaded = item.status === 'uploaded';
  return (
    <View>
      <Thumbnail url={item.file?.uri ?? item.url} size={SLOT_SIZE} fallbackIcon="image-outline" />
      {item.status === 'uploading' && (
        <View style={styles.overlay}>
          <ProgressBar progress={item.progress} accessibilityLabel={strings.uploading} />
        </View>
      )}
      {isUploaded && index === 0 && media.maxCount > 1 && (
        <View style={styles.mainPill}>
          <Pill label={strings.main} tone="primary" />
        </View>
      )}
      {item.status === 'failed' && (
        <Touchable
          aria-label={strings.retryUpload}
          onPress={() => media.retry(item.id)}
          style={[styles.overlay, styles.retry]}
        >
          <Icon name="refresh" size={26} color={colors.white} />
        </Touchable>
      )}
      {isUploaded && index > 0 && (
        <CornerButton
          icon="arrow-back"
          corner="bottomLeft"
          label={strings.moveEarlier(index + 1)}
          onPress={() => media.move(item.id, index - 1)}
        />
      )}
      <CornerButton
        icon="close"
        corner="topRight"
        label={item.status === 'uploading' ? strings.cancelUpload : strings.remove(index + 1)}
        onPress={() => media.remove(item.id)}
      />
    </View>
  );
}

/** The images of a `useMediaUpload` field, followed by dashed slots for the camera and the library. */
export function ImageSlot({ media, ...fieldProps }: FieldProps & { media: MediaUploadState }): ReactElement {
  const { common } = useStrings();
  const canAddImage = media.maxCount === 1 || media.items.length < media.maxCount;

  function retryFailedUploads(): void {
    media.items.filter(({ status }) => status === 'failed').forEach(({ id }) => media.retry(id));
  }

  return (
    <Field {...fieldProps}>
      <View style={styles.slots}>
        {media.items.map((item, index) => (
          <FilledSlot key={item.id} media={media} item={item} index={index} />
        ))}
        {canAddImage && (
          <AddSlot
            icon="camera-outline"
            label={common.media.camera}
            onPress={() => void media.pick('camera')}
          />
        )}
        {canAddImage && (
          <AddSlot
            icon="images-outline"
            label={common.media.library}
            onPress={() => void media.pick('library')}
          />
        )}
      </View>
      <MediaIssueBanner issue={media.pickerIssue} />
      {media.uploadErrorMessage ? (
        <Banner
          tone="danger"
          message={media.uploadErrorMessage}
          action={{ label: common.retry, onPress: retryFailedUploads }}
        />
      ) : null}
    </Field>
  );
}

const styles = StyleSheet.create({
  slots: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  addSlot: {
    width: SLOT_SIZE,
    height: SLOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.button,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.dashedBorder,
  },
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    padding: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.backdrop,
  },
  retry: { alignItems: 'center' },
  mainPill: { position: 'absolute', left: spacing.xs, bottom: spacing.xs },
  cornerButton: { position: 'absolute', width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: spacing.xs },
  topRight: { top: 0, right: 0, alignItems: 'flex-end' },
  bottomLeft: { bottom: 0, left: 0, justifyContent: 'flex-end' },
  cornerCircle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.backdrop,
  },
});
