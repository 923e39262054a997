import type { BBox } from 'rbush';

import type { Bounds, Coordinate } from '@/domain/geo/types';

import { projectToGrid } from './gridProjection';

/** A rectangle of the National Grid in metres: x is the easting and y the northing. */
export type GridBox = BBox;

/** The smallest box that holds the four corners of bounds. */
export function getGridBox({ west, south, east, north }: Bounds): GridBox {
  const corners: Coordinate[] = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ];
  const positions = corners.map(projectToGrid);
  const eastingsM = positions.map(({ eastingM }) => eastingM);
  const northingsM = positions.map(({ northingM }) => northingM);

  return {
    minX: Math.min(...eastingsM),
    minY: Math.min(...northingsM),
    maxX: Math.max(...eastingsM),
    maxY: Math.max(...northingsM),
  };
}
