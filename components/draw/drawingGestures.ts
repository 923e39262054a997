import { Gesture } from 'react-native-gesture-handler';

import type { MapController } from '@/components/map/mapController';
import type { MapCamera, ScreenPoint } from '@/domain/geo/camera';

import { panCamera, zoomCamera } from './cameraMoves';
import type { StrokeRecorder } from './strokeRecorder';

/*
 * The worklets Babel plugin gives each gesture callback its own copy of the variables that it captures, even with
 * runOnJS. State that callbacks share must therefore live behind an object, never in a captured `let`.
 */

/** A touch that moves less than this is a tap. */
const TAP_SLOP_PT = 8;

/** A walker aiming at a path may hold a finger down for longer than an ordinary tap. */
const MAX_TAP_DURATION_MS = 2000;

/** One finger draws or taps. */
export function createStrokeGesture(recorder: StrokeRecorder) {
  const drag = Gesture.Pan()
    .withTestId('draw-stroke')
    .runOnJS(true)
    .minDistance(TAP_SLOP_PT)
    .onTouchesDown((event) => recorder.recordTouchDown(event.numberOfTouches))
    .onBegin((event) => recorder.startStroke(event))
    .onUpdate((event) => recorder.extendStroke(event))
    .onEnd((_event, isCompleted) => recorder.endStroke(isCompleted));

  const tap = Gesture.Tap()
    .withTestId('draw-tap')
    .runOnJS(true)
    .maxDistance(TAP_SLOP_PT)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onEnd((event, isCompleted) => {
      if (isCompleted) recorder.recordTap(event);
    });

  return Gesture.Race(drag, tap);
}

/** Keeps its own camera during a gesture, because the native map reports each move a few frames late. */
function createCameraMover({ viewport, setCamera }: MapController) {
  let { camera, size } = viewport.getState();

  function moveCamera(movedCamera: MapCamera): void {
    camera = movedCamera;
    setCamera(camera);
  }

  return {
    readViewport: () => ({ camera, size } = viewport.getState()),
    panMap: (translation: ScreenPoint) => moveCamera(panCamera(camera, size, translation)),
    zoomMap: (scale: number, focalPoint: ScreenPoint) => moveCamera(zoomCamera(camera, size, scale, focalPoint)),
  };
}

/** Two fingers pan and zoom. */
export function createCameraGesture(controller: MapController) {
  const mover = createCameraMover(controller);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minPointers(2)
    .averageTouches(true)
    .onTouchesDown(() => mover.readViewport())
    .onChange(({ changeX, changeY }) => mover.panMap({ x: changeX, y: changeY }));

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => mover.zoomMap(scaleChange, { x: focalX, y: focalY }));

  return Gesture.Simultaneous(pan, pinch);
}
