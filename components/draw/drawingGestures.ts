import { Gesture } from 'react-native-gesture-handler';

import type { MapController } from '@/components/map/mapController';
import type { MapCamera, ScreenPoint, ViewSize } from '@/domain/geo/camera';

import { panCamera, zoomCamera } from './cameraMoves';

/** A touch that moves less than this is a tap. */
const TAP_SLOP_PT = 8;

/** A walker aiming at a path may hold a finger down for longer than an ordinary tap. */
const MAX_TAP_DURATION_MS = 2000;

interface StrokeHandlers {
  /** Receives the points of the stroke so far, or none when it is abandoned. */
  onTraceChange(points: ScreenPoint[]): void;
  /** Receives one point for a tap. */
  onStrokeEnd(points: ScreenPoint[]): void;
}

/** One finger draws or taps. A second finger abandons the stroke, since two fingers rarely land at once. */
export function createStrokeGesture({ onTraceChange, onStrokeEnd }: StrokeHandlers) {
  let points: ScreenPoint[] = [];
  let isMultiTouch = false;

  const drag = Gesture.Pan()
    .withTestId('draw-stroke')
    .runOnJS(true)
    .minDistance(TAP_SLOP_PT)
    .onTouchesDown(({ numberOfTouches }) => {
      isMultiTouch = numberOfTouches > 1;
      if (isMultiTouch) onTraceChange([]);
    })
    .onBegin(({ x, y }) => {
      points = [{ x, y }];
    })
    .onUpdate(({ x, y }) => {
      if (isMultiTouch) return;

      points = [...points, { x, y }];
      onTraceChange(points);
    })
    .onEnd((_event, isSuccessful) => (isSuccessful && !isMultiTouch ? onStrokeEnd(points) : onTraceChange([])));

  const tap = Gesture.Tap()
    .withTestId('draw-tap')
    .runOnJS(true)
    .maxDistance(TAP_SLOP_PT)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onEnd(({ x, y }, isSuccessful) => {
      if (isSuccessful && !isMultiTouch) onStrokeEnd([{ x, y }]);
    });

  return Gesture.Race(drag, tap);
}

/** Two fingers pan and zoom. */
export function createCameraGesture({ viewport, setCamera }: MapController) {
  // The gesture keeps its own camera, because the native map reports each move a few frames late.
  let camera = viewport.getState().camera;

  function moveCamera(getMovedCamera: (size: ViewSize) => MapCamera): void {
    camera = getMovedCamera(viewport.getState().size);
    setCamera(camera);
  }

  const pan = Gesture.Pan()
    .withTestId('draw-pan')
    .runOnJS(true)
    .minPointers(2)
    .averageTouches(true)
    .onTouchesDown(() => {
      camera = viewport.getState().camera;
    })
    .onChange(({ changeX, changeY }) => moveCamera((size) => panCamera(camera, size, { x: changeX, y: changeY })));

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      moveCamera((size) => zoomCamera(camera, size, scaleChange, { x: focalX, y: focalY })),
    );

  return Gesture.Simultaneous(pan, pinch);
}
