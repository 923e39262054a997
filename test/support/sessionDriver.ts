import { createLineString } from '@/domain/geo/line';
import type { Coordinate } from '@/domain/geo/types';
import { getDistanceRemainingM } from '@/domain/guidance/guidance';
import type { FollowableRoute } from '@/domain/walks/types';
import type { AppStores } from '@/store/appStores';
import type { ActiveWalk } from '@/store/session/activeWalk';
import { FakeClock } from '@/test/fakes/fakeClock';
import { createFakeServices, type FakeServices } from '@/test/fakes/fakeServices';
import { launchStores } from '@/test/fakes/launchStores';

import { createPoints } from './coordinates';
import { createFixes, samplePath, type FixOptions } from './fixes';
import { flushPromises } from './flushPromises';
import { createWalk } from './routes';

export const STRAIGHT_WALK = createWalk({ geometry: createLineString(createPoints([0, 0], [4000, 0])) });

/** Delivers one fix at each of points, the first of them one interval from now, and advances the clock with them. */
export function emitFixes(
  { clock, location }: Pick<FakeServices, 'clock' | 'location'>,
  points: Coordinate[],
  { intervalS = 1, accuracyM }: FixOptions = {},
): void {
  for (const fix of createFixes(points, { intervalS, accuracyM, startMs: clock.getTimeMs() + intervalS * 1000 })) {
    clock.setTime(fix.timestampMs);
    location.emitFix(fix);
  }
}

/** The app's stores on fake services, with no screen mounted. */
export class SessionDriver {
  private constructor(
    readonly services: FakeServices,
    readonly stores: AppStores,
  ) {}

  static async launchApp(services = createFakeServices()): Promise<SessionDriver> {
    return new SessionDriver(services, await launchStores(services));
  }

  static async startWalk(route: FollowableRoute = STRAIGHT_WALK, services?: FakeServices): Promise<SessionDriver> {
    const driver = await SessionDriver.launchApp(services);
    await driver.session.startWalk(route);

    return driver;
  }

  get session() {
    return this.stores.session.getState();
  }

  get walk(): ActiveWalk {
    const { activeWalk } = this.session;
    if (!activeWalk) throw new Error('activeWalk is null');

    return activeWalk;
  }

  /** To the nearest 10 m. */
  get remainingM(): number {
    return Math.round(getDistanceRemainingM(this.walk.indexedRoute, this.walk.guidance) / 10) * 10;
  }

  async walkPath(...offsetsM: [eastM: number, northM: number][]): Promise<void> {
    emitFixes(this.services, samplePath(createPoints(...offsetsM)));
    await flushPromises();
  }

  async advanceTime(durationMs: number): Promise<void> {
    this.services.clock.advanceTime(durationMs);
    await flushPromises();
  }

  async setForeground(isForeground: boolean): Promise<void> {
    this.services.lifecycle.setForeground(isForeground);
    await flushPromises();
  }

  /** The services that the app would find if it were killed now and opened after delayMs. */
  createRelaunchServices(delayMs = 0): FakeServices {
    const { clock, storage, healthStore } = this.services;

    return {
      ...createFakeServices(),
      clock: new FakeClock(clock.getTimeMs() + delayMs),
      storage: storage.createSnapshot(),
      healthStore,
    };
  }

  relaunchApp(delayMs?: number): Promise<SessionDriver> {
    return SessionDriver.launchApp(this.createRelaunchServices(delayMs));
  }
}
