import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ErrorBoundary } from '../components/common';
import { darkTheme, lightTheme } from '../constants';
import { useAppSelector } from '../hooks/useAppState';
import { useServices } from '../hooks/useServices';
import { useIsOwner } from '../hooks/useSession';
import { JoinStoreScreen } from '../screens/auth/JoinStoreScreen';
import { PhoneSignInScreen } from '../screens/auth/PhoneSignInScreen';
import { StoreSetupScreen } from '../screens/auth/StoreSetupScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { BroadcastFormScreen } from '../screens/broadcasts/BroadcastFormScreen';
import { EncoderSetupScreen } from '../screens/broadcasts/EncoderSetupScreen';
import { SettlementScreen } from '../screens/broadcasts/SettlementScreen';
import { ChannelsScreen } from '../screens/channels/ChannelsScreen';
import { MessengerFormScreen } from '../screens/channels/MessengerFormScreen';
import { ConsoleScreen } from '../screens/console/ConsoleScreen';
import { CustomerDetailScreen } from '../screens/customers/CustomerDetailScreen';
import { CustomersScreen } from '../screens/customers/CustomersScreen';
import { AlertsScreen } from '../screens/home/AlertsScreen';
import { ClipFormScreen } from '../screens/marketing/ClipFormScreen';
import { ClipsScreen } from '../screens/marketing/ClipsScreen';
import { InvitePointsScreen } from '../screens/marketing/InvitePointsScreen';
import { MainPageEditorScreen } from '../screens/marketing/MainPageEditorScreen';
import { MarketingScreen } from '../screens/marketing/MarketingScreen';
import { OrderDetailScreen } from '../screens/orders/OrderDetailScreen';
import { PlansScreen } from '../screens/plans/PlansScreen';
import { ProductFormScreen } from '../screens/products/ProductFormScreen';
import { BrandingScreen } from '../screens/settings/BrandingScreen';
import { BusinessDetailsScreen } from '../screens/settings/BusinessDetailsScreen';
import { CustomDomainScreen } from '../screens/settings/CustomDomainScreen';
import { DataExportScreen } from '../screens/settings/DataExportScreen';
import { DeleteStoreScreen } from '../screens/settings/DeleteStoreScreen';
import { PaymentSettingsScreen } from '../screens/settings/PaymentSettingsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StaffScreen } from '../screens/settings/StaffScreen';
import { createLinking } from './linking';
import { MainTabs } from './MainTabs';
import { OpeningStore } from './OpeningStore';
import type { RootStackParams } from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: lightTheme.background },
};

const FIRST_ROUTE_NAMES = { signedOut: 'Welcome', noStore: 'StoreSetup', ready: 'Tabs' } as const;

const SIGNED_OUT_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="PhoneSignIn" component={PhoneSignInScreen} />
  </Stack.Group>
);

const SETUP_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="StoreSetup" component={StoreSetupScreen} />
    <Stack.Screen name="JoinStore" component={JoinStoreScreen} />
  </Stack.Group>
);

const STAFF_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="Tabs" component={MainTabs} />
    <Stack.Screen
      name="Console"
      component={ConsoleScreen}
      options={{ animation: 'slide_from_bottom', contentStyle: { backgroundColor: darkTheme.background } }}
    />
    <Stack.Screen name="Alerts" component={AlertsScreen} />
    <Stack.Screen name="ProductForm" component={ProductFormScreen} />
    <Stack.Screen name="BroadcastForm" component={BroadcastFormScreen} />
    <Stack.Screen name="EncoderSetup" component={EncoderSetupScreen} />
    <Stack.Screen name="Settlement" component={SettlementScreen} />
    <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
    <Stack.Screen name="Customers" component={CustomersScreen} />
    <Stack.Screen name="CustomerDetail" component={CustomerDetailScreen} />
    <Stack.Screen name="Marketing" component={MarketingScreen} />
    <Stack.Screen name="Clips" component={ClipsScreen} />
    <Stack.Screen name="ClipForm" component={ClipFormScreen} />
    <Stack.Screen name="Channels" component={ChannelsScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
  </Stack.Group>
);

const OWNER_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="Plans" component={PlansScreen} />
    <Stack.Screen name="InvitePoints" component={InvitePointsScreen} />
    <Stack.Screen name="MainPageEditor" component={MainPageEditorScreen} />
    <Stack.Screen name="MessengerForm" component={MessengerFormScreen} />
    <Stack.Screen name="Branding" component={BrandingScreen} />
    <Stack.Screen name="PaymentSettings" component={PaymentSettingsScreen} />
    <Stack.Screen name="BusinessDetails" component={BusinessDetailsScreen} />
    <Stack.Screen name="Staff" component={StaffScreen} />
    <Stack.Screen name="CustomDomain" component={CustomDomainScreen} />
    <Stack.Screen name="DataExport" component={DataExportScreen} />
    <Stack.Screen name="DeleteStore" component={DeleteStoreScreen} />
  </Stack.Group>
);

export function RootNavigator(): ReactElement | null {
  const status = useAppSelector((state) => state.session.status);
  const storeId = useAppSelector((state) => state.session.store?.id);
  const isOwner = useIsOwner();
  const { getLaunchUrl } = useServices();
  if (status === 'restoring') return null;
  if (status === 'loadingStore') return <OpeningStore />;

  const linking = createLinking(FIRST_ROUTE_NAMES[status], getLaunchUrl);
  return (
    // The key unmounts a store's screens in the same render in which the session loses that store.
    <NavigationContainer key={storeId ?? status} linking={linking} theme={NAVIGATION_THEME}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      >
        {status === 'signedOut' && SIGNED_OUT_SCREENS}
        {status === 'noStore' && SETUP_SCREENS}
        {status === 'ready' && STAFF_SCREENS}
        {isOwner && OWNER_SCREENS}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
