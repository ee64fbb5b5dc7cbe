import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants';
import { AppText } from './AppText';

interface StoreLogoProps {
  name: string;
  logoUrl: string | null;
  brandColor: string;
  size?: number;
}

/** The store's logo in a white circle. Its initial shows until the logo loads, and when it has none. */
export function StoreLogo({ name, logoUrl, brandColor, size = 36 }: StoreLogoProps): ReactElement {
  const [initial = ''] = name.trim();
  return (
    <View style={[styles.circle, { width: size, height: size, borderRadius: size / 2 }]} aria-hidden>
      <AppText
        weight="bold"
        allowFontScaling={false}
        style={{ color: brandColor, fontSize: size * 0.46, lineHeight: size * 0.66 }}
      >
        {initial}
      </AppText>
      {logoUrl ? (
        <Image source={logoUrl} contentFit="cover" accessibilityLabel="" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.white,
  },
});
