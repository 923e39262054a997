import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { StartWalkButton } from '@/components/guidance/StartWalkButton';
import { MapTopBar } from '@/components/map/MapTopBar';
import { ActionBar } from '@/components/ui/ActionBar';
import { EmptyScreen } from '@/components/ui/EmptyScreen';
import { MapSheet } from '@/components/ui/MapSheet';
import { RoundButton } from '@/components/ui/RoundButton';
import { SHEET_HANDLE_HEIGHT } from '@/components/ui/sheetStyles';
import { useSheetBlocks } from '@/components/ui/useSheetBlocks';
import { CursorMarker } from '@/components/walks/detail/CursorMarker';
import { ESTIMATED_BLOCK_HEIGHTS, RouteDetails } from '@/components/walks/detail/RouteDetails';
import { RouteMap } from '@/components/walks/detail/RouteMap';
import type { ListedRoute } from '@/domain/walks/types';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useExportRoute } from '@/hooks/useExportRoute';
import { useGoBack } from '@/hooks/useGoBack';
import { useListedRoutes } from '@/hooks/useListedRoutes';
import { useReversibleRoute } from '@/hooks/useReversibleRoute';

/** The collapsed sheet's greatest share of the screen's height. */
const MAX_SHEET_HEIGHT_RATIO = 0.5;

export function WalkDetailScreen({ route: { params } }: ScreenProps<'WalkDetail'>) {
  const goBack = useGoBack();
  const savedRoute = useListedRoutes().find(({ id }) => id === params.routeId);

  if (savedRoute) return <WalkDetail key={savedRoute.id} savedRoute={savedRoute} />;

  return (
    <EmptyScreen
      icon="trail-sign"
      title="This route is no longer here"
      message="It has been deleted. Any walk you recorded on it is kept."
      action={{ label: 'Go back', onPress: goBack }}
    />
  );
}

function WalkDetail({ savedRoute }: { savedRoute: ListedRoute }) {
  const { route, isReversed, isReversing, toggleDirection } = useReversibleRoute(savedRoute);
  const exportRoute = useExportRoute();
  const { sheetHeight, handleBlockLayout } = useSheetBlocks({
    estimatedHeights: ESTIMATED_BLOCK_HEIGHTS,
    handleHeight: SHEET_HANDLE_HEIGHT,
    maxHeight: useSafeAreaFrame().height * MAX_SHEET_HEIGHT_RATIO,
  });
  const [cursorFraction, setCursorFraction] = useState<number | null>(null);

  return (
    <View style={styles.layer}>
      <View style={styles.layer}>
        <RouteMap route={route} bottomInset={sheetHeight}>
          {cursorFraction !== null && <CursorMarker geometry={route.geometry} fraction={cursorFraction} />}
        </RouteMap>
        <MapTopBar>
          <RoundButton icon="share-outline" label="Share as GPX" onPress={() => exportRoute(route)} />
        </MapTopBar>
        <MapSheet collapsedHeight={sheetHeight}>
          <RouteDetails
            route={route}
            isReversed={isReversed}
            onCursorChange={setCursorFraction}
            onBlockLayout={handleBlockLayout}
          />
        </MapSheet>
      </View>
      <ActionBar>
        <RoundButton
          icon="swap-horizontal"
          label={isReversed ? 'Restore direction' : 'Reverse direction'}
          variant="flat"
          isBusy={isReversing}
          onPress={toggleDirection}
        />
        <StartWalkButton route={route} />
      </ActionBar>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
