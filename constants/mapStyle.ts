/** Dark mode covers the tiles with this colour, below the lines that the app draws. */
export const TILE_DIMMING_COLOR = 'rgba(0, 0, 0, 0.22)';
