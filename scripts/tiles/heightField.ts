import { contours } from 'd3-contour';

import { projectToGrid } from '@/scripts/sources/gridProjection';
import { sampleTerrainM } from '@/scripts/sources/terrainSampling';
import type { TerrainGrid } from '@/scripts/sources/types';

import { unprojectFromWorld, type WorldBox, type WorldPoint } from './worldPlane';

/** Heights at the centres of the square cells that fill a box, row by row from north to south. */
export interface HeightField {
  zoom: number;
  box: WorldBox;
  stepPt: number;
  columnCount: number;
  rowCount: number;
  heightsM: number[];
}

export interface Contour {
  heightM: number;
  /** A ring that reaches the edge of the field is closed along that edge. */
  rings: WorldPoint[][];
}

export function sampleHeightField(terrain: TerrainGrid, zoom: number, box: WorldBox, stepPt: number): HeightField {
  const columnCount = Math.ceil((box.maxX - box.minX) / stepPt);
  const rowCount = Math.ceil((box.maxY - box.minY) / stepPt);
  const getCellCenter = (column: number, row: number) =>
    unprojectFromWorld({ x: box.minX + (column + 0.5) * stepPt, y: box.minY + (row + 0.5) * stepPt }, zoom);

  const longitudes = Array.from({ length: columnCount }, (_, column) => getCellCenter(column, 0)[0]);
  const latitudes = Array.from({ length: rowCount }, (_, row) => getCellCenter(0, row)[1]);
  const heightsM: number[] = [];

  for (const latitude of latitudes) {
    for (const longitude of longitudes) {
      const { eastingM, northingM } = projectToGrid([longitude, latitude]);
      heightsM.push(sampleTerrainM(terrain, eastingM, northingM));
    }
  }

  return { zoom, box, stepPt, columnCount, rowCount, heightsM };
}

export function traceContours(
  { box, stepPt, columnCount, rowCount, heightsM }: HeightField,
  intervalM: number,
): Contour[] {
  const minHeightM = heightsM.reduce((minimum, heightM) => Math.min(minimum, heightM));
  const maxHeightM = heightsM.reduce((maximum, heightM) => Math.max(maximum, heightM));
  const thresholdsM: number[] = [];

  for (let level = Math.floor(minHeightM / intervalM) + 1; level * intervalM < maxHeightM; level++) {
    thresholdsM.push(level * intervalM);
  }

  const polygons = contours().size([columnCount, rowCount]).thresholds(thresholdsM)(heightsM);
  const getWorldPoint = ([column, row]: number[]) => ({ x: box.minX + column * stepPt, y: box.minY + row * stepPt });

  return polygons.map(({ value, coordinates }) => ({
    heightM: value,
    rings: coordinates.flat().map((ring) => ring.map(getWorldPoint)),
  }));
}
