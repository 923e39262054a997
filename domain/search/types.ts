import type { Coordinate } from '@/domain/geo/types';

export type PlaceKind =
  'settlement' | 'hill' | 'landmark' | 'water' | 'pub' | 'carPark' | 'station' | 'walk' | 'postcode' | 'gridReference';

export interface Place {
  /** For kind 'walk', the walk's id. */
  id: string;
  name: string;
  kind: PlaceKind;
  /** Distinguishes places of one name, such as "Pub in Castleton". */
  description: string;
  point: Coordinate;
}
