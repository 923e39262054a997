import type { Place } from '@/domain/search/types';
import type { PlaceSearch } from '@/services/placeSearch';

export const FIXED_PLACES: Place[] = [
  { id: 'castleton', name: 'Castleton', kind: 'settlement', description: 'Village', point: [-1.7753, 53.3432] },
  { id: 'edale', name: 'Edale', kind: 'settlement', description: 'Village', point: [-1.8165, 53.3687] },
  { id: 'bakewell', name: 'Bakewell', kind: 'settlement', description: 'Town', point: [-1.6759, 53.2136] },
];

export const fixedPlaceSearch: PlaceSearch = {
  search: async (text) =>
    FIXED_PLACES.filter((place) => place.name.toLowerCase().startsWith(text.trim().toLowerCase())),
};
