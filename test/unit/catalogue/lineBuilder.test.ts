import type { Coordinate } from '@/domain/geo/types';
import type { GroundSources } from '@/scripts/walks/groundIndex';
import { createLineBuilder } from '@/scripts/walks/lineBuilder';
import { createParkData } from '@/services/parkData';
import { PATH_GRAPH_DATASET } from '@/services/parkDatasets';
import { createFakeParkFiles } from '@/test/fakes/fakeParkFiles';
import { createPoint, createPoints } from '@/test/support/coordinates';
import { createGroundSources, createLinearDefinition, createWay, FOOTPATH_TAGS } from '@/test/support/ground';
import { createPathGraphBytes } from '@/test/support/pathGraphs';

const LINE = createPoints([0, 0], [1000, 0], [1200, 0], [2000, 0]);
const DEFINITION = createLinearDefinition(createPoint(0, 0), createPoint(2000, 0));
const A_ROAD = createWay({ highway: 'trunk' }, LINE);

async function createBuilder(overrides: Partial<GroundSources>, { isSample } = { isSample: false }) {
  const warnings: string[] = [];
  const builder = await createLineBuilder({
    isSample,
    loadSources: async () => createGroundSources({ ways: [createWay(FOOTPATH_TAGS, LINE)], ...overrides }),
    parkData: createParkData(createFakeParkFiles({ [PATH_GRAPH_DATASET.fileName]: createPathGraphBytes([LINE]) })),
    reportWarning: (message) => warnings.push(message),
  });

  return { builder, warnings };
}

function createHikingRoute(name: string, coordinates: Coordinate[]) {
  return { id: 1, tags: { name }, coordinates };
}

describe('an authored walk', () => {
  it('is omitted and reported by id when it has a fault', async () => {
    const { builder, warnings } = await createBuilder({ ways: [A_ROAD] });

    expect(builder.buildWalkLine(DEFINITION)).toBeNull();
    expect(warnings).toEqual([expect.stringMatching(/^Omitted the line of "test-walk": \d+ m along A roads/)]);
  });

  it('is omitted and reported when a waypoint is unreachable', async () => {
    const { builder, warnings } = await createBuilder({});

    expect(builder.buildWalkLine(createLinearDefinition(createPoint(0, 0), createPoint(0, 500)))).toBeNull();
    expect(warnings).toEqual([expect.stringContaining('no way connects waypoint "Start" to waypoint "Finish"')]);
  });

  it('is not checked against the generated ground of the sample', async () => {
    const { builder } = await createBuilder({ ways: [A_ROAD] }, { isSample: true });

    expect(builder.buildWalkLine(DEFINITION)).not.toBeNull();
  });
});

describe('an event', () => {
  it('keeps a line 4% shorter than its published length', async () => {
    const { builder } = await createBuilder({});

    expect(builder.buildEventLine({ ...DEFINITION, publishedLengthM: 2080 })).not.toBeNull();
  });

  it.each([1880, 2130])('loses a 2,000 m line when its published length is %d m', async (publishedLengthM) => {
    const { builder } = await createBuilder({});

    expect(builder.buildEventLine({ ...DEFINITION, publishedLengthM })).toBeNull();
  });
});

describe('a waymarked route', () => {
  it('runs from start to finish when its relation is reversed', async () => {
    const { builder } = await createBuilder({ hikingRoutes: [createHikingRoute('Test Way', [...LINE].reverse())] });

    expect(builder.buildHikingRouteLine('Test Way', DEFINITION)?.geometry.coordinates).toEqual(LINE);
  });

  it('takes the relation with its name and its ends', async () => {
    const hikingRoutes = [
      createHikingRoute('Other Way', createPoints([0, 0], [2000, 0])),
      createHikingRoute('Test Way Stage 1', createPoints([2000, 0], [5000, 0])),
      createHikingRoute('Test Way Stage 2', LINE),
    ];
    const { builder } = await createBuilder({ hikingRoutes });

    expect(builder.buildHikingRouteLine('Test Way', DEFINITION)?.geometry.coordinates).toEqual(LINE);
  });

  it('is off path across a gap in its relation', async () => {
    const ways = [createWay(FOOTPATH_TAGS, LINE.slice(0, 2)), createWay(FOOTPATH_TAGS, LINE.slice(2))];
    const { builder } = await createBuilder({ ways, hikingRoutes: [createHikingRoute('Test Way', LINE)] });

    expect(builder.buildHikingRouteLine('Test Way', DEFINITION)?.offPathRanges).toEqual([[1, 2]]);
  });

  it('is omitted and reported when the sources lack it', async () => {
    const { builder, warnings } = await createBuilder({});

    expect(builder.buildHikingRouteLine('Test Way', DEFINITION)).toBeNull();
    expect(warnings).toEqual([expect.stringContaining('no hiking route named "Test Way"')]);
  });
});
