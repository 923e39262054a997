import type { Place } from '@/domain/search/types';

/** Longer than any name or address. It bounds the work that pasted text can cause. */
export const MAX_QUERY_LENGTH = 120;

export interface PlaceSearch {
  search(text: string): Promise<Place[]>;
}
