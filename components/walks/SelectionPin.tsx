import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { MapMarker } from '@/components/map/mapElements';
import { MAP_COLORS } from '@/constants/theme';
import { useAppStore } from '@/hooks/useAppStore';

const PIN_SIZE = 44;
const PIN_OUTLINE = 'M22 42C17 33 9 27 9 17a13 13 0 0 1 26 0c0 10-8 16-13 25Z';

/** Marks the searched or tapped point. It takes no taps, because a village's pin often overlaps its start mark. */
export function SelectionPin() {
  const selection = useAppStore('referencePoint', (state) => state.selection);

  if (!selection) return null;

  return (
    <MapMarker point={selection.point} anchor="bottom" isInert>
      <View accessible role="img" aria-label="Pin">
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
      </View>
    </MapMarker>
  );
}
