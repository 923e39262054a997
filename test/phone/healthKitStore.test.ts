import type { Session } from '@/domain/guidance/types';
import { healthModule, type WorkoutRecord } from '@/modules/health-kit';
import { healthKitStore } from '@/services/phone/healthKitStore';

jest.mock('@/modules/health-kit', () => ({
  healthModule: {
    getAccess: jest.fn(),
    requestAccess: jest.fn(),
    readAddedWorkouts: jest.fn(),
    readReroutedWorkouts: jest.fn(),
    getLatestRouteAnchor: jest.fn(),
    saveHike: jest.fn(),
  },
}));

const mockedModule = jest.mocked(healthModule);

const RECORD: WorkoutRecord = {
  healthUuid: 'A',
  activity: 'hiking',
  startMs: 0,
  sourceName: 'Strava',
  trackPoints: [],
  pauses: [],
};

const SESSION: Session = {
  id: 'session-1',
  routeRef: 'walk',
  routeName: 'Walk',
  state: 'ended',
  startedAt: '1970-01-01T00:00:01.000Z',
  endedAt: '1970-01-01T00:00:09.000Z',
  distanceM: 12,
  trackPoints: [[-1.8, 53.3, 2000]],
  pauses: [[3000, 4000]],
};

beforeEach(() => {
  jest.resetAllMocks();
  mockedModule.getAccess.mockResolvedValue('granted');
  mockedModule.getLatestRouteAnchor.mockResolvedValue('routes-0');
  mockedModule.readAddedWorkouts
    .mockResolvedValueOnce({ workouts: [RECORD], anchor: 'workouts-1', changeCount: 1 })
    .mockResolvedValue({ workouts: [], anchor: 'workouts-1', changeCount: 0 });
  mockedModule.readReroutedWorkouts.mockResolvedValue({ workouts: [], anchor: 'routes-0', changeCount: 0 });
});

it('converts another app’s workout', async () => {
  const { workouts } = await healthKitStore.readWorkouts(null);

  expect(workouts).toMatchObject([{ healthUuid: 'A', startedAt: '1970-01-01T00:00:00.000Z', sessionId: null }]);
});

it('continues from both anchors of the cursor', async () => {
  const { cursor } = await healthKitStore.readWorkouts(null);

  await healthKitStore.readWorkouts(cursor);

  expect(mockedModule.readAddedWorkouts).toHaveBeenLastCalledWith('workouts-1', expect.any(Number));
  expect(mockedModule.readReroutedWorkouts).toHaveBeenLastCalledWith('routes-0', expect.any(Number));
});

it('has no more pages once neither anchor has changes', async () => {
  const firstPage = await healthKitStore.readWorkouts(null);

  const secondPage = await healthKitStore.readWorkouts(firstPage.cursor);

  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
});

it('lists a workout again when its route arrives late', async () => {
  const { cursor } = await healthKitStore.readWorkouts(null);
  const routedRecord = { ...RECORD, trackPoints: SESSION.trackPoints };
  mockedModule.readReroutedWorkouts.mockResolvedValue({ workouts: [routedRecord], anchor: 'routes-1', changeCount: 1 });

  const { workouts } = await healthKitStore.readWorkouts(cursor);

  expect(workouts).toMatchObject([{ healthUuid: 'A', trackPoints: SESSION.trackPoints }]);
});

it('saves a hike with its route, distance and pauses', async () => {
  const result = await healthKitStore.saveHikingWorkout(SESSION);

  expect(result).toBe('saved');
  expect(mockedModule.saveHike).toHaveBeenCalledWith({
    sessionId: 'session-1',
    startMs: 1000,
    endMs: 9000,
    distanceM: 12,
    trackPoints: [[-1.8, 53.3, 2000]],
    pauses: [[3000, 4000]],
  });
});

it('never saves a hike that ends before it starts', async () => {
  await healthKitStore.saveHikingWorkout({ ...SESSION, endedAt: '1970-01-01T00:00:00.000Z' });

  expect(mockedModule.saveHike).toHaveBeenCalledWith(expect.objectContaining({ startMs: 1000, endMs: 1000 }));
});

it('saves nothing when access is denied', async () => {
  mockedModule.getAccess.mockResolvedValue('denied');

  expect(await healthKitStore.saveHikingWorkout(SESSION)).toBe('denied');
  expect(mockedModule.saveHike).not.toHaveBeenCalled();
});

it('does not request access on a device without Health', async () => {
  mockedModule.getAccess.mockResolvedValue('unavailable');

  expect(await healthKitStore.requestAccess()).toBe('unavailable');
  expect(mockedModule.requestAccess).not.toHaveBeenCalled();
});
