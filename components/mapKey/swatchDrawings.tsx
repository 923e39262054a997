/* The drawings of the key's swatches, in map points, with the origin at the swatch's centre. */

import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import {
  AREA_STYLES,
  CONTOUR_STROKE,
  INDEX_CONTOUR_STROKE,
  LINE_STYLES,
  RELIEF_SHADOW,
  type StrokeStyle,
} from '@/constants/mapStyle';
import type { SymbolPart } from '@/constants/mapSymbols';

import type { Swatch } from './keySections';

const GROUND_PATH = 'M-50-20h100v40h-100z';
/** A wave that is level at each of MARKER_POSITIONS. */
const LINE_PATH = 'M-52 0q13-7 26 0t26 0 26 0 26 0';
const MARKER_POSITIONS = ['-13 3.5', '13 -3.5'];
const AREA_PATH = 'M-21 2C-23-7-13-12-4-10S9-13 17-9 23 5 15 9 3 8-5 11-19 10-21 2z';
const PATTERN_POSITIONS = ['-12 -2', '-4 4', '3 -4', '12 1'];
const STREET_PATH = 'M-50 0h100';
const BUILDINGS_PATH = 'M-21-11h9v7h-9zM-9-9h6v5h-6zM1-13h6v4h7v5H1zM-15 4h13v5h-13zM2 4h6v8H2zM12 4h8v6h-8z';
const GRID_PATH = 'M-50-9h100M-50 9h100M-27-20v40M-9-20v40M9-20v40M27-20v40';
const HILL_PATH = 'M-8 1C-8-3-3-5 2-5S9-2 8 1 3 4-1 4.5-8 4-8 1z';
const HILL_CONTOUR_SCALES = [0.8, 1.5, 2.2, 2.9, 3.5, 4.1];
const INDEX_CONTOUR_SCALE = 2.2;
const SHADED_SLOPE_PATH = 'M-30 20C-14 12-8 6-2-1S14-12 24-20H50V20z';
const SYMBOL_SCALE = 1.15;

function Stroke({ path, stroke }: { path: string; stroke: StrokeStyle }) {
  return (
    <Path
      d={path}
      fill="none"
      stroke={stroke.color}
      strokeWidth={stroke.widthPt}
      strokeDasharray={stroke.dashPt}
      strokeLinecap={stroke.dashPt ? 'butt' : 'round'}
      strokeLinejoin="round"
    />
  );
}

function Strokes({ path, strokes }: { path: string; strokes: StrokeStyle[] }) {
  return strokes.map((stroke, level) => <Stroke key={level} path={path} stroke={stroke} />);
}

export function SymbolDrawing({
  parts,
  transform = `scale(${SYMBOL_SCALE})`,
}: {
  parts: SymbolPart[];
  transform?: string;
}) {
  return parts.map(({ path, fill, stroke }, level) => (
    <G key={level} transform={transform}>
      {fill !== undefined && <Path d={path} fill={fill} />}
      {stroke && <Stroke path={path} stroke={stroke} />}
    </G>
  ));
}

function RepeatedSymbol({ parts, positions }: { parts: SymbolPart[]; positions: string[] }) {
  return positions.map((position) => (
    <SymbolDrawing key={position} parts={parts} transform={`translate(${position})`} />
  ));
}

export function LineDrawing({ strokes, marker, isGrid }: Extract<Swatch, { type: 'line' }>) {
  return (
    <>
      <Strokes path={isGrid ? GRID_PATH : LINE_PATH} strokes={strokes} />
      {marker && <RepeatedSymbol parts={marker} positions={MARKER_POSITIONS} />}
    </>
  );
}

export function AreaDrawing({ style: { color, outline }, pattern }: Extract<Swatch, { type: 'area' }>) {
  return (
    <>
      {outline && <Stroke path={AREA_PATH} stroke={{ ...outline, widthPt: 2 * outline.widthPt }} />}
      <Path d={AREA_PATH} fill={color} />
      {pattern && <RepeatedSymbol parts={[pattern]} positions={PATTERN_POSITIONS} />}
    </>
  );
}

export function BuildingsDrawing() {
  return (
    <>
      <Path d={GROUND_PATH} fill={AREA_STYLES.builtUp.color} />
      <G transform="rotate(-8)">
        <Path d={BUILDINGS_PATH} fill={AREA_STYLES.building.color} />
        <Strokes path={STREET_PATH} strokes={LINE_STYLES.street.strokes} />
      </G>
    </>
  );
}

export function ContoursDrawing() {
  return HILL_CONTOUR_SCALES.map((scale) => {
    const { color, widthPt } = scale === INDEX_CONTOUR_SCALE ? INDEX_CONTOUR_STROKE : CONTOUR_STROKE;

    return (
      <G key={scale} transform={`scale(${scale})`}>
        <Stroke path={HILL_PATH} stroke={{ color, widthPt: widthPt / scale }} />
      </G>
    );
  });
}

export function ReliefDrawing() {
  const color = `rgb(${RELIEF_SHADOW.rgb.join()})`;

  return (
    <>
      <Defs>
        <LinearGradient id="shadow" gradientUnits="userSpaceOnUse" x1={-2} y1={-2} x2={16} y2={22}>
          <Stop offset={0} stopColor={color} stopOpacity={RELIEF_SHADOW.maxOpacity} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={SHADED_SLOPE_PATH} fill="url(#shadow)" />
    </>
  );
}
