import { joinSections, type RouteSection } from '@/domain/routing/routeSections';
import { snapPoints, straightenPoints } from '@/domain/routing/snapPoints';
import { DEFAULT_PRECISION_M } from '@/domain/routing/snapTolerances';

import type { ParkData } from './parkData';
import { PATH_GRAPH_DATASET } from './parkDatasets';
import type { Snapper } from './snapper';
import { yieldToInterface } from './yieldToInterface';

const SAMPLES_PER_BATCH = 50;

async function runInBatches(snapping: Generator<void, RouteSection[]>): Promise<RouteSection[]> {
  for (let sampleCount = 1; ; sampleCount++) {
    const step = snapping.next();
    if (step.done) return step.value;

    if (sampleCount % SAMPLES_PER_BATCH === 0) await yieldToInterface();
  }
}

/** Snaps to the bundled path graph. */
export function createGraphSnapper(parkData: ParkData): Snapper {
  return {
    async snap(points, on, precisionM = DEFAULT_PRECISION_M) {
      if (points.length === 0) throw new RangeError('points is empty');

      const sections = on
        ? await runInBatches(snapPoints(await parkData.loadDataset(PATH_GRAPH_DATASET), points, precisionM))
        : straightenPoints(points, precisionM);

      const { geometry, offPathRanges } = joinSections(sections);
      const failure = sections.flatMap((section) => section.failure ?? []).pop() ?? null;

      return { line: geometry, snapped: on && failure === null, offPathRanges, failure };
    },
  };
}
