import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { createExpoLocationProvider } from '@/services/phone/expoLocationProvider';
import { defineTrackingTask } from '@/tasks/trackingTask';
import { flushPromises } from '@/test/support/flushPromises';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const mockedLocation = jest.mocked(Location);

function createProvider() {
  return createExpoLocationProvider(defineTrackingTask());
}

function runTask(body: object) {
  const [, executor] = jest.mocked(defineTask).mock.calls[0];

  return executor(body as never);
}

function deliverLocation(accuracy: number) {
  return runTask({ data: { locations: [{ coords: { longitude: -1.8, latitude: 53.3, accuracy }, timestamp: 1000 }] } });
}

beforeEach(() => jest.resetAllMocks());

it.each([
  [{ status: 'undetermined', ios: { accuracy: 'reduced' } }, 'undetermined'],
  [{ status: 'denied', ios: { accuracy: 'reduced' } }, 'denied'],
  [{ status: 'granted', ios: { accuracy: 'full' } }, 'granted'],
  [{ status: 'granted', ios: { accuracy: 'reduced' } }, 'imprecise'],
])('reads the permission %j as %s', async (response, expectedPermission) => {
  mockedLocation.getForegroundPermissionsAsync.mockResolvedValue(response as Location.LocationPermissionResponse);

  expect(await createProvider().getPermission()).toBe(expectedPermission);
});

it('tracks at the highest accuracy, without automatic pauses', async () => {
  await createProvider().startTracking();

  expect(mockedLocation.startLocationUpdatesAsync).toHaveBeenCalledWith('walk-tracking', {
    accuracy: Location.Accuracy.Highest,
    activityType: Location.ActivityType.Fitness,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
  });
});

it('never asks for the Always permission', async () => {
  await createProvider().startTracking();

  expect(mockedLocation.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
});

it('does not stop a task that is not running, which would throw', async () => {
  mockedLocation.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

  await createProvider().stopTracking();

  expect(mockedLocation.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

it('stops a task whose start was still in progress', async () => {
  mockedLocation.startLocationUpdatesAsync.mockImplementation(async () => {
    await flushPromises();
    mockedLocation.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
  });
  const provider = createProvider();

  await Promise.all([provider.startTracking(), provider.stopTracking()]);

  expect(mockedLocation.stopLocationUpdatesAsync).toHaveBeenCalled();
});

it('passes the background task’s locations on as fixes', async () => {
  const onFixes = jest.fn();
  createProvider().addTrackingListener(onFixes);

  await deliverLocation(5);

  expect(onFixes).toHaveBeenCalledWith([{ point: [-1.8, 53.3], accuracyM: 5, timestampMs: 1000 }]);
});

it('gives a location that iOS marks as invalid a poor accuracy', async () => {
  const onFixes = jest.fn();
  createProvider().addTrackingListener(onFixes);

  await deliverLocation(-1);

  expect(onFixes).toHaveBeenCalledWith([expect.objectContaining({ accuracyM: 10_000 })]);
});

it('delivers no fix for an error of the task', async () => {
  const onFixes = jest.fn();
  createProvider().addTrackingListener(onFixes);

  await runTask({ data: null, error: { code: 0, message: 'kCLErrorLocationUnknown' } });

  expect(onFixes).not.toHaveBeenCalled();
});

it('removes a position subscription that is cancelled before it exists', async () => {
  const remove = jest.fn();
  mockedLocation.watchPositionAsync.mockResolvedValue({ remove });

  createProvider().watchPosition(jest.fn())();
  await flushPromises();

  expect(remove).toHaveBeenCalled();
});

it('uses the magnetic heading until the true heading is known', () => {
  const onHeading = jest.fn();
  mockedLocation.watchHeadingAsync.mockResolvedValue({ remove: jest.fn() });
  createProvider().watchHeading(onHeading);

  mockedLocation.watchHeadingAsync.mock.calls[0][0]({ trueHeading: -1, magHeading: 92, accuracy: 3 });

  expect(onHeading).toHaveBeenCalledWith(92);
});
