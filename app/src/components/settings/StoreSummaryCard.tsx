import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants';
import { useStoreUrl } from '../../hooks/settings/useStoreUrl';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { useStore } from '../../hooks/useSession';
import { useStrings } from '../../hooks/useStrings';
import { formatAddress } from '../../lib/formatAddress';
import { AppText, Button, HeroCard, StoreLogo } from '../common';

export function StoreSummaryCard(): ReactElement {
  const { common, settings } = useStrings();
  const { openUrl, shareText } = useDeviceActions();
  const store = useStore();
  const url = useStoreUrl();
  return (
    <HeroCard style={styles.card}>
      <View style={styles.row}>
        <StoreLogo name={store.name} logoUrl={store.logo_url} brandColor={store.brand_color} size={52} />
        <View style={styles.fill}>
          <AppText variant="heading" numberOfLines={2}>
            {store.name}
          </AppText>
          <AppText variant="caption" color="body" numberOfLines={1} ellipsizeMode="middle" selectable>
            {url ? formatAddress(url) : store.slug}
          </AppText>
        </View>
      </View>
      <View style={styles.row}>
        <Button
          label={settings.viewStore}
          icon="open-outline"
          size="small"
          isDisabled={!url}
          onPress={() => url && openUrl(url)}
          style={styles.fill}
        />
        <Button
          label={common.share}
          icon="share-outline"
          variant="outline"
          size="small"
          isDisabled={!url}
          onPress={() => url && shareText(url)}
          style={[styles.fill, styles.outline]}
        />
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // The theme's outline colour is too faint on the gradient.
  outline: { borderColor: colors.dashedBorder },
  fill: { flex: 1 },
});
