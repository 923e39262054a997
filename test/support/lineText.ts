import { projectLatitude, projectLongitude } from '@/domain/geo/planar';
import type { Coordinate } from '@/domain/geo/types';

import { createPoint } from './coordinates';

/* A line as text, "0,0 0,100 50,100": the arguments of createPoint for each vertex, in whole metres. */

export function parseLine(text: string): Coordinate[] {
  return text.split(' ').map((pointText) => {
    const [eastM, northM] = pointText.split(',').map(Number);

    return createPoint(eastM, northM);
  });
}

export function formatLine(coordinates: readonly Coordinate[]): string {
  const [originLongitude, originLatitude] = createPoint(0, 0);

  const pointTexts = coordinates.map(([longitude, latitude]) => {
    const eastM = projectLongitude(longitude) - projectLongitude(originLongitude);
    const northM = projectLatitude(latitude) - projectLatitude(originLatitude);

    return `${Math.round(eastM)},${Math.round(northM)}`;
  });

  return pointTexts.join(' ');
}
