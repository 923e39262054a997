import type { OsmArea } from '@/scripts/sources/types';
import { interpolatePoint } from '@/scripts/tiles/worldPlane';
import type { Random } from '@/test/support/random';

import type { Highways } from './highways';
import type { LandCover } from './landCover';
import { convertToCoordinate, listPairs, listStepFractions, type Point, type TaggedLine } from './plane';

const HOUSE_SPACING_M = 34;
const HOUSE_SETBACK_M = 27;
const HOUSE_PROBABILITY = 0.7;
const FARMYARD_RADIUS_M = 26;
const BUILDING_TAGS = { building: 'yes' };

export function isRoad({ tags }: TaggedLine): boolean {
  return ['primary', 'secondary', 'unclassified', 'residential'].includes(tags.highway ?? '');
}

/** A rectangle whose long side runs in the direction angleRad, centred setbackM to the left of origin. */
function createBuilding(origin: Point, angleRad: number, setbackM: number, random: Random): OsmArea {
  const halfLengthM = 7 + 7 * random();
  const halfDepthM = 5 + 2 * random();
  const getCorner = (alongM: number, acrossM: number) =>
    convertToCoordinate({
      x: origin.x + Math.cos(angleRad) * alongM - Math.sin(angleRad) * (setbackM + acrossM),
      y: origin.y + Math.sin(angleRad) * alongM + Math.cos(angleRad) * (setbackM + acrossM),
    });
  const corners = [
    getCorner(-halfLengthM, -halfDepthM),
    getCorner(halfLengthM, -halfDepthM),
    getCorner(halfLengthM, halfDepthM),
    getCorner(-halfLengthM, halfDepthM),
  ];

  return { rings: [[...corners, corners[0]]], tags: BUILDING_TAGS };
}

function createHouses([from, to]: [Point, Point], cover: LandCover, random: Random): OsmArea[] {
  const angleRad = Math.atan2(to.y - from.y, to.x - from.x);

  return listStepFractions(from, to, HOUSE_SPACING_M)
    .map((fraction) => interpolatePoint(from, to, fraction))
    .filter((point) => cover.isBuiltUp(point) && !cover.isWater(point))
    .flatMap((point) =>
      [HOUSE_SETBACK_M, -HOUSE_SETBACK_M]
        .filter(() => random() < HOUSE_PROBABILITY)
        .map((setbackM) => createBuilding(point, angleRad, setbackM, random)),
    );
}

/** Buildings on three sides of a yard. */
function createFarm(yard: Point, random: Random): OsmArea[] {
  const angleRad = random() * 2 * Math.PI;

  return [0, 1, 2].map((side) => createBuilding(yard, angleRad + (side * Math.PI) / 2, FARMYARD_RADIUS_M, random));
}

export function createBuildings({ ways, farms }: Highways, cover: LandCover, random: Random): OsmArea[] {
  const roadSegments = ways.filter(isRoad).flatMap((road) => listPairs(road.points));

  return [
    ...roadSegments.flatMap((segment) => createHouses(segment, cover, random)),
    ...farms.flatMap((yard) => createFarm(yard, random)),
  ];
}
