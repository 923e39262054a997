import { useEffect, useMemo } from 'react';

import { useMapController, type CameraTarget } from '@/components/map/mapController';
import { MapLine } from '@/components/map/mapElements';
import { MapPin } from '@/components/map/MapPin';
import { ParkMap } from '@/components/map/ParkMap';
import { createMultiLineString, ROUTE_CASING_WIDTH_PT, ROUTE_WIDTH_PT } from '@/components/map/RouteLineLayer';
import { UserPositionMarker } from '@/components/map/UserPositionMarker';
import { MAP_COLORS } from '@/constants/theme';
import { DEFAULT_ROUTE_AREA } from '@/domain/badges/badgeLine';
import { sliceWalkedParts } from '@/domain/badges/routeProgress';
import type { RouteBadgeEntry } from '@/domain/badges/types';
import { getBounds } from '@/domain/geo/bounds';
import type { LineString } from '@/domain/geo/types';

import { useBadgeSheetInsets } from '../BadgeSheet';

export const MISSING_LINE_STYLE = { color: MAP_COLORS.text, widthPt: 2.5, dashPattern: [1.6, 1.4] as [number, number] };

const DEFAULT_AREA_ZOOM = 10;

function getCameraTarget(geometry: LineString | null): CameraTarget {
  if (!geometry) return { center: DEFAULT_ROUTE_AREA.center, zoom: DEFAULT_AREA_ZOOM };

  return { bounds: getBounds(geometry.coordinates) };
}

/** A badge's line: solid where it is walked and dashed where it is not. */
export function RouteProgressMap({ entry: { route, walkedIntervals } }: { entry: RouteBadgeEntry }) {
  const { geometry } = route;
  const controller = useMapController();
  const mapInsets = useBadgeSheetInsets();
  const target = useMemo(() => getCameraTarget(geometry), [geometry]);
  const walkedShape = useMemo(
    () => createMultiLineString(sliceWalkedParts({ route, walkedIntervals })),
    [route, walkedIntervals],
  );

  // Importing or removing a file replaces the line.
  useEffect(() => controller.showTarget(target), [controller, target]);

  return (
    <ParkMap controller={controller} initialTarget={target} isMuted={geometry !== null} {...mapInsets}>
      {geometry && (
        <>
          <MapLine
            id="missing"
            shape={geometry}
            level="route"
            casingWidthPt={ROUTE_CASING_WIDTH_PT}
            {...MISSING_LINE_STYLE}
          />
          <MapLine id="walked" shape={walkedShape} level="overlay" color={MAP_COLORS.route} widthPt={ROUTE_WIDTH_PT} />
          <MapPin point={geometry.coordinates[0]} label="Start" icon="walk" sizePt={28} />
        </>
      )}
      <UserPositionMarker controller={controller} />
    </ParkMap>
  );
}
