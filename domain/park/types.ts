import type { Coordinate, LineString } from '@/domain/geo/types';

export interface ParkManifest {
  /** Changes whenever a record that progress depends on changes. */
  version: string;
  isSample: boolean;
  tiles: {
    minZoom: number;
    /** The highest zoom that covers all of MAP_BOUNDS. */
    maxZoom: number;
    /** A higher zoom that covers only the park and its margin; null when it was not built. */
    detailZoom: number | null;
  };
  sources: SourceCredit[];
}

export interface SourceCredit {
  name: string;
  /** An ISO date, month or year; null when the source states none. */
  date: string | null;
  attribution: string;
}

export interface CarPark {
  id: string;
  name: string;
  operator: 'NT' | 'NP' | 'other';
  point: Coordinate;
}

export interface Feature {
  id: string;
  kind: 'stile' | 'gate' | 'pub';
  name?: string;
  point: Coordinate;
}

export interface RightOfWay {
  id: string;
  kind: 'footpath' | 'bridleway';
  geometry: LineString;
  lengthM: number;
}

export type Region = 'Dark Peak' | 'White Peak' | 'South West Peak' | 'Eastern Moors';

export type SummitAccess = 'accessLand' | 'nearRightOfWay' | 'permissive' | 'reportedPrivate';

export interface Summit {
  /** The hill's number in the Database of British and Irish Hills. */
  id: string;
  name: string;
  alternativeName?: string;
  point: Coordinate;
  heightM: number;
  region: Region;
  /** Ten figures, such as "SK 08484 87560". */
  gridReference: string;
  summitFeature: string;
  trigPillarDistanceM?: number;
  access: SummitAccess;
  accessNote?: string;
}
