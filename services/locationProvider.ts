import type { LocationFix } from '@/domain/guidance/types';

/** 'imprecise' is granted with Precise Location switched off. */
export type LocationPermission = 'undetermined' | 'granted' | 'imprecise' | 'denied';

export interface LocationProvider {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Delivers fixes while the app is in the foreground. Returns the unsubscribe function. */
  watchPosition(onFix: (fix: LocationFix) => void): () => void;
  /** Degrees clockwise from true north. Returns the unsubscribe function. */
  watchHeading(onHeading: (headingDeg: number) => void): () => void;
  /** Starts the fixes of a walk, which continue with the screen locked. Idempotent. */
  startTracking(): Promise<void>;
  /** Idempotent. */
  stopTracking(): Promise<void>;
  /** Receives the fixes of startTracking, oldest first. Returns the unsubscribe function. */
  addTrackingListener(onFixes: (fixes: LocationFix[]) => void): () => void;
}
