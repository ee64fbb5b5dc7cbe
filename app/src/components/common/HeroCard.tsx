import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, spacing } from '../../constants';
import { ThemeProvider } from './ThemeProvider';

/** The navy gradient card. Its children use the dark theme. */
export function HeroCard({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  return (
    <LinearGradient
      colors={[colors.header, colors.heroGradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
    >
      <ThemeProvider name="dark">{children}</ThemeProvider>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.lg, borderRadius: radius.hero } });
