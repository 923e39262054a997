import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppStore } from './useAppStore';

/** Runs the compass while the calling screen is visible. Read the heading from the compass store. */
export function useCompass(): void {
  const acquireCompass = useAppStore('compass', (state) => state.acquireCompass);
  const isWatchingPosition = useAppStore('position', (state) => state.isWatching);
  const isNeeded = useIsFocused() && isWatchingPosition;

  useEffect(() => (isNeeded ? acquireCompass() : undefined), [isNeeded, acquireCompass]);
}
