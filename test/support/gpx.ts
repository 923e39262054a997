import type { Coordinate } from '@/domain/geo/types';
import type { TrackPoint } from '@/domain/guidance/types';

function createPointElement([longitude, latitude, timestampMs]: Coordinate | TrackPoint): string {
  const content =
    timestampMs === undefined ? '' : `<ele>312.4</ele><time>${new Date(timestampMs).toISOString()}</time>`;

  return `<trkpt lat="${latitude.toFixed(7)}" lon="${longitude.toFixed(7)}">${content}</trkpt>`;
}

/** A file as a recording app writes it. A point with a timestamp also has an elevation. */
export function createTrackGpx(segments: (Coordinate | TrackPoint)[][], name = 'Test walk'): string {
  const segmentElements = segments.map(
    (segment) => `<trkseg>\n${segment.map(createPointElement).join('\n')}\n</trkseg>`,
  );

  return `<?xml version="1.0"?>\n<gpx version="1.1"><trk><name>${name}</name>${segmentElements.join('')}</trk></gpx>\n`;
}
