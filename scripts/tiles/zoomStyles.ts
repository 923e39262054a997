import { CONTOUR_INTERVAL_M, INDEX_CONTOUR_INTERVAL_M } from '@/constants/mapStyle';

/** How the map is generalised at one tile zoom. */
interface ZoomStyle {
  /** Multiplies line widths and dash lengths. */
  lineScale: number;
  symbolScale: number;
  contourIntervalM: number;
  contourOpacity: number;
  /** The spacing of the height samples for relief and contours. It divides the tile size. */
  sampleStepPt: number;
  /** Multiplies slopes, which a wide sample spacing flattens. */
  reliefExaggeration: number;
}

// prettier-ignore
const ZOOM_STYLES: Partial<Record<number, ZoomStyle>> = {
  8:  { lineScale: 0.2,  symbolScale: 0.6,  contourIntervalM: 2 * INDEX_CONTOUR_INTERVAL_M, contourOpacity: 0.6,  sampleStepPt: 0.5, reliefExaggeration: 3 },
  9:  { lineScale: 0.26, symbolScale: 0.6,  contourIntervalM: 2 * INDEX_CONTOUR_INTERVAL_M, contourOpacity: 0.7,  sampleStepPt: 0.5, reliefExaggeration: 2.5 },
  10: { lineScale: 0.34, symbolScale: 0.6,  contourIntervalM: INDEX_CONTOUR_INTERVAL_M,     contourOpacity: 0.7,  sampleStepPt: 0.5, reliefExaggeration: 2.1 },
  11: { lineScale: 0.45, symbolScale: 0.65, contourIntervalM: INDEX_CONTOUR_INTERVAL_M,     contourOpacity: 0.95, sampleStepPt: 1,   reliefExaggeration: 1.9 },
  12: { lineScale: 0.6,  symbolScale: 0.75, contourIntervalM: INDEX_CONTOUR_INTERVAL_M,     contourOpacity: 1,    sampleStepPt: 1.6, reliefExaggeration: 1.6 },
  13: { lineScale: 0.78, symbolScale: 0.8,  contourIntervalM: CONTOUR_INTERVAL_M,           contourOpacity: 0.8,  sampleStepPt: 3.2, reliefExaggeration: 1.35 },
  14: { lineScale: 1,    symbolScale: 0.9,  contourIntervalM: CONTOUR_INTERVAL_M,           contourOpacity: 1,    sampleStepPt: 4,   reliefExaggeration: 1.25 },
  15: { lineScale: 1.35, symbolScale: 1.05, contourIntervalM: CONTOUR_INTERVAL_M,           contourOpacity: 1,    sampleStepPt: 4,   reliefExaggeration: 1.1 },
};

export function getZoomStyle(zoom: number): ZoomStyle {
  const style = ZOOM_STYLES[zoom];
  if (!style) throw new RangeError(`zoom ${zoom} is not one of ${Object.keys(ZOOM_STYLES).join(', ')}`);

  return style;
}
