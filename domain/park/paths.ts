/* Where the build writes images, relative to the root of the park data. */

export const TILE_PATH_TEMPLATE = 'tiles/{z}/{x}/{y}.webp';

/** Tiles are 512 pixels square, for screens of two or three pixels a point. */
export const TILE_SIZE_PT = 256;

/** A white chevron that points right, drawn at three pixels a point and repeated along a route. */
export const CHEVRON_IMAGE_PATH = 'symbols/chevron.png';
export const CHEVRON_PIXELS_PER_POINT = 3;

export function getTilePath(zoom: number, x: number, y: number): string {
  return TILE_PATH_TEMPLATE.replace('{z}/{x}/{y}', `${zoom}/${x}/${y}`);
}

/** Thumbnail tiles have no labels or symbols. They exist at each zoom of the map up to this one. */
export const MAX_THUMBNAIL_ZOOM = 12;

export function getThumbnailTilePath(zoom: number, x: number, y: number): string {
  return `thumbnails/${zoom}/${x}/${y}.webp`;
}

export type BadgeArtState = 'earned' | 'locked';

/** Small art suits a badge of up to 96 points, and large art one of up to 144. */
export const BADGE_ART_SIZES_PX = { small: 288, large: 432 };

export type BadgeArtSize = keyof typeof BADGE_ART_SIZES_PX;

/** refId is the id of a Summit or a BadgeRoute. The art is the disc and its rim, without the height pill. */
export function getBadgeArtPath(refId: string, state: BadgeArtState, size: BadgeArtSize): string {
  return `badges/${refId}-${state}-${size}.webp`;
}
