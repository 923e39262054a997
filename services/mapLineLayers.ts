import { MAP_COLORS } from '@/constants/theme';

import type { LineLevel, MapLineProps, ZoomScaled } from './mapRenderer';

/** One style layer of a MapLine, with its values as Mapbox style expressions. */
export interface LineStroke {
  id: string;
  level: LineLevel;
  color: string;
  width: number | ['interpolate', ['linear'], ['zoom'], ...number[]];
  opacity: number;
  dashPattern?: number[];
  cap: 'round' | 'butt';
}

/** The line's casing, if it has one, and then the line itself. */
export function getLineStrokes(line: Omit<MapLineProps, 'shape'>): LineStroke[] {
  const { id, level, color, widthPt, casingWidthPt, dashPattern, opacity = 1 } = line;
  const cap = dashPattern ? 'butt' : 'round';
  const stroke: LineStroke = {
    id: `${id}-line`,
    level,
    color,
    width: createZoomExpression(widthPt),
    opacity,
    dashPattern,
    cap,
  };
  if (casingWidthPt === undefined) return [stroke];

  const width = createZoomExpression(casingWidthPt);
  return [{ id: `${id}-casing`, level: 'casing', color: MAP_COLORS.casing, width, opacity, cap: 'round' }, stroke];
}

function createZoomExpression(value: ZoomScaled): LineStroke['width'] {
  return typeof value === 'number' ? value : ['interpolate', ['linear'], ['zoom'], ...value.flat()];
}
