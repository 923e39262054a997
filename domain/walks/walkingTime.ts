export const WALKING_SPEED_M_PER_HOUR = 4000;
export const CLIMBING_SPEED_M_PER_MINUTE = 10;
const ESTIMATE_STEP_S = 300;

export interface RouteEffort {
  lengthM: number;
  ascentM: number;
}

export function getWalkingTimeS({ lengthM, ascentM }: RouteEffort): number {
  return (lengthM / WALKING_SPEED_M_PER_HOUR) * 3600 + (ascentM / CLIMBING_SPEED_M_PER_MINUTE) * 60;
}

/** The walking time to show in a plan: to the nearest five minutes, unless it is shorter than that. */
export function getRoundedWalkingTimeS(effort: RouteEffort): number {
  const timeS = getWalkingTimeS(effort);

  return timeS < ESTIMATE_STEP_S ? timeS : Math.round(timeS / ESTIMATE_STEP_S) * ESTIMATE_STEP_S;
}
