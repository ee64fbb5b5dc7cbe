import type { ChannelKind } from '@dangol/domain';
import type { ReactElement } from 'react';
import { darkTheme, tones, type Tone } from '../../constants';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { useTheme } from './ThemeProvider';

const CHANNEL_STYLES: Record<ChannelKind, { icon: IconName; tone: Tone; colorOnDark: string }> = {
  store: { icon: 'storefront', tone: 'accent', colorOnDark: darkTheme.accent },
  video_a: { icon: 'logo-youtube', tone: 'danger', colorOnDark: darkTheme.danger },
  video_b: { icon: 'logo-facebook', tone: 'info', colorOnDark: darkTheme.info },
  video_c: { icon: 'logo-instagram', tone: 'pink', colorOnDark: darkTheme.link },
  messenger: { icon: 'chatbubble-ellipses', tone: 'warning', colorOnDark: darkTheme.warning },
};

/** The channel's colour for icons and tags in the current theme. */
export function useChannelColor(kind: ChannelKind): string {
  const { tone, colorOnDark } = CHANNEL_STYLES[kind];
  return useTheme() === darkTheme ? colorOnDark : tones[tone].foreground;
}

interface ChannelIconProps {
  kind: ChannelKind;
  size?: number;
  color?: string;
  /** Draws the icon on a tinted tile. */
  isTile?: boolean;
}

export function ChannelIcon({ kind, size, color, isTile = false }: ChannelIconProps): ReactElement {
  const channelColor = useChannelColor(kind);
  const { icon, tone } = CHANNEL_STYLES[kind];
  return isTile ? (
    <IconTile icon={icon} tone={tone} size={size} />
  ) : (
    <Icon name={icon} size={size ?? 16} color={color ?? channelColor} />
  );
}
