import { createLineString } from '@/domain/geo/line';
import { createAppStores } from '@/store/appStores';
import {
  getChunkRecord,
  getGuidanceRecord,
  getLiveKeyPrefix,
  getRouteRecord,
  getTrackRecord,
} from '@/store/session/sessionRecords';
import { SAVE_INTERVAL_MS } from '@/store/session/walkRecorder';
import type { FakeServices } from '@/test/fakes/fakeServices';
import { createPoints } from '@/test/support/coordinates';
import { samplePath } from '@/test/support/fixes';
import { createWalk } from '@/test/support/routes';
import { emitFixes, SessionDriver } from '@/test/support/sessionDriver';

const HOUR_MS = 3_600_000;
const OUT_AND_BACK_WALK = createWalk({ geometry: createLineString(createPoints([0, 0], [1000, 0], [0, 0])) });

async function walkHalfwayBack(): Promise<SessionDriver> {
  const app = await SessionDriver.startWalk(OUT_AND_BACK_WALK);
  await app.walkPath([0, 0], [1000, 0], [500, 0]);
  await app.advanceTime(SAVE_INTERVAL_MS);

  return app;
}

async function loadTrack(app: SessionDriver, sessionId = app.walk.id) {
  return (await app.session.loadSession(sessionId)).trackPoints;
}

function truncateRecord({ storage }: FakeServices, { key }: { key: string }): void {
  storage.items.set(key, String(storage.items.get(key)).slice(0, 100));
}

describe('a relaunch', () => {
  it('leaves 500 m at 1,500 m of 1 km out and back', async () => {
    const relaunched = await (await walkHalfwayBack()).relaunchApp();

    await relaunched.walkPath([500, 0]);

    expect(relaunched.remainingM).toBe(500);
  });

  it('restores the track', async () => {
    const app = await walkHalfwayBack();

    expect(await loadTrack(await app.relaunchApp())).toEqual(await loadTrack(app));
  });

  it('loses at most 15 s, whenever the app was killed', async () => {
    const app = await SessionDriver.startWalk();
    await app.walkPath([0, 0], [100, 0]);

    for (let second = 1; second <= 30; second++) {
      await app.walkPath([100 + second * 1.3, 0]);
      const trackPoints = await loadTrack(await app.relaunchApp());

      expect(app.services.clock.getTimeMs() - trackPoints[trackPoints.length - 1][2]).toBeLessThanOrEqual(15_000);
    }
  });

  it('uses the fixes that arrive while the walk is being restored', async () => {
    const services = (await walkHalfwayBack()).createRelaunchServices();
    services.location.isTracking = true;
    const { launch, session } = createAppStores(services);

    const launching = launch.getState().launchApp();
    emitFixes(services, samplePath(createPoints([500, 0], [480, 0])));
    await launching;

    expect(session.getState().activeWalk?.guidance.match?.position.progressM).toBeCloseTo(1520, 0);
  });

  it('keeps a paused walk paused', async () => {
    const app = await walkHalfwayBack();
    app.session.pauseWalk();
    await app.advanceTime(0);

    expect((await app.relaunchApp()).walk.guidance.state).toBe('paused');
  });

  it('shows no old turn before the first new fix', async () => {
    expect((await (await walkHalfwayBack()).relaunchApp(60_000)).walk.instruction.kind).toBe('locating');
  });

  it('counts hours with a flat battery as a pause, and the journey home as no distance', async () => {
    const app = await walkHalfwayBack();
    const relaunched = await app.relaunchApp(3 * HOUR_MS);

    await relaunched.walkPath([20_000, 0]);

    expect(relaunched.walk.guidance.pauses).toHaveLength(1);
    expect(relaunched.walk.guidance.odometer.distanceM).toBe(app.walk.guidance.odometer.distanceM);
  });

  it('keeps the route of the walk although the saved route was deleted', async () => {
    const app = await SessionDriver.launchApp();
    const { saveRoute, deleteRoute } = app.stores.userRoutes.getState();
    const route = await saveRoute({ name: 'Ridge loop', source: 'drawn', line: OUT_AND_BACK_WALK });
    await app.session.startWalk(route);

    await deleteRoute(route.id);

    expect((await app.relaunchApp()).walk.route.geometry).toEqual(route.geometry);
  });
});

describe('a half-written record', () => {
  it('loses only itself when it is a chunk', async () => {
    const app = await walkHalfwayBack();
    const chunkRecord = getChunkRecord(app.walk.id, 1);
    const chunkText = String(app.services.storage.items.get(chunkRecord.key));
    const expectedPoints = (await loadTrack(app)).filter((point) => !chunkText.includes(String(point[2])));
    truncateRecord(app.services, chunkRecord);

    expect(await loadTrack(await app.relaunchApp())).toEqual(expectedPoints);
  });

  it('is rebuilt from the track when it is the progress', async () => {
    const app = await walkHalfwayBack();
    truncateRecord(app.services, getGuidanceRecord(app.walk.id));

    expect((await app.relaunchApp()).remainingM).toBe(500);
  });

  it('ends the walk and keeps its track when it is the route', async () => {
    const app = await walkHalfwayBack();
    truncateRecord(app.services, getRouteRecord(app.walk.id));

    const relaunched = await app.relaunchApp();

    expect(relaunched.session.activeWalk).toBeNull();
    expect(await loadTrack(relaunched, app.walk.id)).toEqual(await loadTrack(app));
  });
});

describe('saving at End', () => {
  it('leaves no record that only a walk in progress needs', async () => {
    const app = await walkHalfwayBack();
    const keyPrefix = getLiveKeyPrefix(app.walk.id);

    await app.session.endWalk();
    await app.advanceTime(SAVE_INTERVAL_MS);

    expect([...app.services.storage.items.keys()].filter((key) => key.startsWith(keyPrefix))).toEqual([]);
  });

  it.each([0, 1, 2, 3, 4, 5])('keeps the whole track when the app is killed after %i writes', async (writeCount) => {
    const app = await walkHalfwayBack();
    const { id } = app.walk;
    const expectedPoints = await loadTrack(app);
    const killIndex = app.services.storage.writeCount + writeCount;
    app.services.storage.shouldFailWrite = (_key, writeIndex) => writeIndex >= killIndex;

    await app.session.endWalk();
    await app.advanceTime(0);

    expect(await loadTrack(await app.relaunchApp(), id)).toEqual(expectedPoints);
  });

  it('keeps the chunks when the whole track cannot be written', async () => {
    const app = await walkHalfwayBack();
    const { id } = app.walk;
    const expectedPoints = await loadTrack(app);
    app.services.storage.shouldFailWrite = (key) => key === getTrackRecord(id).key;

    await app.session.endWalk();
    await app.advanceTime(0);

    expect(await loadTrack(await app.relaunchApp(), id)).toEqual(expectedPoints);
  });
});

describe('the tenth hour of a walk', () => {
  /** Later values have more digits. */
  const TOLERANCE = 1.02;
  const hourlyCosts: { segmentCount: number; writeCount: number; byteCount: number }[] = [];

  beforeAll(async () => {
    const coordinates = samplePath(createPoints([0, -22_500], [0, 22_500]), 20);
    const app = await SessionDriver.startWalk(createWalk({ geometry: createLineString(coordinates) }));
    const points = samplePath(coordinates);
    const search = jest.spyOn(app.walk.indexedRoute.line.segmentTree, 'search');
    const setItem = jest.spyOn(app.services.storage, 'setItem');

    for (let hour = 0; hour < 10; hour++) {
      jest.clearAllMocks();
      emitFixes(app.services, points.slice(hour * 3600, (hour + 1) * 3600));
      await app.advanceTime(0);

      hourlyCosts.push({
        segmentCount: search.mock.results.flatMap(({ value }) => value).length,
        writeCount: setItem.mock.calls.length,
        byteCount: setItem.mock.calls.flat().join('').length,
      });
    }
  });

  it('examines no more segments of the route for its fixes than the first', () => {
    expect(hourlyCosts[9].segmentCount).toBeLessThan(hourlyCosts[0].segmentCount * TOLERANCE);
  });

  it('makes no more writes than the first', () => {
    expect(hourlyCosts[9].writeCount).toBeLessThan(hourlyCosts[0].writeCount * TOLERANCE);
  });

  it('writes no more bytes than the first', () => {
    expect(hourlyCosts[9].byteCount).toBeLessThan(hourlyCosts[0].byteCount * TOLERANCE);
  });
});
