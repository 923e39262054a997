import { createIndexedLine } from '@/domain/geo/indexedLine';
import type { CarPark, Feature, Summit } from '@/domain/park/types';
import { findSummitsOnLine } from '@/domain/progress/summits';

import { createHeightProfile, getAscentM } from './elevation';
import type { HeightGrid } from './heightGrid';
import { findNearbyCarParks } from './parking';
import { countFeatures, findRouteFeatures } from './routeFeatures';
import { getOffPathLengthM, isCircular } from './routeLine';
import type { RouteAnalysis, RouteLine } from './types';

interface AnalysisDatasets {
  carParks: CarPark[];
  features: Feature[];
  heightGrid: HeightGrid;
  summits: Summit[];
}

/** The one source of a route's figures, whether it is bundled, drawn or imported. */
export function analyseRoute(
  { geometry, offPathRanges }: RouteLine,
  datasets: AnalysisDatasets,
): Omit<RouteAnalysis, 'turns'> {
  const { coordinates } = geometry;
  const line = createIndexedLine(coordinates);
  const profile = createHeightProfile(line, datasets.heightGrid);
  const routeFeatures = findRouteFeatures(line, datasets.features);
  const startOperators = findNearbyCarParks(coordinates[0], datasets.carParks).map(({ carPark }) => carPark.operator);

  return {
    geometry,
    offPathRanges,
    lengthM: Math.round(line.lengthM),
    ascentM: Math.round(getAscentM(profile)),
    maxHeightM: Math.round(profile.maxHeightM),
    offPathLengthM: Math.round(getOffPathLengthM(line, offPathRanges)),
    circular: isCircular(coordinates),
    startPt: coordinates[0],
    endPt: coordinates[coordinates.length - 1],
    stiles: countFeatures(routeFeatures, 'stile'),
    gates: countFeatures(routeFeatures, 'gate'),
    passesPub: countFeatures(routeFeatures, 'pub') > 0,
    nearNTParking: startOperators.includes('NT'),
    nearNPParking: startOperators.includes('NP'),
    summitIds: findSummitsOnLine(coordinates, datasets.summits).map((summit) => summit.id),
  };
}
