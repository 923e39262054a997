import { createGraphSnapper } from '@/services/graphSnapper';
import { createParkData } from '@/services/parkData';
import { PATH_GRAPH_DATASET } from '@/services/parkDatasets';
import type { Snapper } from '@/services/snapper';
import { createFakeParkFiles } from '@/test/fakes/fakeParkFiles';

import { createPathGraphBytes, type TestWay } from './pathGraphs';

export function createPathParkFiles(ways: TestWay[]) {
  return createFakeParkFiles({ [PATH_GRAPH_DATASET.fileName]: createPathGraphBytes(ways) });
}

export function createPathSnapper(ways: TestWay[]): Snapper {
  return createGraphSnapper(createParkData(createPathParkFiles(ways)));
}
