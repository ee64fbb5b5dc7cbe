import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppServices } from './services/appServices';
import { createAppStore } from './state/appStore';
import { startSession } from './state/startSession';

/** The whole app. The entry point supplies the safe-area provider around it. */
export function App({ services }: { services: AppServices }): ReactElement {
  const [store] = useState(() => createAppStore(services));
  const isRestoring = useSyncExternalStore(
    store.subscribe,
    () => store.getState().session.status === 'restoring',
  );

  useEffect(() => store.dispatch(startSession()), [store]);

  useEffect(() => {
    if (!isRestoring) SplashScreen.hide();
  }, [isRestoring]);

  return (
    <AppProviders services={services} store={store}>
      <StatusBar style="light" />
      <RootNavigator />
    </AppProviders>
  );
}
