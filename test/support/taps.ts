import { fireEvent } from '@testing-library/react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '@/hooks/useSingleTap';

let timestamp = 0;

/** Presses element with a touch, which comes delayMs after the previous one. By default it is no double tap. */
export function tapElement(
  element: Parameters<typeof fireEvent>[0],
  { delayMs = DOUBLE_TAP_INTERVAL_MS, pageX = 0 } = {},
): void {
  timestamp += delayMs;

  fireEvent(element, 'pressIn', { nativeEvent: { pageX, pageY: 0, timestamp } });
  fireEvent.press(element);
}
