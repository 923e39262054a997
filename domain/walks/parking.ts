import { filterNearBounds } from '@/domain/geo/nearBounds';
import { getDistanceM } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';
import type { CarPark } from '@/domain/park/types';

/** Five minutes' walk. */
const PARKING_RADIUS_M = 400;

interface NearbyCarPark {
  carPark: CarPark;
  distanceM: number;
}

export interface RouteCarPark extends NearbyCarPark {
  /** The end of the route that distanceM is measured from. */
  routeEnd: 'start' | 'finish';
}

/** The car parks within PARKING_RADIUS_M of point, nearest first. */
export function findNearbyCarParks(point: Coordinate, carParks: readonly CarPark[]): NearbyCarPark[] {
  return filterNearBounds(carParks, [point], PARKING_RADIUS_M)
    .map((carPark) => ({ carPark, distanceM: getDistanceM(point, carPark.point) }))
    .filter(({ distanceM }) => distanceM <= PARKING_RADIUS_M)
    .sort((first, second) => first.distanceM - second.distanceM);
}

/** The car parks near the start, then those that are near only the finish. */
export function findRouteCarParks(
  { startPt, endPt }: { startPt: Coordinate; endPt: Coordinate },
  carParks: readonly CarPark[],
): RouteCarPark[] {
  const nearStart = findNearbyCarParks(startPt, carParks);
  const startIds = new Set(nearStart.map(({ carPark }) => carPark.id));
  const nearFinish = findNearbyCarParks(endPt, carParks).filter(({ carPark }) => !startIds.has(carPark.id));

  return [
    ...nearStart.map((nearby): RouteCarPark => ({ ...nearby, routeEnd: 'start' })),
    ...nearFinish.map((nearby): RouteCarPark => ({ ...nearby, routeEnd: 'finish' })),
  ];
}

/** The nearest car park at each end, and those that a car park filter can have matched. */
export function selectMainCarParks(routeCarParks: readonly RouteCarPark[]): RouteCarPark[] {
  return routeCarParks.filter(
    ({ carPark, routeEnd }, index) => routeEnd !== routeCarParks[index - 1]?.routeEnd || carPark.operator !== 'other',
  );
}

/** Driving directions in Apple Maps. */
export function getDirectionsUrl([longitude, latitude]: Coordinate): string {
  return `http://maps.apple.com/?daddr=${latitude},${longitude}&dirflg=d`;
}
