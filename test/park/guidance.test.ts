import { readFileSync } from 'node:fs';
import path from 'node:path';

import { reverseRouteLine } from '@/domain/walks/routeLine';
import type { Walk } from '@/domain/walks/types';
import { PARK_DATA_DIRECTORY } from '@/scripts/build/projectPaths';
import { WALKS_DATASET } from '@/services/parkDatasets';
import { simulateWalk } from '@/test/support/guidanceSimulation';
import { createRandom } from '@/test/support/random';

const MAX_PROGRESS_ERROR_M = 200;

const walks: Walk[] = JSON.parse(readFileSync(path.join(PARK_DATA_DIRECTORY, WALKS_DATASET.fileName), 'utf8'));
const reversedWalks = walks.map((walk) => ({ ...walk, ...reverseRouteLine(walk), id: `${walk.id}, reversed` }));

describe.each([1, 10, 60])(
  'every bundled walk, in both directions, with 5 m of noise and a fix every %i s',
  (intervalS) => {
    const results = [...walks, ...reversedWalks].map((walk, seed) => ({
      id: walk.id,
      ...simulateWalk(walk, intervalS, createRandom(seed)),
    }));

    it('raises no false alarm', () => {
      expect(results.filter(({ alerts }) => alerts.length > 0)).toEqual([]);
    });

    it('has progress within 200 m at every fix', () => {
      expect(results.filter(({ maxErrorM }) => maxErrorM > MAX_PROGRESS_ERROR_M)).toEqual([]);
    });

    it('ends with the arrival prompt', () => {
      expect(results.length).toBeGreaterThan(0);
      expect(results.filter(({ hasArrived }) => !hasArrived)).toEqual([]);
    });
  },
);
