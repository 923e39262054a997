import { createLineString } from '@/domain/geo/line';
import { projectLatitude } from '@/domain/geo/planar';
import { createHeightGrid, encodeHeightGrid } from '@/domain/walks/heightGrid';
import { createParkData } from '@/services/parkData';
import * as datasets from '@/services/parkDatasets';
import { analyseRouteLine, reverseRoute } from '@/services/routeAnalysis';
import { createFakeParkFiles } from '@/test/fakes/fakeParkFiles';
import { createPoint, createPoints } from '@/test/support/coordinates';
import { createPathGraphBytes } from '@/test/support/pathGraphs';
import { createCarPark, createFeature, createWalk } from '@/test/support/routes';

/** 1 km east to a junction, then 1 km north up a slope of 1 in 20. */
const LINE = { geometry: createLineString(createPoints([0, 0], [1000, 0], [1000, 1000])), offPathRanges: [] };

const parkData = createParkData(
  createFakeParkFiles({
    [datasets.HEIGHT_GRID_DATASET.fileName]: encodeHeightGrid(
      createHeightGrid(([, latitude]) => projectLatitude(latitude) / 20, 5000),
    ),
    [datasets.PATH_GRAPH_DATASET.fileName]: createPathGraphBytes([
      LINE.geometry.coordinates,
      createPoints([1000, 0], [2000, 0]),
    ]),
    [datasets.FEATURES_DATASET.fileName]: [
      createFeature('stile', 200, 0),
      createFeature('gate', 400, 0),
      createFeature('gate', 1000, 500),
      createFeature('gate', 1500, 0),
      createFeature('pub', 700, 80),
    ],
    [datasets.CAR_PARKS_DATASET.fileName]: [
      createCarPark(0, 300, { operator: 'NT' }),
      createCarPark(1000, 1100, { operator: 'NP' }),
    ],
    [datasets.SUMMITS_DATASET.fileName]: [{ id: 'top', point: createPoint(1000, 1000) }],
  }),
);

describe('analyseRouteLine', () => {
  it('measures the length and the ascent', async () => {
    expect(await analyseRouteLine(parkData, LINE)).toMatchObject({ lengthM: 2000, ascentM: 50 });
  });

  it('measures the off-path legs', async () => {
    expect(await analyseRouteLine(parkData, { ...LINE, offPathRanges: [[1, 2]] })).toMatchObject({
      offPathLengthM: 1000,
    });
  });

  it('counts the stiles, gates and pubs on the line', async () => {
    expect(await analyseRouteLine(parkData, LINE)).toMatchObject({ stiles: 1, gates: 2, passesPub: true });
  });

  it('tests only the start for the car park filters', async () => {
    expect(await analyseRouteLine(parkData, LINE)).toMatchObject({ nearNTParking: true, nearNPParking: false });
  });

  it('finds the Ethels', async () => {
    expect(await analyseRouteLine(parkData, LINE)).toMatchObject({ summitIds: ['top'] });
  });

  it('finds the turns', async () => {
    expect(await analyseRouteLine(parkData, LINE)).toMatchObject({ turns: [{ index: 1, direction: 'left' }] });
  });
});

describe('reverseRoute', () => {
  it('analyses the line from its other end', async () => {
    expect(await reverseRoute(parkData, createWalk(LINE))).toMatchObject({
      startPt: createPoint(1000, 1000),
      ascentM: 0,
      nearNPParking: true,
      turns: [{ direction: 'right' }],
    });
  });

  it('keeps the id and the name', async () => {
    const identity = { id: 'ridge', name: 'The Ridge' };

    expect(await reverseRoute(parkData, createWalk({ ...LINE, ...identity }))).toMatchObject(identity);
  });
});
