import { useRef } from 'react';

import { useServices } from './useAppStore';

export const DOUBLE_TAP_INTERVAL_MS = 500;

/** Ignores the second press of a double tap, for a control whose second press would undo its first. */
export function useDebouncedPress(onPress: () => unknown): () => void {
  const { clock } = useServices();
  const lastPressMsRef = useRef(-Infinity);

  return () => {
    const timeMs = clock.getTimeMs();
    // The difference is negative after the phone's clock is set back.
    if (Math.abs(timeMs - lastPressMsRef.current) < DOUBLE_TAP_INTERVAL_MS) return;

    lastPressMsRef.current = timeMs;
    onPress();
  };
}
