import type { UnitSystem } from '@/domain/format/units';
import { filterRoutes, NO_FILTERS, type LengthBand, type WalkFilters } from '@/domain/walks/filters';
import { sortRoutesByDistance } from '@/domain/walks/sortRoutes';
import type { ListedRoute } from '@/domain/walks/types';
import { createPoint } from '@/test/support/coordinates';
import { createUserRoute, createWalk, createWalkFrom } from '@/test/support/routes';

function applyFilters(routes: ListedRoute[], filters: Partial<WalkFilters>, units: UnitSystem = 'metric') {
  return filterRoutes(routes, { ...NO_FILTERS, ...filters }, { units, newSummitIds: new Set(['unearned']) });
}

describe('filterRoutes', () => {
  it('keeps every route when no filter is on', () => {
    expect(applyFilters([createWalk(), createUserRoute()], {})).toHaveLength(2);
  });

  it.each<[keyof WalkFilters, ListedRoute]>([
    ['passesPub', createWalk({ passesPub: true })],
    ['nearNTParking', createWalk({ nearNTParking: true })],
    ['nearNPParking', createWalk({ nearNPParking: true })],
    ['isCircular', createWalk({ circular: true })],
    ['hasNewEthel', createWalk({ summitIds: ['earned', 'unearned'] })],
    ['isOwnRoute', createUserRoute()],
  ])('keeps only the matching route when %s is on', (filterName, matchingRoute) => {
    const routes = [createWalk({ summitIds: ['earned'] }), matchingRoute];

    expect(applyFilters(routes, { [filterName]: true })).toEqual([matchingRoute]);
  });

  it('combines filters with AND', () => {
    const both = createWalk({ passesPub: true, nearNTParking: true });
    const routes = [createWalk({ passesPub: true }), createWalk({ nearNTParking: true }), both];

    expect(applyFilters(routes, { passesPub: true, nearNTParking: true })).toEqual([both]);
  });

  it.each<[LengthBand, UnitSystem, number[]]>([
    ['short', 'metric', [7999]],
    ['medium', 'metric', [8000, 16_000]],
    ['long', 'metric', [16_001]],
    ['medium', 'imperial', [16_000, 16_001]],
  ])('limits the %s band in %s units', (lengthBand, units, expectedLengthsM) => {
    const routes = [7999, 8000, 16_000, 16_001].map((lengthM) => createWalk({ lengthM }));

    expect(applyFilters(routes, { lengthBand }, units).map(({ lengthM }) => lengthM)).toEqual(expectedLengthsM);
  });
});

describe('sortRoutesByDistance', () => {
  function getSortedNames(routes: ListedRoute[]): string[] {
    return sortRoutesByDistance(routes, createPoint(0, 0)).map(({ route }) => route.name);
  }

  it('sorts by ground distance, not by degrees', () => {
    const routes = [createWalkFrom('North', 0, 1100), createWalkFrom('East', 1000, 0)];

    expect(getSortedNames(routes)).toEqual(['East', 'North']);
  });

  it('puts the shorter of two routes from one start first', () => {
    const routes = [createWalk({ name: 'Long', lengthM: 9000 }), createWalk({ name: 'Short', lengthM: 3000 })];

    expect(getSortedNames(routes)).toEqual(['Short', 'Long']);
  });
});
