import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
        <View style={styles.root}>
          <MenuProvider backHandler skipInstanceCheck>
            <ErrorBoundary>{children}</ErrorBoundary>
          </MenuProvider>
          <ToastHost />
        </View>
      </Provider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
