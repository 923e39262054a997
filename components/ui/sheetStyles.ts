import { RADII, SHADOWS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

export const SHEET_MARGIN = SPACING.xl;
export const SHEET_HANDLE_HEIGHT = 25;

export const useSheetStyles = createThemedStyles((colors) => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.sheet,
  },
  handleArea: { minHeight: SHEET_HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handle: { width: 40, height: 5, borderRadius: RADII.pill, backgroundColor: colors.sheetHandle },
  content: { gap: SPACING.lg, paddingHorizontal: SHEET_MARGIN, paddingBottom: SPACING.lg },
}));
