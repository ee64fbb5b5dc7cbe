import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, darkTheme, radius } from '../../../constants';
import { useBroadcastHealth } from '../../../hooks/console/useBroadcastHealth';
import { useStrings } from '../../../hooks/useStrings';
import { Icon } from '../../common';

interface StreamThumbnailProps {
  /** Shown until the first frame arrives. */
  coverUrl: string | null;
  width: number;
  height: number;
}

export function StreamThumbnail({ coverUrl, width, height }: StreamThumbnailProps): ReactElement {
  const { summary } = useStrings().console;
  const { status, streamState } = useBroadcastHealth();
  const imageUrl = status?.thumbnail_url ?? coverUrl;
  const isLive = streamState === 'live';
  return (
    <View style={[styles.frame, { width, height }]}>
      {imageUrl && (
        // Every frame is a new data URI, which a cache would only accumulate.
        <Image
          source={imageUrl}
          cachePolicy="none"
          contentFit="cover"
          accessibilityLabel={summary.streamPreview}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!(isLive && imageUrl) && (
        <View style={styles.overlay}>
          <Icon name={isLive ? 'videocam-outline' : 'videocam-off-outline'} color={colors.white} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.input, backgroundColor: darkTheme.surfaceRaised },
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.backdrop },
});
