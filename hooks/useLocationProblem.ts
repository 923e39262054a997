import type { Wording } from '@/domain/guidance/instructionWording';
import type { LocationPermission } from '@/services/locationProvider';
import { isWalkRecording } from '@/store/session/activeWalk';

import { useAppStore } from './useAppStore';

export interface LocationProblem extends Wording {
  kind: Exclude<LocationPermission, 'granted'> | 'trackingFailed';
}

const PROBLEM_WORDING: Record<LocationProblem['kind'], Wording> = {
  undetermined: { title: 'Location is needed', body: 'Allow it again to carry on' },
  denied: { title: 'Location is off', body: 'No guidance and no warnings' },
  imprecise: { title: 'Precise Location is off', body: 'No guidance and no warnings' },
  trackingFailed: { title: 'GPS didn’t start', body: 'Check that Location Services are on' },
};

/** Why the walk in progress gets no fixes. null when it does, or needs none because it is paused. */
export function useLocationProblem(): LocationProblem | null {
  const permission = useAppStore('position', (state) => state.permission);
  const hasTrackingFailed = useAppStore('session', (state) => state.hasTrackingFailed);
  const isRecording = useAppStore('session', (state) => isWalkRecording(state.activeWalk));
  if (!isRecording || (permission === 'granted' && !hasTrackingFailed)) return null;

  const kind = permission === 'granted' ? 'trackingFailed' : permission;
  return { kind, ...PROBLEM_WORDING[kind] };
}
