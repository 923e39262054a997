import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { RADII } from '@/constants/theme';
import type { Feature } from '@/domain/park/types';
import { createThemedStyles, useColors } from '@/hooks/useTheme';

/** Ionicons has neither. A five-bar gate with its brace, and a ladder stile, on a 20-point square. */
const BARRIER_PATHS = {
  gate: 'M3 4v12M17 4v12M3 6h14M3 10h14M3 14h14L3 6',
  stile: 'M7.5 3 5 17M12.5 3 15 17M7 6.5h6M6.4 10h7.2M5.7 13.5h8.6',
};

export function FeatureIcon({ kind }: { kind: Feature['kind'] }) {
  const styles = useStyles();
  const colors = useColors();

  return (
    <View style={[styles.disc, kind === 'pub' && styles.pubDisc]}>
      {kind === 'pub' ? (
        <Icon name="beer" size={18} color="accent" />
      ) : (
        <Svg width={20} height={20}>
          <Path
            d={BARRIER_PATHS[kind]}
            fill="none"
            stroke={colors.textSecondary}
            strokeWidth={1.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: {
    width: 32,
    height: 32,
    marginHorizontal: 4,
    marginVertical: -4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceSecondary,
  },
  pubDisc: { backgroundColor: colors.accentSubtle },
}));
