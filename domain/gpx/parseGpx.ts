import { isWithinBounds, MAP_BOUNDS } from '@/domain/geo/bounds';
import { areCoordinatesEqual } from '@/domain/geo/line';
import type { Coordinate } from '@/domain/geo/types';
import { normaliseRouteName, shortenRouteName } from '@/domain/walks/routeName';
import type { RouteLine } from '@/domain/walks/types';

import {
  countPointTags,
  getChildren,
  getRoutePointElements,
  getText,
  parseGpxDocument,
  type XmlElement,
} from './gpxDocument';
import { MAX_GPX_POINT_COUNT, type GpxErrorCode } from './gpxErrors';
import { joinPartsWithGaps, joinSegmentsIntoParts } from './gpxParts';

const DEFAULT_ROUTE_NAME = 'Imported route';

/** A trkpt's opening tag, then its content and closing tag. A point that holds a comment or CDATA does not match. */
const TRACK_POINT_PATTERN = /(<trkpt\s[^<>/]*)>[^<]*(?:<(?!!|\/?trk)[^<]*)*<\/trkpt>\s*/g;

export interface GpxRoute {
  name: string;
  /** The whole file. Each gap between two parts is an off-path range. */
  line: RouteLine;
  /** The continuous stretches. There are several when segments are far apart. */
  parts: Coordinate[][];
}

export type GpxParseResult = { ok: true; route: GpxRoute } | { ok: false; errorCode: GpxErrorCode };

export function parseGpx(text: string, fileName: string): GpxParseResult {
  const markup = removeTrackPointContent(text);
  const pointTagCount = countPointTags(markup);
  if (pointTagCount > MAX_GPX_POINT_COUNT) return { ok: false, errorCode: 'tooManyPoints' };

  const gpx = parseGpxDocument(markup, pointTagCount);
  if (gpx === null) return { ok: false, errorCode: 'invalid' };

  const paths = findPaths(gpx).filter((path) => path.segments.some((segment) => segment.length > 0));
  const segments = paths.flatMap((path) => path.segments);
  if (!segments.every((segment) => segment.every(isNumeric))) return { ok: false, errorCode: 'invalidCoordinate' };

  const parts = joinSegmentsIntoParts(segments);
  const line = joinPartsWithGaps(parts);
  const { coordinates } = line.geometry;
  if (!hasDistinctPoints(coordinates)) return { ok: false, errorCode: 'tooShort' };
  if (!coordinates.every((point) => isWithinBounds(point, MAP_BOUNDS))) return { ok: false, errorCode: 'outOfBounds' };

  return { ok: true, route: { name: chooseName(gpx, paths, fileName), line, parts } };
}

/** A trk or an rte. */
interface GpxPath {
  name: string;
  segments: Coordinate[][];
}

/** A point's elevation, time and extensions are unused, and take most of the parser's time, even as stop nodes. */
function removeTrackPointContent(text: string): string {
  return text.replace(TRACK_POINT_PATTERN, '$1/>');
}

/** Prefers tracks: an app that writes both puts the full line in trk, and only its via points in rte. */
function findPaths(gpx: XmlElement): GpxPath[] {
  const tracks = getChildren(gpx, 'trk').map((track) => ({
    name: getText(track, 'name'),
    segments: getChildren(track, 'trkseg').map((segment) => readCoordinates(getChildren(segment, 'trkpt'))),
  }));
  const routes = getChildren(gpx, 'rte');
  if (routes.length === 0 || hasDistinctPoints(tracks.flatMap((track) => track.segments).flat())) return tracks;

  return routes.map((route) => ({
    name: getText(route, 'name'),
    segments: [readCoordinates(getRoutePointElements(route))],
  }));
}

/** null for a point with no coordinates. A value that is not a number becomes NaN. */
export function readCoordinate({ attributes }: XmlElement): Coordinate | null {
  return attributes?.lon?.trim() && attributes.lat?.trim() ? [Number(attributes.lon), Number(attributes.lat)] : null;
}

function readCoordinates(points: XmlElement[]): Coordinate[] {
  return points.map(readCoordinate).filter((coordinate) => coordinate !== null);
}

function isNumeric(coordinate: Coordinate): boolean {
  return Number.isFinite(coordinate[0]) && Number.isFinite(coordinate[1]);
}

function hasDistinctPoints(coordinates: Coordinate[]): boolean {
  return coordinates.some((coordinate) => !areCoordinatesEqual(coordinate, coordinates[0]));
}

/** The name of the only path, else the document's, else the first path's, else the file's. */
function chooseName(gpx: XmlElement, paths: GpxPath[], fileName: string): string {
  const candidates = [
    paths.length === 1 ? paths[0].name : '',
    getText(gpx, 'metadata', 'name'),
    getText(gpx, 'name'),
    paths[0].name,
    fileName.replace(/(\.(gpx|txt|xml))+$/i, ''),
  ];

  return shortenRouteName(candidates.map(normaliseRouteName).find((name) => name !== '') ?? DEFAULT_ROUTE_NAME);
}
