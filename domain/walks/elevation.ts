import { getCoordinateAtDistance, type MeasuredLine } from '@/domain/geo/line';
import { METRES_PER_LATITUDE_DEG, METRES_PER_LONGITUDE_DEG } from '@/domain/geo/planar';
import type { Coordinate } from '@/domain/geo/types';

import { getHeightM, isAtStructure, type HeightGrid } from './heightGrid';

const SAMPLE_SPACING_M = 25;
/** The number of samples on each side that are averaged with a sample. */
const SMOOTHING_RADIUS = 2;
/**
 * A level path along a steep valley side crosses the grid's cells obliquely, so its sampled height oscillates.
 * A rise or fall smaller than this is treated as that noise.
 */
const MIN_HEIGHT_CHANGE_M = 10;
/** A line turns around at a vertex whose two segments are within 30° of each other. */
const MIN_TURNAROUND_COSINE = Math.cos(Math.PI / 6);

export interface HeightProfile {
  lengthM: number;
  /** At least two evenly spaced samples. The first is at the line's start and the last at its end. */
  heightsM: number[];
  minHeightM: number;
  maxHeightM: number;
}

export function createHeightProfile(line: MeasuredLine, grid: HeightGrid): HeightProfile {
  const heightsM = smoothHeights(sampleHeights(line, grid));
  restoreTurnaroundHeights(heightsM, line, grid);

  return {
    lengthM: line.lengthM,
    heightsM,
    minHeightM: heightsM.reduce((lowestM, heightM) => Math.min(lowestM, heightM)),
    maxHeightM: heightsM.reduce((highestM, heightM) => Math.max(highestM, heightM)),
  };
}

/** Through a tunnel or over a bridge, the heights are interpolated between the ground at its two ends. */
function sampleHeights(line: MeasuredLine, grid: HeightGrid): number[] {
  const lastIndex = Math.max(1, Math.round(line.lengthM / SAMPLE_SPACING_M));
  const heightsM = [getHeightM(grid, line.coordinates[0])];

  for (let index = 1; index <= lastIndex; index++) {
    const point = getCoordinateAtDistance(line, (line.lengthM * index) / lastIndex);
    if (index < lastIndex && isAtStructure(grid, point)) continue;

    const previousIndex = heightsM.length - 1;
    const stepM = (getHeightM(grid, point) - heightsM[previousIndex]) / (index - previousIndex);
    while (heightsM.length <= index) heightsM.push(heightsM[heightsM.length - 1] + stepM);
  }

  return heightsM;
}

/** A moving average whose window narrows towards each end, so that the end heights are unchanged. */
function smoothHeights(heightsM: number[]): number[] {
  return heightsM.map((_, index) => {
    const radius = Math.min(SMOOTHING_RADIUS, index, heightsM.length - 1 - index);
    let sumM = 0;
    for (let offset = -radius; offset <= radius; offset++) sumM += heightsM[index + offset];

    return sumM / (2 * radius + 1);
  });
}

/** The tip of a spur is usually its highest or lowest point, which sampling can miss and smoothing rounds off. */
function restoreTurnaroundHeights(heightsM: number[], line: MeasuredLine, grid: HeightGrid): void {
  const { coordinates, vertexDistancesM, lengthM } = line;

  for (let index = 1; index < coordinates.length - 1; index++) {
    const vertex = coordinates[index];
    if (!isTurnaround(coordinates[index - 1], vertex, coordinates[index + 1]) || isAtStructure(grid, vertex)) continue;

    heightsM[getSampleIndex({ lengthM, heightsM }, vertexDistancesM[index])] = getHeightM(grid, vertex);
  }
}

function isTurnaround(previous: Coordinate, vertex: Coordinate, next: Coordinate): boolean {
  const previousX = (previous[0] - vertex[0]) * METRES_PER_LONGITUDE_DEG;
  const previousY = (previous[1] - vertex[1]) * METRES_PER_LATITUDE_DEG;
  const nextX = (next[0] - vertex[0]) * METRES_PER_LONGITUDE_DEG;
  const nextY = (next[1] - vertex[1]) * METRES_PER_LATITUDE_DEG;
  const dotProduct = previousX * nextX + previousY * nextY;
  if (dotProduct <= 0) return false;

  return dotProduct / (Math.hypot(previousX, previousY) * Math.hypot(nextX, nextY)) > MIN_TURNAROUND_COSINE;
}

function getSampleIndex(
  { lengthM, heightsM }: Pick<HeightProfile, 'lengthM' | 'heightsM'>,
  distanceAlongM: number,
): number {
  if (distanceAlongM <= 0) return 0;

  return Math.round(Math.min(1, distanceAlongM / lengthM) * (heightsM.length - 1));
}

/** distanceAlongM is clamped to the profile's ends. */
export function getProfileHeightM(profile: HeightProfile, distanceAlongM: number): number {
  return profile.heightsM[getSampleIndex(profile, distanceAlongM)];
}

/** The sum of the climbs from startM to the end. Each climb counts in full, from its lowest sample to its highest. */
export function getAscentM(profile: HeightProfile, startM = 0): number {
  const { heightsM } = profile;
  const startIndex = getSampleIndex(profile, startM);
  let ascentM = 0;
  let isClimbing = false;
  // The highest sample of the current climb, or the lowest of the current descent.
  let extremeM = heightsM[startIndex];

  for (let index = startIndex + 1; index < heightsM.length; index++) {
    const changeM = heightsM[index] - extremeM;
    const isRise = changeM > 0;
    if (isRise !== isClimbing && Math.abs(changeM) < MIN_HEIGHT_CHANGE_M) continue;

    if (isRise) ascentM += changeM;
    isClimbing = isRise;
    extremeM = heightsM[index];
  }

  return ascentM;
}
