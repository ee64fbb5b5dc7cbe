import {
  createStoreDocument,
  getStaffMemberId,
  type Language,
  type StaffMember,
  type StaffRole,
} from '@dangol/domain';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { AppProviders } from '../src/AppProviders';
import type { AppServices } from '../src/services/appServices';
import { createAppStore, type AppStore } from '../src/state/appStore';
import { languageOverrideChanged } from '../src/state/languageSlice';
import { sessionRestored } from '../src/state/sessionSlice';
import { createOfflineServices } from './createTestServices';

const Stack = createNativeStackNavigator();

const STORE = createStoreDocument(
  {
    id: 'store',
    owner_id: 'user',
    name: 'Mini Shop',
    slug: 'mini-shop',
    logo_url: null,
    brand_color: '#C2410C',
    sender_nickname: 'minishop',
    language: 'en',
    statement_email: 'mina@minishop.example',
  },
  Date.now(),
);

interface RenderScreenOptions {
  role?: StaffRole;
  language?: Language;
  services?: Partial<AppServices>;
}

/** Renders `element` in a signed-in session, pushed above a screen that reads "Previous screen". Its queries stay loading. */
export function renderScreen(
  element: ReactElement,
  { role = 'owner', language = 'en', services: overrides }: RenderScreenOptions = {},
): { services: AppServices; store: AppStore } {
  const services = { ...createOfflineServices(), ...overrides };
  const store = createAppStore(services);
  const member = {
    id: getStaffMemberId(STORE.id, 'user'),
    store_id: STORE.id,
    user_id: 'user',
    role,
    display_name: 'Mina',
    accepted: true,
  } as StaffMember;
  store.dispatch(
    sessionRestored({ user: { id: 'user', email: null, displayName: 'Mina' }, member, store: STORE }),
  );
  store.dispatch(languageOverrideChanged(language));
  render(
    <AppProviders services={services} store={store}>
      <NavigationContainer initialState={{ routes: [{ name: 'Previous' }, { name: 'Subject' }] }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Previous">{() => <Text>Previous screen</Text>}</Stack.Screen>
          <Stack.Screen name="Subject">{() => element}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  return { services, store };
}
