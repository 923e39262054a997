import { getRoundedWalkingTimeS, type RouteEffort } from './walkingTime';

export type Grade = 'Easy' | 'Moderate' | 'Hard';

/** A route has the first grade whose limits it is within; beyond both it is 'Hard'. */
export const GRADE_LIMITS = [
  { grade: 'Easy', maxTimeS: 2.5 * 3600, maxAscentM: 250 },
  { grade: 'Moderate', maxTimeS: 4.5 * 3600, maxAscentM: 600 },
] as const;

export function getGrade(effort: RouteEffort): Grade {
  const timeS = getRoundedWalkingTimeS(effort);
  const limits = GRADE_LIMITS.find(({ maxTimeS, maxAscentM }) => timeS <= maxTimeS && effort.ascentM <= maxAscentM);

  return limits?.grade ?? 'Hard';
}
