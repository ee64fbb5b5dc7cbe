import type { StaffMember } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, tones } from '../../constants';
import { AppText } from '../common';

export function StaffAvatar({ member }: { member: StaffMember }): ReactElement {
  const { foreground, background } = tones[member.role === 'owner' ? 'accent' : 'violet'];
  const [initial = ''] = member.display_name.toUpperCase();
  return (
    <View style={[styles.circle, { backgroundColor: background }]} aria-hidden>
      <AppText variant="title" allowFontScaling={false} style={{ color: foreground }}>
        {initial}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
