import type { FeatureIndex, FeatureKind } from '../features/featureIndex';
import type { WorldBox, WorldPoint } from '../worldPlane';

const CELL_SIZE_PT = 4;

/** The cost of hiding one cell of each kind of line behind a label. */
const LINE_COSTS: Partial<Record<FeatureKind, number>> = {
  footpath: 3,
  bridleway: 3,
  otherPath: 2,
  motorway: 2,
  aRoad: 2,
  bRoad: 2,
  throughLane: 2,
  lane: 2,
  river: 2,
  water: 4,
  railway: 2,
  track: 1,
  street: 1,
};

/** A coarse raster of the lines that a walker navigates by, so that labels can avoid them. */
export interface LineOccupancy {
  /** The mean cost of the cells under boxes: 0 when they hide no line. */
  getMeanCost(boxes: WorldBox[]): number;
}

export function createLineOccupancy(features: FeatureIndex, zoom: number, extent: WorldBox): LineOccupancy {
  const getColumn = (x: number) => Math.floor((x - extent.minX) / CELL_SIZE_PT);
  const getRow = (y: number) => Math.floor((y - extent.minY) / CELL_SIZE_PT);
  const columnCount = getColumn(extent.maxX) + 1;
  const costs = new Uint8Array(columnCount * (getRow(extent.maxY) + 1));

  function markSegment(from: WorldPoint, to: WorldPoint, cost: number): void {
    const stepCount = Math.ceil(Math.hypot(to.x - from.x, to.y - from.y) / CELL_SIZE_PT);

    for (let step = 0; step < stepCount; step++) {
      const column = getColumn(from.x + ((to.x - from.x) * step) / stepCount);
      const index = getRow(from.y + ((to.y - from.y) * step) / stepCount) * columnCount + column;
      if (column >= 0 && column < columnCount && costs[index] < cost) costs[index] = cost;
    }
  }

  for (const { kind, parts } of features.findFeatures(zoom, extent, (kind) => kind in LINE_COSTS)) {
    const cost = LINE_COSTS[kind] ?? 0;

    for (const line of parts) {
      for (let index = 1; index < line.length; index++) markSegment(line[index - 1], line[index], cost);
    }
  }

  return {
    getMeanCost(boxes) {
      let totalCost = 0;
      let cellCount = 0;

      for (const { minX, minY, maxX, maxY } of boxes) {
        for (let y = minY + CELL_SIZE_PT / 2; y < maxY; y += CELL_SIZE_PT) {
          for (let x = minX + CELL_SIZE_PT / 2; x < maxX; x += CELL_SIZE_PT) {
            totalCost += costs[getRow(y) * columnCount + getColumn(x)] ?? 0;
            cellCount++;
          }
        }
      }

      return totalCost / cellCount;
    },
  };
}
