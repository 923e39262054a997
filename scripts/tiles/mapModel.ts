import type { Bounds } from '@/domain/geo/types';
import type { ParkSources, TerrainGrid } from '@/scripts/sources/types';

import { createFeatureIndex, type FeatureIndex } from './features/featureIndex';
import { collectLabelSources, type LabelSources } from './labels/labelSources';
import type { MapRecords } from './labels/pointFeatures';
import type { RasterSheet } from './rasterSheets';
import { readRasterSheet } from './readRasterSheet';

/** The sources, indexed for drawing at any zoom. */
export interface MapModel {
  bounds: Bounds;
  terrain: TerrainGrid;
  features: FeatureIndex;
  labelSources: LabelSources;
  sheets: RasterSheet[];
}

/** Moves the heights to shared memory, so that sending a scene to a worker does not copy them. */
function shareTerrain(terrain: TerrainGrid): TerrainGrid {
  const heightsM = new Float32Array(new SharedArrayBuffer(terrain.heightsM.byteLength));
  heightsM.set(terrain.heightsM);

  return { ...terrain, heightsM };
}

export async function createMapModel(sources: ParkSources, records: MapRecords, bounds: Bounds): Promise<MapModel> {
  return {
    bounds,
    sheets: await Promise.all(sources.rasterSheetPaths.map(readRasterSheet)),
    terrain: shareTerrain(sources.terrain),
    features: createFeatureIndex(sources, bounds),
    labelSources: collectLabelSources(sources, records, bounds),
  };
}
