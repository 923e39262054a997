import { computeDrainage } from '@/dev/sample/drainage';
import type { LandCover } from '@/dev/sample/landCover';
import { createMesh } from '@/dev/sample/mesh';
import { getSeparationM, type Point } from '@/dev/sample/plane';
import { createWayNetwork } from '@/dev/sample/wayNetwork';
import type { TerrainGrid } from '@/scripts/sources/types';
import { createRandom } from '@/test/support/random';

const SIDE_CELL_COUNT = 40;
const CENTER = { x: 412_000, y: 378_000 };
const [WEST, EAST] = [-1500, 1500].map((offsetM) => ({ ...CENTER, x: CENTER.x + offsetM }));
const [SOUTH, NORTH] = [-1500, 1500].map((offsetM) => ({ ...CENTER, y: CENTER.y + offsetM }));
const PATH = { tags: { highway: 'path' }, steepGradient: 0.3, newEdgeCostFactor: 1.3 };

/** 4 km square, around CENTER. */
function createSquareTerrain(getHeightM: () => number): TerrainGrid {
  return {
    westEastingM: 410_000,
    northNorthingM: 380_000,
    cellSizeM: 100,
    columnCount: SIDE_CELL_COUNT,
    rowCount: SIDE_CELL_COUNT,
    heightsM: Float32Array.from({ length: SIDE_CELL_COUNT ** 2 }, getHeightM),
  };
}

function createFlatNetwork(anchors: Point[], isWater: LandCover['isWater'] = () => false) {
  const cover = { areas: [], accessLand: [], isWater, isBuiltUp: () => false, isMoor: () => false };
  const terrain = createSquareTerrain(() => 200);

  return createWayNetwork(createMesh(terrain, cover, anchors, createRandom(1)));
}

it('drains all of a pitted terrain off its edge', () => {
  const { receiverIndexes, catchmentsKm2 } = computeDrainage(createSquareTerrain(createRandom(1)));
  const outletCatchmentsKm2 = catchmentsKm2.filter((_, index) => receiverIndexes[index] === index);

  expect(outletCatchmentsKm2.reduce((sum, catchmentKm2) => sum + catchmentKm2)).toBeCloseTo(16);
});

it('lays a way exactly through a waypoint', () => {
  const network = createFlatNetwork([NORTH]);
  network.addRoute([WEST, NORTH, EAST], PATH);

  expect(network.traceWays()[0].points).toContainEqual(expect.objectContaining(NORTH));
});

it('joins two ways where they cross', () => {
  const network = createFlatNetwork([]);
  network.addRoute([WEST, EAST], PATH);
  network.addRoute([SOUTH, NORTH], PATH);
  const [firstWay, secondWay] = network.traceWays();

  expect(firstWay.points.some((point) => secondWay.points.includes(point))).toBe(true);
});

it('lays no second way along a route that has one', () => {
  const network = createFlatNetwork([]);
  network.addRoute([WEST, EAST], PATH);
  network.addRoute([EAST, WEST], PATH);

  expect(network.traceWays()).toHaveLength(1);
});

it('routes around a reservoir', () => {
  const isWater = (point: Point) => getSeparationM(point, CENTER) < 500;

  expect(createFlatNetwork([], isWater).addRoute([WEST, EAST], PATH).filter(isWater)).toEqual([]);
});
