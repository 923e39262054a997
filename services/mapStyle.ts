import { TILE_DIMMING_COLOR } from '@/constants/mapStyle';
import { MAP_COLORS } from '@/constants/theme';
import { MAP_BOUNDS } from '@/domain/geo/bounds';
import { TILE_SIZE_PT } from '@/domain/park/paths';
import type { ParkManifest } from '@/domain/park/types';

import type { LineLevel } from './mapRenderer';

const LINE_LEVELS: LineLevel[] = ['network', 'casing', 'route', 'overlay', 'symbols'];

export const CHEVRON_IMAGE_ID = 'chevron';
export const CHEVRON_SPACING_PT = 70;

interface MapStyleOptions {
  tileUriTemplate: string;
  tileZooms: ParkManifest['tiles'];
  /** For dark mode. */
  isDimmed: boolean;
  /** Fades the tiles, so that lines drawn over them stand out. */
  isMuted: boolean;
}

/** The id of the hidden style layer below which the lines of a level are inserted. */
export function getLevelAnchorId(level: LineLevel): string {
  return `${level}-anchor`;
}

/** A style with no glyphs, sprites or hosted sources, so that the renderer has nothing to request. */
export function createMapStyleJson({ tileUriTemplate, tileZooms, isDimmed, isMuted }: MapStyleOptions): string {
  const { minZoom, maxZoom, detailZoom } = tileZooms;

  // The detail tiles are a second source above the overzoomed first, so that the map is not blank where they end.
  const sources = {
    base: createTileSource(tileUriTemplate, minZoom, maxZoom),
    ...(detailZoom !== null && { detail: createTileSource(tileUriTemplate, detailZoom, detailZoom) }),
  };
  const tilePaint = { 'raster-fade-duration': 0, 'raster-saturation': isMuted ? -0.15 : 0 };

  return JSON.stringify({
    version: 8,
    sources,
    layers: [
      createColorLayer('land', MAP_COLORS.land, 1),
      ...Object.keys(sources).map((source) => ({ id: `${source}-tiles`, type: 'raster', source, paint: tilePaint })),
      createColorLayer('mute', '#FFFFFF', isMuted ? 0.3 : 0),
      createColorLayer('dim', TILE_DIMMING_COLOR, isDimmed ? 1 : 0),
      ...LINE_LEVELS.map((level) => createColorLayer(getLevelAnchorId(level), '#000000', 0)),
    ],
  });
}

function createTileSource(uriTemplate: string, minzoom: number, maxzoom: number) {
  const { west, south, east, north } = MAP_BOUNDS;
  const bounds = [west, south, east, north];

  return { type: 'raster', tiles: [uriTemplate], tileSize: TILE_SIZE_PT, minzoom, maxzoom, bounds };
}

function createColorLayer(id: string, color: string, opacity: number) {
  return { id, type: 'background', paint: { 'background-color': color, 'background-opacity': opacity } };
}
