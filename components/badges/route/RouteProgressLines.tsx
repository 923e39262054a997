import { useMemo } from 'react';

import type { LineStyle } from '@/components/map/LineSwatch';
import { MapLine } from '@/components/map/mapElements';
import { MapPin } from '@/components/map/MapPin';
import { createMultiLineString } from '@/components/map/RouteLineLayer';
import { MAP_COLORS } from '@/constants/theme';
import { sliceIntervals } from '@/domain/progress/intervals';
import type { BadgeRouteProgress } from '@/domain/progress/types';
import { isCircular } from '@/domain/walks/routeLine';

const CASING_WIDTH_PT = 6.5;
const PIN_SIZE_PT = 28;

export const WALKED_LINE_STYLE: LineStyle = { color: MAP_COLORS.route, widthPt: 4 };
export const MISSING_LINE_STYLE: LineStyle = { color: MAP_COLORS.text, widthPt: 2.5, dashPattern: [1.6, 1.4] };

/** A badge's line: solid where it is walked and dashed where it is not. */
export function RouteProgressLines({ entry: { route, walkedIntervals } }: { entry: BadgeRouteProgress }) {
  const { geometry } = route;
  const walkedShape = useMemo(
    () => createMultiLineString(sliceIntervals(geometry?.coordinates ?? [], walkedIntervals)),
    [geometry, walkedIntervals],
  );
  if (!geometry) return null;

  const { coordinates } = geometry;
  const finishPoint = isCircular(coordinates) ? null : coordinates[coordinates.length - 1];

  return (
    <>
      <MapLine id="missing" shape={geometry} level="route" casingWidthPt={CASING_WIDTH_PT} {...MISSING_LINE_STYLE} />
      <MapLine id="walked" shape={walkedShape} level="overlay" {...WALKED_LINE_STYLE} />
      {finishPoint && (
        <MapPin point={finishPoint} label="Finish" icon="flag" color={MAP_COLORS.text} sizePt={PIN_SIZE_PT} />
      )}
      <MapPin point={coordinates[0]} label="Start" icon="walk" sizePt={PIN_SIZE_PT} />
    </>
  );
}
