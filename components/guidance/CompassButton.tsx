import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import type { MapController } from '@/components/map/mapController';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SHADOWS, SIZES } from '@/constants/theme';
import { createThemedStyles, useColors } from '@/hooks/useTheme';

interface CompassButtonProps {
  controller: MapController;
  isHeadingUp: boolean;
  onPress: () => void;
}

/** Switches between heading up and north up. Its needle points to the map's north. */
export function CompassButton({ controller, isHeadingUp, onPress }: CompassButtonProps) {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={isHeadingUp ? 'Show north up' : 'Turn the map with me'}
      onPress={onPress}
      style={styles.button}
    >
      <CompassNeedle controller={controller} />
    </Touchable>
  );
}

function CompassNeedle({ controller }: { controller: MapController }) {
  const colors = useColors();
  const headingDeg = useStore(controller.viewport, ({ camera }) => Math.round(camera.headingDeg));

  return (
    <View style={{ transform: [{ rotate: `${-headingDeg}deg` }] }}>
      <Svg width={44} height={44} viewBox="0 0 44 44" aria-hidden>
        <Path
          d="M19.5 9.5v-6l5 6v-6"
          fill="none"
          stroke={colors.text}
          strokeWidth={1.6}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        <Path d="M22 12l5.5 14h-11Z" fill={colors.danger} />
        <Path d="M22 40l5.5-14h-11Z" fill={colors.sheetHandle} />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: SIZES.mapButton,
    height: SIZES.mapButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
}));
