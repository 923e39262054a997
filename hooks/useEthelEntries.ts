import { useMemo } from 'react';

import { createEthelEntries } from '@/domain/badges/ethelEntries';
import type { EthelEntry } from '@/domain/badges/types';

import { useAppStore } from './useAppStore';

export function useEthelEntries(): EthelEntry[] {
  const summits = useAppStore('park', (state) => state.summits);
  const badgesByRefId = useAppStore('progress', (state) => state.badgesByRefId);
  const loggedAscents = useAppStore('loggedAscents', (state) => state.ascents);

  return useMemo(
    () => createEthelEntries(summits, badgesByRefId, loggedAscents),
    [summits, badgesByRefId, loggedAscents],
  );
}

export function useEthelEntry(summitId: string): EthelEntry {
  const entry = useEthelEntries().find(({ summit }) => summit.id === summitId);
  if (!entry) throw new RangeError(`summitId ${summitId} is not in the park data`);

  return entry;
}
