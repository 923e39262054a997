import type { RouteAnalysis } from './types';
import { getRoundedWalkingTimeS } from './walkingTime';

export type Grade = 'Easy' | 'Moderate' | 'Hard';

/** Pathless ground and the high plateaux need navigation in mist, so no walk on them is easy, however short. */
export const EASY_LIMITS = { timeS: 2.5 * 3600, ascentM: 250, offPathLengthM: 200, maxHeightM: 550 };
export const MODERATE_LIMITS = { timeS: 4.5 * 3600, ascentM: 600 };

export function getGrade(route: RouteAnalysis): Grade {
  const timeS = getRoundedWalkingTimeS(route);
  if (timeS > MODERATE_LIMITS.timeS || route.ascentM > MODERATE_LIMITS.ascentM) return 'Hard';

  const isEasy =
    timeS <= EASY_LIMITS.timeS &&
    route.ascentM <= EASY_LIMITS.ascentM &&
    route.offPathLengthM <= EASY_LIMITS.offPathLengthM &&
    route.maxHeightM <= EASY_LIMITS.maxHeightM;

  return isEasy ? 'Easy' : 'Moderate';
}
