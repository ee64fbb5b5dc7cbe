import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, Button, ThemeProvider } from '../components/common';
import { colors, spacing } from '../constants';
import { useConnectionStatus } from '../hooks/useConnection';
import { useSignOut } from '../hooks/useSession';
import { useStrings } from '../hooks/useStrings';

/** Shown between sign-in and the first answer about the seller's store. */
export function OpeningStore(): ReactElement {
  const { common } = useStrings();
  const isOnline = useConnectionStatus() === 'online';
  const signOut = useSignOut();
  return (
    <ThemeProvider name="dark">
      <View style={styles.screen}>
        <ActivityIndicator size="large" color={colors.accent} aria-label={common.loading} />
        <AppText variant="title">{common.openingStore}</AppText>
        {!isOnline && (
          <>
            <AppText color="secondary" align="center">
              {common.noCacheMessage}
            </AppText>
            <Button label={common.signOut} variant="tint" onPress={() => void signOut()} />
          </>
        )}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
    backgroundColor: colors.header,
  },
});
