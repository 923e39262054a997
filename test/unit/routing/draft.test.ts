import fc from 'fast-check';

import { removeRepeatedVertices, resampleLine } from '@/domain/geo/line';
import type { Coordinate } from '@/domain/geo/types';
import { appendStep, EMPTY_DRAFT, getStepPoints, removeLastStep, type Draft } from '@/domain/routing/draft';
import { findNearestPathPosition } from '@/domain/routing/pathPositions';
import { splitIntoSections } from '@/domain/routing/routeSections';
import { createPoint } from '@/test/support/coordinates';
import { parseLine } from '@/test/support/lineText';
import { createPathGraph } from '@/test/support/pathGraphs';
import { createPathSnapper } from '@/test/support/pathParks';

const PARAMETERS = { seed: 1, numRuns: 100 };

/** A square with a diagonal and a dead end, and one path that joins nothing. */
const WAYS = ['0,0 0,400 400,400 400,0 0,0', '0,0 200,200 400,400', '200,200 100,300', '250,60 340,150'].map(parseLine);

const snapper = createPathSnapper(WAYS);

interface Stroke {
  points: Coordinate[];
  isSnappingOn: boolean;
  precisionM: number;
}

const offsetM = fc.integer({ min: -5, max: 25 }).map((value) => value * 20);
const point = fc.tuple(offsetM, offsetM).map(([eastM, northM]) => createPoint(eastM, northM));
const stroke = fc.record({
  points: fc.array(point, { minLength: 1, maxLength: 4 }),
  isSnappingOn: fc.constantFrom(true, true, false),
  precisionM: fc.constantFrom(5, 45, 500),
});

async function addStroke(draft: Draft, { points, isSnappingOn, precisionM }: Stroke): Promise<Draft> {
  const { line, offPathRanges } = await snapper.snap(
    getStepPoints(draft, points, precisionM),
    isSnappingOn,
    precisionM,
  );

  return appendStep(draft, [{ geometry: line, offPathRanges }]);
}

/** The draft after any sequence of taps, strokes and undos (null). */
const anyDraft = fc.array(fc.option(stroke), { maxLength: 8 }).map(async (actions): Promise<Draft> => {
  let draft = EMPTY_DRAFT;
  for (const action of actions) draft = action ? await addStroke(draft, action) : removeLastStep(draft);

  return draft;
});

function assertForAnyDraft(assertDraft: (draft: Draft) => void): Promise<void> {
  return fc.assert(
    fc.asyncProperty(anyDraft, async (draft) => assertDraft(await draft)),
    PARAMETERS,
  );
}

it('ends its last step at its last vertex', () =>
  assertForAnyDraft(({ line, stepEndIndexes }) => {
    expect(stepEndIndexes.at(-1) ?? -1).toBe(line.geometry.coordinates.length - 1);
  }));

it('never repeats a vertex, so a draft that can be saved has a length', () =>
  assertForAnyDraft(({ line: { geometry } }) => {
    expect(geometry.coordinates).toEqual(removeRepeatedVertices(geometry.coordinates));
  }));

it('marks every stretch that leaves the paths as off path', () => {
  const graph = createPathGraph(WAYS);

  return assertForAnyDraft(({ line }) => {
    const solidSections = splitIntoSections(line).filter(
      ({ isOffPath, coordinates }) => !isOffPath && coordinates.length > 1,
    );
    const samples = solidSections.flatMap(({ coordinates }) => resampleLine(coordinates, 10));

    expect(samples.filter((sample) => !findNearestPathPosition(graph, sample, 2))).toEqual([]);
  });
});
