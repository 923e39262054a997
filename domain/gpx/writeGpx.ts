import { escapeUTF8 } from 'entities';

import type { Coordinate } from '@/domain/geo/types';

export function writeGpx(name: string, coordinates: readonly Coordinate[]): string {
  const nameElement = `<name>${escapeUTF8(name)}</name>`;
  const points = coordinates.map(([longitude, latitude]) => `      <trkpt lat="${latitude}" lon="${longitude}"/>`);

  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Gritstone" xmlns="http://www.topografix.com/GPX/1/1">
  <metadata>
    ${nameElement}
  </metadata>
  <trk>
    ${nameElement}
    <trkseg>
${points.join('\n')}
    </trkseg>
  </trk>
</gpx>
`;
}

/** Replaces the characters that a file system or a URL would interpret. A leading dot would hide the file. */
export function createGpxFileName(routeName: string): string {
  const baseName = routeName.replace(/[\s/\\:*?"<>|#%]+/g, ' ').replace(/^[ .]+|[ .]+$/g, '');

  return `${baseName || 'Route'}.gpx`;
}
