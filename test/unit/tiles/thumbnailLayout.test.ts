import fc from 'fast-check';

import { MAP_BOUNDS } from '@/domain/geo/bounds';
import type { Coordinate } from '@/domain/geo/types';
import { getThumbnailTilePath } from '@/domain/park/paths';
import { getThumbnailLayout } from '@/domain/park/thumbnailLayout';
import { getTileRange, listTiles } from '@/domain/park/tileGrid';
import { createPoint, createPoints } from '@/test/support/coordinates';

const TILE_ZOOMS = { minZoom: 8, maxZoom: 14, detailZoom: null };
const SIZE = { width: 104, height: 104 };

const offsetArbitrary = fc.integer({ min: -3000, max: 3000 });
const lineArbitrary = fc
  .array(fc.tuple(offsetArbitrary, offsetArbitrary), { minLength: 1 })
  .map((offsets) => createPoints(...offsets));
const sizeArbitrary = fc.record({
  width: fc.integer({ min: 104, max: 361 }),
  height: fc.integer({ min: 104, max: 180 }),
});

it('keeps every point of a route inside the thumbnail', () => {
  const property = fc.property(lineArbitrary, sizeArbitrary, (line, size) => {
    const [points] = getThumbnailLayout([line], size, TILE_ZOOMS).lines;

    expect(points.filter(({ x, y }) => x < 0 || y < 0 || x > size.width || y > size.height)).toEqual([]);
  });

  fc.assert(property, { seed: 1 });
});

it('keeps a route above bottomInset', () => {
  const [[southernEnd]] = getThumbnailLayout([createPoints([0, 0], [0, 5000])], SIZE, TILE_ZOOMS, 30).lines;

  expect(southernEnd.y).toBeLessThan(SIZE.height - 30);
});

it('covers the thumbnail with tiles exactly once', () => {
  const property = fc.property(lineArbitrary, sizeArbitrary, (line, { width, height }) => {
    const { tiles, tileSizePt } = getThumbnailLayout([line], { width, height }, TILE_ZOOMS);
    const getVisibleLength = (start: number, limit: number) => Math.min(limit, start + tileSizePt) - Math.max(0, start);
    const areas = tiles.map(({ left, top }) => getVisibleLength(left, width) * getVisibleLength(top, height));

    expect(areas.reduce((total, area) => total + area)).toBe(width * height);
  });

  fc.assert(property, { seed: 1 });
});

it('draws a coordinate over its position in the tiles', () => {
  const cornerOfTile: Coordinate = [-1.7578125, 53.330872983];

  const { tiles, lines } = getThumbnailLayout([[cornerOfTile]], SIZE, TILE_ZOOMS);

  expect(lines).toEqual([[{ x: expect.closeTo(52), y: expect.closeTo(52) }]]);
  expect(tiles).toContainEqual({ path: 'thumbnails/12/2028/1328.webp', left: 52, top: 52 });
});

it('requests only built tiles for a route as large as the map', () => {
  const { west, south, east, north } = MAP_BOUNDS;
  const diagonal: Coordinate[] = [
    [west, south],
    [east, north],
  ];
  const expectedPaths = listTiles(getTileRange(MAP_BOUNDS, 8)).map(({ x, y }) => getThumbnailTilePath(8, x, y));

  const { tiles } = getThumbnailLayout([diagonal], SIZE, TILE_ZOOMS);

  expect(tiles.map(({ path }) => path)).toEqual(expectedPaths);
});

it('uses no zoom above that of the park data', () => {
  const { tiles } = getThumbnailLayout([createPoints([0, 0], [100, 0])], SIZE, { ...TILE_ZOOMS, maxZoom: 10 });

  expect(tiles[0].path).toMatch(/^thumbnails\/10\//);
});

it('shows the map alone for a track with no points', () => {
  const { tiles, lines } = getThumbnailLayout([[]], SIZE, TILE_ZOOMS);

  expect(lines).toEqual([]);
  expect(tiles).not.toHaveLength(0);
});

it('keeps both ends of a track that is long enough to be sampled', () => {
  const track = Array.from({ length: 5001 }, (_, index) => createPoint(0, index));

  const { lines } = getThumbnailLayout([track], SIZE, TILE_ZOOMS);

  expect(lines).toEqual(getThumbnailLayout([createPoints([0, 0], [0, 5000])], SIZE, TILE_ZOOMS).lines);
});
