import { useMemo } from 'react';

import { MapLine } from '@/components/map/mapElements';
import { MAP_COLORS } from '@/constants/theme';
import { createLineString } from '@/domain/geo/line';
import { useActiveWalk } from '@/hooks/useActiveWalk';

const DOT_PATTERN: [number, number] = [1, 1];

/** A dotted line from the walker to the nearest point of the route, while off it. */
export function WayBackLine() {
  const wayBack = useActiveWalk(({ instruction }) => ('wayBack' in instruction ? instruction.wayBack : null));
  const shape = useMemo(() => wayBack && createLineString([wayBack.to, wayBack.from]), [wayBack]);
  if (!shape) return null;

  return (
    <MapLine
      id="way-back"
      shape={shape}
      level="overlay"
      color={MAP_COLORS.danger}
      widthPt={4}
      casingWidthPt={7}
      dashPattern={DOT_PATTERN}
    />
  );
}
