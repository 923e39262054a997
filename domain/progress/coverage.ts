import type { FeatureCollection } from 'geojson';

import { getBounds, MAP_BOUNDS } from '@/domain/geo/bounds';
import { createLineString, measureLine, sliceLine } from '@/domain/geo/line';
import type { Bounds, LineString } from '@/domain/geo/types';
import type { RightOfWay } from '@/domain/park/types';

import { mergeIntervals } from './intervals';
import type { LineMatch } from './lineMatcher';
import { getUpdatedProgress } from './lineProgress';
import type { Coverage, CoverageTotals, LineProgress } from './types';

/** The share of a right of way at which all of it counts as walked. */
export const RIGHT_OF_WAY_FRACTION = 0.8;

/** Every right of way as GeoJSON in the park data, for the map to load by URI. */
export const RIGHTS_OF_WAY_SHAPE_PATH = 'rights-of-way.geojson';

type WalkedByRowId = ReadonlyMap<string, LineProgress>;

export function isWalked(rightOfWay: RightOfWay, walkedByRowId: WalkedByRowId): boolean {
  return Boolean(walkedByRowId.get(rightOfWay.id)?.firstWalkedAt);
}

export function getCoverage(all: readonly RightOfWay[], walked: readonly RightOfWay[]): Coverage {
  function getTotals(isIncluded: (rightOfWay: RightOfWay) => boolean): CoverageTotals {
    const totalLengthM = sumLengthsM(all.filter(isIncluded));
    const walkedLengthM = sumLengthsM(walked.filter(isIncluded));

    return { walkedLengthM, totalLengthM, fraction: totalLengthM > 0 ? walkedLengthM / totalLengthM : 0 };
  }

  return {
    all: getTotals(() => true),
    footpath: getTotals(({ kind }) => kind === 'footpath'),
    bridleway: getTotals(({ kind }) => kind === 'bridleway'),
  };
}

/** The length that coverage would gain from a walk with these matches. */
export function getPotentialGainM(matches: readonly LineMatch<RightOfWay>[], walkedByRowId: WalkedByRowId): number {
  const updates = getUpdatedProgress(walkedByRowId, {
    matches: matches.filter(({ line }) => !isWalked(line, walkedByRowId)),
    walkedAtMs: 0,
    requiredFraction: RIGHT_OF_WAY_FRACTION,
  });

  return sumLengthsM(updates.filter(({ progress }) => progress.firstWalkedAt !== null).map(({ line }) => line));
}

/** To one decimal place. It is 100 only when nothing is left to walk. */
export function getCoveragePercent(fraction: number): number {
  return fraction < 1 ? Math.min(99.9, Math.round(fraction * 1000) / 10) : 100;
}

/** "2.4%" */
export function formatCoveragePercent(fraction: number): string {
  return `${getCoveragePercent(fraction).toFixed(1)}%`;
}

export function sumLengthsM(rightsOfWay: readonly RightOfWay[]): number {
  return rightsOfWay.reduce((sum, { lengthM }) => sum + lengthM, 0);
}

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

  const line = measureLine(geometry.coordinates);
  return mergeIntervals(progress?.intervals ?? []).map(([startM, endM]) =>
    createLineString(sliceLine(line, startM, endM)),
  );
}

/** The area of the walked lines' ends, which is close enough for a camera. The whole map when there are none. */
export function getWalkedBounds(walked: readonly RightOfWay[]): Bounds {
  if (walked.length === 0) return MAP_BOUNDS;

  return getBounds(
    walked.flatMap(({ geometry: { coordinates } }) => [coordinates[0], coordinates[coordinates.length - 1]]),
  );
}
