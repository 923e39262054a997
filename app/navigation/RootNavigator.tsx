import { createNavigationContainerRef, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AboutScreen } from '@/app/screens/AboutScreen';
import { DrawRouteScreen } from '@/app/screens/DrawRouteScreen';
import { EthelMapScreen } from '@/app/screens/EthelMapScreen';
import { EthelScreen } from '@/app/screens/EthelScreen';
import { GuidanceScreen } from '@/app/screens/GuidanceScreen';
import { ImportGpxScreen } from '@/app/screens/ImportGpxScreen';
import { MapKeyScreen } from '@/app/screens/MapKeyScreen';
import { PastWalksScreen } from '@/app/screens/PastWalksScreen';
import { RouteBadgeScreen } from '@/app/screens/RouteBadgeScreen';
import { SummaryScreen } from '@/app/screens/SummaryScreen';
import { WalkDetailScreen } from '@/app/screens/WalkDetailScreen';
import { WalkWarningLayout } from '@/components/guidance/WalkWarningLayout';
import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from '@/constants/theme';
import type { RootParamList } from '@/hooks/useAppNavigation';
import { useStores } from '@/hooks/useAppStore';
import { useGuidanceAnnouncements } from '@/hooks/useGuidanceAnnouncements';
import { useIsDarkMode } from '@/hooks/useTheme';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParamList>();

export const navigationRef = createNavigationContainerRef<RootParamList>();

const GUIDANCE_STATE = { routes: [{ name: 'Tabs' }, { name: 'Guidance' }] };
/** From iOS 26 a swipe anywhere goes back by default, which would take over a pan of the map. The edge swipe remains. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const LIGHT_THEME = createNavigationTheme(LIGHT_COLORS, false);
const DARK_THEME = createNavigationTheme(DARK_COLORS, true);

export function RootNavigator() {
  const isDarkMode = useIsDarkMode();
  const isWalkInProgress = useStores().session.getState().activeWalk !== null;
  useGuidanceAnnouncements();

  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={isWalkInProgress ? GUIDANCE_STATE : undefined}
      theme={isDarkMode ? DARK_THEME : LIGHT_THEME}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Guidance" component={GuidanceScreen} options={{ animation: 'slide_from_bottom' }} />
        <Stack.Group screenLayout={({ children }) => <WalkWarningLayout>{children}</WalkWarningLayout>}>
          <Stack.Screen name="WalkDetail" component={WalkDetailScreen} />
          <Stack.Screen name="DrawRoute" component={DrawRouteScreen} options={{ gestureEnabled: false }} />
          <Stack.Screen name="ImportGpx" component={ImportGpxScreen} />
          <Stack.Screen name="Summary" component={SummaryScreen} />
          <Stack.Screen name="PastWalks" component={PastWalksScreen} />
          <Stack.Screen name="Ethel" component={EthelScreen} />
          <Stack.Screen name="EthelMap" component={EthelMapScreen} />
          <Stack.Screen name="RouteBadge" component={RouteBadgeScreen} />
          <Stack.Screen name="MapKey" component={MapKeyScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function createNavigationTheme({ background }: ThemeColors, dark: boolean): Theme {
  return { ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background } };
}
