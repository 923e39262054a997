import { clamp } from '@/domain/util/clamp';
import { createEmptyTerrain } from '@/scripts/sources/mapExtent';
import type { TerrainGrid } from '@/scripts/sources/types';
import type { Random } from '@/test/support/random';

import { computeDrainage } from './drainage';
import { ALL_SETTLEMENTS, RIDGE_POINTS, RIVER_POINTS, STARTS, SUMMITS } from './landmarks';
import { createNoise, createWarp, pickPointNear } from './noise';
import { findNearestItem, getSeparationM, type Point, densifyLine, type SpotHeight } from './plane';
import { createDistanceField, createField, getGroundHeightM, visitCellsNear } from './raster';

const SURFACE_CELL_SIZE_M = 250;
const CELL_SIZE_M = 100;
/** A river has a spot height every few hundred metres, so a top needs more weight to raise a whole hill. */
const TOP_WEIGHT = 12;
const VALLEY_HALF_WIDTH_M = 1200;
const SUMMIT_RADIUS_M = 900;
const SPUR_HALF_WIDTH_M = 500;
const EROSION_ROUND_COUNT = 3;
const EROSION_RATE = 1.8;
/** A larger river cuts no faster, since the sketch already gives its height. */
const MAX_ERODING_CATCHMENT_KM2 = 3;

const VALLEY_POINTS = [...RIVER_POINTS, ...STARTS, ...ALL_SETTLEMENTS];

function createTerrainGrid(
  cellSizeM: number,
  getCellHeightM: (center: Point, cellIndex: number) => number,
): TerrainGrid {
  const grid = createEmptyTerrain(cellSizeM);

  return { ...grid, heightsM: createField(grid, getCellHeightM) };
}

/** Inverse distance weighting to the fourth power, which gives flat tops and valley floors with steep sides. */
function interpolateSurface(): TerrainGrid {
  const weighSpots = (spots: SpotHeight[], weight: number) =>
    spots.map(({ x, y, heightM }) => ({ x, y, heightM, weight }));
  const spots = [...weighSpots([...SUMMITS, ...RIDGE_POINTS], TOP_WEIGHT), ...weighSpots(VALLEY_POINTS, 1)];

  return createTerrainGrid(SURFACE_CELL_SIZE_M, ({ x, y }) => {
    let weightSum = 0;
    let weightedHeightSumM = 0;

    for (const spot of spots) {
      const squaredDistance = (spot.x - x) * (spot.x - x) + (spot.y - y) * (spot.y - y) + 1;
      const weight = spot.weight / (squaredDistance * squaredDistance);
      weightSum += weight;
      weightedHeightSumM += weight * spot.heightM;
    }

    return weightedHeightSumM / weightSum;
  });
}

/** Points along two spurs that leave the summit in random directions, which give each hill its own shape. */
function createSpurs(summit: Point, random: Random): Point[] {
  const pickSpurEnd = () => pickPointNear(random, summit, 1.5 * SUMMIT_RADIUS_M);

  return densifyLine([pickSpurEnd(), summit, pickSpurEnd()], CELL_SIZE_M);
}

/** Adds rolling ground between the rivers, and lowers the uplands around each summit so that it stands out. */
function addHills(surface: TerrainGrid, random: Random): TerrainGrid {
  const warpPoint = createWarp(random, 1800, 110);
  const getHillNoise = createNoise(random, 2600, 4);
  const grid = createEmptyTerrain(CELL_SIZE_M);
  const valleyDistancesM = createDistanceField(grid, VALLEY_POINTS, VALLEY_HALF_WIDTH_M);
  const summitDistancesM = createDistanceField(grid, SUMMITS, SUMMIT_RADIUS_M);
  const spurPoints = SUMMITS.flatMap((summit) => createSpurs(summit, random));
  const spurDistancesM = createDistanceField(grid, spurPoints, SPUR_HALF_WIDTH_M);
  const easeOut = (fraction: number) => fraction * (2 - fraction);

  return createTerrainGrid(CELL_SIZE_M, (center, index) => {
    const surfaceM = getGroundHeightM(surface, warpPoint(center));
    // Raises ground below 250 m and lowers ground above it.
    const offsetM = clamp(0.5 * (250 - surfaceM), -55, 55) + 24 * getHillNoise(center);
    const valleyFactor = easeOut(valleyDistancesM[index] / VALLEY_HALF_WIDTH_M);
    const summitFactor = easeOut(summitDistancesM[index] / SUMMIT_RADIUS_M);
    const spurFactor = 0.2 + 0.8 * easeOut(spurDistancesM[index] / SPUR_HALF_WIDTH_M);

    return surfaceM + offsetM * valleyFactor * summitFactor * spurFactor;
  });
}

/** The stream power law: each cell sinks towards its receiver, the more so the more water it carries. */
function erodeValleys(terrain: TerrainGrid): void {
  const { heightsM } = terrain;
  const { receiverIndexes, upstreamOrder, catchmentsKm2 } = computeDrainage(terrain);

  for (const index of upstreamOrder) {
    const power = EROSION_RATE * Math.sqrt(Math.min(catchmentsKm2[index], MAX_ERODING_CATCHMENT_KM2));
    heightsM[index] = (heightsM[index] + power * heightsM[receiverIndexes[index]]) / (1 + power);
  }
}

function smoothSlopes({ heightsM, columnCount }: TerrainGrid): void {
  const roughM = heightsM.slice();

  for (let index = columnCount; index < roughM.length - columnCount; index++) {
    const column = index % columnCount;
    if (column === 0 || column === columnCount - 1) continue;

    const neighbourSumM =
      roughM[index - 1] + roughM[index + 1] + roughM[index - columnCount] + roughM[index + columnCount];
    heightsM[index] = roughM[index] / 2 + neighbourSumM / 8;
  }
}

/** Restores a summit's true height, without moving its neighbours or damming a river. */
function fitSummit(terrain: TerrainGrid, summit: SpotHeight): void {
  const otherSpots = [...SUMMITS.filter((other) => other !== summit), ...RIVER_POINTS];
  const radiusM = Math.min(SUMMIT_RADIUS_M, getSeparationM(summit, findNearestItem(otherSpots, summit)));
  const errorM = summit.heightM - getGroundHeightM(terrain, summit);

  visitCellsNear(terrain, summit, radiusM, (cellIndex, distanceM) => {
    terrain.heightsM[cellIndex] += (errorM * (1 + Math.cos((Math.PI * distanceM) / radiusM))) / 2;
  });
}

/** Terrain through the heights of the summits, the starts and the sketch. */
export function createSampleTerrain(random: Random): TerrainGrid {
  const terrain = addHills(interpolateSurface(), random);

  for (let round = 0; round < EROSION_ROUND_COUNT; round++) {
    erodeValleys(terrain);
    smoothSlopes(terrain);
    SUMMITS.forEach((summit) => fitSummit(terrain, summit));
  }

  return terrain;
}
