import { createLineString } from '@/domain/geo/line';
import { PATH_GRAPH_DATASET } from '@/services/parkDatasets';
import { analyseRouteLine } from '@/services/routeAnalysis';
import { sessionBackupSchema } from '@/store/session/sessionRecords';
import { TRACKING_RETRY_DELAY_MS } from '@/store/session/trackingObserver';
import type { TrackPointEvent } from '@/store/session/types';
import { createFakeParkFiles } from '@/test/fakes/fakeParkFiles';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { createPoints } from '@/test/support/coordinates';
import { createPathGraphBytes } from '@/test/support/pathGraphs';
import { createWalk } from '@/test/support/routes';
import { SessionDriver, STRAIGHT_WALK } from '@/test/support/sessionDriver';

describe('tracking', () => {
  it('guides from the tracking listener in the background, with nothing mounted', async () => {
    const app = await SessionDriver.startWalk();
    await app.setForeground(false);

    await app.walkPath([0, 0], [500, 0]);

    expect(app.remainingM).toBe(3500);
  });

  it('stops at End', async () => {
    const app = await SessionDriver.startWalk();

    await app.session.endWalk();

    expect(app.services.location.isTracking).toBe(false);
  });

  it('stops at launch when no walk is in progress', async () => {
    const services = createFakeServices();
    services.location.isTracking = true;

    await SessionDriver.launchApp(services);

    expect(services.location.isTracking).toBe(false);
  });

  it('stops during a pause', async () => {
    const app = await SessionDriver.startWalk();

    app.session.pauseWalk();

    expect(app.services.location.isTracking).toBe(false);
  });

  it('resumes when a withdrawn permission is given back', async () => {
    const app = await SessionDriver.startWalk();
    app.services.location.permission = 'denied';
    await app.setForeground(true);
    app.services.location.permission = 'granted';
    await app.setForeground(true);

    await app.walkPath([0, 0], [100, 0]);

    expect(app.remainingM).toBe(3900);
  });

  describe('that the system refuses to start', () => {
    function startWithFailure(): Promise<SessionDriver> {
      const services = createFakeServices();
      jest.spyOn(services.location, 'startTracking').mockRejectedValueOnce(new Error('Injected failure'));

      return SessionDriver.startWalk(STRAIGHT_WALK, services);
    }

    it('is reported', async () => {
      expect((await startWithFailure()).session.hasTrackingFailed).toBe(true);
    });

    it('is tried again', async () => {
      const app = await startWithFailure();

      await app.advanceTime(TRACKING_RETRY_DELAY_MS);

      expect([app.services.location.isTracking, app.session.hasTrackingFailed]).toEqual([true, false]);
    });
  });
});

describe('the track', () => {
  it('has no points from a pause, and is broken by it', async () => {
    const app = await SessionDriver.startWalk();
    const events: TrackPointEvent[] = [];
    await app.walkPath([0, 0], [100, 0]);
    app.session.addTrackPointListener((event) => events.push(event));

    app.session.pauseWalk();
    await app.walkPath([100, 0], [200, 0]);
    app.session.resumeWalk();
    await app.walkPath([200, 0]);

    expect(events).toMatchObject([{ previousPoint: null }]);
  });

  it('is the sequence of points that listeners receive', async () => {
    const app = await SessionDriver.startWalk();
    const events: TrackPointEvent[] = [];
    app.session.addTrackPointListener((event) => events.push(event));

    await app.walkPath([0, 0], [100, 0]);

    const { trackPoints } = await app.session.loadSession(app.walk.id);
    expect(trackPoints.length).toBeGreaterThan(15);
    expect(events.map(({ point }) => point)).toEqual(trackPoints);
  });
});

describe('ending a walk', () => {
  it('lists it with its distance and times', async () => {
    const app = await SessionDriver.startWalk();
    await app.walkPath([0, 0], [749, 0]);

    await app.session.endWalk();

    expect(app.session.endedSessions).toMatchObject([
      {
        routeRef: STRAIGHT_WALK.id,
        state: 'ended',
        startedAt: '2027-01-09T10:00:00.000Z',
        endedAt: '2027-01-09T10:10:01.000Z',
        distanceM: expect.closeTo(750, -2),
      },
    ]);
  });

  it('saves it once after a double tap', async () => {
    const app = await SessionDriver.startWalk();
    const { id } = app.walk;

    expect(await Promise.all([app.session.endWalk(), app.session.endWalk()])).toEqual([id, id]);
    expect(app.session.endedSessions).toHaveLength(1);
  });

  it('happens first when another walk is started', async () => {
    const app = await SessionDriver.startWalk();

    await app.session.startWalk(createWalk({ id: 'second' }));

    expect((await app.relaunchApp()).session).toMatchObject({
      activeWalk: { route: { id: 'second' } },
      endedSessions: [{ routeRef: STRAIGHT_WALK.id }],
    });
  });
});

describe('reversing a walk', () => {
  /** 2 km east, a left turn at a junction, then 2 km north. */
  async function startLeftTurnWalk(): Promise<SessionDriver> {
    const coordinates = createPoints([0, 0], [2000, 0], [2000, 2000]);
    const graphBytes = createPathGraphBytes([coordinates, createPoints([2000, 0], [2500, 0])]);
    const services = createFakeServices(createFakeParkFiles({ [PATH_GRAPH_DATASET.fileName]: graphBytes }));
    const analysis = await analyseRouteLine(services.parkData, {
      geometry: createLineString(coordinates),
      offPathRanges: [],
    });

    return SessionDriver.startWalk(createWalk(analysis), services);
  }

  it('leaves 3 km of a 4 km route joined 1 km in, with left and right swapped', async () => {
    const app = await startLeftTurnWalk();

    await app.session.reverseWalk();
    await app.walkPath([2000, 1000]);

    expect(app.remainingM).toBe(3000);
    expect(app.walk.instruction).toMatchObject({ turn: { arrow: 'right' } });
  });

  it('happens once after a double tap', async () => {
    const app = await startLeftTurnWalk();
    await app.walkPath([0, 0], [500, 0]);

    await Promise.all([app.session.reverseWalk(), app.session.reverseWalk()]);

    expect(app.remainingM).toBe(500);
  });

  it('survives a relaunch', async () => {
    const app = await startLeftTurnWalk();
    await app.walkPath([0, 0], [500, 0]);
    await app.session.reverseWalk();
    await app.advanceTime(0);

    const relaunched = await app.relaunchApp();
    await relaunched.walkPath([500, 0], [400, 0]);

    expect(relaunched.remainingM).toBe(400);
  });
});

describe('a backup', () => {
  async function exportOneWalk() {
    const app = await SessionDriver.startWalk();
    const { id } = app.walk;
    await app.walkPath([0, 0], [100, 0]);
    await app.session.endWalk();
    const backup = sessionBackupSchema.parse(JSON.parse(JSON.stringify(await app.session.exportBackup())));

    return { backup, session: await app.session.loadSession(id) };
  }

  it('restores a past walk with its track', async () => {
    const { backup, session } = await exportOneWalk();
    const app = await SessionDriver.launchApp();

    await app.session.mergeBackup(backup);

    expect(await (await app.relaunchApp()).session.loadSession(session.id)).toEqual(session);
  });

  it('adds nothing when it is restored again', async () => {
    const { backup } = await exportOneWalk();
    const app = await SessionDriver.launchApp();

    await app.session.mergeBackup(backup);
    await app.session.mergeBackup(backup);

    expect(app.session.endedSessions).toHaveLength(1);
  });

  it('keeps the walk in progress', async () => {
    const { backup } = await exportOneWalk();
    const app = await SessionDriver.startWalk();

    await app.session.mergeBackup(backup);

    expect((await app.relaunchApp()).walk.id).toBe(app.walk.id);
  });
});
