import { createLineString } from '@/domain/geo/line';
import type { Coordinate } from '@/domain/geo/types';
import type { Summit, SummitAccess } from '@/domain/park/types';
import type { RouteLine } from '@/domain/walks/types';
import type { OsmTags } from '@/scripts/sources/types';
import { createGroundIndex, type GroundSources } from '@/scripts/walks/groundIndex';
import { findWalkFaults } from '@/scripts/walks/walkFaults';
import type { ResolvedWaypoint } from '@/scripts/walks/waypoints';
import { createPoint, createPoints } from '@/test/support/coordinates';
import { getEthel } from '@/test/support/ethels';
import {
  createGroundSources,
  createSlope,
  createStrip,
  createWay,
  createWaypoint,
  FOOTPATH_TAGS,
} from '@/test/support/ground';

interface Surroundings extends Partial<GroundSources> {
  waypoints?: ResolvedWaypoint[];
  summits?: Summit[];
}

const ACCESS_LAND = [createStrip(-100, 2000)];

function createEastwardLine(lengthM: number): Coordinate[] {
  return createPoints([0, 0], [lengthM, 0]);
}

function createSummit(eastM: number, northM: number, access: SummitAccess): Summit {
  return { ...getEthel('Gun'), point: createPoint(eastM, northM), access };
}

function checkLine(line: RouteLine, { waypoints = [], summits = [], ...sources }: Surroundings): string[] {
  return findWalkFaults({ line, waypoints }, createGroundIndex(createGroundSources(sources), summits), summits);
}

function checkWay(tags: OsmTags, coordinates: Coordinate[], surroundings?: Surroundings): string[] {
  const line = { geometry: createLineString(coordinates), offPathRanges: [] };

  return checkLine(line, { ways: [createWay(tags, coordinates)], ...surroundings });
}

function checkOffPathLeg(lengthM: number, surroundings: Surroundings): string[] {
  return checkLine({ geometry: createLineString(createEastwardLine(lengthM)), offPathRanges: [[0, 1]] }, surroundings);
}

describe('spurs', () => {
  const lineWithSpur = createPoints([0, 0], [500, 0], [500, 200], [500, 0], [1000, 0]);

  it('reports a spur that no waypoint intends', () => {
    expect(checkWay(FOOTPATH_TAGS, lineWithSpur)).toEqual([
      expect.stringMatching(/^accidental spur to SK \d{4} \d{4}$/),
    ]);
  });

  it('accepts a spur to a waypoint marked isSpur', () => {
    expect(checkWay(FOOTPATH_TAGS, lineWithSpur, { waypoints: [createWaypoint(500, 200, { isSpur: true })] })).toEqual(
      [],
    );
  });

  it('accepts a loop that is reached and left by the same path', () => {
    expect(checkWay(FOOTPATH_TAGS, createPoints([0, 0], [500, 0], [800, 200], [800, -200], [500, 0], [0, 0]))).toEqual(
      [],
    );
  });
});

describe('A roads', () => {
  it('reports 510 m outside a settlement', () => {
    expect(checkWay({ highway: 'primary' }, createEastwardLine(510))).toEqual([
      expect.stringContaining('510 m along A roads'),
    ]);
  });

  it('accepts 490 m outside a settlement', () => {
    expect(checkWay({ highway: 'primary' }, createEastwardLine(490))).toEqual([]);
  });

  it('accepts any length inside a settlement', () => {
    const areas = [{ tags: { landuse: 'residential' }, rings: createStrip(0, 1000) }];

    expect(checkWay({ highway: 'trunk' }, createEastwardLine(1000), { areas })).toEqual([]);
  });
});

describe('the right to walk', () => {
  const line = createEastwardLine(260);

  it('reports 260 m of track with no recorded right', () => {
    expect(checkWay({ highway: 'track' }, line)).toEqual([
      expect.stringContaining('260 m along ways with no recorded right'),
    ]);
  });

  it('accepts a 240 m gap in the recorded rights', () => {
    expect(checkWay({ highway: 'track' }, createEastwardLine(240))).toEqual([]);
  });

  it.each<[string, OsmTags, Surroundings]>([
    ['a public bridleway', { highway: 'track', designation: 'public_bridleway' }, {}],
    ['a public lane', { highway: 'unclassified' }, {}],
    ['a path tagged as permissive', { highway: 'path', foot: 'permissive' }, {}],
    ['a track on access land', { highway: 'track' }, { accessLand: ACCESS_LAND }],
    ['a track on a waymarked route', { highway: 'track' }, { hikingRoutes: [{ id: 1, tags: {}, coordinates: line }] }],
    [
      'the concession path of a permissive summit',
      { highway: 'path' },
      { summits: [createSummit(260, 0, 'permissive')] },
    ],
  ])('accepts %s', (_, tags, surroundings) => {
    expect(checkWay(tags, line, surroundings)).toEqual([]);
  });
});

describe('off-path legs', () => {
  const LEAVES_ACCESS_LAND = [expect.stringContaining('leaves access land')];

  it('accepts a leg on access land', () => {
    expect(checkOffPathLeg(1000, { accessLand: ACCESS_LAND })).toEqual([]);
  });

  it('reports a leg across a field between two areas of access land', () => {
    expect(checkOffPathLeg(1000, { accessLand: [createStrip(0, 400), createStrip(450, 1000)] })).toEqual(
      LEAVES_ACCESS_LAND,
    );
  });

  it('accepts the last 50 m to a summit outside access land', () => {
    expect(checkOffPathLeg(50, { waypoints: [createWaypoint(50, 0, { isSummit: true })] })).toEqual([]);
  });

  it('reports the last 60 m to a summit outside access land', () => {
    expect(checkOffPathLeg(60, { waypoints: [createWaypoint(60, 0, { isSummit: true })] })).toEqual(LEAVES_ACCESS_LAND);
  });

  it.each<[SummitAccess, unknown[]]>([
    ['permissive', []],
    ['accessLand', LEAVES_ACCESS_LAND],
  ])('allows an unmapped concession path only to a permissive summit (%s)', (access, expectedFaults) => {
    const waypoints = [createWaypoint(400, 0, { isSummit: true, hasUnmappedConcessionPath: true })];

    expect(checkOffPathLeg(400, { waypoints, summits: [createSummit(400, 0, access)] })).toEqual(expectedFaults);
  });

  it.each([500, 503, 505])('reports a river crossed after %d m', (eastM) => {
    const ways = [createWay({ waterway: 'river' }, createPoints([eastM, -100], [eastM, 100]))];

    expect(checkOffPathLeg(1000, { accessLand: ACCESS_LAND, ways })).toEqual([
      expect.stringContaining('crosses a river'),
    ]);
  });

  it('accepts a leg across a stream', () => {
    const ways = [createWay({ waterway: 'stream' }, createPoints([500, -100], [500, 100]))];

    expect(checkOffPathLeg(1000, { accessLand: ACCESS_LAND, ways })).toEqual([]);
  });

  it('reports a leg across open water', () => {
    const areas = [{ tags: { natural: 'water' }, rings: createStrip(500, 520) }];

    expect(checkOffPathLeg(1000, { accessLand: ACCESS_LAND, areas })).toEqual([
      expect.stringContaining('crosses open water'),
    ]);
  });

  it('reports a level leg along a slope of 31°', () => {
    expect(checkOffPathLeg(1000, { accessLand: ACCESS_LAND, terrain: createSlope(31) })).toEqual([
      expect.stringContaining('slope over 30°'),
    ]);
  });

  it('accepts a leg on a slope of 29°', () => {
    expect(checkOffPathLeg(1000, { accessLand: ACCESS_LAND, terrain: createSlope(29) })).toEqual([]);
  });
});

describe('private summits', () => {
  it('reports a line that reaches one', () => {
    const summits = [createSummit(500, 20, 'reportedPrivate')];

    expect(checkWay(FOOTPATH_TAGS, createEastwardLine(1000), { summits })).toEqual([
      'line reaches summit "Gun", which is reported private',
    ]);
  });

  it('accepts a right of way that passes 50 m from one', () => {
    expect(
      checkWay(FOOTPATH_TAGS, createEastwardLine(1000), { summits: [createSummit(500, 50, 'reportedPrivate')] }),
    ).toEqual([]);
  });
});
