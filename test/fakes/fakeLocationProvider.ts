import type { LocationFix } from '@/domain/guidance/types';
import { createListenerSet } from '@/services/listenerSet';
import type { LocationPermission, LocationProvider } from '@/services/locationProvider';

export class FakeLocationProvider implements LocationProvider {
  permission: LocationPermission = 'granted';
  /** The user's answer to the system prompt, which appears only while permission is undetermined. */
  promptResult: LocationPermission = 'granted';
  isTracking = false;

  private readonly positionListeners = createListenerSet<LocationFix>();
  private readonly headingListeners = createListenerSet<number>();
  private readonly trackingListeners = createListenerSet<LocationFix[]>();

  readonly watchPosition = this.positionListeners.addListener;
  readonly watchHeading = this.headingListeners.addListener;
  readonly addTrackingListener = this.trackingListeners.addListener;

  async getPermission(): Promise<LocationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<LocationPermission> {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.permission;
  }

  async startTracking(): Promise<void> {
    if (!this.isAllowed()) throw new Error(`startTracking was called with permission ${this.permission}`);
    this.isTracking = true;
  }

  async stopTracking(): Promise<void> {
    this.isTracking = false;
  }

  emitFix(fix: LocationFix): void {
    if (!this.isAllowed()) return;

    this.positionListeners.emitEvent(fix);
    if (this.isTracking) this.trackingListeners.emitEvent([fix]);
  }

  emitHeading(headingDeg: number): void {
    this.headingListeners.emitEvent(headingDeg);
  }

  private isAllowed(): boolean {
    return this.permission === 'granted' || this.permission === 'imprecise';
  }
}
