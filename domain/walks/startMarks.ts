import { getCoordinateAtScreenPoint, MAX_CAMERA_ZOOM, type MapCamera, type ViewSize } from '@/domain/geo/camera';
import type { Bounds, Coordinate } from '@/domain/geo/types';

import { CLUSTERING_ZOOM_STEP, clusterItems, getClusteringZoom, groupConnectedItems } from './clustering';
import type { ListedRoute } from './types';

const SHARED_START_RADIUS_M = 50;
/** The least distance between two marks on the screen: a touch target, and a gap in which the map shows. */
export const MARK_SPACING_PT = 56;
/** 128 points of longitude. */
const CULLING_STEP_DEG_AT_ZOOM_0 = 90;

interface SharedStart {
  point: Coordinate;
  routes: ListedRoute[];
}

/** One mark on the map. With more than one start it is a cluster. */
export interface StartMark extends SharedStart {
  starts: SharedStart[];
}

/** The starts with the most routes come first, so that a cluster is marked at its busiest start. */
export function groupSharedStarts(routes: readonly ListedRoute[]): SharedStart[] {
  const locatedRoutes = routes.map((route) => ({ point: route.startPt, route }));

  return groupConnectedItems(locatedRoutes, SHARED_START_RADIUS_M)
    .map((group) => ({ point: group[0].point, routes: group.map(({ route }) => route) }))
    .sort((first, second) => second.routes.length - first.routes.length);
}

export function createStartMarks(starts: readonly SharedStart[], zoom: number): StartMark[] {
  return clusterItems(starts, MARK_SPACING_PT, zoom).map((cluster) => ({
    point: cluster[0].point,
    routes: cluster.flatMap((start) => start.routes),
    starts: cluster,
  }));
}

/** A zoom above minZoom at which a cluster shows as more than one mark. */
export function getExpansionZoom({ starts }: StartMark, minZoom: number): number {
  let zoom = getClusteringZoom(minZoom);
  while (zoom < MAX_CAMERA_ZOOM && createStartMarks(starts, zoom).length === 1) zoom += CLUSTERING_ZOOM_STEP;

  // An animated camera can stop just short of its target, which would round down to the step before.
  return Math.min(MAX_CAMERA_ZOOM, zoom + CLUSTERING_ZOOM_STEP);
}

/** Bounds that contain the view of a north-up camera. They change in coarse steps as the camera moves. */
export function getCullingBounds(camera: MapCamera, size: ViewSize): Bounds {
  const steppedCamera = { ...camera, zoom: getClusteringZoom(camera.zoom), headingDeg: 0 };
  const [west, north] = getCoordinateAtScreenPoint({ x: 0, y: 0 }, steppedCamera, size);
  const [east, south] = getCoordinateAtScreenPoint({ x: size.width, y: size.height }, steppedCamera, size);
  const stepDeg = CULLING_STEP_DEG_AT_ZOOM_0 / 2 ** steppedCamera.zoom;

  return {
    west: (Math.floor(west / stepDeg) - 1) * stepDeg,
    south: (Math.floor(south / stepDeg) - 1) * stepDeg,
    east: (Math.ceil(east / stepDeg) + 1) * stepDeg,
    north: (Math.ceil(north / stepDeg) + 1) * stepDeg,
  };
}
