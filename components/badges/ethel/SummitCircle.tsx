import type { Polygon } from 'geojson';
import { useMemo } from 'react';

import { MapLine } from '@/components/map/mapElements';
import { SUMMIT_CIRCLE_FILL } from '@/constants/badgeColors';
import { MAP_COLORS } from '@/constants/theme';
import { offsetCoordinate } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';
import { SUMMIT_RADIUS_M } from '@/domain/progress/summits';

const VERTEX_COUNT = 48;

/** The ground on which a summit's badge is earned, to scale. */
export function SummitCircle({ point }: { point: Coordinate }) {
  const shape = useMemo((): Polygon => {
    const ring = Array.from({ length: VERTEX_COUNT }, (_, index) =>
      offsetCoordinate(point, SUMMIT_RADIUS_M, (360 * index) / VERTEX_COUNT),
    );

    return { type: 'Polygon', coordinates: [[...ring, ring[0]]] };
  }, [point]);

  return (
    <MapLine
      id="summit-circle"
      shape={shape}
      level="route"
      color={MAP_COLORS.route}
      widthPt={2}
      casingWidthPt={3.5}
      fillColor={SUMMIT_CIRCLE_FILL}
    />
  );
}
