import { normaliseText } from '@/domain/search/normaliseText';
import type { Place } from '@/domain/search/types';

import type { UserRoute } from './types';

const MAX_ROUTE_COUNT = 3;

/**
 * Adds the user's routes whose names match query to the gazetteer's places. Routes are often named after a place,
 * so they follow the best place unless query is a route's whole name.
 */
export function addMatchingRoutes(places: Place[], routes: readonly UserRoute[], query: string): Place[] {
  const queryKey = normaliseText(query);
  if (queryKey === '') return places;

  const matches = routes
    .map((route) => ({ route, nameKey: normaliseText(route.name) }))
    .filter(({ nameKey }) => ` ${nameKey}`.includes(` ${queryKey}`))
    .sort((first, second) => first.nameKey.length - second.nameKey.length)
    .slice(0, MAX_ROUTE_COUNT);
  const routePlaces = matches.map(({ route }): Place => ({
    id: route.id,
    name: route.name,
    kind: 'walk',
    description: 'My route',
    point: route.startPt,
  }));
  const insertionIndex = matches[0]?.nameKey === queryKey ? 0 : 1;

  return [...places.slice(0, insertionIndex), ...routePlaces, ...places.slice(insertionIndex)];
}
