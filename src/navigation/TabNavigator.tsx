import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { AccountScreen } from '../screens/account/AccountScreen';
import { LeagueScreen } from '../screens/league/LeagueScreen';
import { MarketListScreen } from '../screens/markets/MarketListScreen';
import { OrderListScreen } from '../screens/orders/OrderListScreen';
import { PortfolioScreen } from '../screens/wallet/PortfolioScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}
    >
      <Tab.Screen name="Markets" component={MarketListScreen} />
      <Tab.Screen name="Orders" component={OrderListScreen} />
      <Tab.Screen name="Wallet" component={PortfolioScreen} />
      <Tab.Screen name="League" component={LeagueScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
