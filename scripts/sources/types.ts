import type { Coordinate } from '@/domain/geo/types';
import type { SourceCredit } from '@/domain/park/types';

export type OsmTags = Readonly<Partial<Record<string, string>>>;

/** Closed rings, filled by the even-odd rule. */
export type Rings = Coordinate[][];

export interface OsmPoint {
  /** "n123" for a node; "w123" or "r123" for the centre of a pub, car park or other amenity mapped as an area. */
  id: string;
  point: Coordinate;
  tags: OsmTags;
}

export interface NodedLine {
  /** Parallel to coordinates. Lines are joined where they share a node id. */
  nodeIds: number[];
  coordinates: Coordinate[];
}

export interface OsmWay extends NodedLine {
  id: number;
  tags: OsmTags;
}

export interface OsmArea {
  rings: Rings;
  tags: OsmTags;
}

export interface OsmHikingRoute {
  id: number;
  tags: OsmTags;
  /** The relation's main line, with its member ways ordered and joined. */
  coordinates: Coordinate[];
}

/** Heights in EPSG:27700, row by row from north to south, valued at each cell's centre. */
export interface TerrainGrid {
  westEastingM: number;
  northNorthingM: number;
  cellSizeM: number;
  columnCount: number;
  rowCount: number;
  heightsM: Float32Array;
}

export interface NamedPlace {
  name: string;
  /** The LOCAL_TYPE column of OS Open Names, such as "Village" or "Hill Or Mountain". */
  localType: string;
  point: Coordinate;
}

export interface Postcode {
  /** Formatted with one space, such as "S33 7ZA". */
  code: string;
  point: Coordinate;
}

/** Every source, parsed and limited to MAP_BOUNDS. */
export interface ParkSources {
  /** Barriers, amenities, peaks, places, stations and other named nodes. */
  points: OsmPoint[];
  /** Highways, railways and waterways. */
  ways: OsmWay[];
  /** Land cover, water and buildings. */
  areas: OsmArea[];
  hikingRoutes: OsmHikingRoute[];
  terrain: TerrainGrid;
  namedPlaces: NamedPlace[];
  postcodes: Postcode[];
  parkBoundary: Rings;
  accessLand: Rings[];
  rasterSheetPaths: string[];
  credits: SourceCredit[];
}

/** The content of a source file, with the ISO date that the file states, if any. */
export interface Dated<Content> {
  content: Content;
  date: string | null;
}
