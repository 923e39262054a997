import { ETHELS } from '@/data/ethels';
import type { Coordinate } from '@/domain/geo/types';
import { getGridBox } from '@/scripts/sources/gridBox';
import type { NamedPlace } from '@/scripts/sources/types';
import { MIN_TEXT_SIZE_PT } from '@/scripts/tiles/labels/labelStyles';
import { placeLabels } from '@/scripts/tiles/labels/placeLabels';
import type { Label } from '@/scripts/tiles/labels/types';
import type { SheetProduct } from '@/scripts/tiles/rasterSheets';
import { containsBox, intersectsBox, projectBounds, projectToWorld } from '@/scripts/tiles/worldPlane';
import { createPoint, createPoints } from '@/test/support/coordinates';
import {
  createMapWay,
  createTestMapModel,
  getConeHeightM,
  listLabelTexts,
  TEST_MAP_BOUNDS,
} from '@/test/support/mapModels';

const ORIGIN = createPoint(0, 0);
const MAM_TOR = { ...ETHELS[0], name: 'Mam Tor', heightM: 517, point: ORIGIN };

function createVillage(name: string, point: Coordinate): NamedPlace {
  return { name, localType: 'Village', point };
}

function listRuns(labels: Label[]) {
  return labels.flatMap((label) => (label.type === 'text' ? label.runs : []));
}

describe.each([10, 12, 14])('a crowded map at zoom %i', (zoom) => {
  let labels: Label[];

  beforeAll(async () => {
    const namedPlaces = Array.from({ length: 400 }, (_, index) =>
      createVillage(`Village ${index}`, createPoint((index % 20) * 310 - 2950, Math.floor(index / 20) * 310 - 2950)),
    );
    labels = placeLabels(await createTestMapModel({ namedPlaces, summits: [MAM_TOR] }), zoom);
  });

  it('has no overlapping labels', () => {
    const boxes = labels.flatMap((label) => label.boxes);

    expect(boxes.filter((box) => boxes.some((other) => other !== box && intersectsBox(box, other)))).toEqual([]);
  });

  it('has no label cut by the edge of the map', () => {
    const extent = projectBounds(TEST_MAP_BOUNDS, zoom);

    expect(labels.flatMap((label) => label.boxes).filter((box) => !containsBox(extent, box))).toEqual([]);
  });

  it('has only legible text', () => {
    const [smallestSizePt] = listRuns(labels)
      .map(({ style }) => style.sizePt)
      .sort((first, second) => first - second);

    expect(smallestSizePt).toBeGreaterThanOrEqual(MIN_TEXT_SIZE_PT);
  });
});

it('names a village once when two sources spell and position it differently', async () => {
  const model = await createTestMapModel({
    points: [{ id: 'n1', point: ORIGIN, tags: { place: 'village', name: "Miller's Dale" } }],
    namedPlaces: [createVillage('Millers Dale', createPoint(1200, 0))],
  });

  expect(listLabelTexts(placeLabels(model, 15))).toHaveLength(1);
});

it('sets a straight apostrophe as a typographic one', async () => {
  const river = createMapWay(1, { waterway: 'river', name: "Monk's Brook" }, createPoints([-900, 900], [900, 900]));
  const model = await createTestMapModel({ namedPlaces: [createVillage("Miller's Dale", ORIGIN)], ways: [river] });

  expect(listLabelTexts(placeLabels(model, 14))).toEqual(['Miller’s Dale', 'Monk’s Brook']);
});

it('names both of two distant villages that share a name', async () => {
  const namedPlaces = [createVillage('Hope', createPoint(-2000, 0)), createVillage('Hope', createPoint(2000, 0))];

  expect(listLabelTexts(placeLabels(await createTestMapModel({ namedPlaces }), 14))).toEqual(['Hope', 'Hope']);
});

it('puts an Ethel’s triangle exactly on its summit', async () => {
  const [symbol] = placeLabels(await createTestMapModel({ summits: [MAM_TOR] }), 14);

  expect(symbol).toMatchObject({ symbol: 'ethel', center: projectToWorld(ORIGIN, 14) });
});

it('labels an Ethel with its name and height', async () => {
  expect(listLabelTexts(placeLabels(await createTestMapModel({ summits: [MAM_TOR] }), 14))).toEqual(['Mam Tor/517 m']);
});

it('breaks a long name into two balanced lines', async () => {
  const model = await createTestMapModel({ namedPlaces: [createVillage('Ashford in the Water', ORIGIN)] });

  expect(listLabelTexts(placeLabels(model, 14))).toEqual(['Ashford in/the Water']);
});

it('moves a name off a footpath that runs through its point', async () => {
  const footpath = createMapWay(1, { designation: 'public_footpath' }, createPoints([-1000, 0], [1000, 0]));
  const model = await createTestMapModel({ namedPlaces: [createVillage('Edale', ORIGIN)], ways: [footpath] });

  const [label] = placeLabels(model, 14);

  expect(label.boxes[0].maxY).toBeLessThan(projectToWorld(ORIGIN, 14).y);
});

it('keeps a name clear of the mark of a walk that starts in the village', async () => {
  const model = await createTestMapModel({ namedPlaces: [createVillage('Edale', ORIGIN)], trailheads: [ORIGIN] });

  const [label] = placeLabels(model, 12);

  expect(projectToWorld(ORIGIN, 12).y - label.boxes[0].maxY).toBeGreaterThan(20);
});

it.each([-900, 900])('sets a river’s name upright when it flows from %i m east', async (eastM) => {
  const river = createMapWay(1, { waterway: 'river', name: 'Noe' }, createPoints([eastM, 0], [-eastM, 0]));

  const runs = listRuns(placeLabels(await createTestMapModel({ ways: [river] }), 14));

  expect(runs).toMatchObject([...'Noe'].map((text) => ({ text, angleRad: expect.closeTo(0) })));
});

it('labels every 50 m contour of a hill and no other', async () => {
  const texts = listLabelTexts(placeLabels(await createTestMapModel({ getHeightM: getConeHeightM }), 14));

  expect(new Set(texts)).toEqual(new Set(['200', '250', '300', '350', '400', '450', '500', '550']));
});

it('omits toilets that are for customers only', async () => {
  const points = [{ id: 'n1', point: ORIGIN, tags: { amenity: 'toilets', access: 'customers' } }];

  expect(placeLabels(await createTestMapModel({ points }), 15)).toEqual([]);
});

describe('over a raster sheet', () => {
  async function listTextsOverSheet(product: SheetProduct, zoom: number): Promise<string[]> {
    const model = await createTestMapModel({
      summits: [MAM_TOR],
      namedPlaces: [createVillage('Edale', createPoint(0, 2000))],
    });
    const sheet = { filePath: 'SK17.tif', product, gridBox: getGridBox(TEST_MAP_BOUNDS), pixelSizeM: 2.5 };

    return listLabelTexts(placeLabels({ ...model, sheets: [sheet] }, zoom));
  }

  it('adds heights but no names to VectorMap District', async () => {
    expect(await listTextsOverSheet('vectorMapDistrict', 14)).toEqual(['517 m']);
  });

  it('adds no text to Explorer', async () => {
    expect(await listTextsOverSheet('explorer', 14)).toEqual([]);
  });

  it('keeps the names at a zoom too low for the sheet', async () => {
    expect(await listTextsOverSheet('explorer', 13)).toEqual(['Edale', 'Mam Tor/517 m']);
  });
});
