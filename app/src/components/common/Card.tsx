import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, shadows } from '../../constants';
import { useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button. A card that holds buttons wraps its other content in a Touchable instead. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ children, onPress, accessibilityLabel, style, testID }: CardProps): ReactElement {
  const cardStyle = [styles.card, { backgroundColor: useTheme().surface }, style];
  if (!onPress) {
    return (
      <View style={cardStyle} testID={testID}>
        {children}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} aria-label={accessibilityLabel} style={cardStyle} testID={testID}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, borderRadius: radius.card, boxShadow: shadows.card },
});
