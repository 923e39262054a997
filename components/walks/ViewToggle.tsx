import { MAP_FOOTER_HEIGHT } from '@/components/map/ParkMap';
import { PillButton } from '@/components/ui/PillButton';
import { SHADOWS, SIZES, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

/** Level with the middle of the map's lowest round button. */
const BOTTOM_OFFSET = MAP_FOOTER_HEIGHT + (SIZES.mapButton - SIZES.touchTarget) / 2;

/** The space that a list leaves at its end, so that its last row can scroll clear of the toggle at any text size. */
export const VIEW_TOGGLE_CLEARANCE = BOTTOM_OFFSET + SIZES.touchTarget + SPACING.xl;

export function ViewToggle({ isMapShown, onPress }: { isMapShown: boolean; onPress: () => void }) {
  const styles = useStyles();

  return (
    <PillButton
      label={isMapShown ? 'List' : 'Map'}
      icon={isMapShown ? 'list' : 'map'}
      variant="inverse"
      isCompact
      onPress={onPress}
      style={[styles.toggle, !isMapShown && styles.outline]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  toggle: { position: 'absolute', bottom: BOTTOM_OFFSET, alignSelf: 'center', boxShadow: SHADOWS.floating },
  // Separates it from the list's text, which has the same colour.
  outline: { boxShadow: `0 0 0 2px ${colors.surface}, ${SHADOWS.floating}` },
}));
