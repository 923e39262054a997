import { createLineString, measureLine } from '@/domain/geo/line';
import type { CarPark, Feature } from '@/domain/park/types';
import { createHeightGrid, encodeHeightGrid } from '@/domain/walks/heightGrid';
import { isCircular } from '@/domain/walks/routeLine';
import type { FollowableRoute, UserRoute, Walk } from '@/domain/walks/types';

import { createPoint, createPoints } from './coordinates';

/** Wider than the map, so that the grid has only its four corner nodes. */
const FLAT_GRID_SPACING_M = 100_000;
const FLAT_HEIGHT_M = 200;

/** A height grid file in which the whole map is FLAT_HEIGHT_M high. */
export const FLAT_HEIGHT_GRID_BYTES = encodeHeightGrid(createHeightGrid(() => FLAT_HEIGHT_M, FLAT_GRID_SPACING_M));

/** The length, ends and circular flag follow geometry, which defaults to 1 km due east of the test origin. */
function createRoute(
  geometry = createLineString(createPoints([0, 0], [1000, 0])),
): Omit<FollowableRoute, 'id' | 'name'> {
  const { coordinates } = geometry;

  return {
    geometry,
    offPathRanges: [],
    lengthM: Math.round(measureLine(coordinates).lengthM),
    ascentM: 0,
    maxHeightM: FLAT_HEIGHT_M,
    offPathLengthM: 0,
    circular: isCircular(coordinates),
    startPt: coordinates[0],
    endPt: coordinates[coordinates.length - 1],
    stiles: 0,
    gates: 0,
    passesPub: false,
    nearNTParking: false,
    nearNPParking: false,
    summitIds: [],
    turns: [],
  };
}

export function createWalk(overrides: Partial<Walk> = {}): Walk {
  return {
    ...createRoute(overrides.geometry),
    id: 'test-walk',
    name: 'Test walk',
    source: 'bundled',
    kind: 'day',
    description: 'A level walk across the fields.',
    startName: 'Tideswell',
    ...overrides,
  };
}

export function createUserRoute(overrides: Partial<UserRoute> = {}): UserRoute {
  return {
    ...createRoute(overrides.geometry),
    id: 'test-route',
    name: 'Test route',
    source: 'drawn',
    snapped: true,
    createdAt: '2027-01-09T09:00:00.000Z',
    updatedAt: '2027-01-09T09:00:00.000Z',
    ...overrides,
  };
}

/** A walk whose id is its name. It runs 1 km north from a start given in metres from the test origin. */
export function createWalkFrom(name: string, eastM: number, northM: number, overrides: Partial<Walk> = {}): Walk {
  const geometry = createLineString(createPoints([eastM, northM], [eastM, northM + 1000]));

  return createWalk({ id: name, name, geometry, ...overrides });
}

export function createFeature(kind: Feature['kind'], eastM: number, northM: number, name?: string): Feature {
  return { id: `${kind}-${eastM}-${northM}`, kind, name, point: createPoint(eastM, northM) };
}

export function createCarPark(eastM: number, northM: number, overrides: Partial<CarPark> = {}): CarPark {
  const id = `car-park-${eastM}-${northM}`;

  return { id, name: 'Test car park', operator: 'other', point: createPoint(eastM, northM), ...overrides };
}
