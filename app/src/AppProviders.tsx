import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { MenuProvider } from 'react-native-popup-menu';
import { Provider } from 'react-redux';
import { ErrorBoundary, ToastHost } from './components/common';
import { ServicesContext } from './hooks/useServices';
import type { AppServices } from './services/appServices';
import type { AppStore } from './state/appStore';

interface AppProvidersProps {
  services: AppServices;
  store: AppStore;
  children: ReactNode;
}

/** The contexts that every screen needs, apart from safe-area insets and navigation. */
export function AppProviders({ services, store, children }: AppProvidersProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView style={styles.root}>
          <MenuProvider backHandler skipInstanceCheck>
            <ErrorBoundary>{children}</ErrorBoundary>
          </MenuProvider>
          <ToastHost />
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
