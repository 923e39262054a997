import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { getChildren, getDescendants, getText, parseGpxDocument, type XmlElement } from '@/domain/gpx/gpxDocument';
import { GPX_ERROR_TEXTS, type GpxErrorCode } from '@/domain/gpx/gpxErrors';
import { readCoordinate, type GpxRoute } from '@/domain/gpx/parseGpx';
import type { TrackPoint } from '@/domain/guidance/types';
import { readGpxFile } from '@/services/gpxFile';

const ZONE_SUFFIX_PATTERN = /(Z|[+-]\d\d:?\d\d)$/i;

/** A file that the app would refuse. Its message is the one that the walker sees. */
export class GpxFileError extends Error {
  readonly help: string;

  constructor(
    readonly filePath: string,
    errorCode: GpxErrorCode,
  ) {
    super(GPX_ERROR_TEXTS[errorCode].title);
    this.help = GPX_ERROR_TEXTS[errorCode].help;
  }
}

/** Reads a file exactly as the Import screen does. */
export async function readRouteFile(filePath: string): Promise<GpxRoute> {
  const { size } = await stat(filePath);
  const result = await readGpxFile({
    name: path.basename(filePath),
    sizeBytes: size,
    readText: () => readFile(filePath, 'utf8'),
  });
  if (!result.ok) throw new GpxFileError(filePath, result.errorCode);

  return result.route;
}

/** The timed points of each track segment that has any, unsimplified and wherever they lie. */
export async function readTrackSegments(filePath: string): Promise<TrackPoint[][]> {
  const gpx = parseGpxDocument(await readFile(filePath, 'utf8'));
  if (gpx === null) throw new GpxFileError(filePath, 'invalid');

  const segments = getDescendants(gpx, 'trk', 'trkseg')
    .map((segment) =>
      getChildren(segment, 'trkpt')
        .map(readTrackPoint)
        .filter((point) => point !== null),
    )
    .filter((segment) => segment.length > 0);

  if (!segments.flat().every((point) => point.every(Number.isFinite))) {
    throw new Error(`${filePath} has a track point whose lat, lon or time cannot be parsed`);
  }
  return segments;
}

function readTrackPoint(point: XmlElement): TrackPoint | null {
  const coordinate = readCoordinate(point);
  const time = getText(point, 'time');
  if (!coordinate || time === '') return null;

  // GPX times are UTC, also when a writer omits the zone.
  return [...coordinate, Date.parse(ZONE_SUFFIX_PATTERN.test(time) ? time : `${time}Z`)];
}
