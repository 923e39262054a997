import { useFontScale } from './useFontScale';

/** Between iOS's largest standard text size and its first accessibility size. */
const LARGE_TEXT_FONT_SCALE = 1.4;

/** Whether text is so large that parts of a row must stack. */
export function useIsLargeText(): boolean {
  return useFontScale() > LARGE_TEXT_FONT_SCALE;
}
