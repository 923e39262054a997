import type { SymbolKind } from '@/constants/mapSymbols';

import type { WorldBox, WorldPoint } from '../worldPlane';

export type FontName = '500Medium' | '500Medium_Italic' | '600SemiBold' | '600SemiBold_Italic' | '700Bold';

export interface TextStyle {
  font: FontName;
  sizePt: number;
  color: string;
  letterSpacingPt?: number;
}

/** A line of text, or one character of a curved label. */
export interface TextRun {
  text: string;
  style: TextStyle;
  /** The start of the baseline. */
  origin: WorldPoint;
  angleRad: number;
}

interface LabelBase {
  /** Labels with one key are repeats of each other. */
  key: string;
  center: WorldPoint;
  /** Together they cover everything that the label draws. */
  boxes: WorldBox[];
}

export interface TextLabel extends LabelBase {
  type: 'text';
  runs: TextRun[];
  /** Replaces the halo with a filled box, as behind a road number. */
  plateColor?: string;
}

export interface SymbolLabel extends LabelBase {
  type: 'symbol';
  symbol: SymbolKind;
  scale: number;
}

export type Label = TextLabel | SymbolLabel;
