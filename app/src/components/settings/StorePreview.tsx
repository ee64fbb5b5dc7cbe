import { BRAND_COLOR_PRESETS, isHexColor, type BrandingFields } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../constants';
import { useIsKeyboardVisible } from '../../hooks/useKeyboard';
import type { MediaUploadState } from '../../hooks/useMediaUpload';
import { useStrings } from '../../hooks/useStrings';
import { formatAddress } from '../../lib/formatAddress';
import { AppText, Icon, Pill, StoreLogo } from '../common';

interface StorePreviewProps {
  branding: BrandingFields;
  logo: MediaUploadState;
  url: string | null;
}

/** The store as buyers will see it. It stays under the header while the form scrolls, and shrinks for the keyboard. */
export function StorePreview({ branding, logo, url }: StorePreviewProps): ReactElement {
  const { preview } = useStrings().storeSetup;
  const isKeyboardVisible = useIsKeyboardVisible();
  const name = branding.name.trim() || preview.namePlaceholder;
  const brandColor = isHexColor(branding.brandColor) ? branding.brandColor : BRAND_COLOR_PRESETS.black;
  const [logoItem] = logo.items;

  return (
    <View style={styles.backdrop} testID="store-preview">
      <View style={styles.card}>
        {!isKeyboardVisible && (
          <View style={[styles.banner, { backgroundColor: brandColor }]}>
            <Pill label={preview.label} icon="eye-outline" />
          </View>
        )}
        <View style={styles.identity}>
          <View
            style={[styles.logoRing, { borderColor: brandColor }, !isKeyboardVisible && styles.raisedLogo]}
          >
            <StoreLogo
              name={name}
              logoUrl={logoItem?.file?.uri ?? logoItem?.url ?? null}
              brandColor={brandColor}
              size={isKeyboardVisible ? 32 : 52}
            />
          </View>
          <View style={styles.texts}>
            <AppText variant="title" numberOfLines={1}>
              {name}
            </AppText>
            <AppText variant="caption" color="secondary" numberOfLines={1} ellipsizeMode="middle">
              {url ? formatAddress(url) : preview.addressPlaceholder}
            </AppText>
          </View>
        </View>
        {!isKeyboardVisible && (
          <View style={styles.nickname}>
            <Icon name="chatbubble-ellipses" size={15} color={brandColor} />
            <AppText variant="caption" color="body" numberOfLines={1} style={styles.texts}>
              {preview.textForLink(branding.senderNickname.trim() || preview.nicknamePlaceholder)}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md, backgroundColor: colors.header },
  card: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.white },
  banner: { alignItems: 'flex-end', padding: 6 },
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
  logoRing: { borderWidth: 2, borderRadius: radius.round },
  raisedLogo: { marginTop: -spacing.xl },
  texts: { flex: 1 },
  nickname: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingBottom: 10,
  },
});
