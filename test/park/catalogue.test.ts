import { BOUNDARY_WALK_STAGES, CHECKPOINT_EVENTS, LIMESTONE_WAY } from '@/data/badgeRoutes';
import { ETHELS } from '@/data/ethels';
import { WALK_DEFINITIONS } from '@/data/walks';
import { METRES_PER_MILE } from '@/domain/format/units';
import { getBounds } from '@/domain/geo/bounds';
import { createIndexedLine, findNearestProjection } from '@/domain/geo/indexedLine';
import { createPointIndex } from '@/domain/geo/pointIndex';
import { getDistanceM } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';
import { getGrade } from '@/domain/walks/grade';
import { isCircular } from '@/domain/walks/routeLine';
import type { BadgeRoute, Walk } from '@/domain/walks/types';
import { listWarnings, readBuildReport } from '@/scripts/build/buildReport';
import { createDirectoryParkFiles } from '@/scripts/build/directoryParkFiles';
import { PARK_DATA_DIRECTORY } from '@/scripts/build/projectPaths';
import { findSourceDirectory } from '@/scripts/build/realSources';
import { readParkBoundary } from '@/scripts/sources/geoJson';
import { createPolygonIndex } from '@/scripts/sources/polygonIndex';
import { SOURCE_PATHS } from '@/scripts/sources/sourcePaths';
import { resolveItinerary } from '@/scripts/walks/waypoints';
import { GAZETTEER_DATASET } from '@/services/gazetteerSearch';
import { createParkData } from '@/services/parkData';
import { BADGE_ROUTES_DATASET, WALKS_DATASET } from '@/services/parkDatasets';

const parkFiles = createDirectoryParkFiles(PARK_DATA_DIRECTORY);
const parkData = createParkData(parkFiles);
let walks: Walk[];
let dayWalks: Walk[];
let badgeRoutes: Record<string, BadgeRoute>;

beforeAll(async () => {
  walks = await parkData.loadDataset(WALKS_DATASET);
  dayWalks = walks.filter((walk) => walk.kind === 'day');
  badgeRoutes = Object.fromEntries(
    (await parkData.loadDataset(BADGE_ROUTES_DATASET)).map((route) => [route.id, route]),
  );
});

/** The boundary's vertices, and a lattice about 300 m apart inside it. */
async function listParkPoints(): Promise<Coordinate[]> {
  const boundary = await readParkBoundary(`${findSourceDirectory()}/${SOURCE_PATHS.parkBoundary}`);
  const { west, south, east, north } = getBounds(boundary.flat());
  const latticePoints: Coordinate[] = [];

  for (let longitude = west; longitude < east; longitude += 0.005) {
    for (let latitude = south; latitude < north; latitude += 0.003) latticePoints.push([longitude, latitude]);
  }

  return [...boundary.flat(), ...latticePoints.filter(createPolygonIndex([boundary]).containsPoint)];
}

describe('the walk catalogue', () => {
  it('builds every walk and badge route without a fault', () => {
    expect(listWarnings(readBuildReport(PARK_DATA_DIRECTORY), ['walks', 'badgeRoutes'])).toEqual([]);
  });

  it('has a walk for every definition and stage', () => {
    expect(walks.map(({ id }) => id)).toEqual([...WALK_DEFINITIONS, ...BOUNDARY_WALK_STAGES].map(({ id }) => id));
  });

  it('has at least 60 day walks', () => {
    expect(dayWalks.length).toBeGreaterThanOrEqual(60);
  });

  it('has at least 12 easy walks under 7 km', () => {
    expect(dayWalks.filter((walk) => getGrade(walk) === 'Easy' && walk.lengthM < 7000).length).toBeGreaterThanOrEqual(
      12,
    );
  });

  it('reaches every Ethel that is not reported private, and no other', () => {
    const expectedIds = ETHELS.filter((summit) => summit.access !== 'reportedPrivate').map((summit) => summit.id);

    expect(new Set(walks.flatMap((walk) => walk.summitIds))).toEqual(new Set(expectedIds));
  });

  it("leaves no point of the park more than 6 km from a walk's line", async () => {
    const vertices = createPointIndex(walks.flatMap((walk) => walk.geometry.coordinates.map((point) => ({ point }))));

    expect((await listParkPoints()).filter((point) => !vertices.findNearest(point, 6000))).toEqual([]);
  });

  it('starts every day walk within 400 m of a car park, station or settlement', async () => {
    const { places } = await parkData.loadDataset(GAZETTEER_DATASET);
    const trailheads = createPointIndex(
      places.filter(({ kind }) => ['carPark', 'station', 'settlement'].includes(kind)),
    );

    expect(dayWalks.filter((walk) => !trailheads.findNearest(walk.startPt, 400)).map(({ id }) => id)).toEqual([]);
  });

  it('keeps the file that launch reads under 1.3 MB', async () => {
    expect((await parkFiles.readBytes(WALKS_DATASET.fileName)).byteLength).toBeLessThan(1_300_000);
  });
});

describe('the badge routes', () => {
  it('starts each of the 20 Boundary Walk stages where the previous one finishes', () => {
    const stages = walks.filter((walk) => walk.kind === 'stage');
    const gapsM = stages.map((stage, index) => getDistanceM(stage.endPt, stages[(index + 1) % 20].startPt));

    expect(gapsM.filter((gapM) => gapM < 100)).toHaveLength(20);
  });

  it('closes the Boundary Walk', () => {
    expect(isCircular(badgeRoutes['boundary-walk'].geometry?.coordinates ?? [])).toBe(true);
  });

  it.each([
    ['boundary-walk', 190],
    ['limestone-way', 46],
    ['white-peak-walk', 26],
    ['grindleford-gallop', 21],
  ])('gives %s a line within 5%% of its published %d miles', (id, publishedMiles) => {
    expect(badgeRoutes[id].geometry).not.toBeNull();
    expect(Math.abs(badgeRoutes[id].lengthM / METRES_PER_MILE / publishedMiles - 1)).toBeLessThan(0.05);
  });

  it.each([...BOUNDARY_WALK_STAGES, LIMESTONE_WAY, ...CHECKPOINT_EVENTS])(
    'takes $id through its waypoints',
    (definition) => {
      const line = createIndexedLine(badgeRoutes[definition.id].geometry?.coordinates ?? []);

      expect(
        resolveItinerary(definition).filter(({ point }) => findNearestProjection(line, point).distanceFromLineM > 250),
      ).toEqual([]);
    },
  );

  it('invents no line for the Chatsworth Challenge', () => {
    expect(badgeRoutes['chatsworth-challenge']).toMatchObject({ lineSource: 'none', geometry: null });
  });
});
