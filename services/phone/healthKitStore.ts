import type { Session } from '@/domain/guidance/types';
import type { Workout } from '@/domain/progress/types';
import { healthModule, type WorkoutRecord } from '@/modules/health-kit';
import type { HealthStore, WorkoutPage } from '@/services/healthStore';

/** A day's walk has about 25,000 points, and a page is converted on the JavaScript thread. */
const PAGE_SIZE = 2;

/** A route is saved after its workout and can be replaced, so each has an anchor of its own. */
interface Cursor {
  workoutAnchor: string | null;
  routeAnchor: string;
}

export const healthKitStore: HealthStore = {
  getAccess: () => healthModule.getAccess(),

  async requestAccess() {
    if ((await healthModule.getAccess()) !== 'unavailable') await healthModule.requestAccess();
    return healthModule.getAccess();
  },

  readWorkouts,
  saveHikingWorkout,
};

/** Lists the new workouts first, and then those whose route is new. */
async function readWorkouts(since: string | null): Promise<WorkoutPage> {
  // A full listing reads each existing route with its workout, so only later routes are of interest.
  const cursor: Cursor = since
    ? JSON.parse(since)
    : { workoutAnchor: null, routeAnchor: await healthModule.getLatestRouteAnchor() };

  const added = await healthModule.readAddedWorkouts(cursor.workoutAnchor, PAGE_SIZE);
  if (added.changeCount > 0) return createPage(added.workouts, { ...cursor, workoutAnchor: added.anchor }, true);

  const rerouted = await healthModule.readReroutedWorkouts(cursor.routeAnchor, PAGE_SIZE);
  return createPage(rerouted.workouts, { ...cursor, routeAnchor: rerouted.anchor }, rerouted.changeCount > 0);
}

function createPage(records: WorkoutRecord[], cursor: Cursor, hasMore: boolean): WorkoutPage {
  return { workouts: records.map(convertWorkout), cursor: JSON.stringify(cursor), hasMore };
}

function convertWorkout({ startMs, sessionId = null, ...record }: WorkoutRecord): Workout {
  return { ...record, sessionId, startedAt: new Date(startMs).toISOString() };
}

async function saveHikingWorkout({
  id,
  startedAt,
  endedAt,
  distanceM,
  trackPoints,
  pauses,
}: Session): Promise<'saved' | 'denied'> {
  if (endedAt === null) throw new RangeError(`endedAt of session ${id} is null`);
  if ((await healthModule.getAccess()) !== 'granted') return 'denied';

  const startMs = Date.parse(startedAt);
  // HealthKit crashes the app on an end before the start, which setting the clock back during a walk can produce.
  const endMs = Math.max(startMs, Date.parse(endedAt));

  await healthModule.saveHike({ sessionId: id, startMs, endMs, distanceM, trackPoints, pauses });
  return 'saved';
}
