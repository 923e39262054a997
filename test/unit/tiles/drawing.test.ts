import type { Coordinate } from '@/domain/geo/types';
import { getTileRange } from '@/domain/park/tileGrid';
import { placeLabels } from '@/scripts/tiles/labels/placeLabels';
import type { MapModel } from '@/scripts/tiles/mapModel';
import { getTileBox, TILE_SIZE_PX, unprojectFromWorld } from '@/scripts/tiles/worldPlane';
import { createMapWay, createTestMapModel, drawBlock, getConeHeightM, TEST_MAP_BOUNDS } from '@/test/support/mapModels';

/** Two neighbouring tiles near the centre of the test map. */
const TILE_PAIR = { zoom: 14, minX: 8109, minY: 5315, maxX: 8110, maxY: 5315 };
const STRIP_WIDTH_PX = 8;
/** Antialiasing differs slightly where a path is clipped. A missing or displaced line differs by over 60. */
const MAX_CHANNEL_DIFFERENCE = 24;

/** Points given as offsets in map points from the middle of the edge between the two tiles. */
function createEdgePoints(...offsetsPt: [x: number, y: number][]): Coordinate[] {
  const { maxX, minY, maxY } = getTileBox({ zoom: 14, x: TILE_PAIR.minX, y: TILE_PAIR.minY });

  return offsetsPt.map(([x, y]) => unprojectFromWorld({ x: maxX + x, y: (minY + maxY) / 2 + y }, 14));
}

/** The pixels on both sides of the shared edge, with the tiles drawn as one block or as two. */
async function drawEdgeStrip(model: MapModel, blockCount: 1 | 2): Promise<number[]> {
  const labels = placeLabels(model, 14);
  const westRange = blockCount === 1 ? TILE_PAIR : { ...TILE_PAIR, maxX: TILE_PAIR.minX };
  const eastRange = blockCount === 1 ? TILE_PAIR : { ...TILE_PAIR, minX: TILE_PAIR.maxX };
  const west = await drawBlock(model, westRange, labels);
  const east = await drawBlock(model, eastRange, labels);

  return [
    ...west.getImageData(TILE_SIZE_PX - STRIP_WIDTH_PX, 0, STRIP_WIDTH_PX, TILE_SIZE_PX).data,
    ...east.getImageData(east.canvas.width - TILE_SIZE_PX, 0, STRIP_WIDTH_PX, TILE_SIZE_PX).data,
  ];
}

function getMaxDifference(first: number[], second: number[]): number {
  return first.reduce((maximum, value, index) => Math.max(maximum, Math.abs(value - second[index])), 0);
}

const FOOTPATH = createMapWay(
  1,
  { designation: 'public_footpath' },
  createEdgePoints([-333, -50], [-40, 10], [300, 60]),
);
const WOOD_RING = createEdgePoints([-50, -50], [50, -60], [50, 50], [-50, 60], [-50, -50]);
const NEARBY_ROAD = createMapWay(1, { highway: 'primary' }, createEdgePoints([-1, -50], [-1, 50]));

it.each([
  ['relief and contours', { getHeightM: getConeHeightM }],
  ['the dashes of a footpath', { ways: [FOOTPATH] }],
  ['a road whose width alone crosses the edge', { ways: [NEARBY_ROAD] }],
  ['the trees of a wood', { areas: [{ tags: { natural: 'wood' }, rings: [WOOD_RING] }] }],
  ['a name', { namedPlaces: [{ name: 'Castleton', localType: 'Village', point: createEdgePoints([-20, 0])[0] }] }],
])('leaves no seam in %s', async (_, options) => {
  const model = await createTestMapModel(options);

  const strip = await drawEdgeStrip(model, 2);

  expect(getMaxDifference(strip, await drawEdgeStrip(await createTestMapModel(), 1))).toBeGreaterThan(60);
  expect(getMaxDifference(strip, await drawEdgeStrip(model, 1))).toBeLessThanOrEqual(MAX_CHANNEL_DIFFERENCE);
});

it('draws a slope that faces south-east darker than one that faces north-west', async () => {
  async function getBrightness(getHeightM: (eastM: number, northM: number) => number): Promise<number> {
    const strip = await drawEdgeStrip(await createTestMapModel({ getHeightM }), 1);

    return strip.reduce((total, value) => total + value) / strip.length;
  }

  const southEastBrightness = await getBrightness((eastM, northM) => 1000 + (northM - eastM) / 10);
  const northWestBrightness = await getBrightness((eastM, northM) => 1000 + (eastM - northM) / 10);

  expect(southEastBrightness).toBeLessThan(northWestBrightness - 10);
});

it('draws only the land colour outside the bounds', async () => {
  const { minX, minY } = getTileRange(TEST_MAP_BOUNDS, 14);
  const model = await createTestMapModel({ getHeightM: getConeHeightM });

  const context = await drawBlock(model, { zoom: 14, minX, minY, maxX: minX, maxY: minY });

  const topRow = context.getImageData(0, 0, TILE_SIZE_PX, 1).data;
  expect([...topRow]).toEqual(Array.from({ length: TILE_SIZE_PX }, () => [0xf1, 0xf5, 0xe6, 0xff]).flat());
});
