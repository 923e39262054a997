import { RADII, SHADOWS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

export const SHEET_MARGIN = SPACING.xl;

export const useSheetStyles = createThemedStyles((colors) => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.sheet,
  },
  handle: { width: 40, height: 5, borderRadius: RADII.pill, backgroundColor: colors.sheetHandle },
  content: { gap: SPACING.lg, paddingHorizontal: SHEET_MARGIN, paddingBottom: SPACING.lg },
}));
