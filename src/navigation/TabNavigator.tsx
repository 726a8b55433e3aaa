import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { GarageScreen } from '@/screens/garage/GarageScreen';
import { HistoryScreen } from '@/screens/reports/HistoryScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import { GlassTabBar } from './GlassTabBar';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <GlassTabBar {...props} />}
    >
      <Tabs.Screen name="Garage" component={GarageScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
