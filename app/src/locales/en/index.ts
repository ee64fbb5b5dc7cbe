import { alerts } from './alerts';
import { auth } from './auth';
import { broadcasts } from './broadcasts';
import { channels } from './channels';
import { common } from './common';
import { liveConsole } from './console';
import { customDomain } from './customDomain';
import { customers } from './customers';
import { home } from './home';
import { marketing } from './marketing';
import { more } from './more';
import { orders } from './orders';
import { plans } from './plans';
import { products } from './products';
import { settings } from './settings';
import { settlement } from './settlement';
import { staff } from './staff';
import { storeSetup } from './storeSetup';

export const en = {
  common,
  auth,
  storeSetup,
  home,
  alerts,
  plans,
  staff,
  settings,
  customDomain,
  products,
  marketing,
  broadcasts,
  settlement,
  console: liveConsole,
  channels,
  orders,
  customers,
  more,
};
