import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform } from 'react-native';
import { useOrderCount } from '@/shared/queries/orders';
import { MovedPickupsSheet } from '@/view/features/Pitch';
import { DashboardScreen } from '@/view/screens/Dashboard';
import { DiscoverScreen } from '@/view/screens/Discover';
import { EarningsScreen } from '@/view/screens/Earnings';
import { MenuScreen } from '@/view/screens/Menu';
import { OrdersScreen } from '@/view/screens/Orders';
import { SettingsScreen } from '@/view/screens/Settings';
import { WalletScreen } from '@/view/screens/Wallet';
import { TabDock } from './TabDock';
import type { ConsumerTabParams, MerchantTabParams } from './types';

const Consumer = createBottomTabNavigator<ConsumerTabParams>();
const Merchant = createBottomTabNavigator<MerchantTabParams>();

const docked = {
  tabBar: (props: BottomTabBarProps) => <TabDock {...props} />,
  screenOptions: { headerShown: false },
  // A browser's Back retraces every step. Android's leads to the first tab.
  backBehavior: Platform.OS === 'web' ? 'fullHistory' : 'firstRoute',
} as const;

export function ConsumerTabs() {
  const tabBarBadge = useOrderCount();
  return (
    <Consumer.Navigator {...docked}>
      <Consumer.Screen name="Discover" component={DiscoverScreen} />
      <Consumer.Screen name="Orders" component={OrdersScreen} options={{ tabBarBadge }} />
      <Consumer.Screen name="Wallet" component={WalletScreen} />
      <Consumer.Screen name="Settings" component={SettingsScreen} />
    </Consumer.Navigator>
  );
}

export function MerchantTabs() {
  const tabBarBadge = useOrderCount('placed');
  return (
    <>
      <Merchant.Navigator {...docked}>
        <Merchant.Screen name="Dashboard" component={DashboardScreen} options={{ tabBarBadge }} />
        <Merchant.Screen name="Menu" component={MenuScreen} />
        <Merchant.Screen name="Earnings" component={EarningsScreen} />
        <Merchant.Screen name="Settings" component={SettingsScreen} />
      </Merchant.Navigator>
      <MovedPickupsSheet />
    </>
  );
}
