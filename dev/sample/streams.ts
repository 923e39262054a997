import type { OsmTags, TerrainGrid } from '@/scripts/sources/types';
import type { Random } from '@/test/support/random';

import type { Drainage } from './drainage';
import { RIVER_POINTS } from './landmarks';
import { createWarp } from './noise';
import { findNearestItem, getSeparationM, type Point, cutCorners, type TaggedLine } from './plane';
import { getCellCenter } from './raster';

const MOORLAND_HEIGHT_M = 330;
const MOORLAND_STREAM_CATCHMENT_KM2 = 0.22;
const STREAM_CATCHMENT_KM2 = 0.6;
const RIVER_CATCHMENT_KM2 = 14;
const RIVER_NAME_RADIUS_M = 700;

function getWaterwayTags(start: Point, catchmentKm2: number): OsmTags {
  if (catchmentKm2 < RIVER_CATCHMENT_KM2) return { waterway: 'stream' };

  const riverPoint = findNearestItem(RIVER_POINTS, start);
  const isNamed = getSeparationM(riverPoint, start) < RIVER_NAME_RADIUS_M;

  return { waterway: 'river', name: isNamed ? riverPoint.name : undefined };
}

/** One line from each spring or confluence down to the next confluence. */
export function traceStreams(terrain: TerrainGrid, drainage: Drainage, random: Random): TaggedLine[] {
  const { receiverIndexes, upstreamOrder, catchmentsKm2 } = drainage;
  const addMeander = createWarp(random, 380, 24);
  const tributaryCounts = new Uint8Array(receiverIndexes.length);
  const startIndexes: number[] = [];

  for (const index of [...upstreamOrder].reverse()) {
    const isMoorland = terrain.heightsM[index] > MOORLAND_HEIGHT_M;
    const isSpring = catchmentsKm2[index] >= (isMoorland ? MOORLAND_STREAM_CATCHMENT_KM2 : STREAM_CATCHMENT_KM2);
    if (receiverIndexes[index] === index || (!isSpring && tributaryCounts[index] === 0)) continue;

    tributaryCounts[receiverIndexes[index]]++;
    if (tributaryCounts[index] !== 1) startIndexes.push(index);
  }

  return startIndexes.map((startIndex) => {
    let index = receiverIndexes[startIndex];
    const cellIndexes = [startIndex, index];

    while (tributaryCounts[index] === 1 && receiverIndexes[index] !== index) {
      index = receiverIndexes[index];
      cellIndexes.push(index);
    }

    const points = cellIndexes.map((cellIndex) => getCellCenter(terrain, cellIndex));
    return { points: cutCorners(points).map(addMeander), tags: getWaterwayTags(points[0], catchmentsKm2[startIndex]) };
  });
}
