import { resampleLine } from '@/domain/geo/line';
import { simplifyLine } from '@/domain/geo/simplifyLine';
import type { Coordinate } from '@/domain/geo/types';

import { findPathTo, startSearch } from './graphSearch';
import type { PathGraph } from './pathGraph';
import { findPathPositions, type PathPosition } from './pathPositions';
import { JOIN_TOLERANCE_M } from './routeSections';

/*
 * Map matching by the Viterbi algorithm. The stroke is sampled at even intervals, and each sample may be matched to any
 * edge within radiusM, or to none. The best sequence minimises the drawing cost of the paths between its matches plus
 * a penalty for each match's distance from its sample. All costs are in metres of right of way.
 */

const SAMPLES_PER_RADIUS = 2;

/** The penalty for each metre of stroke that lies at the full radius from its match. It grows with the square. */
const DEVIATION_COST_FACTOR = 8;

/** Far above the cost of any path within the radius, so that the line leaves the paths only when it must. */
const OFF_PATH_COST_FACTOR = 60;
const PATH_SWITCH_COST_IN_RADII = 60;

/** The greatest detour between the matches of consecutive samples, such as to a bridge and back. */
const MAX_STEP_COST_IN_RADII = 8;

/** Bounds the work for a sample in a town. */
const MAX_CANDIDATE_COUNT = 16;

/** The least-cost way to match the stroke up to one sample, ending at one position. */
export interface SampleMatch {
  sample: Coordinate;
  /** Null when the sample is left off the paths. */
  position: PathPosition | null;
  /** The path from the previous match; empty unless both are on paths. */
  arcs: number[];
  cost: number;
  previous: SampleMatch | null;
}

export type PathMatch = SampleMatch & { position: PathPosition };

export function isPathMatch(match: SampleMatch): match is PathMatch {
  return match.position !== null;
}

/** Includes the stroke's corners, so that the match reaches the very tip of a spur. */
function sampleStroke(stroke: Coordinate[], radiusM: number): Coordinate[] {
  const samples = [stroke[0]];
  let startIndex = 0;

  for (const corner of simplifyLine(stroke, radiusM).slice(1)) {
    const endIndex = stroke.indexOf(corner, startIndex + 1);
    samples.push(...resampleLine(stroke.slice(startIndex, endIndex + 1), radiusM / SAMPLES_PER_RADIUS).slice(1));
    startIndex = endIndex;
  }

  return samples;
}

/** Returns the best match of each sample. Yields after each sample, so that the caller can pause a long stroke. */
export function* matchStroke(graph: PathGraph, stroke: Coordinate[], radiusM: number): Generator<void, SampleMatch[]> {
  let matches: SampleMatch[] = [];

  for (const sample of sampleStroke(stroke, radiusM)) {
    const candidates = findPathPositions(graph, sample, radiusM).slice(0, MAX_CANDIDATE_COUNT);

    matches =
      matches.length === 0
        ? createFirstMatches(sample, candidates)
        : extendMatches(graph, matches, sample, candidates, radiusM);
    for (const match of matches) match.cost += getSampleCost(match.position, radiusM);

    yield;
  }

  const bestMatches: SampleMatch[] = [];
  for (let match: SampleMatch | null = findCheapestMatch(matches); match; match = match.previous) {
    bestMatches.push(match);
  }

  return bestMatches.reverse();
}

function getSampleCost(position: PathPosition | null, radiusM: number): number {
  const costFactor = position ? DEVIATION_COST_FACTOR * (position.distanceM / radiusM) ** 2 : OFF_PATH_COST_FACTOR;

  return (costFactor * radiusM) / SAMPLES_PER_RADIUS;
}

function findCheapestMatch(matches: SampleMatch[]): SampleMatch {
  return matches.reduce((best, match) => (match.cost < best.cost ? match : best));
}

/** A stroke that starts exactly on a path continues a route from there, so no other start is considered. */
function createFirstMatches(sample: Coordinate, candidates: PathPosition[]): SampleMatch[] {
  const isOnPath = candidates.length > 0 && candidates[0].distanceM <= JOIN_TOLERANCE_M;
  const positions = isOnPath ? [candidates[0]] : [...candidates, null];

  return positions.map((position) => ({ sample, position, arcs: [], cost: 0, previous: null }));
}

function extendMatches(
  graph: PathGraph,
  previousMatches: SampleMatch[],
  sample: Coordinate,
  candidates: PathPosition[],
  radiusM: number,
): SampleMatch[] {
  const maxAddedCost = MAX_STEP_COST_IN_RADII * radiusM;
  const sources = previousMatches.filter(isPathMatch);
  const offPathMatch = previousMatches.find((match) => match.position === null);
  const search = startSearch(graph, sources, { maxAddedCost });

  function extendOffPath(previous: SampleMatch, position: PathPosition | null): SampleMatch {
    const switchCost = previous.position || position ? PATH_SWITCH_COST_IN_RADII * radiusM : 0;

    return { sample, position, arcs: [], cost: previous.cost + switchCost, previous };
  }

  const matches = [findCheapestMatch(previousMatches.map((previous) => extendOffPath(previous, null)))];

  for (const position of candidates) {
    const alternatives = offPathMatch ? [extendOffPath(offPathMatch, position)] : [];

    const path = findPathTo(search, position);
    if (path && path.cost <= sources[path.sourceIndex].cost + maxAddedCost) {
      alternatives.push({ sample, position, arcs: path.arcs, cost: path.cost, previous: sources[path.sourceIndex] });
    }

    if (alternatives.length > 0) matches.push(findCheapestMatch(alternatives));
  }

  return matches;
}
