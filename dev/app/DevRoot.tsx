import { useEffect, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, Text } from 'react-native';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../app/src/App';
import { lightTheme, spacing } from '../../app/src/constants';
import type { AppServices } from '../../app/src/services/appServices';
import { launchInBrowser } from './browser/launchInBrowser';
import { launchOnPhone } from './launchOnPhone';

const IS_BROWSER = Platform.OS === 'web';

/** The status bar and home indicator of a 390 x 844 phone. */
const PREVIEW_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

const launch = IS_BROWSER ? launchInBrowser() : launchOnPhone();

export function DevRoot(): ReactElement | null {
  const [services, setServices] = useState<AppServices | null>(null);
  const [launchError, setLaunchError] = useState<string | null>(null);

  useEffect(() => {
    launch.then(setServices, (error: unknown) => setLaunchError(String(error)));
  }, []);

  if (launchError)
    return <Text style={styles.error}>{`Cannot start against the dev backend. ${launchError}`}</Text>;
  if (!services) return null;
  const app = <App services={services} />;
  return (
    <SafeAreaProvider>
      {IS_BROWSER ? <SafeAreaInsetsContext value={PREVIEW_INSETS}>{app}</SafeAreaInsetsContext> : app}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  error: {
    flex: 1,
    padding: spacing.xxxl,
    paddingTop: 96,
    color: lightTheme.danger,
    backgroundColor: lightTheme.background,
  },
});
