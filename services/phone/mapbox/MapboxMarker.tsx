import { MarkerView } from '@rnmapbox/maps';
import { cloneElement, type ReactElement } from 'react';
import { PanResponder, StyleSheet, View, type PressableProps } from 'react-native';

import type { MapMarkerProps } from '@/services/mapRenderer';

const ANCHORS = { center: { x: 0.5, y: 0.5 }, top: { x: 0.5, y: 0 }, bottom: { x: 0.5, y: 1 } };

/**
 * React Native measures every marker at the map's top left corner, because Mapbox moves it natively. Without a retention
 * offset larger than the screen, the slightest movement of the finger would count as leaving the marker.
 */
const PRESS_RETENTION_OFFSET_PT = 10_000;
const DRAG_THRESHOLD_PT = 10;

/** Cancels the press when the touch becomes a pan or a pinch of the map. */
const dragResponder = PanResponder.create({
  onMoveShouldSetPanResponderCapture: (_event, { dx, dy, numberActiveTouches }) =>
    numberActiveTouches > 1 || Math.hypot(dx, dy) > DRAG_THRESHOLD_PT,
});

export function MapboxMarker({ point, anchor = 'center', isInert, children }: MapMarkerProps) {
  return (
    <MarkerView coordinate={point} anchor={ANCHORS[anchor]} allowOverlap>
      {isInert ? (
        <View style={[styles.inertFrame, styles[anchor]]}>
          <View style={[styles.inertContent, styles[anchor]]}>{children}</View>
        </View>
      ) : (
        <View {...dragResponder.panHandlers}>
          {cloneElement(children as ReactElement<PressableProps>, { pressRetentionOffset: PRESS_RETENTION_OFFSET_PT })}
        </View>
      )}
    </MarkerView>
  );
}

const styles = StyleSheet.create({
  // On iOS a marker's frame receives touches whatever its pointerEvents. Content that overflows the frame does not.
  inertFrame: { width: 1, height: 1, alignItems: 'center' },
  // Larger than any marker, so that the frame does not constrain its layout.
  inertContent: { width: 200, height: 200, alignItems: 'center' },
  center: { justifyContent: 'center' },
  top: { justifyContent: 'flex-start' },
  bottom: { justifyContent: 'flex-end' },
});
