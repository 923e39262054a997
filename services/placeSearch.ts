import type { Place } from '@/domain/search/types';

export interface PlaceSearch {
  search(text: string): Promise<Place[]>;
}
