import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../constants';
import { usePlayClip } from '../../hooks/marketing/usePlayClip';
import { useIsOffline } from '../../hooks/useConnection';
import { useQuery } from '../../hooks/useQuery';
import { useStrings } from '../../hooks/useStrings';
import { AppText, SectionTitle, Thumbnail, Touchable } from '../common';

const COLUMN_COUNT = 3;
const COVER_HEIGHT_RATIO = 4 / 3;

/** Renders nothing until a clip has been watched. */
export function MostWatchedClips(): ReactElement | null {
  const { clips: strings, mostWatched } = useStrings().marketing;
  const isOffline = useIsOffline();
  const playClip = usePlayClip();
  const { width: windowWidth } = useWindowDimensions();
  const clips = useQuery({
    collection: 'short_clips',
    filters: [['views', '>', 0]],
    orderBy: [['views', 'desc']],
    limit: COLUMN_COUNT,
  }).documents;
  if (clips.length === 0) return null;

  const width = (windowWidth - spacing.gutter * 2 - spacing.listGap * (COLUMN_COUNT - 1)) / COLUMN_COUNT;
  return (
    <>
      <SectionTitle title={mostWatched} />
      <View style={styles.row}>
        {clips.map((clip) => (
          <Touchable
            key={clip.id}
            aria-label={strings.playClip(clip.title)}
            disabled={isOffline}
            onPress={() => playClip(clip.video_url)}
            style={[styles.clip, { width }]}
          >
            <Thumbnail
              url={clip.thumb_url}
              size={width}
              height={width * COVER_HEIGHT_RATIO}
              fallbackIcon="film-outline"
              tone="pink"
            />
            <AppText variant="label" weight="semibold">
              {strings.views(clip.views)}
            </AppText>
            <AppText variant="caption" color="secondary" numberOfLines={2}>
              {clip.title}
            </AppText>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.listGap },
  clip: { gap: spacing.xs },
});
