import { memo, useCallback, useState } from 'react';

import { LocationButton } from '@/components/map/LocationButton';
import type { MapController } from '@/components/map/mapController';
import { ParkMap } from '@/components/map/ParkMap';
import { UserPositionMarker } from '@/components/map/UserPositionMarker';
import { isWithinBounds, MAP_BOUNDS } from '@/domain/geo/bounds';
import type { Coordinate } from '@/domain/geo/types';
import { HOME_CAMERA } from '@/domain/walks/referencePoint';
import type { ListedRoute } from '@/domain/walks/types';
import { useAppStore, useServices } from '@/hooks/useAppStore';

import { AddRouteMenu } from './AddRouteMenu';
import { SelectionPin } from './SelectionPin';
import { SharedStartSheet } from './SharedStartSheet';
import { StartMarks } from './StartMarks';
import { useMapCenterTracking } from './useMapCenterTracking';

interface WalksMapProps {
  controller: MapController;
  routes: ListedRoute[];
  topInset: number;
  onOpenRoute: (route: ListedRoute) => void;
}

/** The map of the routes' starts. A tap elsewhere on it drops a pin. */
export const WalksMap = memo(function WalksMap({ controller, routes, topInset, onOpenRoute }: WalksMapProps) {
  const { haptics } = useServices();
  const hasSelection = useAppStore('referencePoint', (state) => state.selection !== null);
  const dropPin = useAppStore('referencePoint', (state) => state.dropPin);
  const clearSelection = useAppStore('referencePoint', (state) => state.clearSelection);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [sharedStartRouteIds, setSharedStartRouteIds] = useState<string[]>([]);
  const sharedStartRoutes = routes.filter(({ id }) => sharedStartRouteIds.includes(id));
  useMapCenterTracking(controller);

  const selectStart = useCallback(
    (startRoutes: ListedRoute[]) => {
      setIsMenuOpen(false);
      if (startRoutes.length === 1) onOpenRoute(startRoutes[0]);
      else setSharedStartRouteIds(startRoutes.map(({ id }) => id));
    },
    [onOpenRoute],
  );

  function handleMapPress(point: Coordinate): void {
    if (isMenuOpen) {
      setIsMenuOpen(false);
    } else if (isWithinBounds(point, MAP_BOUNDS)) {
      haptics.playHaptic('selection');
      dropPin(point);
    }
  }

  return (
    <>
      <ParkMap
        controller={controller}
        initialTarget={HOME_CAMERA}
        topInset={topInset}
        onPress={handleMapPress}
        onUserGesture={() => setIsMenuOpen(false)}
        buttons={
          <>
            <AddRouteMenu controller={controller} isOpen={isMenuOpen} onOpenChange={setIsMenuOpen} />
            <LocationButton controller={controller} onLocated={clearSelection} />
          </>
        }
      >
        <UserPositionMarker controller={controller} />
        <SelectionPin />
        {/* Markers stack in mount order, so the key remounts the marks above the pin, which would hide a count. */}
        <StartMarks key={String(hasSelection)} controller={controller} routes={routes} onSelectStart={selectStart} />
      </ParkMap>
      {sharedStartRoutes.length > 0 && (
        <SharedStartSheet
          routes={sharedStartRoutes}
          onOpenRoute={onOpenRoute}
          onClose={() => setSharedStartRouteIds([])}
        />
      )}
    </>
  );
});
