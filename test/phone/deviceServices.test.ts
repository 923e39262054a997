import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import * as ExpoHaptics from 'expo-haptics';
import * as Notifications from 'expo-notifications';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, type AppStateStatus } from 'react-native';

import { createAppStateLifecycle } from '@/services/phone/appStateLifecycle';
import { expoHaptics } from '@/services/phone/expoHaptics';
import { expoNotifier } from '@/services/phone/expoNotifier';
import { createNetInfoConnectivity } from '@/services/phone/netInfoConnectivity';

jest.mock('expo-haptics');
jest.mock('expo-notifications', () => ({ requestPermissionsAsync: jest.fn(), scheduleNotificationAsync: jest.fn() }));
jest.mock('expo-splash-screen');

function changeAppState(...states: AppStateStatus[]): void {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.calls[0];

  states.forEach((state) => listener(state));
}

beforeEach(() => jest.clearAllMocks());

describe('connectivity', () => {
  it('switches off NetInfo’s reachability probe', () => {
    createNetInfoConnectivity();

    const [configuration] = jest.mocked(NetInfo.configure).mock.calls[0];
    expect(configuration.reachabilityShouldRun?.()).toBe(false);
  });

  it.each([true, false])('reports a connection state of %s', async (isConnected) => {
    jest.mocked(NetInfo.refresh).mockResolvedValue({ isConnected } as NetInfoState);

    expect(await createNetInfoConnectivity().isOnline()).toBe(isConnected);
  });
});

describe('notifier', () => {
  it('sends an immediate, time-sensitive notification with sound, under the identifier that replaces the last', async () => {
    await expoNotifier.sendAlert({ title: 'Off route', body: 'The route is 60 m to the north' });

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'walk-alert',
      content: {
        title: 'Off route',
        body: 'The route is 60 m to the north',
        sound: true,
        interruptionLevel: 'timeSensitive',
      },
      trigger: null,
    });
  });

  it('asks for alerts and sound, and no badge', async () => {
    jest.mocked(Notifications.requestPermissionsAsync).mockResolvedValue({ status: 'granted' } as never);

    expect(await expoNotifier.requestPermission()).toBe('granted');
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({ ios: { allowAlert: true, allowSound: true } });
  });
});

describe('haptics', () => {
  it('plays the error pattern for a warning', () => {
    expoHaptics.playHaptic('warning');

    expect(ExpoHaptics.notificationAsync).toHaveBeenCalledWith('error');
  });
});

describe('lifecycle', () => {
  it('holds the splash screen', () => {
    createAppStateLifecycle();

    expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  });

  it('reports locking and unlocking once each', () => {
    const onChange = jest.fn();
    createAppStateLifecycle().addForegroundListener(onChange);

    changeAppState('inactive', 'background', 'active');

    expect(onChange.mock.calls).toEqual([[false], [true]]);
  });
});
