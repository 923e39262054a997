import { useMemo, useState } from 'react';

import type { ListedRoute } from '@/domain/walks/types';
import { reverseRoute } from '@/services/routeAnalysis';

import { useServices } from './useAppStore';
import { useAsyncAction } from './useAsyncAction';

/** savedRoute in the direction that the user has chosen. Nothing is saved, and an edit of its line resets it. */
export function useReversibleRoute(savedRoute: ListedRoute) {
  const { haptics, parkData } = useServices();
  const [reversal, setReversal] = useState<{ original: ListedRoute; reversed: ListedRoute } | null>(null);
  const isReversed = reversal?.original.geometry === savedRoute.geometry;
  const route = useMemo(
    () => (isReversed ? { ...reversal.reversed, name: savedRoute.name } : savedRoute),
    [isReversed, reversal, savedRoute],
  );

  const { runAction: toggleDirection, isRunning: isReversing } = useAsyncAction(async () => {
    haptics.playHaptic('selection');
    setReversal(isReversed ? null : { original: savedRoute, reversed: await reverseRoute(parkData, savedRoute) });
  }, 'Couldn’t reverse this walk. Try again.');

  return { route, isReversed, isReversing, toggleDirection };
}
