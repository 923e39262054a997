import { Fragment, useEffect, useMemo, type ReactNode } from 'react';

import { CoveredPositionDot } from '@/components/map/CoveredPositionDot';
import { useMapController } from '@/components/map/mapController';
import { MapPin } from '@/components/map/MapPin';
import { useMapControlsTop } from '@/components/map/MapTopBar';
import { ParkMap } from '@/components/map/ParkMap';
import { RouteLineLayer } from '@/components/map/RouteLineLayer';
import { UserPositionMarker } from '@/components/map/UserPositionMarker';
import { MAP_COLORS, SIZES } from '@/constants/theme';
import { getBounds } from '@/domain/geo/bounds';
import type { RouteAnalysis } from '@/domain/walks/types';
import { useRouteCarParks } from '@/hooks/useRouteCarParks';

import { CarParkSigns } from './CarParkSigns';

const END_PIN_SIZE_PT = 30;

interface RouteMapProps {
  route: RouteAnalysis;
  bottomInset: number;
  children?: ReactNode;
}

/** A route fitted above a sheet, with its start, finish and car parks. */
export function RouteMap({ route, bottomInset, children }: RouteMapProps) {
  const controller = useMapController();
  const routeCarParks = useRouteCarParks(route);
  // The fit's own margin clears the lower half of the top buttons.
  const topInset = useMapControlsTop() + SIZES.mapButton / 2;
  const target = useMemo(() => ({ bounds: getBounds(route.geometry.coordinates) }), [route.geometry]);

  useEffect(() => controller.showTarget(target), [controller, target]);

  return (
    <ParkMap controller={controller} initialTarget={target} topInset={topInset} bottomInset={bottomInset}>
      <RouteLineLayer line={route} />
      <UserPositionMarker controller={controller} />
      {routeCarParks && <CarParkSigns controller={controller} route={route} routeCarParks={routeCarParks} />}
      {/* Markers stack in mount order, so the key remounts the pins above the signs. */}
      <Fragment key={routeCarParks?.length}>
        {!route.circular && (
          <MapPin point={route.endPt} label="Finish" icon="flag" color={MAP_COLORS.text} sizePt={END_PIN_SIZE_PT}>
            <CoveredPositionDot controller={controller} pinPoint={route.endPt} />
          </MapPin>
        )}
        <MapPin
          point={route.startPt}
          label={route.circular ? 'Start and finish' : 'Start'}
          icon={route.circular ? 'flag' : 'walk'}
          sizePt={END_PIN_SIZE_PT}
        >
          <CoveredPositionDot controller={controller} pinPoint={route.startPt} />
        </MapPin>
      </Fragment>
      {children}
    </ParkMap>
  );
}
