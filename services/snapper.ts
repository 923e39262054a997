import type { Coordinate, LineString } from '@/domain/geo/types';

export interface SnapResult {
  line: LineString;
  snapped: boolean;
}

export interface Snapper {
  /** Asynchronous because the path graph loads on first use. */
  snap(points: Coordinate[], on: boolean): Promise<SnapResult>;
}
