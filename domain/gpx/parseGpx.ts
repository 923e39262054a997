import { isWithinBounds, MAP_BOUNDS } from '@/domain/geo/bounds';
import { areCoordinatesEqual } from '@/domain/geo/line';
import type { Coordinate } from '@/domain/geo/types';
import { normaliseRouteName, shortenRouteName } from '@/domain/walks/routeName';
import type { RouteLine } from '@/domain/walks/types';

import { getChildren, getDescendants, getText, parseGpxDocument, type XmlElement } from './gpxDocument';
import { MAX_GPX_POINT_COUNT, MAX_GPX_SIZE_BYTES, type GpxErrorCode } from './gpxErrors';
import { joinPartsWithGaps, joinSegmentsIntoParts } from './gpxParts';

const DEFAULT_ROUTE_NAME = 'Imported route';
const POINT_TAG_PATTERN = /<(?:[\w.-]+:)?(?:trkpt|rtept|rpt)\b/g;
/** A trkpt's opening tag, then its content and closing tag. A point that holds a comment or CDATA does not match. */
const TRACK_POINT_PATTERN = /(<trkpt\s[^<>/]*)>[^<]*(?:<(?!!|\/?trk)[^<]*)*<\/trkpt>\s*/g;
const SHORTEST_POINT_TAG = '<rpt lat="0" lon="0"/>';

export interface GpxRoute {
  name: string;
  /** The whole file. Each gap between two parts is an off-path range. */
  line: RouteLine;
  /** The continuous stretches. There are several when segments are far apart. */
  parts: Coordinate[][];
}

export type GpxParseResult = { ok: true; route: GpxRoute } | { ok: false; errorCode: GpxErrorCode };

export function parseGpx(text: string, fileName: string): GpxParseResult {
  if (text.length > MAX_GPX_SIZE_BYTES) return { ok: false, errorCode: 'tooLarge' };
  if (exceedsPointLimit(text)) return { ok: false, errorCode: 'tooManyPoints' };

  const gpx = parseGpxDocument(removeTrackPointContent(text));
  if (gpx === null) return { ok: false, errorCode: 'invalid' };

  const paths = findPaths(gpx);
  const segments = paths.flatMap((path) => path.segments);
  const coordinates = segments.flat();

  if (!coordinates.every(isNumeric)) return { ok: false, errorCode: 'invalidCoordinate' };
  if (!hasDistinctPoints(coordinates)) return { ok: false, errorCode: 'tooShort' };
  if (!coordinates.every((point) => isWithinBounds(point, MAP_BOUNDS))) return { ok: false, errorCode: 'outOfBounds' };

  const parts = joinSegmentsIntoParts(segments);
  return { ok: true, route: { name: chooseName(gpx, paths, fileName), line: joinPartsWithGaps(parts), parts } };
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

function exceedsPointLimit(text: string): boolean {
  if (text.length <= MAX_GPX_POINT_COUNT * SHORTEST_POINT_TAG.length) return false;

  return (text.match(POINT_TAG_PATTERN)?.length ?? 0) > MAX_GPX_POINT_COUNT;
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
    segments: [readCoordinates(getChildren(route, 'rtept').flatMap(expandGarminRoutePoint))],
  }));
}

/** Garmin nests the computed line that follows each via point in that point's extensions. */
function expandGarminRoutePoint(routePoint: XmlElement): XmlElement[] {
  return [routePoint].concat(getDescendants(routePoint, 'extensions', 'RoutePointExtension', 'rpt'));
}

/** null for a point with no coordinates. A value that is not a number becomes NaN. */
export function readCoordinate({ attributes }: XmlElement): Coordinate | null {
  return attributes?.lon && attributes.lat ? [Number(attributes.lon), Number(attributes.lat)] : null;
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
