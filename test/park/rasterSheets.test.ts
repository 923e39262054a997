import { readFileSync } from 'node:fs';
import path from 'node:path';

import proj4 from 'proj4';
import sharp from 'sharp';

import type { Coordinate } from '@/domain/geo/types';
import { PROJECT_DIRECTORY } from '@/scripts/build/projectPaths';
import { getRangeBox, PIXELS_PER_POINT, projectToWorld } from '@/scripts/tiles/worldPlane';
import { createMapWay, createTestMapModel, drawBlock, getConeHeightM } from '@/test/support/mapModels';
import { createTemporaryDirectory } from '@/test/support/temporaryDirectory';

/** A real VectorMap District sheet of Dorset: 4,000 pixels of 2.5 m a side. */
const SHEET_PATH = path.join(PROJECT_DIRECTORY, '../shared/facts/os-raster-sample/SU00.tif');
const SHEET = { westM: 400_000, northM: 110_000, pixelSizeM: 2.5, sizePx: 4000 };
const DORSET_BOUNDS = { west: -2.05, south: 50.75, east: -1.8, north: 50.95 };
/** The south-east of the sheet, and some ground beyond it. */
const BLOCK = { zoom: 14, minX: 8104, minY: 5496, maxX: 8107, maxY: 5499 };
const PATCH_SIZE_PX = 100;

/** The sheet's own datum parameters in a second library, so that the test does not share the renderer's projection. */
const NATIONAL_GRID = proj4(
  '+proj=tmerc +lat_0=49 +lon_0=-2 +k=0.9996012717 +x_0=400000 +y_0=-100000 +ellps=airy ' +
    '+towgs84=446.448,-125.157,542.06,0.15,0.247,0.842,-20.489',
);

type GridPoint = [eastingM: number, northingM: number];
/** The red channel of an image at a National Grid position. */
type ImageSampler = (position: GridPoint) => number;

function getCoordinate(position: GridPoint): Coordinate {
  return NATIONAL_GRID.inverse(position);
}

async function readSheet(): Promise<ImageSampler> {
  const pixels = await sharp(SHEET_PATH).extractChannel('red').raw().toBuffer();
  const { westM, northM, pixelSizeM, sizePx } = SHEET;

  return ([eastingM, northingM]) =>
    pixels[Math.floor((northM - northingM) / pixelSizeM) * sizePx + Math.floor((eastingM - westM) / pixelSizeM)];
}

async function drawMap(options: Parameters<typeof createTestMapModel>[0] = {}): Promise<ImageSampler> {
  const model = await createTestMapModel({ bounds: DORSET_BOUNDS, rasterSheetPaths: [SHEET_PATH], ...options });
  const context = await drawBlock(model, BLOCK);
  const { data, width } = context.getImageData(0, 0, context.canvas.width, context.canvas.height);
  const { minX, minY } = getRangeBox(BLOCK);

  return (position) => {
    const { x, y } = projectToWorld(getCoordinate(position), BLOCK.zoom);

    return data[4 * (Math.floor((y - minY) * PIXELS_PER_POINT) * width + Math.floor((x - minX) * PIXELS_PER_POINT))];
  };
}

/** The values at the centres of a square of the sheet's pixels. */
function samplePatch(sampleImage: ImageSampler, [westM, southM]: GridPoint): number[] {
  const offsetsM = Array.from({ length: PATCH_SIZE_PX }, (_, index) => (index + 0.5) * SHEET.pixelSizeM);

  return offsetsM.flatMap((northM) => offsetsM.map((eastM) => sampleImage([westM + eastM, southM + northM])));
}

function getMeanDifference(first: number[], second: number[]): number {
  return first.reduce((total, value, index) => total + Math.abs(value - second[index]), 0) / first.length;
}

/** The length of the shift, of up to 15 m along each axis, at which the sheet best matches the drawn map. */
function measureMisalignmentM(sampleMap: ImageSampler, sampleSheet: ImageSampler, [westM, southM]: GridPoint): number {
  const drawnPatch = samplePatch(sampleMap, [westM, southM]);
  const shiftsM = Array.from({ length: 13 }, (_, index) => (index - 6) * SHEET.pixelSizeM);
  const matches = shiftsM.flatMap((eastM) =>
    shiftsM.map((northM) => ({
      shiftM: Math.hypot(eastM, northM),
      difference: getMeanDifference(drawnPatch, samplePatch(sampleSheet, [westM + eastM, southM + northM])),
    })),
  );

  return matches.sort((first, second) => first.difference - second.difference)[0].shiftM;
}

const TOWN_CORNER: GridPoint = [408_000, 102_000];
const FOOTPATH = createMapWay(1, { designation: 'public_footpath' }, [
  getCoordinate(TOWN_CORNER),
  getCoordinate([408_250, 102_250]),
]);

let sampleSheet: ImageSampler;
let samplePlainMap: ImageSampler;

beforeAll(async () => {
  sampleSheet = await readSheet();
  samplePlainMap = await drawMap();
});

function getChangeFromPlainMap(sampleMap: ImageSampler, corner = TOWN_CORNER): number {
  return getMeanDifference(samplePatch(sampleMap, corner), samplePatch(samplePlainMap, corner));
}

it.each<GridPoint>([
  [404_900, 100_400],
  [404_900, 103_900],
  [407_900, 101_900],
  [409_600, 100_400],
  [408_900, 103_900],
])('aligns the sheet to 5 m at %i, %i', (eastingM, northingM) => {
  expect(measureMisalignmentM(samplePlainMap, sampleSheet, [eastingM, northingM])).toBeLessThan(5);
});

it('draws contours and relief over a VectorMap District sheet', async () => {
  expect(getChangeFromPlainMap(await drawMap({ getHeightM: getConeHeightM }))).toBeGreaterThan(1);
});

it('draws a footpath over a VectorMap District sheet', async () => {
  expect(getChangeFromPlainMap(await drawMap({ ways: [FOOTPATH] }))).toBeGreaterThan(1);
});

describe('the colours of a VectorMap District sheet', () => {
  const WOOD_EDGE_CORNER: GridPoint = [408_700, 103_200];
  const SHEET_REDS = { ground: 0xfd, wood: 0xe3 };

  /** The map's median red where the sheet shows cover. */
  function getRedOfCover(sampleMap: ImageSampler, cover: keyof typeof SHEET_REDS): number {
    const sheetReds = samplePatch(sampleSheet, WOOD_EDGE_CORNER);
    const reds = samplePatch(sampleMap, WOOD_EDGE_CORNER).filter((_, index) => sheetReds[index] === SHEET_REDS[cover]);

    return Uint8Array.from(reds).sort()[Math.floor(reds.length / 2)];
  }

  it('keeps a wood darker than the green of low ground', async () => {
    const sampleMap = await drawMap({ getHeightM: () => 105 });

    expect(getRedOfCover(sampleMap, 'ground') - getRedOfCover(sampleMap, 'wood')).toBeGreaterThan(20);
  });

  it('gives access land the colour that it has on the drawn map', async () => {
    const corners: GridPoint[] = [TOWN_CORNER, [411_000, 103_000], [408_000, 105_000], TOWN_CORNER];
    const accessLand = [[corners.map(getCoordinate)]];
    const expectedRed = getRedOfCover(await drawMap({ accessLand, rasterSheetPaths: [] }), 'ground');

    const red = getRedOfCover(await drawMap({ accessLand }), 'ground');

    expect(Math.abs(red - expectedRed)).toBeLessThanOrEqual(0xff - SHEET_REDS.ground);
  });
});

it('does not draw a road again over a sheet', async () => {
  expect(getChangeFromPlainMap(await drawMap({ ways: [{ ...FOOTPATH, tags: { highway: 'primary' } }] }))).toBe(0);
});

it('does not draw a footpath again over an Explorer sheet', async () => {
  const directory = createTemporaryDirectory({ 'explorer/SU00.tif': readFileSync(SHEET_PATH) });
  const rasterSheetPaths = [path.join(directory, 'explorer/SU00.tif')];

  const patch = samplePatch(await drawMap({ rasterSheetPaths, ways: [FOOTPATH] }), TOWN_CORNER);

  expect(patch).toEqual(samplePatch(await drawMap({ rasterSheetPaths }), TOWN_CORNER));
});

it('draws the vector map beyond the edge of the sheet', async () => {
  expect(getChangeFromPlainMap(await drawMap({ rasterSheetPaths: [] }), [410_020, 102_000])).toBe(0);
});
