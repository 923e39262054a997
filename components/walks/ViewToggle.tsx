import { StyleSheet } from 'react-native';

import { MAP_FOOTER_HEIGHT } from '@/components/map/ParkMap';
import { PillButton } from '@/components/ui/PillButton';
import { SHADOWS, SIZES, SPACING } from '@/constants/theme';

/** Level with the middle of the map's lowest round button. */
const BOTTOM_OFFSET = MAP_FOOTER_HEIGHT + (SIZES.mapButton - SIZES.touchTarget) / 2;

/** The space that a list leaves at its end, so that its last row can scroll clear of the toggle. */
export const VIEW_TOGGLE_CLEARANCE = BOTTOM_OFFSET + SIZES.touchTarget + SPACING.md;

export function ViewToggle({ isMapShown, onPress }: { isMapShown: boolean; onPress: () => void }) {
  return (
    <PillButton
      label={isMapShown ? 'List' : 'Map'}
      icon={isMapShown ? 'list' : 'map'}
      variant="inverse"
      isCompact
      onPress={onPress}
      style={styles.toggle}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { position: 'absolute', bottom: BOTTOM_OFFSET, alignSelf: 'center', boxShadow: SHADOWS.floating },
});
