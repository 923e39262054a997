import { useCallback, useEffect, useState } from 'react';

import type { Place } from '@/domain/search/types';
import { addMatchingRoutes } from '@/domain/walks/routeSearch';

import { useAppStore, useServices } from './useAppStore';

export interface SearchResult {
  /** The text that was searched for. */
  query: string;
  places: Place[];
  hasFailed: boolean;
}

/** Returns the function that searches the gazetteer and the names of the user's routes. */
export function useFindPlaces(): (query: string) => Promise<Place[]> {
  const { placeSearch } = useServices();
  const routes = useAppStore('userRoutes', (state) => state.routes);

  return useCallback(
    async (query) => addMatchingRoutes(await placeSearch.search(query), routes, query),
    [placeSearch, routes],
  );
}

/**
 * Searches whenever query changes. The previous result stays until the next arrives, so that the list does not
 * flicker, and a result that arrives after query has changed again is discarded. null before the first result.
 */
export function usePlaceSearch(query: string): SearchResult | null {
  const findPlaces = useFindPlaces();
  const [result, setResult] = useState<SearchResult | null>(null);

  if (query === '' && result) setResult(null);

  useEffect(() => {
    if (query === '') return;

    let isCurrent = true;
    findPlaces(query).then(
      (places) => isCurrent && setResult({ query, places, hasFailed: false }),
      () => isCurrent && setResult({ query, places: [], hasFailed: true }),
    );

    return () => {
      isCurrent = false;
    };
  }, [findPlaces, query]);

  return result;
}
