import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import type { Coordinate } from '@/domain/geo/types';

import { intersectsMap } from './mapExtent';
import type { Rings } from './types';

const PARK_NAME = 'Peak District';

const positionSchema = z
  .tuple([z.number(), z.number()], z.unknown())
  .transform(([longitude, latitude]): Coordinate => [longitude, latitude]);
const ringsSchema = z.array(z.array(positionSchema)).min(1);

const featureSchema = z.object({
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z
    .discriminatedUnion('type', [
      z.object({ type: z.literal('Polygon'), coordinates: ringsSchema }),
      z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(ringsSchema) }),
    ])
    .nullable(),
});

type PolygonFeature = z.infer<typeof featureSchema>;

async function readPolygonFeatures(filePath: string): Promise<PolygonFeature[]> {
  const result = z.object({ features: z.array(featureSchema) }).safeParse(JSON.parse(await readFile(filePath, 'utf8')));
  if (result.success) return result.data.features;

  const [{ message, path }] = result.error.issues;
  throw new Error(`expected a FeatureCollection of polygons (${path.join('.')}: ${message})`);
}

function getPolygonsOnMap(features: PolygonFeature[]): Rings[] {
  const polygons = features
    .flatMap(({ geometry }) => (geometry?.type === 'Polygon' ? [geometry.coordinates] : (geometry?.coordinates ?? [])))
    .filter(([outerRing]) => intersectsMap(outerRing));

  if (polygons.length === 0) throw new Error('no polygon intersects the map bounds; coordinates must be WGS84');
  return polygons;
}

/** Selects the park from a file of national parks. The name's property differs between releases, so any may match. */
export async function readParkBoundary(filePath: string): Promise<Rings> {
  const parks = (await readPolygonFeatures(filePath)).filter(({ properties }) =>
    Object.values(properties ?? {}).some((value) => String(value).includes(PARK_NAME)),
  );

  if (parks.length === 0) throw new Error(`no feature is named "${PARK_NAME}"`);
  return getPolygonsOnMap(parks).flat();
}

export async function readAccessLand(filePath: string): Promise<Rings[]> {
  return getPolygonsOnMap(await readPolygonFeatures(filePath));
}
