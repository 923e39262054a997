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

/** A place as the build describes it, before it is indexed. */
export interface GazetteerEntry {
  place: Place;
  alternativeNames: string[];
  /** Added to the cost of a match: 0 for the places that a walker most likely means. */
  rankCost: number;
}

/** An inverted index. */
export interface TermIndex {
  /** Sorted by code unit, for binary search. */
  terms: string[];
  /** Parallel to terms. */
  placeIndexes: number[][];
}

export interface Gazetteer {
  places: Place[];
  /** Parallel to places. */
  rankCosts: number[];
  /** Whole names without their spaces, so that "mamtor" and "dove dale" match. */
  names: TermIndex;
  nameWords: TermIndex;
  descriptionWords: TermIndex;
}

/** The postcodes that share an outward code. The last three arrays are parallel, and sorted by inward code. */
export interface PostcodeDistrict {
  description: string;
  point: Coordinate;
  inwardCodes: string[];
  longitudes: number[];
  latitudes: number[];
}

export type PostcodeDistricts = Partial<Record<string, PostcodeDistrict>>;
