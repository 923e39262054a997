import { createEmptyTerrain } from '@/scripts/sources/mapExtent';
import type { TerrainGrid } from '@/scripts/sources/types';
import type { Random } from '@/test/support/random';

import { computeDrainage } from './drainage';
import { ALL_SETTLEMENTS, RIVER_POINTS, STARTS, SUMMITS } from './landmarks';
import { createNoise, createWarp } from './noise';
import { findNearest, getSeparationM, type Point, type SpotHeight } from './plane';
import { createDistanceField, createField, getHeightM, visitCellsNear } from './raster';

const SURFACE_CELL_SIZE_M = 250;
const CELL_SIZE_M = 100;
/** A river has a spot height every few hundred metres, so a summit needs more weight to raise a whole hill. */
const SUMMIT_WEIGHT = 9;
const EROSION_ROUND_COUNT = 4;
const EROSION_RATE = 0.55;
const SUMMIT_FIT_RADIUS_M = 1300;
/** The least gradient at which the ground falls away from a summit. */
const SUMMIT_GRADIENT = 0.04;

export function createTerrainGrid(
  cellSizeM: number,
  getCellHeightM: (centre: Point, cellIndex: number) => number,
): TerrainGrid {
  const grid = createEmptyTerrain(cellSizeM);

  return { ...grid, heightsM: createField(grid, getCellHeightM) };
}

/** Inverse distance weighting to the fourth power, which gives flat tops and valley floors with steep sides. */
function interpolateSurface(): TerrainGrid {
  const weighSpots = (spots: SpotHeight[], weight: number) =>
    spots.map(({ x, y, heightM }) => ({ x, y, heightM, weight }));
  const spots = [
    ...weighSpots(SUMMITS, SUMMIT_WEIGHT),
    ...weighSpots([...RIVER_POINTS, ...STARTS, ...ALL_SETTLEMENTS], 1),
  ];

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

/** Adds rolling ground between the rivers, where the spot heights alone would leave a plain. */
function addHills(surface: TerrainGrid, random: Random): TerrainGrid {
  const fadeDistanceM = 1600;
  const warp = createWarp(random, 1800, 110);
  const getHillNoise = createNoise(random, 4200, 5);
  const valleyPoints = [...RIVER_POINTS, ...STARTS, ...ALL_SETTLEMENTS];
  const valleyDistancesM = createDistanceField(createEmptyTerrain(CELL_SIZE_M), valleyPoints, fadeDistanceM);

  return createTerrainGrid(CELL_SIZE_M, (centre, cellIndex) => {
    const hillFraction = Math.sin((valleyDistancesM[cellIndex] / fadeDistanceM) * (Math.PI / 2));

    return getHeightM(surface, warp(centre)) + hillFraction * (45 + 30 * getHillNoise(centre));
  });
}

/** The stream power law: each cell sinks towards its receiver, the more so the more water it carries. */
function erodeValleys(terrain: TerrainGrid): void {
  const { heightsM } = terrain;
  const { receiverIndexes, upstreamOrder, catchmentsKm2 } = computeDrainage(terrain);

  for (const index of upstreamOrder) {
    const power = EROSION_RATE * Math.sqrt(Math.min(catchmentsKm2[index], 3) * 10);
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

/** Gives a summit its true height, and makes it the top of its hill. */
function fitSummit(terrain: TerrainGrid, summit: SpotHeight): void {
  const otherSpots = [...SUMMITS.filter((other) => other !== summit), ...RIVER_POINTS];
  const radiusM = Math.min(SUMMIT_FIT_RADIUS_M, getSeparationM(summit, findNearest(otherSpots, summit)));
  const errorM = summit.heightM - getHeightM(terrain, summit);

  visitCellsNear(terrain, summit, radiusM, (cellIndex, distanceM) => {
    const weight = (1 + Math.cos((Math.PI * distanceM) / radiusM)) / 2;
    const raisedM = terrain.heightsM[cellIndex] + errorM * weight;
    const excessM = Math.max(0, raisedM - (summit.heightM - distanceM * SUMMIT_GRADIENT));

    terrain.heightsM[cellIndex] = raisedM - excessM * Math.min(1.3, 2 * weight);
  });
}

/** Terrain through the heights of the summits, the starts and the sketched rivers. */
export function createSampleTerrain(random: Random): TerrainGrid {
  const terrain = addHills(interpolateSurface(), random);

  for (let round = 0; round < EROSION_ROUND_COUNT; round++) {
    SUMMITS.forEach((summit) => fitSummit(terrain, summit));
    erodeValleys(terrain);
    smoothSlopes(terrain);
  }
  SUMMITS.forEach((summit) => fitSummit(terrain, summit));

  return terrain;
}
