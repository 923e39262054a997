import { roundCoordinate } from '@/domain/geo/line';
import type { Feature } from '@/domain/park/types';
import type { StageContext } from '@/scripts/build/types';
import { writeJsonDataset } from '@/scripts/build/writeDataset';
import { removeNearDuplicates } from '@/scripts/common/nearDuplicates';
import type { OsmPoint } from '@/scripts/sources/types';
import { FEATURES_DATASET } from '@/services/parkDatasets';

/** A pub is often mapped both as a node and as its building. */
const DUPLICATE_PUB_RADIUS_M = 60;

const KINDS_BY_BARRIER: Partial<Record<string, Feature['kind']>> = {
  stile: 'stile',
  horse_stile: 'stile',
  gate: 'gate',
  kissing_gate: 'gate',
  wicket_gate: 'gate',
  hampshire_gate: 'gate',
};

export function createFeatures(points: readonly OsmPoint[]): Feature[] {
  const barriers = points.flatMap(({ id, point, tags }) => {
    const kind = KINDS_BY_BARRIER[tags.barrier ?? ''];

    return kind ? [{ id, kind, point: roundCoordinate(point) }] : [];
  });
  const pubs = points
    .filter(({ tags }) => tags.amenity === 'pub' && tags.name)
    .map(({ id, point, tags }): Feature => ({ id, kind: 'pub', name: tags.name, point: roundCoordinate(point) }));

  return [...barriers, ...removeNearDuplicates(pubs, DUPLICATE_PUB_RADIUS_M, (pub) => pub.name)];
}

export async function runFeaturesStage({ loadSources, outputDirectory }: StageContext): Promise<void> {
  await writeJsonDataset(outputDirectory, FEATURES_DATASET, createFeatures((await loadSources()).points));
}
