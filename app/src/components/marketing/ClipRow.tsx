import type { ShortClip } from '@dangol/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../constants';
import { usePlayClip } from '../../hooks/marketing/usePlayClip';
import { useIsOffline } from '../../hooks/useConnection';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useDocuments } from '../../hooks/useQuery';
import { useStrings } from '../../hooks/useStrings';
import { AppText, Card, Icon, RowMenu, Thumbnail, Touchable } from '../common';

const MAX_SHOWN_PRODUCTS = 4;

export function ClipRow({
  clip,
  onDelete,
}: {
  clip: ShortClip;
  onDelete: (clip: ShortClip) => void;
}): ReactElement {
  const navigation = useNavigation();
  const { common, marketing, products: productStrings } = useStrings();
  const strings = marketing.clips;
  const { formatDate } = useDateFormat();
  const isOffline = useIsOffline();
  const playClip = usePlayClip();
  const products = useDocuments('products', clip.product_ids.slice(0, MAX_SHOWN_PRODUCTS)).documents;
  const [firstProduct] = products;
  const otherCount = clip.product_ids.length - 1;

  function openForm(): void {
    navigation.navigate('ClipForm', { clipId: clip.id });
  }

  return (
    <Card style={styles.card} testID="clip-row">
      <Touchable
        aria-label={strings.playClip(clip.title)}
        disabled={isOffline}
        onPress={() => playClip(clip.video_url)}
        style={styles.cover}
      >
        <Thumbnail
          url={clip.thumb_url ?? firstProduct?.images[0]}
          size={84}
          height={116}
          fallbackIcon="film-outline"
          tone="pink"
        />
        <View style={styles.playBadge}>
          <Icon name="play" size={14} color={colors.white} />
        </View>
      </Touchable>
      <Touchable disabled={isOffline} onPress={openForm} style={styles.texts}>
        <AppText variant="subtitle" numberOfLines={2}>
          {clip.title}
        </AppText>
        <AppText
          variant="caption"
          color="secondary"
        >{`${strings.views(clip.views)} · ${formatDate(clip.created_at)}`}</AppText>
        <View style={styles.products}>
          {products.map((product) => (
            <Thumbnail key={product.id} url={product.images[0]} size={36} />
          ))}
        </View>
        {firstProduct && (
          <AppText variant="caption" color="body" numberOfLines={1}>
            {otherCount > 0 ? strings.moreProducts(firstProduct.name, otherCount) : firstProduct.name}
          </AppText>
        )}
        {clip.product_ids.length === 0 && (
          <AppText variant="caption" color="warning">
            {strings.noProducts}
          </AppText>
        )}
      </Touchable>
      <RowMenu
        label={productStrings.actionsFor(clip.title)}
        items={[
          {
            label: strings.play,
            icon: 'play-outline',
            isDisabled: isOffline,
            onSelect: () => playClip(clip.video_url),
          },
          { label: common.edit, icon: 'create-outline', isDisabled: isOffline, onSelect: openForm },
          {
            label: common.delete,
            icon: 'trash-outline',
            isDestructive: true,
            isDisabled: isOffline,
            onSelect: () => onDelete(clip),
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0 },
  cover: { margin: spacing.md },
  playBadge: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    width: 28,
    height: 28,
    paddingLeft: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.backdrop,
  },
  texts: { flex: 1, gap: 2, paddingVertical: spacing.md },
  products: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xs },
});
