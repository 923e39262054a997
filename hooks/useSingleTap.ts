import { useId, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 500;
export const DOUBLE_TAP_RADIUS_PT = 24;

interface Tap {
  controlId: string;
  pageX: number;
  pageY: number;
  timestamp: number;
}

/** Shared by all controls, because the second tap lands on whichever dialog or screen the first one revealed. */
let lastAcceptedTap: Tap | null = null;

function isDoubleTap(first: Tap, second: Tap): boolean {
  const distancePt = Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY);

  return second.timestamp - first.timestamp < DOUBLE_TAP_INTERVAL_MS && distancePt < DOUBLE_TAP_RADIUS_PT;
}

function acceptTap(tap: Tap, isRepeatable: boolean): boolean {
  const isRepeat = isRepeatable && tap.controlId === lastAcceptedTap?.controlId;
  if (lastAcceptedTap && isDoubleTap(lastAcceptedTap, tap) && !isRepeat) return false;

  lastAcceptedTap = tap;
  return true;
}

/**
 * Handlers for a Pressable that ignore the second tap of a double tap, whichever control took the first.
 * With isRepeatable, every tap of a run on this control counts.
 */
export function useSingleTap(onPress: (() => unknown) | undefined, isRepeatable = false) {
  const controlId = useId();
  const tapRef = useRef<Tap | null>(null);

  return {
    onPressIn({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent): void {
      tapRef.current = { controlId, pageX, pageY, timestamp };
    },

    onPress(): void {
      const tap = tapRef.current;
      tapRef.current = null;

      // An accessibility action presses a control without touching it.
      if (!tap || acceptTap(tap, isRepeatable)) onPress?.();
    },
  };
}
