import type { Coordinate, LineString } from '@/domain/geo/types';
import type { SnapFailure } from '@/domain/routing/routeSections';
import type { VertexRange } from '@/domain/walks/types';

export interface SnapResult {
  /** It has a single coordinate when all the points snap to the same position. */
  line: LineString;
  /** True when all of the line follows paths. */
  snapped: boolean;
  offPathRanges: VertexRange[];
  /** Why the last straight leg did not snap. Null when snapping was off, or succeeded. */
  failure: SnapFailure | null;
}

export interface Snapper {
  /**
   * Points that are close together are a stroke, which the line follows; points far apart are joined by the least-cost
   * path. precisionM is how far a point of a stroke may be from where it was meant.
   * Asynchronous because the path graph loads on first use.
   */
  snap(points: Coordinate[], on: boolean, precisionM?: number): Promise<SnapResult>;
}
