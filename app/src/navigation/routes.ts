import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { OrderListFilter } from '../hooks/orders/orderQueries';

export type { OrderListFilter };

export type TabParams = {
  Home: undefined;
  Products: undefined;
  Broadcasts: undefined;
  Orders: { state?: OrderListFilter; broadcastId?: string } | undefined;
  More: undefined;
};

export type RootStackParams = {
  Welcome: undefined;
  PhoneSignIn: undefined;
  StoreSetup: undefined;
  JoinStore: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Alerts: undefined;
  Plans: undefined;
  ProductForm: { productId?: string; duplicateOfId?: string } | undefined;
  BroadcastForm: { broadcastId?: string; duplicateOfId?: string } | undefined;
  EncoderSetup: { broadcastId: string };
  Settlement: { broadcastId: string };
  Console: { broadcastId: string };
  OrderDetail: { orderId: string };
  Customers: undefined;
  CustomerDetail: { memberId: string };
  Marketing: undefined;
  Clips: undefined;
  ClipForm: { clipId?: string } | undefined;
  InvitePoints: undefined;
  MainPageEditor: undefined;
  Channels: undefined;
  MessengerForm: undefined;
  Settings: undefined;
  Branding: undefined;
  PaymentSettings: undefined;
  BusinessDetails: undefined;
  Staff: undefined;
  CustomDomain: undefined;
  DataExport: undefined;
  DeleteStore: undefined;
};

export type StackScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<RootStackParams>
>;
