import type { StoreServices } from '@/services/services';
import { isLocationAllowed } from '@/store/positionStore';

import { isWalkRecording } from './activeWalk';
import type { SessionDependencies, SessionStore } from './types';

export const TRACKING_RETRY_DELAY_MS = 5000;

/** Keeps location tracking on exactly while a walk is recording and location is allowed. */
export function observeTracking(
  { location, lifecycle, clock }: StoreServices,
  store: SessionStore,
  { position }: SessionDependencies,
): void {
  /** null when unknown, as at launch, when the task of a killed process may still be registered. */
  let requestedState: 'started' | 'stopped' | null = null;
  let cancelRetry: (() => void) | null = null;

  function setTrackingFailed(hasTrackingFailed: boolean): void {
    if (hasTrackingFailed !== store.getState().hasTrackingFailed) store.setState({ hasTrackingFailed });
  }

  async function syncTracking(): Promise<void> {
    const { activeWalk } = store.getState();
    const isAllowed = isLocationAllowed(position.getState().permission);
    const requiredState = isWalkRecording(activeWalk) && isAllowed ? 'started' : 'stopped';
    if (requiredState === requestedState) return;

    requestedState = requiredState;
    cancelRetry?.();

    try {
      await (requiredState === 'started' ? location.startTracking() : location.stopTracking());
      setTrackingFailed(false);
    } catch {
      setTrackingFailed(requestedState === 'started');
      cancelRetry = clock.scheduleTimeout(repeatRequest, TRACKING_RETRY_DELAY_MS);
    }
  }

  function repeatRequest(): void {
    requestedState = null;
    void syncTracking();
  }

  store.subscribe(syncTracking);
  position.subscribe(syncTracking);
  // With While Using permission, iOS continues updates in the background only if they were started in the foreground.
  lifecycle.addForegroundListener((isInForeground) => {
    if (isInForeground && requestedState === 'started') repeatRequest();
  });
  void syncTracking();
}
