import { createStore, type StoreApi } from 'zustand/vanilla';

import { getDistanceM } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';
import type { Place } from '@/domain/search/types';
import { HOME_CAMERA, type ReferencePoint } from '@/domain/walks/referencePoint';

import { isLocationAllowed, type PositionStore } from './positionStore';

/** The position is adopted again only after it has moved this far, so that a sorted list stays still. */
const POSITION_UPDATE_DISTANCE_M = 200;
/** A change of layout reports the same centre again, apart from rounding. */
const MAP_CENTER_UPDATE_DISTANCE_M = 1;

interface ReferencePointState {
  /** The searched or tapped point. */
  selection: ReferencePoint | null;
  position: ReferencePoint | null;
  mapCenter: ReferencePoint;
  setReferencePlace(place: Place): void;
  dropPin(point: Coordinate): void;
  clearSelection(): void;
  setMapCenter(point: Coordinate): void;
}

type ReferencePointStore = StoreApi<ReferencePointState>;

export function selectReferencePoint({ selection, position, mapCenter }: ReferencePointState): ReferencePoint {
  return selection ?? position ?? mapCenter;
}

export function createReferencePointStore(stores: { position: PositionStore }): ReferencePointStore {
  const store = createStore<ReferencePointState>((set, get) => ({
    selection: null,
    position: null,
    mapCenter: { kind: 'mapCenter', point: HOME_CAMERA.center },
    setReferencePlace: ({ name, point }) => set({ selection: { kind: 'place', name, point } }),
    dropPin: (point) => set({ selection: { kind: 'pin', point } }),
    clearSelection: () => set({ selection: null }),

    setMapCenter(point) {
      const hasMoved = getDistanceM(get().mapCenter.point, point) >= MAP_CENTER_UPDATE_DISTANCE_M;
      if (hasMoved) set({ mapCenter: { kind: 'mapCenter', point } });
    },
  }));

  // A suspended app has no fix. position is kept meanwhile, so that the list is not sorted twice on each return.
  stores.position.subscribe(({ fix, permission }) => {
    const { position } = store.getState();

    if (!isLocationAllowed(permission)) {
      store.setState({ position: null });
    } else if (fix && (!position || getDistanceM(position.point, fix.point) >= POSITION_UPDATE_DISTANCE_M)) {
      store.setState({ position: { kind: 'position', point: fix.point } });
    }
  });

  return store;
}
