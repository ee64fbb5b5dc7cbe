import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, tones, type Tone } from '../../constants';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

const AVATAR_TONES: readonly Tone[] = ['violet', 'pink', 'info', 'success', 'accent'];

/** A person's initial on a tint that follows from their name. An erased customer has no name. */
export function Avatar({ name, size = 44 }: { name: string; size?: number }): ReactElement {
  const characters = Array.from(name);
  if (characters.length === 0) return <IconTile icon="person-outline" tone="neutral" size={size} isRound />;
  const nameHash = characters.reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const { foreground, background } = tones[AVATAR_TONES[nameHash % AVATAR_TONES.length] ?? 'primary'];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: background }]} aria-hidden>
      <AppText variant="heading" allowFontScaling={false} style={{ color: foreground }}>
        {characters[0]?.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
