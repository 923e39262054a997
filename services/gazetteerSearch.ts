import { isWithinBounds, MAP_BOUNDS } from '@/domain/geo/bounds';
import { findNamedPlaces } from '@/domain/search/gazetteer';
import { parseGridReference, type GridReference } from '@/domain/search/gridReference';
import { findPostcodes, parsePostcodeQueries } from '@/domain/search/postcodes';
import type { Gazetteer, Place, PostcodeDistricts } from '@/domain/search/types';

import { defineJsonDataset, type ParkData } from './parkData';
import { MAX_QUERY_LENGTH, type PlaceSearch } from './placeSearch';

export const GAZETTEER_DATASET = defineJsonDataset<Gazetteer>('gazetteer.json');
export const POSTCODES_DATASET = defineJsonDataset<PostcodeDistricts>('postcodes.json');

export const MAX_RESULT_COUNT = 20;

/** Searches the bundled data. Each of its two files is read by the first query that needs it. */
export function createGazetteerSearch(parkData: ParkData): PlaceSearch {
  async function searchPostcodes(text: string): Promise<Place[]> {
    const queries = parsePostcodeQueries(text);
    if (queries.length === 0) return [];

    const districts = await parkData.loadDataset(POSTCODES_DATASET);
    return queries.flatMap((query) => findPostcodes(districts, query)).slice(0, MAX_RESULT_COUNT);
  }

  async function search(typedText: string): Promise<Place[]> {
    const text = typedText.trim().slice(0, MAX_QUERY_LENGTH);
    if (text === '') return [];

    const gridReference = parseGridReference(text);
    const codeMatches = [...listGridPlaces(gridReference), ...(await searchPostcodes(text))];
    // Descriptions contain grid references, which one that is off the map could otherwise match in part.
    if (codeMatches.length > 0 || gridReference) return codeMatches;

    return findNamedPlaces(await parkData.loadDataset(GAZETTEER_DATASET), text, MAX_RESULT_COUNT);
  }

  return { search };
}

function listGridPlaces(reference: GridReference | null): Place[] {
  if (!reference || !isWithinBounds(reference.point, MAP_BOUNDS)) return [];

  const { text: name, point } = reference;
  return [{ id: name, name, kind: 'gridReference', description: 'Grid reference', point }];
}
