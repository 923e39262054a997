import type { WalkDefinition } from '@/data/walks/types';
import { createLineString } from '@/domain/geo/line';
import { isCircular } from '@/domain/walks/routeLine';
import type { RouteLine } from '@/domain/walks/types';
import { buildBadgeRoutes } from '@/scripts/walks/badgeRoutesStage';
import type { LineBuilder } from '@/scripts/walks/lineBuilder';
import { resolveItinerary } from '@/scripts/walks/waypoints';

function joinWaypoints(definition: WalkDefinition): RouteLine {
  return { geometry: createLineString(resolveItinerary(definition).map(({ point }) => point)), offPathRanges: [] };
}

function buildRoutesById(overrides?: Partial<LineBuilder>) {
  const badgeRoutes = buildBadgeRoutes({
    buildEventLine: joinWaypoints,
    buildHikingRouteLine: (_, definition) => joinWaypoints(definition),
    ...overrides,
  });

  return Object.fromEntries(badgeRoutes.map((route) => [route.id, route]));
}

it('joins the stages into one circuit for the whole Boundary Walk', () => {
  expect(isCircular(buildRoutesById()['boundary-walk'].geometry?.coordinates ?? [])).toBe(true);
});

it('omits the whole Boundary Walk with a stage that the sources lack', () => {
  const routes = buildRoutesById({
    buildHikingRouteLine: (_, definition) => (definition.id === 'boundary-walk-7' ? null : joinWaypoints(definition)),
  });

  expect(Object.keys(buildRoutesById()).filter((id) => !(id in routes))).toEqual(['boundary-walk', 'boundary-walk-7']);
});

it('gives the Chatsworth Challenge its published length and no line', () => {
  expect(buildRoutesById()['chatsworth-challenge']).toMatchObject({
    lineSource: 'none',
    geometry: null,
    lengthM: 35_406,
    publishedLengthM: 35_406,
  });
});

it('keeps an event whose line cannot be routed, so that one can be imported', () => {
  expect(buildRoutesById({ buildEventLine: () => null })['white-peak-walk']).toMatchObject({
    lineSource: 'none',
    geometry: null,
  });
});
