import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { MapController } from '@/components/map/mapController';
import { MAP_COLORS, SIZES } from '@/constants/theme';
import { getMetresPerPoint } from '@/domain/geo/camera';
import { offsetCoordinate } from '@/domain/geo/spherical';

const MOVE_ACTIONS = [
  { name: 'north', label: 'Move north', bearingDeg: 0 },
  { name: 'east', label: 'Move east', bearingDeg: 90 },
  { name: 'south', label: 'Move south', bearingDeg: 180 },
  { name: 'west', label: 'Move west', bearingDeg: 270 },
];
const MOVE_STEP_PT = 60;

const CROSS_PATH = 'M22 4v10M22 30v10M4 22h10M30 22h10';

interface CrosshairProps {
  controller: MapController;
  /** Those of the map. */
  topInset: number;
  bottomInset: number;
}

/** Marks the middle of the visible map. Its accessibility actions move the map without a gesture. */
export function Crosshair({ controller, topInset, bottomInset }: CrosshairProps) {
  function moveMap({ nativeEvent }: AccessibilityActionEvent): void {
    const action = MOVE_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (!action) return;

    const stepM = MOVE_STEP_PT * getMetresPerPoint(controller.viewport.getState().camera);
    controller.showTarget({ center: offsetCoordinate(controller.getVisibleCenter(), stepM, action.bearingDeg) });
  }

  return (
    <View style={[styles.visibleArea, { top: topInset, bottom: bottomInset }]}>
      <View
        accessible
        role="img"
        aria-label="Where the next point goes"
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={moveMap}
      >
        <Svg width={SIZES.touchTarget} height={SIZES.touchTarget} viewBox="0 0 44 44">
          <Path d={CROSS_PATH} stroke={MAP_COLORS.casing} strokeWidth={6.5} strokeLinecap="round" />
          <Path d={CROSS_PATH} stroke={MAP_COLORS.text} strokeWidth={2.5} strokeLinecap="round" />
          <Circle cx={22} cy={22} r={3} fill={MAP_COLORS.text} stroke={MAP_COLORS.casing} strokeWidth={1.5} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  visibleArea: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
