import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as Linking from 'expo-linking';

import { systemClock } from '@/services/clock';
import { createGazetteerSearch } from '@/services/gazetteerSearch';
import { createGraphSnapper } from '@/services/graphSnapper';
import { createParkData } from '@/services/parkData';
import type { Services } from '@/services/services';
import type { TrackingTask } from '@/tasks/trackingTask';

import { createAppStateLifecycle } from './appStateLifecycle';
import { createBundledParkFiles } from './bundledParkFiles';
import { expoFileExchange } from './expoFileExchange';
import { expoHaptics } from './expoHaptics';
import { createExpoLocationProvider } from './expoLocationProvider';
import { expoNotifier } from './expoNotifier';
import { healthKitStore } from './healthKitStore';
import { createMapboxRenderer } from './mapbox/mapboxRenderer';
import { createNetInfoConnectivity } from './netInfoConnectivity';
import { watchConnectivityLink } from './watchConnectivityLink';

export function createPhoneServices(trackingTask: TrackingTask): Services {
  const parkData = createParkData(createBundledParkFiles());

  return {
    clock: systemClock,
    connectivity: createNetInfoConnectivity(),
    createUuid: randomUUID,
    fileExchange: expoFileExchange,
    haptics: expoHaptics,
    healthStore: healthKitStore,
    lifecycle: createAppStateLifecycle(),
    linkOpener: { openUrl: async (url) => void (await Linking.openURL(url)), openSystemSettings: Linking.openSettings },
    location: createExpoLocationProvider(trackingTask),
    mapRenderer: createMapboxRenderer(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
    notifier: expoNotifier,
    parkData,
    placeSearch: createGazetteerSearch(parkData),
    snapper: createGraphSnapper(parkData),
    storage: AsyncStorage,
    watchLink: watchConnectivityLink,
  };
}
