import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { accountScreens } from '../screens/account/routes';
import { authScreens } from '../screens/auth/routes';
import { feesScreens } from '../screens/fees/routes';
import { kycScreens } from '../screens/kyc/routes';
import { leagueScreens } from '../screens/league/routes';
import { marketsScreens } from '../screens/markets/routes';
import { notificationsScreens } from '../screens/notifications/routes';
import { ordersScreens } from '../screens/orders/routes';
import { priceAlertsScreens } from '../screens/priceAlerts/routes';
import { supportScreens } from '../screens/support/routes';
import { walletScreens } from '../screens/wallet/routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const screens = {
  Tabs: TabNavigator,
  ...accountScreens,
  ...authScreens,
  ...feesScreens,
  ...kycScreens,
  ...leagueScreens,
  ...marketsScreens,
  ...notificationsScreens,
  ...ordersScreens,
  ...priceAlertsScreens,
  ...supportScreens,
  ...walletScreens,
};

export function RootNavigator() {
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: 'slide_from_right',
        // Swipe back from the edge only, so that it does not take a chart's pan.
        fullScreenGestureEnabled: false,
      }}
    >
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component as ComponentType}
        />
      ))}
    </Stack.Navigator>
  );
}
