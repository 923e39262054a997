import { useFontScale } from '@/hooks/useFontScale';

/** Above this text size, a third of the screen is too narrow for the longest names. */
const MAX_THREE_COLUMN_FONT_SCALE = 1.2;

export function useGridLayout(): { columnCount: 2 | 3; badgeSize: number } {
  const fontScale = useFontScale();

  return fontScale > MAX_THREE_COLUMN_FONT_SCALE
    ? { columnCount: 2, badgeSize: 128 }
    : { columnCount: 3, badgeSize: 92 };
}
