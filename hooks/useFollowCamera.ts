import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { CameraTarget, MapController } from '@/components/map/mapController';
import { isWithinBounds, MAP_BOUNDS } from '@/domain/geo/bounds';
import type { Coordinate } from '@/domain/geo/types';
import { getDefaultFollowZoom, getInstructionZoom } from '@/domain/guidance/followZoom';
import type { AppStores } from '@/store/appStores';

import { useServices, useStores } from './useAppStore';
import { useCompass } from './useCompass';
import { useParkManifest } from './useParkManifest';

/** Recentring keeps the walker's own zoom unless it is too far out to tell paths apart. */
const MIN_FOLLOW_ZOOM = 12.5;
const RECENTRE_ANIMATION_MS = 500;
const FOLLOW_ANIMATION_MS = 250;

interface FollowCamera {
  initialTarget: CameraTarget;
  isFollowing: boolean;
  isHeadingUp: boolean;
  unlockCamera(): void;
  recentreCamera(): void;
  toggleOrientation(): void;
}

/** undefined while the walker's position is unknown or outside the map. */
function findWalkerPoint({ position, session }: AppStores): Coordinate | undefined {
  const fixes = [position.getState().fix, session.getState().activeWalk?.guidance.lastFix];

  return fixes.find((fix) => fix && isWithinBounds(fix.point, MAP_BOUNDS))?.point;
}

/** Keeps the camera on the walker. Fixes and headings move it through store subscriptions, without a render. */
export function useFollowCamera(controller: MapController, fallbackCenter: Coordinate): FollowCamera {
  const { lifecycle } = useServices();
  const stores = useStores();
  const defaultZoom = getDefaultFollowZoom(useParkManifest().tiles);
  /** null while the camera is unlocked. */
  const [followZoom, setFollowZoom] = useState<number | null>(defaultZoom);
  const [followsHeading, setFollowsHeading] = useState(true);
  const isRotated = useStore(controller.viewport, ({ camera }) => camera.headingDeg !== 0);
  // Showing the whole route turns the map north up, whatever was chosen for following.
  const isHeadingUp = followZoom === null ? isRotated : followsHeading;
  useCompass();

  useEffect(() => {
    if (followZoom === null) return undefined;

    const moveCamera = (durationMs: number) => {
      const center = findWalkerPoint(stores) ?? fallbackCenter;
      const headingDeg = followsHeading ? (stores.compass.getState().headingDeg ?? undefined) : 0;
      const zoom = getInstructionZoom(followZoom, stores.session.getState().activeWalk?.instruction);
      controller.showTarget({ center, zoom, headingDeg }, durationMs, 'linear');
    };

    moveCamera(RECENTRE_ANIMATION_MS);
    const unsubscribes = [stores.compass, stores.position, stores.session].map((store) =>
      store.subscribe(() => lifecycle.isInForeground() && moveCamera(FOLLOW_ANIMATION_MS)),
    );

    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }, [controller, lifecycle, stores, fallbackCenter, followZoom, followsHeading]);

  function recentreCamera(): void {
    const { zoom } = controller.viewport.getState().camera;
    setFollowZoom(zoom >= MIN_FOLLOW_ZOOM ? zoom : defaultZoom);
  }

  function toggleOrientation(): void {
    setFollowsHeading(!isHeadingUp);
    if (followZoom !== null) return;

    if (isHeadingUp) controller.showTarget({ center: controller.getVisibleCenter(), headingDeg: 0 });
    else recentreCamera();
  }

  return {
    initialTarget: { center: findWalkerPoint(stores) ?? fallbackCenter, zoom: defaultZoom },
    isFollowing: followZoom !== null,
    isHeadingUp,
    unlockCamera: () => setFollowZoom(null),
    recentreCamera,
    toggleOrientation,
  };
}
