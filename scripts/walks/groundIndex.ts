import { getDistanceM, offsetCoordinate } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';
import type { Summit } from '@/domain/park/types';
import { projectToGrid } from '@/scripts/sources/gridProjection';
import { createPolygonIndex, type PolygonIndex } from '@/scripts/sources/polygonIndex';
import { sampleTerrainM } from '@/scripts/sources/terrainSampling';
import type { OsmTags, ParkSources, TerrainGrid } from '@/scripts/sources/types';

import { createWayFinder } from './wayFinder';

const WAY_TOLERANCE_M = 3;
/** The outlines are simplified, and they leave out the roads that cross a moor. */
const ACCESS_LAND_MARGIN_M = 15;
/** Built-up areas are often mapped on each side of a road, but not across it. */
const SETTLEMENT_MARGIN_M = 30;
export const CONCESSION_RADIUS_M = 1000;
export const RIVER_HALF_WIDTH_M = 5;

const BUILT_UP_LAND_USES = ['residential', 'retail', 'commercial'];
const UNFORDABLE_WATERWAYS = ['river', 'canal'];

export type GroundSources = Pick<ParkSources, 'ways' | 'areas' | 'hikingRoutes' | 'accessLand' | 'terrain'>;

/** What the sources record at a point. */
export interface GroundIndex {
  findHighwayTags(point: Coordinate): OsmTags | null;
  isOnHikingRoute(point: Coordinate): boolean;
  isAccessLand(point: Coordinate): boolean;
  isNearPermissiveSummit(point: Coordinate): boolean;
  isInSettlement(point: Coordinate): boolean;
  isRiver(point: Coordinate): boolean;
  isOpenWater(point: Coordinate): boolean;
  getSlopeDeg(point: Coordinate): number;
}

export function createGroundIndex(sources: GroundSources, summits: readonly Summit[]): GroundIndex {
  const indexAreas = (hasTags: (tags: OsmTags) => boolean) =>
    createPolygonIndex(sources.areas.filter((area) => hasTags(area.tags)).map((area) => area.rings));

  const findHighway = createWayFinder(sources.ways.filter(({ tags }) => tags.highway));
  const findRiver = createWayFinder(
    sources.ways.filter(({ tags }) => UNFORDABLE_WATERWAYS.includes(tags.waterway ?? '') && !tags.tunnel),
  );
  const findHikingRoute = createWayFinder(sources.hikingRoutes);
  const accessLand = createPolygonIndex(sources.accessLand);
  const settlements = indexAreas((tags) => BUILT_UP_LAND_USES.includes(tags.landuse ?? ''));
  const openWater = indexAreas((tags) => tags.natural === 'water' || tags.landuse === 'reservoir');
  const permissiveSummits = summits.filter((summit) => summit.access === 'permissive');

  return {
    findHighwayTags: (point) => findHighway(point, WAY_TOLERANCE_M),
    isOnHikingRoute: (point) => findHikingRoute(point, WAY_TOLERANCE_M) !== null,
    isAccessLand: (point) => isWithinMargin(accessLand, point, ACCESS_LAND_MARGIN_M),
    isNearPermissiveSummit: (point) =>
      permissiveSummits.some((summit) => getDistanceM(summit.point, point) <= CONCESSION_RADIUS_M),
    isInSettlement: (point) => isWithinMargin(settlements, point, SETTLEMENT_MARGIN_M),
    isRiver: (point) => findRiver(point, RIVER_HALF_WIDTH_M) !== null,
    isOpenWater: (point) => openWater.containsPoint(point),
    getSlopeDeg: (point) => getSlopeDeg(sources.terrain, point),
  };
}

/** Tests the point, and the four points marginM to its north, east, south and west. */
function isWithinMargin(polygons: PolygonIndex, point: Coordinate, marginM: number): boolean {
  return (
    polygons.containsPoint(point) ||
    [0, 90, 180, 270].some((bearingDeg) => polygons.containsPoint(offsetCoordinate(point, marginM, bearingDeg)))
  );
}

/** The steepest gradient across one terrain cell centred on point, whatever the direction of travel. */
function getSlopeDeg(terrain: TerrainGrid, point: Coordinate): number {
  const { eastingM, northingM } = projectToGrid(point);
  const halfCellM = terrain.cellSizeM / 2;
  const getHeightM = (eastM: number, northM: number) => sampleTerrainM(terrain, eastingM + eastM, northingM + northM);

  const eastwardRiseM = getHeightM(halfCellM, 0) - getHeightM(-halfCellM, 0);
  const northwardRiseM = getHeightM(0, halfCellM) - getHeightM(0, -halfCellM);

  return Math.atan2(Math.hypot(eastwardRiseM, northwardRiseM), terrain.cellSizeM) * (180 / Math.PI);
}
