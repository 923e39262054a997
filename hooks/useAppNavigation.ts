import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Coordinate } from '@/domain/geo/types';

export type TabParamList = {
  Walks: undefined;
  Coverage: undefined;
  Badges: undefined;
  Settings: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  WalkDetail: { routeId: string };
  /** With editedRouteId it edits a saved route; otherwise it draws a new one around center. */
  DrawRoute: { center?: Coordinate; editedRouteId?: string };
  ImportGpx: undefined;
  Guidance: undefined;
  Summary: { sessionId: string };
  PastWalks: undefined;
  Ethel: { summitId: string };
  EthelMap: undefined;
  RouteBadge: { badgeRouteId: string };
  MapKey: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<RootParamList, Name>;

export function useAppNavigation(): NativeStackNavigationProp<RootParamList> {
  return useNavigation<NativeStackNavigationProp<RootParamList>>();
}
