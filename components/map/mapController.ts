import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  centerCameraInInsets,
  fitCameraToBounds,
  getCoordinateAtScreenPoint,
  MIN_CAMERA_ZOOM,
  type EdgeInsets,
  type MapCamera,
  type ScreenPoint,
  type ViewSize,
} from '@/domain/geo/camera';
import type { Bounds, Coordinate } from '@/domain/geo/types';
import type { MapViewHandle } from '@/services/mapRenderer';

const CAMERA_ANIMATION_MS = 500;
const LAYOUT_ANIMATION_MS = 250;
/** Keeps a fitted line, and the pins at its ends, clear of the edges and of the attribution. */
const FIT_MARGINS: EdgeInsets = { top: 28, right: 32, bottom: 52, left: 32 };
const NO_MARGINS: EdgeInsets = { top: 0, right: 0, bottom: 0, left: 0 };

/** Bounds to fit north up, or a point to centre. An omitted zoom or heading stays as it is. */
export type CameraTarget = { bounds: Bounds } | { center: Coordinate; zoom?: number; headingDeg?: number };

interface MapLayout {
  size: ViewSize;
  /** The heights covered by controls at the top and by a sheet at the bottom. */
  topInset: number;
  bottomInset: number;
}

interface MapViewport extends MapLayout {
  camera: MapCamera;
}

/** Drives one ParkMap without rendering its screen again. */
export interface MapController {
  /** Changes on every frame of a camera move: select a coarse value from it with zustand's useStore. */
  viewport: StoreApi<MapViewport>;
  /** Shows target between the insets, and keeps it there through changes of layout until the user moves the map. */
  showTarget(target: CameraTarget, durationMs?: number, easing?: 'ease' | 'linear'): void;
  /** Jumps to a camera, ignoring the insets. */
  setCamera(camera: MapCamera): void;
  getCoordinateAt(screenPoint: ScreenPoint): Coordinate;
  getVisibleCenter(): Coordinate;

  // Only ParkMap calls the rest.
  initialiseCamera(initialTarget: CameraTarget): MapCamera;
  attachView(view: MapViewHandle | null): void;
  updateLayout(changes: Partial<MapLayout>): void;
  recordCameraChange(camera: MapCamera, isUserGesture: boolean): void;
}

function createMapController(): MapController {
  const viewport = createStore<MapViewport>(() => ({
    camera: { center: [0, 0], zoom: MIN_CAMERA_ZOOM, headingDeg: 0 },
    size: { width: 0, height: 0 },
    topInset: 0,
    bottomInset: 0,
  }));
  let view: MapViewHandle | null = null;
  /** null once the user has moved the map. */
  let currentTarget: CameraTarget | null = null;

  function getInsets(margins: EdgeInsets): EdgeInsets {
    const { topInset, bottomInset } = viewport.getState();

    return { ...margins, top: topInset + margins.top, bottom: bottomInset + margins.bottom };
  }

  function getCameraForTarget(target: CameraTarget): MapCamera {
    const { camera, size } = viewport.getState();
    if ('bounds' in target) return fitCameraToBounds(target.bounds, size, getInsets(FIT_MARGINS));

    const { center, zoom = camera.zoom, headingDeg = camera.headingDeg } = target;
    return centerCameraInInsets({ center, zoom, headingDeg }, getInsets(NO_MARGINS));
  }

  function getCoordinateAt(screenPoint: ScreenPoint): Coordinate {
    const { camera, size } = viewport.getState();

    return getCoordinateAtScreenPoint(screenPoint, camera, size);
  }

  function moveToCurrentTarget(durationMs: number, easing?: 'ease' | 'linear'): void {
    if (currentTarget) view?.moveCamera(getCameraForTarget(currentTarget), durationMs, easing);
  }

  return {
    viewport,
    getCoordinateAt,

    showTarget(target, durationMs = CAMERA_ANIMATION_MS, easing) {
      currentTarget = target;
      moveToCurrentTarget(durationMs, easing);
    },

    setCamera(camera) {
      currentTarget = null;
      viewport.setState({ camera });
      view?.moveCamera(camera, 0);
    },

    getVisibleCenter() {
      const { size, topInset, bottomInset } = viewport.getState();

      return getCoordinateAt({ x: size.width / 2, y: (size.height + topInset - bottomInset) / 2 });
    },

    initialiseCamera(initialTarget) {
      viewport.setState({ camera: getCameraForTarget(initialTarget) });
      currentTarget ??= initialTarget;

      return viewport.getState().camera;
    },

    attachView(attachedView) {
      view = attachedView;
      moveToCurrentTarget(0);
    },

    updateLayout(changes) {
      viewport.setState(changes);
      moveToCurrentTarget(LAYOUT_ANIMATION_MS);
    },

    recordCameraChange(camera, isUserGesture) {
      if (isUserGesture) currentTarget = null;
      viewport.setState({ camera });
    },
  };
}

export function useMapController(): MapController {
  const [controller] = useState(createMapController);

  return controller;
}
