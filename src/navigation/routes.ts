import type { NavigatorScreenParams } from '@react-navigation/native';
import type { AccountRoutes } from '../screens/account/routes';
import type { AuthRoutes } from '../screens/auth/routes';
import type { FeeRoutes } from '../screens/fees/routes';
import type { KycRoutes } from '../screens/kyc/routes';
import type { LeagueRoutes } from '../screens/league/routes';
import type { MarketRoutes } from '../screens/markets/routes';
import type { NotificationRoutes } from '../screens/notifications/routes';
import type { OrderRoutes } from '../screens/orders/routes';
import type { PriceAlertRoutes } from '../screens/priceAlerts/routes';
import type { SupportRoutes } from '../screens/support/routes';
import type { WalletRoutes } from '../screens/wallet/routes';

export type TabRoutes = {
  Markets: undefined;
  Orders: undefined;
  Wallet: undefined;
  League: undefined;
  Account: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & AccountRoutes &
  AuthRoutes &
  FeeRoutes &
  KycRoutes &
  LeagueRoutes &
  MarketRoutes &
  NotificationRoutes &
  OrderRoutes &
  PriceAlertRoutes &
  SupportRoutes &
  WalletRoutes;

/** A screen takes its parameters as a prop, and navigates through hooks. */
export interface ScreenProps<Name extends keyof RootRoutes> {
  route: { params: RootRoutes[Name] };
}
