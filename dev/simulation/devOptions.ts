import type { Coordinate } from '@/domain/geo/types';
import type { HealthAccess } from '@/services/healthStore';
import type { LocationPermission } from '@/services/locationProvider';
import type { NotificationPermission } from '@/services/notifier';
import type { WatchStatus } from '@/services/watchLink';

/** The sessionStorage key. Browser automation writes it before the page loads, and the page before it unloads. */
export const DEV_OPTIONS_KEY = 'devOptions';

/** The state of the simulated phone at launch. */
export interface DevOptions {
  /** The directory of generated/ that holds the park data. */
  parkDirectoryName: string;
  timeMs: number;
  timeScale: number;
  position: Coordinate | null;
  locationPermission: LocationPermission;
  notificationPermission: NotificationPermission;
  healthAccess: HealthAccess;
  watchStatus: WatchStatus;
}

export const NAMED_POSITIONS = {
  Castleton: [-1.7753, 53.3432],
  Edale: [-1.8165, 53.3687],
  'Mam Tor': [-1.8098, 53.3489],
  Bakewell: [-1.6759, 53.2136],
  Dovedale: [-1.7833, 53.0553],
  'The Roaches': [-1.9958, 53.1565],
  London: [-0.1276, 51.5072],
} satisfies Record<string, Coordinate>;

/** A fresh install, in Castleton, unless the options say otherwise. */
export function loadDevOptions(): DevOptions {
  return {
    parkDirectoryName: 'park',
    timeMs: Date.now(),
    timeScale: 1,
    position: NAMED_POSITIONS.Castleton,
    locationPermission: 'undetermined',
    notificationPermission: 'undetermined',
    healthAccess: 'undetermined',
    watchStatus: 'installed',
    ...JSON.parse(sessionStorage.getItem(DEV_OPTIONS_KEY) ?? '{}'),
  };
}

export function saveDevOptions(options: DevOptions): void {
  sessionStorage.setItem(DEV_OPTIONS_KEY, JSON.stringify(options));
}
