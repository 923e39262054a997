import { measureLine } from '@/domain/geo/line';
import { isCircular } from '@/domain/walks/routeLine';

import { readRouteFile } from './replayFiles';

/** What the Import screen would preview for a file. */
export async function replayGpx(filePath: string) {
  const { name, line, parts } = await readRouteFile(filePath);
  const { coordinates } = line.geometry;

  return {
    name,
    pointCount: coordinates.length,
    lengthM: Math.round(measureLine(coordinates).lengthM),
    circular: isCircular(coordinates),
    partCount: parts.length,
  };
}
