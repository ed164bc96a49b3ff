import { account } from './account';
import { auth } from './auth';
import { chart } from './chart';
import { common } from './common';
import { fees } from './fees';
import { kyc } from './kyc';
import { league } from './league';
import { markets } from './markets';
import { notifications } from './notifications';
import { orders } from './orders';
import { priceAlerts } from './priceAlerts';
import { support } from './support';
import { ticket } from './ticket';
import { transfers } from './transfers';
import { wallet } from './wallet';

export const en = {
  account,
  auth,
  chart,
  common,
  fees,
  kyc,
  league,
  markets,
  notifications,
  orders,
  priceAlerts,
  support,
  ticket,
  transfers,
  wallet,
};
