import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Bar } from 'react-native-progress';
import { colors } from '../../constants';
import { useTheme } from './ThemeProvider';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  color?: string;
  trackColor?: string;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  progress,
  accessibilityLabel,
  color = colors.accent,
  trackColor,
  height = 6,
  style,
}: ProgressBarProps): ReactElement {
  const theme = useTheme();
  const clampedProgress = Math.min(1, Math.max(0, progress || 0));
  return (
    <View
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(clampedProgress * 100)}
      accessible
      style={style}
    >
      <Bar
        progress={clampedProgress}
        animated={false}
        width={null}
        height={height}
        color={color}
        unfilledColor={trackColor ?? theme.border}
        borderWidth={0}
        borderRadius={height / 2}
      />
    </View>
  );
}
