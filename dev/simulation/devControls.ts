import { navigationRef } from '@/app/navigation/RootNavigator';
import type { Coordinate } from '@/domain/geo/types';
import { CHEVRON_IMAGE_ID } from '@/services/mapStyle';
import { yieldToInterface } from '@/services/yieldToInterface';
import type { AppStores } from '@/store/appStores';
import { createIncomingFile } from '@/test/fakes/fakeFileExchange';
import { CommonActions } from '@react-navigation/native';

import type { DevServices } from '@/dev/standIns/devServices';
import { mountedMaps } from '@/dev/standIns/maplibre/MaplibreView';

import type { DevOptions } from './devOptions';
import { createLineOverSummit, createSampleWorkout } from './sampleWorkouts';
import { createWalkerSimulator, WALKING_SPEED_M_PER_S, type WalkerState } from './walkerSimulator';

const TICKS_PER_SECOND = 4;
const SECONDS_PER_BATCH = 600;
/** Long enough to walk 60 m from the route and stay there for 10 s. */
const STRAY_DURATION_S = 60;

export type DevControls = ReturnType<typeof createDevControls>;

declare global {
  interface Window {
    devControls: DevControls;
  }
}

/** Starts the simulation, and returns the operations that the control panel and browser automation share. */
export function createDevControls(services: DevServices, stores: AppStores, options: DevOptions) {
  const { clock, fileExchange, healthStore, lifecycle, placeSearch } = services;
  const walker = createWalkerSimulator(services, { point: options.position, timeScale: options.timeScale });
  let pendingSeconds = 0;
  let sampleWorkoutCount = 0;

  setInterval(() => {
    pendingSeconds += walker.store.getState().timeScale / TICKS_PER_SECOND;
    for (; pendingSeconds >= 1; pendingSeconds--) walker.advanceOneSecond();
  }, 1000 / TICKS_PER_SECOND);

  stores.session.subscribe(({ activeWalk }, previous) => {
    if (activeWalk && activeWalk.route !== previous.activeWalk?.route) {
      walker.setRoute(activeWalk.id, activeWalk.route.geometry.coordinates);
    }
  });

  async function advanceTime(durationS: number): Promise<void> {
    for (let second = 1; second <= durationS; second++) {
      walker.advanceOneSecond();
      if (second % SECONDS_PER_BATCH === 0) await yieldToInterface();
    }
  }

  async function moveWalker(movement: WalkerState['movement'], durationS: number): Promise<void> {
    walker.store.setState({ movement });
    await advanceTime(durationS);
    walker.store.setState({ movement: 'standing' });
  }

  /** Adds one workout of another app for each line, and lets the app read them. */
  async function addWorkouts(lines: Coordinate[][]): Promise<void> {
    for (const line of lines) {
      healthStore.addWorkout(createSampleWorkout(line, sampleWorkoutCount++, clock.getTimeMs()));
    }

    await stores.health.getState().syncHealth();
  }

  return {
    services,
    stores,
    walker,
    advanceTime,
    addWorkouts,

    followRoute: (distanceM: number) =>
      moveWalker(
        'following',
        Math.ceil((walker.store.getState().distanceFromRouteM + distanceM) / WALKING_SPEED_M_PER_S),
      ),

    strayFromRoute: () => moveWalker('straying', STRAY_DURATION_S),

    async moveWalkerToPlace(text: string): Promise<void> {
      const [place] = await placeSearch.search(text);
      if (place) walker.setPosition(place.point);
    },

    /** Adds workouts along the next walkCount bundled walks. */
    addSampleWorkouts(walkCount: number): Promise<void> {
      const walks = stores.park.getState().walks.slice(sampleWorkoutCount, sampleWorkoutCount + walkCount);

      return addWorkouts(walks.map((walk) => walk.geometry.coordinates));
    },

    addSummitWorkouts(summitIds: string[]): Promise<void> {
      const summits = stores.park.getState().summits.filter(({ id }) => summitIds.includes(id));

      return addWorkouts(summits.map(createLineOverSummit));
    },

    /** Changes a fake as the user would in iOS Settings: the app learns of it on returning to the foreground. */
    changePhoneSetting<Fake extends object>(fake: Fake, changes: Partial<Fake>): void {
      Object.assign(fake, changes);
      lifecycle.setForeground(lifecycle.isInForeground());
    },

    openFile: (name: string, text: string) => fileExchange.openFile(createIncomingFile(name, text)),

    openScreen: (name: string, params?: object) =>
      navigationRef.dispatch(CommonActions.navigate(name, params, { pop: true })),

    isRenderingComplete: () =>
      [...mountedMaps].every((map) => map.loaded() && map.hasImage(CHEVRON_IMAGE_ID) && !map.isMoving()) &&
      [...document.images].every((image) => image.complete),
  };
}
