import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { useTheme } from './ThemeProvider';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  /** A colour value. Defaults to the theme's secondary text colour. */
  color?: string;
}

/** Decorative: the control or text beside an icon carries the accessible name. */
export function Icon({ name, size = 20, color }: IconProps): ReactElement {
  const theme = useTheme();
  return <Ionicons name={name} size={size} color={color ?? theme.secondary} aria-hidden />;
}
