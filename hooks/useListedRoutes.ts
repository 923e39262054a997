import { useMemo } from 'react';

import { filterRoutes } from '@/domain/walks/filters';
import type { ListedRoute } from '@/domain/walks/types';

import { useAppStore } from './useAppStore';
import { useNewSummits } from './useNewSummits';
import { useUnits } from './useUnits';

/** The bundled walks, then the user's own routes. */
export function useListedRoutes(): ListedRoute[] {
  const walks = useAppStore('park', (state) => state.walks);
  const userRoutes = useAppStore('userRoutes', (state) => state.routes);

  return useMemo(() => [...walks, ...userRoutes], [walks, userRoutes]);
}

export function useFilteredRoutes(): ListedRoute[] {
  const routes = useListedRoutes();
  const filters = useAppStore('filters', (state) => state.filters);
  const units = useUnits();
  const summitIds = useMemo(() => [...new Set(routes.flatMap((route) => route.summitIds))], [routes]);
  const newSummits = useNewSummits(summitIds);

  return useMemo(
    () => filterRoutes(routes, filters, { units, newSummitIds: new Set(newSummits.map((summit) => summit.id)) }),
    [routes, filters, units, newSummits],
  );
}
