import { useMemo, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Polyline } from 'react-native-svg';

import type { MapController } from '@/components/map/mapController';
import { MAP_COLORS } from '@/constants/theme';
import { getMetresPerPoint, type ScreenPoint } from '@/domain/geo/camera';
import type { Coordinate } from '@/domain/geo/types';
import { isSecondTap } from '@/hooks/useSingleTap';

import { createCameraGesture, createStrokeGesture } from './drawingGestures';
import { createStrokeRecorder } from './strokeRecorder';

/** How far a moving fingertip typically lies from the line that it is tracing. */
const FINGER_PRECISION_PT = 8;

interface DrawingSurfaceProps {
  controller: MapController;
  /** Keep its identity stable. The trace stays on screen until the promise resolves. */
  onStroke: (stroke: Coordinate[], precisionM: number) => Promise<void>;
}

/** Covers the map, takes its touches, and shows the finger's trace. */
export function DrawingSurface({ controller, onStroke }: DrawingSurfaceProps) {
  const [trace, setTrace] = useState<ScreenPoint[]>([]);

  const recorder = useMemo(() => {
    async function submitStroke(points: ScreenPoint[]): Promise<void> {
      const precisionM = FINGER_PRECISION_PT * getMetresPerPoint(controller.viewport.getState().camera);

      await onStroke(points.map(controller.getCoordinateAt), precisionM);
      setTrace((currentTrace) => (currentTrace === points ? [] : currentTrace));
    }

    return createStrokeRecorder({ onTraceChange: setTrace, onStrokeEnd: submitStroke });
  }, [controller, onStroke]);

  const gesture = useMemo(
    () => Gesture.Simultaneous(createStrokeGesture(recorder), createCameraGesture(controller)),
    [controller, recorder],
  );

  /** A double tap on Edit, or on a dialog's button, ends on this surface. Gesture events have no timestamp to tell. */
  function ignoreSecondTap({ nativeEvent }: GestureResponderEvent): void {
    recorder.setTapIgnored(isSecondTap(nativeEvent));
  }

  const tracePoints = trace.map(({ x, y }) => `${x},${y}`).join(' ');

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="drawing-surface"
        collapsable={false}
        onStartShouldSetResponder={() => true}
        onResponderGrant={ignoreSecondTap}
        style={StyleSheet.absoluteFill}
      >
        {trace.length > 1 && (
          <Svg width="100%" height="100%" style={styles.trace}>
            <G fill="none" strokeLinecap="round" strokeLinejoin="round">
              <Polyline points={tracePoints} stroke={MAP_COLORS.route} strokeOpacity={0.18} strokeWidth={24} />
              <Polyline points={tracePoints} stroke={MAP_COLORS.route} strokeWidth={3} />
            </G>
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  trace: { pointerEvents: 'none' },
});
