import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ScreenProps, TabRoutes } from '../hooks/shared/routes';
import { useHasActiveTrip } from '../hooks/trips/useActiveTrip';
import { SpendingAnalyticsScreen } from '../screens/analytics/SpendingAnalyticsScreen';
import { TripHistoryScreen } from '../screens/history/TripHistoryScreen';
import { ShopScreen } from '../screens/home/ShopScreen';
import { PreferencesScreen } from '../screens/settings/PreferencesScreen';
import { FloatingTabBar } from './FloatingTabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps) {
  return <FloatingTabBar {...props} />;
}

export function TabNavigator({ navigation }: ScreenProps<'Tabs'>) {
  const hasActiveTrip = useHasActiveTrip();

  function openActiveTrip() {
    if (hasActiveTrip) {
      navigation.navigate('ActiveTrip');
    }
  }

  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen
        name="Shop"
        getComponent={() => ShopScreen}
        listeners={{ tabPress: openActiveTrip }}
      />
      <Tabs.Screen name="History" getComponent={() => TripHistoryScreen} />
      <Tabs.Screen
        name="Analytics"
        getComponent={() => SpendingAnalyticsScreen}
      />
      <Tabs.Screen name="Settings" getComponent={() => PreferencesScreen} />
    </Tabs.Navigator>
  );
}
