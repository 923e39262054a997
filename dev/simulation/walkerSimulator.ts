import { createIndexedLine, findNearestProjection, type IndexedLine } from '@/domain/geo/indexedLine';
import { getCoordinateAtDistance } from '@/domain/geo/line';
import { getBearingDeg, offsetCoordinate } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';
import type { FakeServices } from '@/test/fakes/fakeServices';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

export const WALKING_SPEED_M_PER_S = 1.2;
const STRAY_DISTANCE_M = 60;
const HEADING_LOOK_AHEAD_M = 25;
const ACCURACIES_M = { good: 5, poor: 100 };

export interface WalkerState {
  /** null until the walker is placed, as before a phone's first fix. */
  point: Coordinate | null;
  headingDeg: number;
  movement: 'standing' | 'following' | 'straying';
  gpsQuality: 'good' | 'poor' | 'lost';
  /** Simulated seconds for each real second. */
  timeScale: number;
  /** The session whose route distanceAlongM refers to. */
  sessionId: string | null;
  distanceAlongM: number;
  distanceFromRouteM: number;
}

const DEFAULT_WALKER_STATE: WalkerState = {
  point: null,
  headingDeg: 0,
  movement: 'standing',
  gpsQuality: 'good',
  timeScale: 1,
  sessionId: null,
  distanceAlongM: 0,
  distanceFromRouteM: 0,
};

/** A walker with a GPS receiver and a compass. Its state survives a page reload, as a walker survives a relaunch. */
export function createWalkerSimulator(
  { clock, location }: Pick<FakeServices, 'clock' | 'location'>,
  initialState: Partial<WalkerState>,
) {
  const store = createStore<WalkerState>()(
    persist(() => ({ ...DEFAULT_WALKER_STATE, ...initialState }), {
      name: 'walker',
      storage: createJSONStorage(() => sessionStorage),
    }),
  );
  let route: IndexedLine | null = null;

  function emitSensorValues(): void {
    const { point, headingDeg, gpsQuality } = store.getState();
    if (!point || gpsQuality === 'lost') return;

    location.emitFix({ point, accuracyM: ACCURACIES_M[gpsQuality], timestampMs: clock.getTimeMs() });
    location.emitHeading(headingDeg);
  }

  return {
    store,

    advanceOneSecond(): void {
      clock.advanceTime(1000);
      if (route && store.getState().movement !== 'standing') store.setState(moveWalker(route, store.getState()));
      emitSensorValues();
    },

    setPosition(point: Coordinate): void {
      store.setState({ point, movement: 'standing' });
      emitSensorValues();
    },

    /** A new session puts the walker at its start. A route that changes within a session is joined where it is nearest. */
    setRoute(sessionId: string, coordinates: Coordinate[]): void {
      const isRouteReplaced = route !== null;
      const { point, sessionId: previousSessionId } = store.getState();
      route = createIndexedLine(coordinates);

      if (sessionId !== previousSessionId) {
        store.setState({ sessionId, movement: 'standing', ...placeWalker(route, 0, 0) });
      } else if (isRouteReplaced && point) {
        store.setState(placeWalker(route, findNearestProjection(route, point).distanceAlongM, 0));
      }
    },
  };
}

function moveWalker(route: IndexedLine, { movement, distanceAlongM, distanceFromRouteM }: WalkerState) {
  const stepM = WALKING_SPEED_M_PER_S;

  if (movement === 'straying') {
    return placeWalker(route, distanceAlongM, Math.min(STRAY_DISTANCE_M, distanceFromRouteM + stepM));
  }
  if (distanceFromRouteM > 0) return placeWalker(route, distanceAlongM, Math.max(0, distanceFromRouteM - stepM));
  return placeWalker(route, Math.min(route.lengthM, distanceAlongM + stepM), 0);
}

function placeWalker(route: IndexedLine, distanceAlongM: number, distanceFromRouteM: number) {
  const routePoint = getCoordinateAtDistance(route, distanceAlongM);
  const headingDeg = getBearingDeg(routePoint, getCoordinateAtDistance(route, distanceAlongM + HEADING_LOOK_AHEAD_M));
  const point =
    distanceFromRouteM > 0
      ? offsetCoordinate(routePoint, distanceFromRouteM, findStrayBearingDeg(route, routePoint))
      : routePoint;

  return { point, headingDeg, distanceAlongM, distanceFromRouteM };
}

/** The direction that leads farthest from every leg of the route. */
function findStrayBearingDeg(route: IndexedLine, origin: Coordinate): number {
  const bearingsDeg = Array.from({ length: 24 }, (_, index) => index * 15);
  const distancesM = bearingsDeg.map(
    (bearingDeg) =>
      findNearestProjection(route, offsetCoordinate(origin, STRAY_DISTANCE_M, bearingDeg)).distanceFromLineM,
  );

  return bearingsDeg[distancesM.indexOf(Math.max(...distancesM))];
}
