import { projectToGrid } from '@/scripts/sources/gridProjection';
import { sampleTerrainM } from '@/scripts/sources/terrainSampling';
import type { TerrainGrid } from '@/scripts/sources/types';

import { unprojectFromWorld, type WorldBox } from './worldPlane';

/** Heights at the centres of the square cells that fill a box, row by row from north to south. */
export interface HeightField {
  zoom: number;
  box: WorldBox;
  stepPt: number;
  columnCount: number;
  rowCount: number;
  heightsM: Float64Array;
}

export function sampleHeightField(terrain: TerrainGrid, zoom: number, box: WorldBox, stepPt: number): HeightField {
  const columnCount = Math.ceil((box.maxX - box.minX) / stepPt);
  const rowCount = Math.ceil((box.maxY - box.minY) / stepPt);
  const getCellCenter = (column: number, row: number) =>
    unprojectFromWorld({ x: box.minX + (column + 0.5) * stepPt, y: box.minY + (row + 0.5) * stepPt }, zoom);

  const longitudes = Array.from({ length: columnCount }, (_, column) => getCellCenter(column, 0)[0]);
  const latitudes = Array.from({ length: rowCount }, (_, row) => getCellCenter(0, row)[1]);
  const heightsM = new Float64Array(columnCount * rowCount);

  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      const { eastingM, northingM } = projectToGrid([longitudes[column], latitudes[row]]);
      heightsM[row * columnCount + column] = sampleTerrainM(terrain, eastingM, northingM);
    }
  }

  return { zoom, box, stepPt, columnCount, rowCount, heightsM };
}
