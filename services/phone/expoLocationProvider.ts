import * as Location from 'expo-location';

import type { LocationFix } from '@/domain/guidance/types';
import type { LocationPermission, LocationProvider } from '@/services/locationProvider';
import { createTaskQueue } from '@/services/taskQueue';
import type { TrackingTask } from '@/tasks/trackingTask';

/** Stands for the accuracy of a fix that iOS marks as invalid, so that guidance ignores the fix. */
const INVALID_FIX_ACCURACY_M = 10_000;

const TRACKING_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.Highest,
  activityType: Location.ActivityType.Fitness,
  // The native default is true, which would stop the fixes for good during a lunch break.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

export function createExpoLocationProvider(task: TrackingTask): LocationProvider {
  // A stop that overtook a start would leave tracking in the wrong state.
  const enqueueChange = createTaskQueue();

  return {
    getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),
    requestPermission: async () => convertPermission(await Location.requestForegroundPermissionsAsync()),

    watchPosition: (onFix) =>
      createUnsubscribe(
        Location.watchPositionAsync({ accuracy: Location.Accuracy.Highest }, (location) =>
          onFix(convertLocation(location)),
        ),
      ),

    // trueHeading is negative until there is a fix. Magnetic north is within a degree or two of it in the park.
    watchHeading: (onHeading) =>
      createUnsubscribe(
        Location.watchHeadingAsync(({ trueHeading, magHeading }) =>
          onHeading(trueHeading >= 0 ? trueHeading : magHeading),
        ),
      ),

    startTracking: () => enqueueChange(() => Location.startLocationUpdatesAsync(task.name, TRACKING_OPTIONS)),

    stopTracking: () =>
      enqueueChange(async () => {
        if (await Location.hasStartedLocationUpdatesAsync(task.name)) {
          await Location.stopLocationUpdatesAsync(task.name);
        }
      }),

    addTrackingListener: (onFixes) => task.addListener((locations) => onFixes(locations.map(convertLocation))),
  };
}

function convertPermission({ status, ios }: Location.LocationPermissionResponse): LocationPermission {
  return status === Location.PermissionStatus.GRANTED && ios?.accuracy === 'reduced' ? 'imprecise' : status;
}

function convertLocation({
  coords: { longitude, latitude, accuracy },
  timestamp,
}: Location.LocationObject): LocationFix {
  const accuracyM = accuracy === null || accuracy < 0 ? INVALID_FIX_ACCURACY_M : accuracy;

  return { point: [longitude, latitude], accuracyM, timestampMs: timestamp };
}

/** A subscription fails when the permission has just been withdrawn, which the position store reports. */
function createUnsubscribe(pendingSubscription: Promise<Location.LocationSubscription>): () => void {
  const settledSubscription = pendingSubscription.catch(() => null);

  return () => void settledSubscription.then((subscription) => subscription?.remove());
}
