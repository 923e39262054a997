import { createLineString, findSegmentIndex, measureLine, sliceLine, type MeasuredLine } from '@/domain/geo/line';
import type { RouteLine, VertexRange } from '@/domain/walks/types';

/** A route's line from where the walk began to where it finishes, so that progress is a distance along it. */
export interface WalkLine {
  line: MeasuredLine;
  offPathRanges: VertexRange[];
}

/** A loop's line must be closed. It is rotated to begin at originM. */
export function createWalkLine(line: MeasuredLine, offPathRanges: VertexRange[], originM: number): WalkLine {
  if (originM === 0) return { line, offPathRanges };

  const twoLaps = {
    line: measureLine(line.coordinates.concat(line.coordinates.slice(1))),
    offPathRanges: offPathRanges.concat(shiftRanges(offPathRanges, line.coordinates.length - 1)),
  };
  const rotated = sliceWalkLine(twoLaps, originM, originM + line.lengthM);

  return { line: measureLine(rotated.geometry.coordinates), offPathRanges: rotated.offPathRanges };
}

export function sliceWalkLine({ line, offPathRanges }: WalkLine, startM: number, endM: number): RouteLine {
  const coordinates = sliceLine(line, startM, endM);
  const lastIndex = coordinates.length - 1;

  return {
    geometry: createLineString(coordinates),
    offPathRanges: shiftRanges(offPathRanges, -findSegmentIndex(line, startM))
      .map(([startIndex, endIndex]): VertexRange => [Math.max(0, startIndex), Math.min(lastIndex, endIndex)])
      .filter(([startIndex, endIndex]) => startIndex < endIndex),
  };
}

function shiftRanges(ranges: VertexRange[], indexOffset: number): VertexRange[] {
  return ranges.map(([startIndex, endIndex]) => [startIndex + indexOffset, endIndex + indexOffset]);
}
