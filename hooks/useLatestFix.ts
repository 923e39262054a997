import { isValidFix } from '@/domain/guidance/fixQuality';
import type { LocationFix } from '@/domain/guidance/types';

import { useActiveWalk } from './useActiveWalk';
import { useAppStore } from './useAppStore';

/** Selects from the live position, however inaccurate, or else from the last fix of the walk in progress. */
export function useLatestFix<Selection>(selector: (fix: LocationFix) => Selection): Selection | null {
  const live = useAppStore('position', ({ fix }) => (fix && isValidFix(fix) ? selector(fix) : null));
  const stored = useActiveWalk(({ guidance: { lastFix } }) => (live === null && lastFix ? selector(lastFix) : null));

  return live ?? stored;
}
