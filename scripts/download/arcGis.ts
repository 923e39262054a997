import { z } from 'zod';

import { MAP_BOUNDS } from '@/domain/geo/bounds';

import { fetchJson } from './http';

/** Below the 1,000 records that a service returns at most by default. */
const PAGE_SIZE = 500;
/** Ends the download from a service that ignores resultOffset. The map has a few thousand features. */
const MAX_PAGE_COUNT = 100;

const QUERY_PARAMETERS = {
  f: 'geojson',
  where: '1=1',
  outFields: '*',
  geometry: [MAP_BOUNDS.west, MAP_BOUNDS.south, MAP_BOUNDS.east, MAP_BOUNDS.north].join(','),
  geometryType: 'esriGeometryEnvelope',
  spatialRel: 'esriSpatialRelIntersects',
  inSR: '4326',
  outSR: '4326',
  geometryPrecision: '6',
  // Simplifies outlines to about 2 m.
  maxAllowableOffset: '0.00002',
  resultRecordCount: String(PAGE_SIZE),
};

/** Servers differ in where they put the flag. They report an error with HTTP 200 and no features. */
const pageSchema = z.object({
  features: z.array(z.unknown()),
  exceededTransferLimit: z.boolean().optional(),
  properties: z.object({ exceededTransferLimit: z.boolean().optional() }).nullish(),
});

/** The features of a layer that intersect MAP_BOUNDS, as the text of a GeoJSON file. */
export async function fetchLayerGeoJson(layerUrl: string): Promise<string> {
  const features: unknown[] = [];

  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex++) {
    const query = new URLSearchParams({ ...QUERY_PARAMETERS, resultOffset: String(pageIndex * PAGE_SIZE) });
    const page = await fetchJson(`${layerUrl}/query?${query}`, pageSchema);
    features.push(...page.features);

    // With a spatial filter, a page can be short or empty before the end.
    if (page.exceededTransferLimit || page.properties?.exceededTransferLimit) continue;

    if (features.length === 0) throw new Error(`${layerUrl} has no feature within the map bounds`);
    return JSON.stringify({ type: 'FeatureCollection', features });
  }

  throw new Error(`${layerUrl} has more than ${MAX_PAGE_COUNT} pages of features`);
}
