import type { LinkingOptions, PathConfigMap } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import type { RootStackParams } from './routes';

const SCREEN_PATHS: PathConfigMap<RootStackParams> = {
  Welcome: 'welcome',
  PhoneSignIn: 'sign-in/phone',
  StoreSetup: 'setup',
  JoinStore: 'join',
  Tabs: {
    screens: { Home: 'home', Products: 'products', Broadcasts: 'broadcasts', Orders: 'orders', More: 'more' },
  },
  Alerts: 'alerts',
  Plans: 'plans',
  ProductForm: 'products/form',
  BroadcastForm: 'broadcasts/form',
  EncoderSetup: 'broadcasts/:broadcastId/encoder',
  Settlement: 'broadcasts/:broadcastId/settlement',
  Console: 'console/:broadcastId',
  OrderDetail: 'orders/:orderId',
  Customers: 'customers',
  CustomerDetail: 'customers/:memberId',
  Marketing: 'marketing',
  Clips: 'marketing/clips',
  ClipForm: 'marketing/clips/form',
  InvitePoints: 'marketing/invite-points',
  MainPageEditor: 'marketing/main-page',
  Channels: 'channels',
  MessengerForm: 'channels/messenger',
  Settings: 'settings',
  Branding: 'settings/branding',
  PaymentSettings: 'settings/payment',
  BusinessDetails: 'settings/business',
  Staff: 'settings/staff',
  CustomDomain: 'settings/domain',
  DataExport: 'settings/export',
  DeleteStore: 'settings/delete',
};

/** A linked screen opens above `firstRouteName`, so that its back arrow has a destination. */
export function createLinking(
  firstRouteName: keyof RootStackParams,
  getLaunchUrl: () => string | null,
): LinkingOptions<RootStackParams> {
  return {
    prefixes: [Linking.createURL('/')],
    getInitialURL: getLaunchUrl,
    config: { initialRouteName: firstRouteName, screens: SCREEN_PATHS },
  };
}
