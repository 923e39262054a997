import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';

import type { AppLifecycle } from '@/services/appLifecycle';
import { createListenerSet } from '@/services/listenerSet';

export function createAppStateLifecycle(): AppLifecycle {
  const listeners = createListenerSet<boolean>();
  // 'inactive' is still the foreground: it is the state beneath a permission prompt or Control Centre.
  let isInForeground = AppState.currentState !== 'background';

  AppState.addEventListener('change', (state) => {
    isInForeground = state !== 'background';
    if (state !== 'inactive') listeners.emitEvent(isInForeground);
  });

  void SplashScreen.preventAutoHideAsync();

  return {
    isInForeground: () => isInForeground,
    addForegroundListener: listeners.addListener,
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
