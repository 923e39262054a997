import type { FeatureCollection } from 'geojson';

import { getBounds } from '@/domain/geo/bounds';
import { createLineString } from '@/domain/geo/line';
import type { Bounds, Coordinate, LineString } from '@/domain/geo/types';
import type { RightOfWay } from '@/domain/park/types';

import { mergeIntervals, sliceIntervals } from './intervals';
import type { LineProgress } from './types';

/** Every right of way as GeoJSON in the park data, for the map to load by URI. */
export const RIGHTS_OF_WAY_SHAPE_PATH = 'rights-of-way.geojson';

/** As much of the park as a phone can show while the map still fills its width. */
const PARK_OVERVIEW: { center: Coordinate; zoom: number } = { center: [-1.82, 53.26], zoom: 8.75 };

/** One feature for each line, so that the map can skip those outside a tile. */
export function createNetworkShape(lines: readonly LineString[]): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: lines.map((geometry) => ({ type: 'Feature', properties: null, geometry })),
  };
}

/** All of a right of way that counts as walked, and otherwise the parts that walks have matched. */
export function getWalkedParts({ geometry }: RightOfWay, progress: LineProgress | undefined): LineString[] {
  if (progress?.firstWalkedAt) return [geometry];

  return sliceIntervals(geometry.coordinates, mergeIntervals(progress?.intervals ?? [])).map(createLineString);
}

/** The area that the walker has covered, or the park while that is nothing. */
export function getCoverageView(walked: readonly RightOfWay[]): { bounds: Bounds } | typeof PARK_OVERVIEW {
  if (walked.length === 0) return PARK_OVERVIEW;

  const endPoints = walked.flatMap(({ geometry: { coordinates } }) => [
    coordinates[0],
    coordinates[coordinates.length - 1],
  ]);
  return { bounds: getBounds(endPoints) };
}
