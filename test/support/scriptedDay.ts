import { createLineString } from '@/domain/geo/line';
import { NEW_ROUTE_DRAFT_ID } from '@/store/draftStore';

import { createPoint, createPoints } from './coordinates';
import { flushPromises } from './flushPromises';
import {
  addWorkouts,
  createBadgeLine,
  createRightOfWay,
  endWalk,
  getEarnedIds,
  loadDetails,
  recordLine,
  TEST_SUMMIT,
  type ProgressApp,
  type TestPark,
} from './progress';
import { createWalk } from './routes';
import { createWorkout } from './workouts';

const WEST_PATH = createPoints([-100, 0], [100, 0]);
const EAST_PATH = createPoints([2900, 0], [3100, 0]);

export const SCRIPTED_PARK: TestPark = {
  summits: [
    { ...TEST_SUMMIT, id: 'west-hill' },
    { ...TEST_SUMMIT, id: 'east-hill', point: createPoint(3000, 0) },
  ],
  rightsOfWay: [createRightOfWay('west-path', WEST_PATH), createRightOfWay('east-path', EAST_PATH)],
  badgeRoutes: [{ ...createBadgeLine('event', EAST_PATH), geometry: null, lineSource: 'none', publishedLengthM: 200 }],
};

/** A day that writes every type of record. */
export const SCRIPTED_STEPS: ((app: ProgressApp) => Promise<unknown>)[] = [
  ({ stores }) => stores.settings.getState().updateSettings({ units: 'imperial' }),

  ({ stores }) => {
    const line = { geometry: createLineString(WEST_PATH), offPathRanges: [] };
    return stores.userRoutes.getState().saveRoute({ name: 'Ridge loop', source: 'drawn', line });
  },

  async ({ stores }) => {
    await stores.draft.getState().openDraft(NEW_ROUTE_DRAFT_ID);
    await stores.draft.getState().addStroke(NEW_ROUTE_DRAFT_ID, EAST_PATH, 5);
  },

  ({ stores }) => stores.loggedAscents.getState().logAscent({ summitId: 'east-hill', date: '2019-06-01' }),

  (app) => addWorkouts(app, createWorkout(EAST_PATH)),

  ({ stores }) => stores.progress.getState().importEventLine('event', EAST_PATH),

  async (app) => {
    await recordLine(app, WEST_PATH);
    await endWalk(app);
  },

  async (app) => {
    await app.stores.session.getState().startWalk(createWalk({ name: 'Evening walk' }));
    await recordLine(app, createPoints([100, 0], [160, 0]));
  },
];

export async function playScriptedDay(app: ProgressApp): Promise<void> {
  for (const runStep of SCRIPTED_STEPS) {
    await runStep(app);
    await flushPromises();
  }
}

/** The part of the day that a backup holds. */
export const BACKED_UP_FACTS = [
  'route: Ridge loop',
  'logged ascent: east-hill on 2019-06-01',
  'past walk: 0.2 km, with its track',
  'badge: east-hill',
  'badge: event',
  'badge: west-hill',
  'walked: east-path',
  'walked: west-path',
];

export const SCRIPTED_FACTS = [...BACKED_UP_FACTS, 'units: imperial', 'draft: 2 points', 'walking: Evening walk'];

/** One line for each thing that the user has saved or earned. */
export async function listSavedFacts(app: ProgressApp): Promise<string[]> {
  const { userRoutes, loggedAscents, session, settings, draft } = app.stores;
  const { walkedRightsOfWay } = await loadDetails(app);
  const { endedSessions, loadSession, activeWalk } = session.getState();
  const pastWalks = await Promise.all(endedSessions.map(({ id }) => loadSession(id)));
  await draft.getState().openDraft(NEW_ROUTE_DRAFT_ID);
  const draftPointCount = draft.getState().entries[NEW_ROUTE_DRAFT_ID]?.draft.line.geometry.coordinates.length;

  return [
    ...userRoutes.getState().routes.map(({ name }) => `route: ${name}`),
    ...loggedAscents.getState().ascents.map(({ summitId, date }) => `logged ascent: ${summitId} on ${date}`),
    ...pastWalks.map(
      ({ distanceM, trackPoints }) =>
        `past walk: ${(distanceM / 1000).toFixed(1)} km, ${trackPoints.length > 0 ? 'with' : 'without'} its track`,
    ),
    ...getEarnedIds(app).map((id) => `badge: ${id}`),
    ...walkedRightsOfWay.map(({ id }) => `walked: ${id}`).sort(),
    ...(settings.getState().units === 'imperial' ? ['units: imperial'] : []),
    ...(draftPointCount ? [`draft: ${draftPointCount} points`] : []),
    ...(activeWalk ? [`walking: ${activeWalk.route.name}`] : []),
  ];
}
