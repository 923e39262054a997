import type { Trailhead, WalkDefinition } from '@/data/walks/types';
import { formatGridReference } from '@/domain/geo/nationalGrid';
import type { Coordinate } from '@/domain/geo/types';
import { projectToGrid } from '@/scripts/sources/gridProjection';
import type { NamedPlace, OsmPoint, OsmTags, OsmWay, Rings, TerrainGrid } from '@/scripts/sources/types';
import type { GroundSources } from '@/scripts/walks/groundIndex';
import type { ResolvedWaypoint } from '@/scripts/walks/waypoints';

import { createPoint, createPoints } from './coordinates';

export const FOOTPATH_TAGS = { highway: 'path', designation: 'public_footpath' };

export function createWay(tags: OsmTags, coordinates: Coordinate[]): OsmWay {
  return { id: 1, nodeIds: [], coordinates, tags };
}

/** A point eastM east of the origin of createPoint. */
export function createOsmPoint(tags: OsmTags, eastM = 0): OsmPoint {
  return { id: `n${eastM}`, point: createPoint(eastM, 0), tags };
}

export function createNamedPlace(name: string, localType: string, eastM: number): NamedPlace {
  return { name, localType, point: createPoint(eastM, 0) };
}

/** An area between two eastings of createPoint, reaching 1 km to the north and south. */
export function createStrip(westM: number, eastM: number): Rings {
  return [createPoints([westM, -1000], [eastM, -1000], [eastM, 1000], [westM, 1000], [westM, -1000])];
}

/** A plane, 5 km square around the origin of createPoint, that rises to the south. */
export function createSlope(slopeDeg: number): TerrainGrid {
  const { eastingM, northingM } = projectToGrid(createPoint(0, 0));
  const rowRiseM = 50 * Math.tan((slopeDeg * Math.PI) / 180);

  return {
    westEastingM: eastingM - 2500,
    northNorthingM: northingM + 2500,
    cellSizeM: 50,
    columnCount: 100,
    rowCount: 100,
    heightsM: Float32Array.from({ length: 100 * 100 }, (_, index) => Math.floor(index / 100) * rowRiseM),
  };
}

/** Flat, private land with nothing on it, apart from overrides. */
export function createGroundSources(overrides: Partial<GroundSources>): GroundSources {
  return { ways: [], areas: [], hikingRoutes: [], accessLand: [], terrain: createSlope(0), ...overrides };
}

export function createWaypoint(eastM: number, northM: number, flags?: Partial<ResolvedWaypoint>): ResolvedWaypoint {
  return {
    name: `${eastM} ${northM}`,
    point: createPoint(eastM, northM),
    isSummit: false,
    isOffPath: false,
    isSpur: false,
    hasUnmappedConcessionPath: false,
    ...flags,
  };
}

export function createLinearDefinition(startPoint: Coordinate, finishPoint: Coordinate): WalkDefinition {
  function createTrailhead(name: string, point: Coordinate): Trailhead {
    return { name, gridReference: formatGridReference(point, 10) ?? '', heightM: 0 };
  }

  return {
    id: 'test-walk',
    name: 'Test walk',
    description: '',
    start: createTrailhead('Start', startPoint),
    waypoints: [],
    finish: createTrailhead('Finish', finishPoint),
  };
}
