import type { ParkManifest } from '@/domain/park/types';
import type { ParkFiles } from '@/services/parkData';
import * as datasets from '@/services/parkDatasets';
import { createPathGraphBytes } from '@/test/support/pathGraphs';
import { FLAT_HEIGHT_GRID_BYTES } from '@/test/support/routes';

export const TEST_MANIFEST: ParkManifest = {
  version: 'test-1',
  isSample: false,
  tiles: { minZoom: 8, maxZoom: 14, detailZoom: null },
  sources: [{ name: 'OpenStreetMap', date: '2026-11-01', attribution: '© OpenStreetMap contributors, ODbL' }],
};

const EMPTY_PARK = {
  [datasets.MANIFEST_DATASET.fileName]: TEST_MANIFEST,
  [datasets.WALKS_DATASET.fileName]: [],
  [datasets.SUMMITS_DATASET.fileName]: [],
  [datasets.CAR_PARKS_DATASET.fileName]: [],
  [datasets.FEATURES_DATASET.fileName]: [],
  [datasets.RIGHTS_OF_WAY_DATASET.fileName]: [],
  [datasets.BADGE_ROUTES_DATASET.fileName]: [],
  [datasets.HEIGHT_GRID_DATASET.fileName]: FLAT_HEIGHT_GRID_BYTES,
  [datasets.PATH_GRAPH_DATASET.fileName]: createPathGraphBytes(),
};

/** An empty park in memory, with the given files added. A file's content is bytes, text, or a value to store as JSON. */
export function createFakeParkFiles(contentsByFileName: Record<string, unknown> = {}): ParkFiles {
  const files: Record<string, unknown> = { ...EMPTY_PARK, ...contentsByFileName };

  function getContent(path: string): unknown {
    if (!(path in files)) throw new Error(`The fake park data has no file ${path}`);
    return files[path];
  }

  return {
    async readText(path) {
      const content = getContent(path);
      return typeof content === 'string' ? content : JSON.stringify(content);
    },
    readBytes: async (path) => getContent(path) as Uint8Array,
    getUri: (path) => `file:///park/${path}`,
  };
}
