import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';

import { BadgeCollectionScreen } from '@/app/screens/BadgeCollectionScreen';
import { CoverageScreen } from '@/app/screens/CoverageScreen';
import { SettingsScreen } from '@/app/screens/SettingsScreen';
import { WalksScreen } from '@/app/screens/WalksScreen';
import { ActiveWalkBar } from '@/components/guidance/ActiveWalkBar';
import type { TabParamList } from '@/hooks/useAppNavigation';

import { TabBar } from './TabBar';
import { useImportScreenOpener } from './useImportScreenOpener';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return (
    <>
      <ActiveWalkBar />
      <TabBar {...props} />
    </>
  );
}

export function TabNavigator() {
  useImportScreenOpener();

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Walks" component={WalksScreen} />
      <Tab.Screen name="Coverage" component={CoverageScreen} />
      <Tab.Screen name="Badges" component={BadgeCollectionScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
