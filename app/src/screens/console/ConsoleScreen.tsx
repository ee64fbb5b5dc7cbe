import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConnectionBar, KeyboardAvoidingArea, QueryFallback, ThemeProvider } from '../../components/common';
import { ConsoleHeader } from '../../components/console/ConsoleHeader';
import { ConsoleSkeleton } from '../../components/console/ConsoleSkeleton';
import { LiveConsole } from '../../components/console/LiveConsole';
import { darkTheme, spacing } from '../../constants';
import { useBottomInset } from '../../hooks/useKeyboard';
import { useDocument } from '../../hooks/useQuery';
import type { StackScreenProps } from '../../navigation/routes';

export function ConsoleScreen({ navigation, route }: StackScreenProps<'Console'>): ReactElement {
  const { broadcastId } = route.params;
  const query = useDocument('broadcasts', broadcastId);
  const broadcast = query.document;
  const isFocused = useIsFocused();
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = Math.max(useBottomInset(), spacing.sm);
  const hasEnded = broadcast?.state === 'ended';

  // Releasing the lock rejects when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  // Waits for focus, so that an end from elsewhere does not pull the seller out of an order's details.
  useEffect(() => {
    if (hasEnded && isFocused) navigation.replace('Settlement', { broadcastId });
  }, [hasEnded, isFocused, navigation, broadcastId]);

  return (
    <ThemeProvider name="dark">
      <KeyboardAvoidingArea style={styles.screen}>
        <View testID="console" style={[styles.content, { paddingTop, paddingBottom }]}>
          {broadcast ? (
            <LiveConsole key={broadcastId} broadcast={broadcast} />
          ) : (
            <>
              <ConsoleHeader />
              <ConnectionBar />
              <QueryFallback query={query} skeleton={<ConsoleSkeleton />} />
            </>
          )}
        </View>
      </KeyboardAvoidingArea>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: darkTheme.background },
  content: { flex: 1 },
});
