import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { getCompletedM } from '@/domain/guidance/routePosition';
import { createWalkLine, type WalkLine } from '@/domain/guidance/walkLine';
import type { ActiveWalk } from '@/store/session/activeWalk';

import { useAppStore } from './useAppStore';

/** Selects from the walk in progress, comparing shallowly. null when there is none. */
export function useActiveWalk<Selection>(selector: (walk: ActiveWalk) => Selection): Selection | null {
  return useAppStore(
    'session',
    useShallow(({ activeWalk }) => activeWalk && selector(activeWalk)),
  );
}

/** Changes only when the route is reversed, or a loop is joined away from its start. */
export function useWalkLine(): WalkLine | null {
  const source = useActiveWalk(({ route, indexedRoute, guidance }) => ({
    line: indexedRoute.line,
    offPathRanges: route.offPathRanges,
    originM: guidance.match?.position.originM ?? 0,
  }));

  return useMemo(() => source && createWalkLine(source.line, source.offPathRanges, source.originM), [source]);
}

/** The distance along the walk line, rounded to stepM so that most fixes cause no render. */
export function useCompletedM(stepM: number): number {
  const stepCount = useActiveWalk(
    ({ indexedRoute, guidance: { match } }) => match && Math.round(getCompletedM(indexedRoute, match.position) / stepM),
  );

  return (stepCount ?? 0) * stepM;
}
