import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import {
  fontWeights,
  MAX_FONT_SCALE,
  typography,
  type FontWeight,
  type TextVariant,
  type Theme,
} from '../../constants';
import { useTheme } from './ThemeProvider';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof Theme;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      style={[
        typography[variant],
        { color: theme[color] },
        align && { textAlign: align },
        weight && { fontWeight: fontWeights[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
