const WALKING_SPEED_M_PER_S = 4000 / 3600;
/** One minute for each 10 m of ascent. */
const CLIMBING_TIME_S_PER_M = 6;
const ESTIMATE_STEP_S = 300;

export interface RouteEffort {
  lengthM: number;
  ascentM: number;
}

export function getWalkingTimeS({ lengthM, ascentM }: RouteEffort): number {
  return lengthM / WALKING_SPEED_M_PER_S + ascentM * CLIMBING_TIME_S_PER_M;
}

/** The walking time to show in a plan: to the nearest five minutes, unless it is shorter than that. */
export function getRoundedWalkingTimeS(effort: RouteEffort): number {
  const timeS = getWalkingTimeS(effort);

  return timeS < ESTIMATE_STEP_S ? timeS : Math.round(timeS / ESTIMATE_STEP_S) * ESTIMATE_STEP_S;
}
