import { useEffect, useState } from 'react';

import type { Place } from '@/domain/search/types';

import { useServices } from './useAppStore';

export interface SearchResult {
  /** The text that was searched for. */
  query: string;
  places: Place[];
  hasFailed: boolean;
}

/**
 * Searches whenever query changes. The previous result stays until the next arrives, so that the list does not
 * flicker, and a result that arrives after query has changed again is discarded. null before the first result.
 */
export function usePlaceSearch(query: string): SearchResult | null {
  const { placeSearch } = useServices();
  const [result, setResult] = useState<SearchResult | null>(null);

  if (query === '' && result) setResult(null);

  useEffect(() => {
    if (query === '') return;

    let isCurrent = true;
    placeSearch.search(query).then(
      (places) => isCurrent && setResult({ query, places, hasFailed: false }),
      () => isCurrent && setResult({ query, places: [], hasFailed: true }),
    );

    return () => {
      isCurrent = false;
    };
  }, [placeSearch, query]);

  return result;
}
