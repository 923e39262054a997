/*
 * Marching squares for all heights in one pass. d3-contour makes a pass for each height and assembles polygons, which
 * takes longer than drawing the tiles.
 */

import type { HeightField } from './heightField';
import type { WorldPoint } from './worldPlane';

export interface Contour {
  heightM: number;
  /** Each line is closed, or ends at the outermost samples of the field. */
  lines: WorldPoint[][];
}

/** Identifies the edge from a sample to its neighbour: 2 * index to the east, and 2 * index + 1 to the south. */
type EdgeId = number;

/** Maps the edge by which a contour enters a square of four samples to the edge by which it leaves. */
type Segments = Map<EdgeId, EdgeId>;

/** Going clockwise round the square, a contour enters where the ground rises through heightM and leaves where it falls. */
function addSegments(segments: Segments, field: HeightField, northWestIndex: number, heightM: number): void {
  const southWestIndex = northWestIndex + field.columnCount;
  const cornerIndexes = [northWestIndex, northWestIndex + 1, southWestIndex + 1, southWestIndex];
  const edgeIds = [2 * northWestIndex, 2 * (northWestIndex + 1) + 1, 2 * southWestIndex, 2 * northWestIndex + 1];
  const isAbove = cornerIndexes.map((index) => field.heightsM[index] >= heightM);

  for (let entrySide = 0; entrySide < 4; entrySide++) {
    if (isAbove[entrySide] || !isAbove[(entrySide + 1) % 4]) continue;

    let exitSide = entrySide + 1;
    while (isAbove[(exitSide + 1) % 4]) exitSide++;
    segments.set(edgeIds[entrySide], edgeIds[exitSide % 4]);
  }
}

function findSegmentsByHeight(field: HeightField, intervalM: number): Map<number, Segments> {
  const { columnCount, rowCount, heightsM } = field;
  const levels = heightsM.map((heightM) => Math.floor(heightM / intervalM));
  const segmentsByHeight = new Map<number, Segments>();

  for (let row = 0; row < rowCount - 1; row++) {
    for (let column = 0; column < columnCount - 1; column++) {
      const index = row * columnCount + column;
      const southIndex = index + columnCount;
      const minLevel = Math.min(levels[index], levels[index + 1], levels[southIndex], levels[southIndex + 1]);
      const maxLevel = Math.max(levels[index], levels[index + 1], levels[southIndex], levels[southIndex + 1]);

      for (let level = minLevel + 1; level <= maxLevel; level++) {
        const heightM = level * intervalM;
        const segments: Segments = segmentsByHeight.get(heightM) ?? new Map();
        segmentsByHeight.set(heightM, segments);
        addSegments(segments, field, index, heightM);
      }
    }
  }

  return segmentsByHeight;
}

/** Empties segments. Open lines are followed first, so that none is entered halfway along. */
function joinSegments(segments: Segments): EdgeId[][] {
  const entryIds = [...segments.keys()];
  const exitIds = new Set(segments.values());
  const openStartIds = entryIds.filter((edgeId) => !exitIds.has(edgeId));
  const lines: EdgeId[][] = [];

  for (const startId of [...openStartIds, ...entryIds]) {
    if (!segments.has(startId)) continue;

    const line = [startId];
    for (let edgeId = segments.get(startId); edgeId !== undefined; edgeId = segments.get(edgeId)) {
      segments.delete(line[line.length - 1]);
      line.push(edgeId);
    }
    lines.push(line);
  }

  return lines;
}

function getCrossingPoint(field: HeightField, edgeId: EdgeId, heightM: number): WorldPoint {
  const { box, stepPt, columnCount, heightsM } = field;
  const index = Math.floor(edgeId / 2);
  const isEastward = edgeId % 2 === 0;
  const neighbourHeightM = heightsM[index + (isEastward ? 1 : columnCount)];
  const fraction = (heightM - heightsM[index]) / (neighbourHeightM - heightsM[index]);
  const column = (index % columnCount) + (isEastward ? fraction : 0);
  const row = Math.floor(index / columnCount) + (isEastward ? 0 : fraction);

  return { x: box.minX + (column + 0.5) * stepPt, y: box.minY + (row + 0.5) * stepPt };
}

/** The contours at every multiple of intervalM, lowest first. */
export function traceContours(field: HeightField, intervalM: number): Contour[] {
  return [...findSegmentsByHeight(field, intervalM)]
    .map(([heightM, segments]) => ({
      heightM,
      lines: joinSegments(segments).map((line) => line.map((edgeId) => getCrossingPoint(field, edgeId, heightM))),
    }))
    .sort((first, second) => first.heightM - second.heightM);
}
