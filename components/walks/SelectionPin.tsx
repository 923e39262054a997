import Svg, { Circle, Path } from 'react-native-svg';

import { MapMarker } from '@/components/map/mapElements';
import { Touchable } from '@/components/ui/Touchable';
import { MAP_COLORS, SIZES } from '@/constants/theme';
import { useAppStore } from '@/hooks/useAppStore';

const PIN_SIZE = SIZES.touchTarget;
const PIN_OUTLINE = 'M22 42C17 33 9 27 9 17a13 13 0 0 1 26 0c0 10-8 16-13 25Z';

/** Marks the searched or tapped point. A tap removes it. */
export function SelectionPin() {
  const selection = useAppStore('referencePoint', (state) => state.selection);
  const clearSelection = useAppStore('referencePoint', (state) => state.clearSelection);

  if (!selection) return null;

  return (
    <MapMarker point={selection.point} anchor="bottom">
      <Touchable aria-label="Remove pin" onPress={() => clearSelection()}>
        <Svg width={PIN_SIZE} height={PIN_SIZE}>
          <Path
            d={PIN_OUTLINE}
            fill={MAP_COLORS.text}
            stroke={MAP_COLORS.casing}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          <Circle cx={22} cy={17} r={4.5} fill={MAP_COLORS.casing} />
        </Svg>
      </Touchable>
    </MapMarker>
  );
}
