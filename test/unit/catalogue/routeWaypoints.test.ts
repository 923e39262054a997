import { measureLine } from '@/domain/geo/line';
import { getOffPathLengthM } from '@/domain/walks/routeLine';
import type { OsmWay } from '@/scripts/sources/types';
import { createGroundIndex } from '@/scripts/walks/groundIndex';
import { routeWaypoints } from '@/scripts/walks/routeWaypoints';
import { createWalkRouter } from '@/scripts/walks/walkRouter';
import type { ResolvedWaypoint } from '@/scripts/walks/waypoints';
import { createPoints } from '@/test/support/coordinates';
import { createGroundSources, createWay, createWaypoint, FOOTPATH_TAGS } from '@/test/support/ground';
import { createPathGraph } from '@/test/support/pathGraphs';

const MAIN_PATH = createWay(FOOTPATH_TAGS, createPoints([0, 0], [500, 0], [1000, 0]));
const SIDE_PATH = createWay(FOOTPATH_TAGS, createPoints([500, 0], [500, 400]));
const START = createWaypoint(0, 0);
const FINISH = createWaypoint(1000, 0);

/** The routed lengths to the nearest 10 m, or the fault. */
function measureRoute(ways: OsmWay[], waypoints: ResolvedWaypoint[]) {
  const graph = createPathGraph(ways.map((way) => way.coordinates));
  const result = routeWaypoints(
    waypoints,
    createWalkRouter(graph, createGroundIndex(createGroundSources({ ways }), [])),
  );
  if (!result.ok) return result.fault;

  const line = measureLine(result.line.geometry.coordinates);
  return {
    lengthM: Math.round(line.lengthM / 10) * 10,
    offPathM: Math.round(getOffPathLengthM(line, result.line.offPathRanges) / 10) * 10,
  };
}

it.each(['track', 'trunk', 'secondary', 'unclassified'])(
  'prefers a longer public footpath to a highway=%s',
  (highway) => {
    const directWay = createWay({ highway }, createPoints([0, 0], [1000, 0]));
    const footpath = createWay(FOOTPATH_TAGS, createPoints([0, 0], [0, 200], [1000, 200], [1000, 0]));

    expect(measureRoute([directWay, footpath], [START, FINISH])).toEqual({ lengthM: 1400, offPathM: 0 });
  },
);

it('removes the short spur to a waypoint just inside a side turning', () => {
  const waypoints = [START, createWaypoint(500, 30), FINISH];

  expect(measureRoute([MAIN_PATH, SIDE_PATH], waypoints)).toEqual({ lengthM: 1000, offPathM: 0 });
});

it('keeps a short spur to a summit', () => {
  const waypoints = [START, createWaypoint(500, 30, { isSummit: true }), FINISH];

  expect(measureRoute([MAIN_PATH, SIDE_PATH], waypoints)).toEqual({ lengthM: 1060, offPathM: 0 });
});

it('leaves the path and returns to it for a summit 40 m away', () => {
  const waypoints = [START, createWaypoint(300, 40, { isSummit: true }), FINISH];

  expect(measureRoute([MAIN_PATH], waypoints)).toEqual({ lengthM: 1080, offPathM: 80 });
});

it('stays on the path for a summit 10 m away', () => {
  const waypoints = [START, createWaypoint(300, 10, { isSummit: true }), FINISH];

  expect(measureRoute([MAIN_PATH], waypoints)).toEqual({ lengthM: 1000, offPathM: 0 });
});

it('draws each off-path leg as a straight line', () => {
  const detour = [
    createWaypoint(200, 0),
    createWaypoint(500, 400, { isOffPath: true }),
    createWaypoint(800, 0, { isOffPath: true }),
  ];

  expect(measureRoute([MAIN_PATH], [START, ...detour, FINISH])).toEqual({ lengthM: 1400, offPathM: 1000 });
});

it('reports a waypoint more than 50 m from any way', () => {
  expect(measureRoute([MAIN_PATH], [START, createWaypoint(500, 60), FINISH])).toBe(
    'no way connects waypoint "0 0" to waypoint "500 60"',
  );
});

it('reports a waypoint on a way that joins no other', () => {
  const isolatedPath = createWay(FOOTPATH_TAGS, createPoints([0, 300], [100, 300]));

  expect(measureRoute([MAIN_PATH, isolatedPath], [START, createWaypoint(50, 300)])).toBe(
    'no way connects waypoint "0 0" to waypoint "50 300"',
  );
});
