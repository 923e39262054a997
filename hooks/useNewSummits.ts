import { useMemo } from 'react';

import type { Summit } from '@/domain/park/types';

import { useAppStore } from './useAppStore';

/** The summits of summitIds whose badges are not earned yet, in the same order. */
export function useNewSummits(summitIds: readonly string[]): Summit[] {
  const summits = useAppStore('park', (state) => state.summits);
  const badgesByRefId = useAppStore('progress', (state) => state.badgesByRefId);

  return useMemo(
    () =>
      summitIds.filter((id) => !badgesByRefId[id]).flatMap((id) => summits.find((summit) => summit.id === id) ?? []),
    [summitIds, summits, badgesByRefId],
  );
}
