import { BOUNDARY_WALK_STAGES, CHECKPOINT_EVENTS, LIMESTONE_WAY } from '@/data/badgeRoutes';
import { ETHELS } from '@/data/ethels';
import { LANDMARKS } from '@/data/landmarks';
import { WALK_DEFINITIONS } from '@/data/walks';
import type { WalkDefinition } from '@/data/walks/types';
import { isWithinBounds, MAP_BOUNDS } from '@/domain/geo/bounds';
import { getWaypointCoordinate, resolveItinerary } from '@/scripts/walks/waypoints';

const DEFINITIONS = [...WALK_DEFINITIONS, ...BOUNDARY_WALK_STAGES, ...CHECKPOINT_EVENTS, LIMESTONE_WAY];

function findIds(isMatch: (definition: WalkDefinition) => boolean): string[] {
  return DEFINITIONS.filter(isMatch).map((definition) => definition.id);
}

it.each(['id', 'name'] as const)('gives every definition its own %s', (field) => {
  expect(new Set(DEFINITIONS.map((definition) => definition[field])).size).toBe(DEFINITIONS.length);
});

it('places every waypoint on the map', () => {
  expect(
    findIds((definition) => resolveItinerary(definition).some(({ point }) => !isWithinBounds(point, MAP_BOUNDS))),
  ).toEqual([]);
});

it('places every landmark on the map', () => {
  expect(LANDMARKS.filter((landmark) => !isWithinBounds(getWaypointCoordinate(landmark), MAP_BOUNDS))).toEqual([]);
});

it('names each summit waypoint after the Ethel with its id', () => {
  const namesById = new Map(ETHELS.map(({ id, name }) => [id, name.replace("'", '’')]));
  const waypoints = DEFINITIONS.flatMap((definition) => definition.waypoints);

  expect(
    waypoints.filter((waypoint) => 'summitId' in waypoint && waypoint.name !== namesById.get(waypoint.summitId)),
  ).toEqual([]);
});

it('describes every definition in two or three sentences', () => {
  expect(findIds(({ description }) => !/^([^.]+\.){2,3}$/.test(description))).toEqual([]);
});

it('leaves figures out of descriptions, because they would ignore the units setting', () => {
  expect(findIds(({ description }) => /\d/.test(description))).toEqual([]);
});

it('names the waypoint that has an invalid grid reference', () => {
  expect(() => getWaypointCoordinate({ name: 'Cave Dale', gridReference: 'SK 148 82' })).toThrow('Cave Dale');
});
