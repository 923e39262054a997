import { useId, useRef } from 'react';
import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 500;
export const DOUBLE_TAP_RADIUS_PT = 24;

type Touch = Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'>;

interface Tap extends Touch {
  controlId: string;
}

/** Shared by all controls, because the second tap lands on whichever dialog or screen the first one revealed. */
let lastAcceptedTap: Tap | null = null;

/** Whether touch completes a double tap that began on a control. */
export function isSecondTap(touch: Touch): boolean {
  if (!lastAcceptedTap) return false;

  const intervalMs = touch.timestamp - lastAcceptedTap.timestamp;
  const distancePt = Math.hypot(touch.pageX - lastAcceptedTap.pageX, touch.pageY - lastAcceptedTap.pageY);

  return intervalMs < DOUBLE_TAP_INTERVAL_MS && distancePt < DOUBLE_TAP_RADIUS_PT;
}

function acceptTap(tap: Tap, isRepeatable: boolean): boolean {
  const isRepeat = isRepeatable && tap.controlId === lastAcceptedTap?.controlId;
  if (isSecondTap(tap) && !isRepeat) return false;

  lastAcceptedTap = tap;
  return true;
}

/**
 * Handlers for a Pressable that ignore the second tap of a double tap, whichever control took the first.
 * With isRepeatable, every tap of a run on this control counts.
 */
export function useSingleTap<Arguments extends unknown[]>(
  onPress: (...pressArguments: Arguments) => unknown,
  isRepeatable = false,
) {
  const controlId = useId();
  const tapRef = useRef<Tap | null>(null);

  return {
    onPressIn({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent): void {
      tapRef.current = { controlId, pageX, pageY, timestamp };
    },

    onPress(...pressArguments: Arguments): void {
      const tap = tapRef.current;
      tapRef.current = null;

      // An accessibility action presses a control without touching it.
      if (!tap || acceptTap(tap, isRepeatable)) onPress(...pressArguments);
    },
  };
}
