import { isRecording, type GuidanceState } from '@/domain/guidance/guidance';
import { createIndexedRoute, type IndexedRoute } from '@/domain/guidance/indexedRoute';
import { getInstruction, type Instruction } from '@/domain/guidance/instruction';
import type { SessionRecord } from '@/domain/guidance/types';
import type { FollowableRoute } from '@/domain/walks/types';

/** The walk in progress. Each fix replaces guidance and instruction; the other fields keep their identity. */
export interface ActiveWalk {
  id: string;
  startedAt: string;
  /** The session's own copy, which outlives an edit or deletion of the listed route. */
  route: FollowableRoute;
  indexedRoute: IndexedRoute;
  guidance: GuidanceState;
  instruction: Instruction;
}

export function createActiveWalk(
  { id, startedAt }: Pick<SessionRecord, 'id' | 'startedAt'>,
  route: FollowableRoute,
  guidance: GuidanceState,
): ActiveWalk {
  const indexedRoute = createIndexedRoute(route);

  return { id, startedAt, route, indexedRoute, guidance, instruction: getInstruction(indexedRoute, guidance) };
}

export function isWalkRecording(walk: ActiveWalk | null): boolean {
  return walk !== null && isRecording(walk.guidance);
}

export function replaceGuidance(walk: ActiveWalk, guidance: GuidanceState): ActiveWalk {
  return { ...walk, guidance, instruction: getInstruction(walk.indexedRoute, guidance) };
}

export function createSessionRecord({ id, startedAt, route, guidance }: ActiveWalk): SessionRecord {
  const { state, odometer, pauses } = guidance;

  return {
    id,
    routeRef: route.id,
    routeName: route.name,
    state,
    startedAt,
    endedAt: null,
    distanceM: odometer.distanceM,
    pauses,
  };
}
