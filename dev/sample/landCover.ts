import type { OsmArea, OsmTags, Rings, TerrainGrid } from '@/scripts/sources/types';
import type { Random } from '@/test/support/random';

import { ALL_SETTLEMENTS, CAR_PARKS, SUMMITS, WAYPOINTS } from './landmarks';
import { createNoise } from './noise';
import { convertFromKilometres, type Point, densifyLine, type TaggedLine } from './plane';
import {
  createDistanceField,
  createField,
  type ScalarField,
  getCellCenter,
  getCellIndex,
  getGroundHeightM,
  tracePolygons,
  visitCellsNear,
} from './raster';
import { RESERVOIRS, type SketchPosition } from './sketch';

/* Each kind of cover is a field that is positive where the cover is. The weights only set how the map looks. */

const RESERVOIR_HALF_WIDTH_M = 190;
/** Water keeps this far from every waypoint and car park. */
const DRY_RADIUS_M = 90;
const MOOR_EDGE_HEIGHT_M = 385;

export interface LandCover {
  areas: OsmArea[];
  accessLand: Rings[];
  isWater(point: Point): boolean;
  isBuiltUp(point: Point): boolean;
  isMoor(point: Point): boolean;
}

function createReservoirField(
  terrain: TerrainGrid,
  centerLine: SketchPosition[],
  dryDistancesM: ScalarField,
  random: Random,
): ScalarField {
  const getShoreNoise = createNoise(random, 700, 2);
  const field = new Float32Array(terrain.heightsM.length).fill(-RESERVOIR_HALF_WIDTH_M);

  for (const point of densifyLine(centerLine.map(convertFromKilometres), terrain.cellSizeM)) {
    const levelM = getGroundHeightM(terrain, point);

    visitCellsNear(terrain, point, 2 * RESERVOIR_HALF_WIDTH_M, (index, distanceM) => {
      const halfWidthM = RESERVOIR_HALF_WIDTH_M * (1 + 0.45 * getShoreNoise(getCellCenter(terrain, index)));
      const shoreDistanceM = halfWidthM - distanceM - 4 * Math.max(0, terrain.heightsM[index] - levelM);
      field[index] = Math.max(field[index], Math.min(shoreDistanceM, dryDistancesM[index] - DRY_RADIUS_M));
    });
  }

  return field;
}

function createBuiltUpField(terrain: TerrainGrid, random: Random): ScalarField {
  const getNoise = createNoise(random, 1100, 3);
  const field = new Float32Array(terrain.heightsM.length).fill(-1);

  for (const settlement of ALL_SETTLEMENTS) {
    visitCellsNear(terrain, settlement, 2 * settlement.radiusM, (index, distanceM) => {
      const edgeDistanceM = settlement.radiusM * (1 + 0.4 * getNoise(getCellCenter(terrain, index)));
      field[index] = Math.max(field[index], 1 - distanceM / edgeDistanceM);
    });
  }

  return field;
}

function createMoorField(terrain: TerrainGrid, random: Random): ScalarField {
  const getNoise = createNoise(random, 2200, 3);
  const openSummits = SUMMITS.filter((summit) => summit.access === 'accessLand');
  const summitDistancesM = createDistanceField(terrain, openSummits, 2000);

  return createField(terrain, (center, index) => {
    const nearSummitScore = (450 - summitDistancesM[index]) / 8;

    return Math.max(terrain.heightsM[index] - MOOR_EDGE_HEIGHT_M, nearSummitScore) + 28 * getNoise(center);
  });
}

/** Woods grow in scattered patches, and more readily beside streams. */
function createWoodField(terrain: TerrainGrid, streams: TaggedLine[], random: Random): ScalarField {
  const streamReachM = 230;
  const getPatchNoise = createNoise(random, 1100, 3);
  const getRegionNoise = createNoise(random, 7000);
  const streamDistancesM = createDistanceField(
    terrain,
    streams.flatMap((stream) => stream.points),
    streamReachM,
  );

  return createField(terrain, (center, index) => {
    const streamScore = 1 - streamDistancesM[index] / streamReachM;

    return getPatchNoise(center) + 0.3 * getRegionNoise(center) + 0.85 * streamScore - 0.95;
  });
}

export function createLandCover(terrain: TerrainGrid, streams: TaggedLine[], random: Random): LandCover {
  const dryDistancesM = createDistanceField(terrain, [...WAYPOINTS, ...CAR_PARKS], 2 * RESERVOIR_HALF_WIDTH_M);
  const reservoirs = Object.entries(RESERVOIRS).map(([name, centerLine]) => ({
    name,
    field: createReservoirField(terrain, centerLine, dryDistancesM, random),
  }));
  const builtUpField = createBuiltUpField(terrain, random);
  const moorField = createMoorField(terrain, random);
  const woodField = createWoodField(terrain, streams, random).map((value, index) =>
    Math.min(value, -builtUpField[index], -moorField[index] / 50),
  );

  const traceAreas = (field: ScalarField, tags: OsmTags) =>
    tracePolygons(terrain, field).map((rings) => ({ rings, tags }));
  const isCovered = (field: ScalarField, point: Point) => field[getCellIndex(terrain, point)] > 0;

  return {
    areas: [
      ...traceAreas(builtUpField, { landuse: 'residential' }),
      ...traceAreas(woodField, { natural: 'wood' }),
      ...reservoirs.flatMap(({ name, field }) => traceAreas(field, { natural: 'water', name })),
    ],
    accessLand: tracePolygons(terrain, moorField),
    isWater: (point) => reservoirs.some(({ field }) => isCovered(field, point)),
    isBuiltUp: (point) => isCovered(builtUpField, point),
    isMoor: (point) => isCovered(moorField, point),
  };
}
