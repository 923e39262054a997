import { findNewAlert, type AlertKind } from '@/domain/guidance/alerts';
import { getDistanceRemainingM, startGuidance, updateGuidance } from '@/domain/guidance/guidance';
import { createIndexedRoute } from '@/domain/guidance/indexedRoute';
import type { FollowableRoute } from '@/domain/walks/types';

import { addNoise, createFixes, samplePath, WALKING_SPEED_M_PER_S } from './fixes';
import type { Random } from './random';

const NOISE_M = 5;

interface SimulationResult {
  alerts: { kind: AlertKind; walkedM: number }[];
  /** The largest error of the distance remaining at any fix. */
  maxErrorM: number;
  hasArrived: boolean;
}

/** Walks route from its start to its end, with 5 m of GPS noise. */
export function simulateWalk(
  route: Pick<FollowableRoute, 'geometry' | 'circular'>,
  intervalS: number,
  random: Random,
): SimulationResult {
  const indexedRoute = createIndexedRoute({ ...route, turns: [] });
  const fixes = createFixes(addNoise(samplePath(route.geometry.coordinates, intervalS), NOISE_M, random), {
    intervalS,
  });
  const alerts: SimulationResult['alerts'] = [];
  let guidance = startGuidance(fixes[0].timestampMs);
  let maxErrorM = 0;

  for (const [fixIndex, fix] of fixes.entries()) {
    const walkedM = Math.min(indexedRoute.lengthM, fixIndex * intervalS * WALKING_SPEED_M_PER_S);
    const previous = guidance;
    guidance = updateGuidance(indexedRoute, previous, fix);

    const kind = findNewAlert(previous, guidance);
    if (kind) alerts.push({ kind, walkedM });

    const errorM = Math.abs(getDistanceRemainingM(indexedRoute, guidance) - (indexedRoute.lengthM - walkedM));
    maxErrorM = Math.max(maxErrorM, errorM);
  }

  return { alerts, maxErrorM, hasArrived: guidance.match?.hasArrived ?? false };
}
