import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { StartWalkButton } from '@/components/guidance/StartWalkButton';
import { MapTopBar } from '@/components/map/MapTopBar';
import { ActionBar } from '@/components/ui/ActionBar';
import { EmptyScreen } from '@/components/ui/EmptyScreen';
import { MapSheet } from '@/components/ui/MapSheet';
import { RoundButton } from '@/components/ui/RoundButton';
import { CursorMarker } from '@/components/walks/detail/CursorMarker';
import { RouteDetails } from '@/components/walks/detail/RouteDetails';
import { RouteMap } from '@/components/walks/detail/RouteMap';
import { useCollapsedSheetHeight } from '@/components/walks/detail/useCollapsedSheetHeight';
import type { ListedRoute } from '@/domain/walks/types';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useExportRoute } from '@/hooks/useExportRoute';
import { useGoBack } from '@/hooks/useGoBack';
import { useListedRoutes } from '@/hooks/useListedRoutes';
import { useReversibleRoute } from '@/hooks/useReversibleRoute';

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
  const { sheetHeight, handleBlockLayout } = useCollapsedSheetHeight();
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
