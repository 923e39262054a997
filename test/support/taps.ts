import { fireEvent } from '@testing-library/react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '@/hooks/useSingleTap';

let timestamp = 0;

export interface TouchOptions {
  /** The time since the previous touch. By default the two are no double tap. */
  delayMs?: number;
  pageX?: number;
}

export function createTouchEvent({ delayMs = DOUBLE_TAP_INTERVAL_MS, pageX = 0 }: TouchOptions = {}) {
  timestamp += delayMs;

  return { nativeEvent: { pageX, pageY: 0, timestamp } };
}

export function tapElement(element: Parameters<typeof fireEvent>[0], options?: TouchOptions): void {
  fireEvent(element, 'pressIn', createTouchEvent(options));
  fireEvent.press(element);
}
