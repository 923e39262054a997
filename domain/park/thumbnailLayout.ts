import { getBounds, MAP_BOUNDS } from '@/domain/geo/bounds';
import { projectToMercator, type ScreenPoint, type ViewSize } from '@/domain/geo/camera';
import { decimateLine } from '@/domain/geo/line';
import { METRES_PER_LONGITUDE_DEG } from '@/domain/geo/planar';
import { simplifyLine } from '@/domain/geo/simplifyLine';
import type { Bounds, Coordinate } from '@/domain/geo/types';
import { clamp } from '@/domain/util/clamp';

import { getThumbnailTilePath, MAX_THUMBNAIL_ZOOM, TILE_SIZE_PT } from './paths';
import { getTileRange, listTiles } from './tileGrid';
import type { ParkManifest } from './types';

/** The space left around the route, as a fraction of the thumbnail's shorter side. */
const PADDING_FRACTION = 0.12;
/** A short route is not enlarged beyond this multiple of the top zoom's scale, at which tiles start to blur. */
const MAX_TILE_MAGNIFICATION = 2;
/** Longer lines are sampled, so that the cost of a thumbnail is independent of the size of a recorded track. */
const MAX_LINE_POINT_COUNT = 1500;
const SIMPLIFY_TOLERANCE_PT = 0.4;

interface ThumbnailTile {
  path: string;
  left: number;
  top: number;
}

/** All positions are in points from the thumbnail's top left corner. */
interface ThumbnailLayout {
  tileSizePt: number;
  tiles: ThumbnailTile[];
  lines: ScreenPoint[][];
}

/** The tile size and the origin are whole points, so that no gap opens between neighbouring images. */
interface Viewport {
  zoom: number;
  tileSizePt: number;
  /** The thumbnail's top left corner, in points from the north-west corner of the world. */
  origin: ScreenPoint;
}

/** Centres lines in a view of size, above bottomInset. With no points, it shows the whole map. */
export function getThumbnailLayout(
  lines: readonly Coordinate[][],
  size: ViewSize,
  tileZooms: ParkManifest['tiles'],
  bottomInset = 0,
): ThumbnailLayout {
  const sampledLines = lines.filter((line) => line.length > 0).map((line) => decimateLine(line, MAX_LINE_POINT_COUNT));
  const bounds = sampledLines.length > 0 ? getBounds(sampledLines.flat()) : MAP_BOUNDS;
  const viewport = fitViewport(bounds, { ...size, height: size.height - bottomInset }, tileZooms);

  return {
    tileSizePt: viewport.tileSizePt,
    tiles: listVisibleTiles(viewport, size),
    lines: sampledLines.map((line) => projectToThumbnail(line, viewport)),
  };
}

function fitViewport(bounds: Bounds, size: ViewSize, { minZoom, maxZoom }: ParkManifest['tiles']): Viewport {
  const northWest = projectToMercator([bounds.west, bounds.north]);
  const southEast = projectToMercator([bounds.east, bounds.south]);
  const paddingPt = Math.min(size.width, size.height) * PADDING_FRACTION;
  const topZoom = Math.min(maxZoom, MAX_THUMBNAIL_ZOOM);

  const fittedWorldSizePt = Math.min(
    Math.max(1, size.width - 2 * paddingPt) / (southEast.x - northWest.x),
    Math.max(1, size.height - 2 * paddingPt) / (southEast.y - northWest.y),
    TILE_SIZE_PT * MAX_TILE_MAGNIFICATION * 2 ** topZoom,
  );
  const zoom = clamp(Math.ceil(Math.log2(fittedWorldSizePt / TILE_SIZE_PT)), minZoom, topZoom);
  const tileSizePt = Math.max(1, Math.floor(fittedWorldSizePt / 2 ** zoom));
  const worldSizePt = tileSizePt * 2 ** zoom;

  const origin = {
    x: Math.round(((northWest.x + southEast.x) * worldSizePt - size.width) / 2),
    y: Math.round(((northWest.y + southEast.y) * worldSizePt - size.height) / 2),
  };

  return { zoom, tileSizePt, origin };
}

/** Omits tiles outside MAP_BOUNDS, which have no file. */
function listVisibleTiles({ zoom, tileSizePt, origin }: Viewport, size: ViewSize): ThumbnailTile[] {
  const mapRange = getTileRange(MAP_BOUNDS, zoom);
  const tiles = listTiles({
    zoom,
    minX: Math.max(mapRange.minX, Math.floor(origin.x / tileSizePt)),
    minY: Math.max(mapRange.minY, Math.floor(origin.y / tileSizePt)),
    maxX: Math.min(mapRange.maxX, Math.ceil((origin.x + size.width) / tileSizePt) - 1),
    maxY: Math.min(mapRange.maxY, Math.ceil((origin.y + size.height) / tileSizePt) - 1),
  });

  return tiles.map(({ x, y }) => ({
    path: getThumbnailTilePath(zoom, x, y),
    left: x * tileSizePt - origin.x,
    top: y * tileSizePt - origin.y,
  }));
}

function projectToThumbnail(line: Coordinate[], { zoom, tileSizePt, origin }: Viewport): ScreenPoint[] {
  const worldSizePt = tileSizePt * 2 ** zoom;
  const metresPerPoint = (360 * METRES_PER_LONGITUDE_DEG) / worldSizePt;

  return simplifyLine(line, SIMPLIFY_TOLERANCE_PT * metresPerPoint)
    .map(projectToMercator)
    .map(({ x, y }) => ({ x: x * worldSizePt - origin.x, y: y * worldSizePt - origin.y }));
}
