import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, tones, type Tone } from '../../constants';
import { Icon, type IconName } from './Icon';

interface ThumbnailProps {
  url: string | null | undefined;
  size?: number;
  /** Defaults to `size`. */
  height?: number;
  fallbackIcon?: IconName;
  tone?: Tone;
}

/** A cached image, or an icon on a tinted tile when `url` is missing or fails to load. */
export function Thumbnail({
  url,
  size = 56,
  height = size,
  fallbackIcon = 'bag-handle-outline',
  tone = 'primary',
}: ThumbnailProps): ReactElement {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.frame, { width: size, height, backgroundColor: background }]} aria-hidden>
      {url && url !== failedUrl ? (
        <Image
          source={url}
          recyclingKey={url}
          contentFit="cover"
          accessibilityLabel=""
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={fallbackIcon} size={Math.min(32, Math.round(size * 0.42))} color={foreground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: radius.button },
});
