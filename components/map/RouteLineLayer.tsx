import type { MultiLineString } from 'geojson';
import { memo, useMemo } from 'react';

import { MAP_COLORS } from '@/constants/theme';
import type { Coordinate } from '@/domain/geo/types';
import { splitIntoSections } from '@/domain/routing/routeSections';
import type { RouteLine } from '@/domain/walks/types';
import type { ZoomScaled } from '@/services/mapRenderer';

import { MapLine } from './mapElements';

export const ROUTE_WIDTH_PT: ZoomScaled = [
  [9, 3.5],
  [13, 6],
];
export const ROUTE_CASING_WIDTH_PT: ZoomScaled = [
  [9, 6],
  [13, 9.5],
];
const OFF_PATH_DASH_PATTERN: [number, number] = [1.2, 0.9];

interface RouteLineLayerProps {
  line: RouteLine;
  /** Needed only when one map shows several routes. */
  id?: string;
}

/** A route with its white casing and direction chevrons. Off-path legs are dashed. */
export const RouteLineLayer = memo(function RouteLineLayer({ line, id = 'route' }: RouteLineLayerProps) {
  const { geometry, offPathRanges } = line;
  const { onPath, offPath } = useMemo(() => splitByPathState({ geometry, offPathRanges }), [geometry, offPathRanges]);
  const style = { color: MAP_COLORS.route, widthPt: ROUTE_WIDTH_PT, casingWidthPt: ROUTE_CASING_WIDTH_PT };

  return (
    <>
      <MapLine id={`${id}-on-path`} shape={onPath} level="route" hasChevrons {...style} />
      <MapLine id={`${id}-off-path`} shape={offPath} level="route" dashPattern={OFF_PATH_DASH_PATTERN} {...style} />
    </>
  );
});

function splitByPathState(line: RouteLine) {
  const sections = splitIntoSections(line);
  const selectSections = (isOffPath: boolean) =>
    createMultiLineString(
      sections.filter((section) => section.isOffPath === isOffPath).map((section) => section.coordinates),
    );

  return { onPath: selectSections(false), offPath: selectSections(true) };
}

export function createMultiLineString(lines: Coordinate[][]): MultiLineString {
  return { type: 'MultiLineString', coordinates: lines.filter((line) => line.length >= 2) };
}
