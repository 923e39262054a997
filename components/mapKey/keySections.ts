import { AREA_STYLES, LINE_STYLES, type AreaStyle, type LineKind, type StrokeStyle } from '@/constants/mapStyle';
import { AREA_PATTERNS, CHEVRON, MAP_SYMBOLS, type SymbolKind, type SymbolPart } from '@/constants/mapSymbols';
import { MAP_COLORS } from '@/constants/theme';

export type Swatch =
  | { type: 'line'; strokes: StrokeStyle[]; marker?: SymbolPart[]; isGrid?: boolean }
  | { type: 'area'; style: AreaStyle; pattern?: SymbolPart }
  | { type: 'symbol'; symbol: SymbolKind }
  | { type: 'buildings' | 'contours' | 'relief' };

export interface KeySection {
  title: string;
  entries: { title: string; description?: string; swatch: Swatch }[];
  /** Features that need no explanation are shown as a compact grid. */
  layout: 'rows' | 'grid';
}

const ROUTE_WIDTH_PT = 5.5;

function createLineSwatch(kind: LineKind): Swatch {
  return { type: 'line', strokes: LINE_STYLES[kind].strokes };
}

function createRouteStrokes(color: string, widthPt: number, dashPt?: number[]): StrokeStyle[] {
  return [
    { color: MAP_COLORS.casing, widthPt: widthPt + 3 },
    { color, widthPt, dashPt },
  ];
}

export const KEY_SECTIONS: KeySection[] = [
  {
    title: 'Where you can walk',
    layout: 'rows',
    entries: [
      {
        title: 'Public footpath',
        description: 'You have the right to walk here. Keep to the line of the path.',
        swatch: createLineSwatch('footpath'),
      },
      {
        title: 'Bridleway or byway',
        description: 'Yours to walk, with horses, bikes and, on some byways, vehicles.',
        swatch: createLineSwatch('bridleway'),
      },
      {
        title: 'Open access land',
        description: 'You may leave the path on foot. Signs give any closures.',
        swatch: { type: 'area', style: AREA_STYLES.accessLand },
      },
      {
        title: 'Named trail',
        description: 'Diamonds mark longer routes, such as the Pennine Way.',
        swatch: { type: 'line', strokes: LINE_STYLES.footpath.strokes, marker: MAP_SYMBOLS.trail },
      },
      {
        title: 'Other path',
        description: 'No recorded right of way. Use it on access land, or if signs allow.',
        swatch: createLineSwatch('otherPath'),
      },
      {
        title: 'Track',
        description: 'It may be private, unless green dashes run along it.',
        swatch: createLineSwatch('track'),
      },
    ],
  },
  {
    title: 'Your route',
    layout: 'rows',
    entries: [
      {
        title: 'Route',
        description: 'The arrows show which way to walk.',
        swatch: { type: 'line', strokes: createRouteStrokes(MAP_COLORS.route, ROUTE_WIDTH_PT), marker: [CHEVRON] },
      },
      {
        title: 'Already walked',
        description: 'The line turns paler behind you.',
        swatch: { type: 'line', strokes: createRouteStrokes(MAP_COLORS.routeWalked, ROUTE_WIDTH_PT) },
      },
      {
        title: 'No mapped path',
        description: 'A straight line across country. Check that it’s safe and allowed.',
        swatch: { type: 'line', strokes: createRouteStrokes(MAP_COLORS.route, ROUTE_WIDTH_PT, [6.6, 5]) },
      },
      {
        title: 'Way back',
        description: 'Points to the route when you’re off it. It shows a direction, not a path.',
        swatch: { type: 'line', strokes: createRouteStrokes(MAP_COLORS.danger, 3.5, [3.5, 3.5]) },
      },
    ],
  },
  {
    title: 'Hills',
    layout: 'rows',
    entries: [
      {
        title: 'Ethel',
        description: 'One of the Peak’s 95 listed hills. Walk to its summit to earn a badge.',
        swatch: { type: 'symbol', symbol: 'ethel' },
      },
      {
        title: 'Other summit',
        description: 'A named top with no badge. Heights on the map are always in metres.',
        swatch: { type: 'symbol', symbol: 'peak' },
      },
      {
        title: 'Contours',
        description: 'Every 10 metres, and bolder every 50. The closer, the steeper.',
        swatch: { type: 'contours' },
      },
      {
        title: 'Hill shading',
        description: 'Hills are lit from the north-west, and lower ground is greener.',
        swatch: { type: 'relief' },
      },
    ],
  },
  {
    title: 'Along the way',
    layout: 'grid',
    entries: [
      { title: 'Car park', swatch: { type: 'symbol', symbol: 'carPark' } },
      { title: 'Pub', swatch: { type: 'symbol', symbol: 'pub' } },
      { title: 'Café', swatch: { type: 'symbol', symbol: 'cafe' } },
      { title: 'Toilets', swatch: { type: 'symbol', symbol: 'toilets' } },
      { title: 'Town or village', swatch: { type: 'symbol', symbol: 'settlement' } },
      { title: 'Buildings', swatch: { type: 'buildings' } },
    ],
  },
  {
    title: 'Land and water',
    layout: 'grid',
    entries: [
      { title: 'Wood', swatch: { type: 'area', style: AREA_STYLES.wood, pattern: AREA_PATTERNS.wood } },
      { title: 'Parkland', swatch: { type: 'area', style: AREA_STYLES.parkland } },
      { title: 'Rock or quarry', swatch: { type: 'area', style: AREA_STYLES.rock } },
      { title: 'Open water', swatch: { type: 'area', style: AREA_STYLES.water } },
      { title: 'River or canal', swatch: createLineSwatch('river') },
      { title: 'Stream', swatch: createLineSwatch('namedStream') },
      { title: 'Marsh', swatch: { type: 'area', style: AREA_STYLES.wetland, pattern: AREA_PATTERNS.wetland } },
      { title: 'National Park boundary', swatch: createLineSwatch('parkBoundary') },
      {
        title: 'Kilometre grid squares',
        swatch: { type: 'line', strokes: LINE_STYLES.gridLine.strokes, isGrid: true },
      },
    ],
  },
  {
    title: 'Roads and railways',
    layout: 'grid',
    entries: [
      { title: 'Motorway', swatch: createLineSwatch('motorway') },
      { title: 'A road', swatch: createLineSwatch('aRoad') },
      { title: 'B road', swatch: createLineSwatch('bRoad') },
      { title: 'Lane', swatch: createLineSwatch('lane') },
      { title: 'Street', swatch: createLineSwatch('street') },
      { title: 'Driveway', swatch: createLineSwatch('driveway') },
      { title: 'Railway', swatch: createLineSwatch('railway') },
      { title: 'Railway tunnel', swatch: createLineSwatch('railwayTunnel') },
      { title: 'Station', swatch: { type: 'symbol', symbol: 'station' } },
    ],
  },
];
