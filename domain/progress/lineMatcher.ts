import { splitLine } from '@/domain/geo/line';
import { mergeBoxes, projectLine, type PlanarLine } from '@/domain/geo/planarLine';
import type { Coordinate } from '@/domain/geo/types';
import { clamp } from '@/domain/util/clamp';

import { SECTION_SEGMENT_COUNT, type LineNetwork, type LineSection, type NetworkLine } from './lineNetwork';
import type { Interval } from './types';

export const MATCH_RADIUS_M = 25;

export interface LineMatch<Line extends NetworkLine = NetworkLine> {
  line: Line;
  /** In metres along the line, in no particular order. They may overlap. */
  intervals: Interval[];
}

/** The parts of the network's lines that lie within MATCH_RADIUS_M of a track. A line may be listed several times. */
export function matchLines<Line extends NetworkLine>(
  network: LineNetwork<Line>,
  trackSections: readonly PlanarLine[],
): LineMatch<Line>[] {
  const sections = network.findSections(mergeBoxes(trackSections), MATCH_RADIUS_M);
  const matches: LineMatch<Line>[] = [];

  for (const track of trackSections) {
    for (const section of sections) {
      const { minX, minY, maxX, maxY } = section.planarLine;
      const isNearTrack =
        isNearRange(minX, maxX, track.minX, track.maxX) && isNearRange(minY, maxY, track.minY, track.maxY);
      if (!isNearTrack) continue;

      const intervals = matchSection(network, section, track);
      if (intervals.length > 0) matches.push({ line: section.line, intervals });
    }
  }

  return matches;
}

/** Prepares a continuous track for matchLines. A single point becomes a segment of no length. */
export function createTrackSections(coordinates: readonly Coordinate[]): PlanarLine[] {
  const vertices = coordinates.length === 1 ? [coordinates[0], coordinates[0]] : coordinates;

  return splitLine(vertices, SECTION_SEGMENT_COUNT).map(projectLine);
}

function matchSection<Line extends NetworkLine>(
  network: LineNetwork<Line>,
  { line, firstVertexIndex, planarLine }: LineSection<Line>,
  track: PlanarLine,
): Interval[] {
  const { xs, ys } = planarLine;
  const intervals: Interval[] = [];

  for (let index = 0; index < xs.length - 1; index++) {
    const isNearTrack =
      isNearRange(xs[index], xs[index + 1], track.minX, track.maxX) &&
      isNearRange(ys[index], ys[index + 1], track.minY, track.maxY);
    if (!isNearTrack) continue;

    for (const fractions of matchSegment(planarLine, index, track)) {
      const distancesM = network.getVertexDistancesM(line);
      const startM = distancesM[firstVertexIndex + index];
      const lengthM = distancesM[firstVertexIndex + index + 1] - startM;

      appendInterval(intervals, startM + fractions[0] * lengthM, startM + fractions[1] * lengthM);
    }
  }

  return intervals;
}

/**
 * The parts of one segment that are near the track, as fractions of the segment. The track is rotated into the
 * segment's frame, where `along` is measured from the segment's start and `across` at right angles to it.
 */
function matchSegment(line: PlanarLine, segmentIndex: number, { xs, ys }: PlanarLine): Interval[] {
  const originX = line.xs[segmentIndex];
  const originY = line.ys[segmentIndex];
  const lengthM = Math.hypot(line.xs[segmentIndex + 1] - originX, line.ys[segmentIndex + 1] - originY);
  if (lengthM === 0) return [];

  const directionX = (line.xs[segmentIndex + 1] - originX) / lengthM;
  const directionY = (line.ys[segmentIndex + 1] - originY) / lengthM;
  const fractions: Interval[] = [];
  let previousAlong = 0;
  let previousAcross = 0;

  for (let index = 0; index < xs.length; index++) {
    const x = xs[index] - originX;
    const y = ys[index] - originY;
    const along = x * directionX + y * directionY;
    const across = y * directionX - x * directionY;

    if (index > 0 && isNearRange(previousAlong, along, 0, lengthM) && isNearRange(previousAcross, across, 0, 0)) {
      // Mirroring the segment turns its furthest reach into its nearest.
      const startM = -getFurthestReach(-previousAlong, previousAcross, -along, across);
      const endM = getFurthestReach(previousAlong, previousAcross, along, across);

      const matchedFraction = appendInterval(
        fractions,
        startM > 0 ? startM / lengthM : 0,
        endM < lengthM ? endM / lengthM : 1,
      );
      if (matchedFraction === 1) break;
    }
    previousAlong = along;
    previousAcross = across;
  }

  return fractions;
}

/**
 * The greatest `along` on the axis that is within MATCH_RADIUS_M of a track segment. A circle that slides along the
 * segment reaches furthest where its radius to the axis is perpendicular to the segment, or else at an end.
 */
function getFurthestReach(startAlong: number, startAcross: number, endAlong: number, endAcross: number): number {
  const deltaAlong = endAlong - startAlong;
  const deltaAcross = endAcross - startAcross;
  let fraction = deltaAlong > 0 ? 1 : 0;

  if (deltaAcross !== 0) {
    const lengthM = Math.sqrt(deltaAlong * deltaAlong + deltaAcross * deltaAcross);
    const optimalAcross = (MATCH_RADIUS_M * (deltaAcross > 0 ? deltaAlong : -deltaAlong)) / lengthM;
    fraction = clamp((optimalAcross - startAcross) / deltaAcross, 0, 1);
  }

  const across = startAcross + fraction * deltaAcross;
  const squaredHalfChord = MATCH_RADIUS_M * MATCH_RADIUS_M - across * across;

  return startAlong + fraction * deltaAlong + (squaredHalfChord > 0 ? Math.sqrt(squaredHalfChord) : 0);
}

/** Whether any value between first and second is within MATCH_RADIUS_M of the range from min to max. */
function isNearRange(first: number, second: number, min: number, max: number): boolean {
  const low = min - MATCH_RADIUS_M;
  const high = max + MATCH_RADIUS_M;

  return (first >= low || second >= low) && (first <= high || second <= high);
}

/** Consecutive matches usually overlap, so it extends the last interval if it can. Returns that interval's length. */
function appendInterval(intervals: Interval[], start: number, end: number): number {
  if (start >= end) return 0;

  const previous = intervals.length > 0 ? intervals[intervals.length - 1] : null;
  if (previous && start <= previous[1] && end >= previous[0]) {
    if (start < previous[0]) previous[0] = start;
    if (end > previous[1]) previous[1] = end;
    return previous[1] - previous[0];
  }

  intervals.push([start, end]);
  return end - start;
}
