import { findProjections, type IndexedLine, type LineProjection } from '@/domain/geo/indexedLine';
import { filterNearBounds } from '@/domain/geo/nearBounds';
import type { Feature } from '@/domain/park/types';

const BARRIER_RADIUS_M = 5;
const PUB_RADIUS_M = 100;

interface RouteFeature {
  feature: Feature;
  distanceAlongM: number;
  distanceFromLineM: number;
}

/** The stiles, gates and pubs on a line, in walking order. One that is passed twice is listed at its first pass. */
export function findRouteFeatures(line: IndexedLine, features: readonly Feature[]): RouteFeature[] {
  const routeFeatures: RouteFeature[] = [];

  for (const feature of filterNearBounds(features, line.coordinates, PUB_RADIUS_M)) {
    const radiusM = feature.kind === 'pub' ? PUB_RADIUS_M : BARRIER_RADIUS_M;
    const projections = findProjections(line, feature.point, radiusM);
    if (projections.length === 0) continue;

    const { distanceAlongM, distanceFromLineM } = findNearestOfFirstPass(projections, radiusM);
    routeFeatures.push({ feature, distanceAlongM, distanceFromLineM });
  }

  return routeFeatures.sort((first, second) => first.distanceAlongM - second.distanceAlongM);
}

/** A straight pass stays within radiusM of a point for at most twice that distance. */
function findNearestOfFirstPass(projections: LineProjection[], radiusM: number): LineProjection {
  const passStartM = projections.reduce((minM, { distanceAlongM }) => Math.min(minM, distanceAlongM), Infinity);

  return projections
    .filter(({ distanceAlongM }) => distanceAlongM <= passStartM + 2 * radiusM)
    .reduce((nearest, projection) => (projection.distanceFromLineM < nearest.distanceFromLineM ? projection : nearest));
}

export function countFeatures(routeFeatures: readonly RouteFeature[], kind: Feature['kind']): number {
  return routeFeatures.filter(({ feature }) => feature.kind === kind).length;
}

/** One stile, one pub, or a run of gates with nothing else between them. */
export interface FeatureRun {
  first: RouteFeature;
  last: RouteFeature;
  featureCount: number;
}

export function collapseGateRuns(routeFeatures: readonly RouteFeature[]): FeatureRun[] {
  const runs: FeatureRun[] = [];

  for (const routeFeature of routeFeatures) {
    const previousRun = runs.at(-1);

    if (previousRun?.last.feature.kind === 'gate' && routeFeature.feature.kind === 'gate') {
      previousRun.last = routeFeature;
      previousRun.featureCount++;
    } else {
      runs.push({ first: routeFeature, last: routeFeature, featureCount: 1 });
    }
  }

  return runs;
}
