import { readFileSync } from 'node:fs';
import path from 'node:path';

import { writeArrayBuffer } from 'geotiff';
import sharp from 'sharp';

import { getBounds, MAP_BOUNDS } from '@/domain/geo/bounds';
import type { Coordinate } from '@/domain/geo/types';
import { getThumbnailTilePath, getTilePath } from '@/domain/park/paths';
import { getTileRange, listTiles, type TileAddress } from '@/domain/park/tileGrid';
import { readRasterSheet } from '@/scripts/tiles/readRasterSheet';
import { renderTiles } from '@/scripts/tiles/renderTiles';
import { planTiles } from '@/scripts/tiles/tilePlan';
import { createPoint } from '@/test/support/coordinates';
import { createTestMapModel } from '@/test/support/mapModels';
import { createSquare } from '@/test/support/sourceFiles';
import { createTemporaryDirectory } from '@/test/support/temporaryDirectory';

function getTileAt(point: Coordinate, zoom: number): TileAddress {
  return listTiles(getTileRange(getBounds([point]), zoom))[0];
}

describe('planTiles', () => {
  const parkBoundary = [createSquare(-5000, -5000, 10_000)];
  const tiles = planTiles(MAP_BOUNDS, { minZoom: 8, maxZoom: 14, detailZoom: 15 }, parkBoundary);

  it.each([
    { location: 'in the park', eastM: 0, zoom: 15, expectedCount: 1 },
    { location: '2 km outside the park', eastM: 7000, zoom: 15, expectedCount: 1 },
    { location: '3 km outside the park', eastM: 8000, zoom: 15, expectedCount: 0 },
    { location: '15 km outside the park', eastM: 20_000, zoom: 14, expectedCount: 1 },
  ])('has $expectedCount tile $location at zoom $zoom', ({ eastM, zoom, expectedCount }) => {
    const { x, y } = getTileAt(createPoint(eastM, 0), zoom);

    expect(tiles.filter((tile) => tile.x === x && tile.y === y)).toHaveLength(expectedCount);
  });

  it('encodes with less effort when there is no detail zoom', () => {
    const [tile] = planTiles(MAP_BOUNDS, { minZoom: 8, maxZoom: 8, detailZoom: null }, parkBoundary);

    expect(tile.effort).toBeLessThan(tiles[0].effort);
  });
});

describe('renderTiles', () => {
  const directory = createTemporaryDirectory();
  const point = createPoint(0, -1000);
  const { zoom, x, y } = getTileAt(point, 12);

  async function getDarkestValue(tilePath: string): Promise<number> {
    const { channels } = await sharp(readFileSync(path.join(directory, tilePath))).stats();

    return channels[1].min;
  }

  beforeAll(async () => {
    const model = await createTestMapModel({ namedPlaces: [{ name: 'Buxton', localType: 'Town', point }] });
    await renderTiles(model, [{ zoom, x, y, quality: 80, effort: 2 }], directory, {
      abortSignal: new AbortController().signal,
      reportProgress: jest.fn(),
    });
  });

  it('writes a 512-pixel WebP tile from a worker thread', async () => {
    const metadata = await sharp(path.join(directory, getTilePath(zoom, x, y))).metadata();

    expect(metadata).toMatchObject({ format: 'webp', width: 512, height: 512 });
  });

  it('draws a name on the map tile', async () => {
    expect(await getDarkestValue(getTilePath(zoom, x, y))).toBeLessThan(50);
  });

  it('leaves the name off the thumbnail tile', async () => {
    expect(await getDarkestValue(getThumbnailTilePath(zoom, x, y))).toBeGreaterThan(180);
  });
});

describe('readRasterSheet', () => {
  function createSheetFile(relativePath: string, epsgCode = 27700): string {
    const bytes = writeArrayBuffer(new Uint8Array(16), {
      width: 4,
      height: 4,
      ModelPixelScale: [2.5, 2.5, 0],
      ModelTiepoint: [0, 0, 0, 410_000, 390_000, 0],
      ProjectedCSTypeGeoKey: epsgCode,
    });

    return path.join(createTemporaryDirectory({ [relativePath]: new Uint8Array(bytes) }), relativePath);
  }

  it('reads a sheet’s extent and resolution', async () => {
    expect(await readRasterSheet(createSheetFile('SK18.tif'))).toMatchObject({
      product: 'vectorMapDistrict',
      gridBox: { minX: 410_000, minY: 389_990, maxX: 410_010, maxY: 390_000 },
      pixelSizeM: 2.5,
    });
  });

  it('recognises an Explorer sheet by its directory', async () => {
    expect((await readRasterSheet(createSheetFile('Explorer/sk18.tif'))).product).toBe('explorer');
  });

  it('rejects a sheet in another projection', async () => {
    await expect(readRasterSheet(createSheetFile('SK18.tif', 3857))).rejects.toThrow(/SK18\.tif.*3857, expected 27700/);
  });

  it('names a file that is not a TIFF', async () => {
    const filePath = path.join(createTemporaryDirectory({ 'SK18.tif': 'This is not an image.' }), 'SK18.tif');

    await expect(readRasterSheet(filePath)).rejects.toThrow(`Cannot read raster sheet ${filePath}`);
  });
});
