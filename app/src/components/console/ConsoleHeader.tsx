import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useStrings } from '../../hooks/useStrings';
import { IconButton } from '../common';

/** Leaving the console, by this button or Android's back, never ends the broadcast. */
export function ConsoleHeader({ children }: { children?: ReactNode }): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-down"
        label={useStrings().console.minimize}
        onPress={() => navigation.goBack()}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.gutter,
    paddingVertical: spacing.xs,
  },
});
