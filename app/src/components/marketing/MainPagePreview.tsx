import { formatWon, type MainPageSection, type MainPageSectionKind } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, lightTheme, radius, spacing } from '../../constants';
import { useMainPageContent, type MainPageContent } from '../../hooks/marketing/useMainPageContent';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useStore } from '../../hooks/useSession';
import { useStrings } from '../../hooks/useStrings';
import { AppText, Divider, StoreLogo, Thumbnail } from '../common';

const TILE_SIZE = 76;
const FRAME_BORDER_WIDTH = 6;
const FRAME_WIDTH = TILE_SIZE * 3 + spacing.sm * 2 + spacing.md * 2 + FRAME_BORDER_WIDTH * 2;

function SectionContent({
  kind,
  content,
}: {
  kind: MainPageSectionKind;
  content: MainPageContent;
}): ReactElement {
  const strings = useStrings().marketing.mainPage;
  const { formatDateTime } = useDateFormat();
  const { nextBroadcast, products, clips, loyalMembers } = content;

  const tilesByKind: Record<MainPageSectionKind, ReactElement[]> = {
    live_preview: (nextBroadcast ? [nextBroadcast] : []).map((broadcast) => (
      <View key={broadcast.id} style={styles.broadcast}>
        <Thumbnail url={broadcast.cover_url} size={48} height={60} fallbackIcon="videocam-outline" />
        <View style={styles.texts}>
          <AppText variant="pill" color="accent">
            {formatDateTime(broadcast.scheduled_at)}
          </AppText>
          <AppText variant="label" weight="semibold" numberOfLines={2}>
            {broadcast.title}
          </AppText>
        </View>
      </View>
    )),
    products: products.map((product) => (
      <View key={product.id} style={styles.product}>
        <Thumbnail url={product.images[0]} size={TILE_SIZE} />
        <AppText variant="pill" numberOfLines={1} adjustsFontSizeToFit>
          {formatWon(product.price_krw)}
        </AppText>
      </View>
    )),
    content: clips.map((clip) => (
      <Thumbnail
        key={clip.id}
        url={clip.thumb_url}
        size={TILE_SIZE}
        height={104}
        fallbackIcon="film-outline"
        tone="pink"
      />
    )),
    loyal: loyalMembers.map((member) => (
      <View key={member.id} style={styles.avatar}>
        <AppText variant="subtitle" color="primary">
          {Array.from(member.name)[0]}
        </AppText>
      </View>
    )),
  };

  const tiles = tilesByKind[kind];
  if (tiles.length === 0)
    return (
      <AppText variant="caption" color="secondary">
        {strings.previewEmpty}
      </AppText>
    );
  return <View style={styles.tiles}>{tiles}</View>;
}

/** A miniature of the web store's main page, with the store's own content. */
export function MainPagePreview({ sections }: { sections: readonly MainPageSection[] }): ReactElement {
  const strings = useStrings().marketing.mainPage;
  const store = useStore();
  const content = useMainPageContent();
  const visibleSections = sections.filter((section) => section.visible);

  return (
    <View style={styles.frame} testID="main-page-preview">
      <View style={styles.storeHeader}>
        <View style={[styles.logoRing, { borderColor: store.brand_color }]}>
          <StoreLogo name={store.name} logoUrl={store.logo_url} brandColor={store.brand_color} size={26} />
        </View>
        <AppText variant="subtitle" numberOfLines={1} style={styles.texts}>
          {store.name}
        </AppText>
      </View>
      <Divider />
      {visibleSections.map(({ id, kind }) => (
        <View key={id} style={styles.section}>
          <AppText variant="label" weight="semibold" role="heading">
            {strings.sectionNames[kind]}
          </AppText>
          <SectionContent kind={kind} content={content} />
        </View>
      ))}
      {visibleSections.length === 0 && (
        <AppText variant="caption" color="secondary" align="center">
          {strings.allHidden}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: FRAME_WIDTH,
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingBottom: spacing.xl,
    borderWidth: FRAME_BORDER_WIDTH,
    borderColor: colors.header,
    borderRadius: 32,
    backgroundColor: lightTheme.surface,
  },
  storeHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  logoRing: { borderWidth: 1.5, borderRadius: radius.round },
  section: { gap: 6 },
  tiles: { flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1 },
  broadcast: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radius.button,
    backgroundColor: lightTheme.background,
  },
  product: { width: TILE_SIZE, gap: 2 },
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primaryTint,
  },
});
