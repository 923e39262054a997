import { createCanvas, GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';

import type { FontName, TextStyle } from './types';

/** Half of Inter's cap height, as a fraction of the font size: the drop from a line's centre to its baseline. */
export const BASELINE_OFFSET_EM = 0.36;
export const LINE_HEIGHT_EM = 1.16;

const registeredFonts = new Set<FontName>();
const widthCache = new Map<string, number>();
const measuringContext = createCanvas(1, 1).getContext('2d');

export function setFont(context: SKRSContext2D, { font, sizePt, letterSpacingPt = 0 }: TextStyle): void {
  const family = `Inter_${font}`;

  if (!registeredFonts.has(font)) {
    GlobalFonts.registerFromPath(require.resolve(`@expo-google-fonts/inter/${font}/${family}.ttf`), family);
    registeredFonts.add(font);
  }

  context.font = `${sizePt}px ${family}`;
  context.letterSpacing = `${letterSpacingPt}px`;
}

export function measureTextWidthPt(text: string, style: TextStyle): number {
  const cacheKey = [style.font, style.sizePt, style.letterSpacingPt, text].join('|');
  let widthPt = widthCache.get(cacheKey);

  if (widthPt === undefined) {
    setFont(measuringContext, style);
    widthPt = measuringContext.measureText(text).width;
    widthCache.set(cacheKey, widthPt);
  }

  return widthPt;
}
