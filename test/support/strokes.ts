import { createNoise2D } from 'simplex-noise';

import { createIndexedLine, findProjections } from '@/domain/geo/indexedLine';
import { resampleLine } from '@/domain/geo/line';
import { projectLatitude, projectLongitude, unprojectPoint } from '@/domain/geo/planar';
import type { Coordinate } from '@/domain/geo/types';

import type { Random } from './random';

const POINT_INTERVAL_M = 10;

/** The distance along a stroke over which its error changes completely. */
const ERROR_WAVELENGTH_M = 250;

/** What a finger draws when it traces line: the line, displaced by a smooth error of up to maxErrorM. */
export function createRoughStroke(line: readonly Coordinate[], maxErrorM: number, random: Random): Coordinate[] {
  const getEastNoise = createNoise2D(random);
  const getNorthNoise = createNoise2D(random);
  const noiseRow = random();

  return resampleLine(line, POINT_INTERVAL_M).map(([longitude, latitude], index) => {
    const phase = (index * POINT_INTERVAL_M) / ERROR_WAVELENGTH_M;
    const east = getEastNoise(phase, noiseRow);
    const north = getNorthNoise(phase, noiseRow);
    const scaleM = maxErrorM / Math.max(1, Math.hypot(east, north));

    return unprojectPoint(projectLongitude(longitude) + east * scaleM, projectLatitude(latitude) + north * scaleM);
  });
}

/** The share of line's length that lies within radiusM of otherLine. */
export function getShareWithin(line: readonly Coordinate[], otherLine: readonly Coordinate[], radiusM: number): number {
  const indexedLine = createIndexedLine(otherLine);
  const samples = resampleLine(line, POINT_INTERVAL_M);

  return samples.filter((sample) => findProjections(indexedLine, sample, radiusM).length > 0).length / samples.length;
}
