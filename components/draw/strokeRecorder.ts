import type { ScreenPoint } from '@/domain/geo/camera';

interface StrokeHandlers {
  /** Receives the points of the stroke so far, or none when it is abandoned. */
  onTraceChange(points: ScreenPoint[]): void;
  /** Receives one point for a tap. */
  onStrokeEnd(points: ScreenPoint[]): void;
}

export type StrokeRecorder = ReturnType<typeof createStrokeRecorder>;

/** Turns touches into strokes and taps. A second finger abandons the stroke, since two fingers rarely land at once. */
export function createStrokeRecorder({ onTraceChange, onStrokeEnd }: StrokeHandlers) {
  let points: ScreenPoint[] = [];
  let isMultiTouch = false;
  let isTapIgnored = false;

  return {
    setTapIgnored(isIgnored: boolean): void {
      isTapIgnored = isIgnored;
    },

    recordTouchDown(touchCount: number): void {
      isMultiTouch = touchCount > 1;
      if (isMultiTouch) onTraceChange([]);
    },

    startStroke({ x, y }: ScreenPoint): void {
      points = [{ x, y }];
    },

    extendStroke({ x, y }: ScreenPoint): void {
      if (isMultiTouch) return;

      points = [...points, { x, y }];
      onTraceChange(points);
    },

    endStroke(isCompleted: boolean): void {
      if (isCompleted && !isMultiTouch) onStrokeEnd(points);
      else onTraceChange([]);
    },

    recordTap({ x, y }: ScreenPoint): void {
      if (!isMultiTouch && !isTapIgnored) onStrokeEnd([{ x, y }]);
    },
  };
}
