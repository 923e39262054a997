import { clampToBounds, MAP_BOUNDS } from '@/domain/geo/bounds';
import { areCoordinatesEqual, createLineString, measureLine, resampleLine, roundCoordinate } from '@/domain/geo/line';
import { getDistanceM } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';
import type { RouteAnalysis, RouteLine, VertexRange } from '@/domain/walks/types';

import { JOIN_TOLERANCE_M, joinSections, splitIntoSections } from './routeSections';
import { getStrokeTolerances } from './snapTolerances';

/** The lengths between which Undo shortens a saved route, whose strokes are not stored. */
const MIN_SAVED_STEP_M = 200;
const MAX_SAVED_STEP_M = 1000;

const STROKE_POINTS_PER_RADIUS = 10;

/** How far a stroke may start behind the end of the route that it continues. */
const MAX_STROKE_OVERLAP_IN_RADII = 3;

/** A route that is being drawn. Its line may have one coordinate, or none. */
export interface Draft {
  line: RouteLine;
  /** The vertex at which each tap or stroke ended, in ascending order. */
  stepEndIndexes: number[];
}

export const EMPTY_DRAFT: Draft = { line: { geometry: createLineString([]), offPathRanges: [] }, stepEndIndexes: [] };

/** Divides the route into steps at its turns, at the ends of its straight legs, and within long stretches. */
export function createDraftFromRoute(route: Pick<RouteAnalysis, 'geometry' | 'offPathRanges' | 'turns'>): Draft {
  const { geometry, offPathRanges } = route;
  const { vertexDistancesM } = measureLine(geometry.coordinates);
  const lastIndex = geometry.coordinates.length - 1;
  const turnIndexes = new Set(route.turns.map((turn) => turn.index));
  const legEndIndexes = new Set([...offPathRanges.flat(), lastIndex]);
  const stepEndIndexes = [0];
  let stepStartM = 0;

  for (let index = 1; index <= lastIndex; index++) {
    const isTurn = turnIndexes.has(index) && vertexDistancesM[index] - stepStartM >= MIN_SAVED_STEP_M;

    if (isTurn || legEndIndexes.has(index) || vertexDistancesM[index + 1] - stepStartM > MAX_SAVED_STEP_M) {
      stepEndIndexes.push(index);
      stepStartM = vertexDistancesM[index];
    }
  }

  return { line: { geometry, offPathRanges }, stepEndIndexes };
}

/** The points to snap for a tap (one point) or a stroke, preceded by the draft's end. */
export function getStepPoints(draft: Draft, stroke: readonly Coordinate[], precisionM: number): Coordinate[] {
  const { radiusM } = getStrokeTolerances(precisionM);
  const endPoint = draft.line.geometry.coordinates.at(-1);

  // A fast finger reports points so far apart that they would be snapped as separate taps.
  const densePoints = stroke.length > 1 ? resampleLine(stroke, radiusM / STROKE_POINTS_PER_RADIUS) : stroke;
  const points = densePoints.map((point) => roundCoordinate(clampToBounds(point, MAP_BOUNDS)));
  if (!endPoint) return points;

  const leadingPoints = points.slice(0, MAX_STROKE_OVERLAP_IN_RADII * STROKE_POINTS_PER_RADIUS);
  const distancesM = leadingPoints.map((point) => getDistanceM(point, endPoint));
  const closestApproachIndex = distancesM.findIndex((distanceM, index) => distancesM[index + 1] > distanceM);
  const isOverlapping = closestApproachIndex > 0 && distancesM[closestApproachIndex] <= radiusM;

  return [endPoint, ...(isOverlapping ? points.slice(closestApproachIndex) : points)];
}

/** Appends the legs as one step. Returns draft itself when they leave its line unchanged. */
export function appendStep(draft: Draft, legs: readonly RouteLine[]): Draft {
  const previousCoordinates = draft.line.geometry.coordinates;
  const line = joinSections([draft.line, ...legs].flatMap(splitIntoSections));
  const { coordinates } = line.geometry;
  const lastIndex = coordinates.length - 1;

  // Joining removes an overshoot, which moves the end of the previous step back to the last vertex that remains.
  const firstChangedIndex = previousCoordinates.findIndex(
    (coordinate, index) => index > lastIndex || !areCoordinatesEqual(coordinate, coordinates[index]),
  );
  if (firstChangedIndex === -1 && coordinates.length === previousCoordinates.length) return draft;

  const lastKeptIndex = firstChangedIndex === -1 ? lastIndex : firstChangedIndex - 1;
  const previousEndIndexes = draft.stepEndIndexes.map((index) => Math.min(index, lastKeptIndex));

  return { line, stepEndIndexes: [...new Set([...previousEndIndexes, lastIndex])] };
}

export function removeLastStep({ line, stepEndIndexes }: Draft): Draft {
  const lastIndex = stepEndIndexes.at(-2) ?? -1;
  const offPathRanges = line.offPathRanges
    .filter(([startIndex]) => startIndex < lastIndex)
    .map(([startIndex, endIndex]): VertexRange => [startIndex, Math.min(endIndex, lastIndex)]);

  return {
    line: { geometry: createLineString(line.geometry.coordinates.slice(0, lastIndex + 1)), offPathRanges },
    stepEndIndexes: stepEndIndexes.slice(0, -1),
  };
}

export function isDraftEmpty(draft: Draft): boolean {
  return draft.stepEndIndexes.length === 0;
}

export function canSaveDraft(draft: Draft): boolean {
  return draft.line.geometry.coordinates.length >= 2;
}

export function endsAtStart(draft: Draft): boolean {
  const { coordinates } = draft.line.geometry;

  return canSaveDraft(draft) && getDistanceM(coordinates[0], coordinates[coordinates.length - 1]) <= JOIN_TOLERANCE_M;
}

export function canReturnToStart(draft: Draft): boolean {
  return canSaveDraft(draft) && !endsAtStart(draft);
}
