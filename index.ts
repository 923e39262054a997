import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app/App';
import { createPhoneServices } from '@/services/phone/phoneServices';
import { createAppStores } from '@/store/appStores';
import { defineTrackingTask } from '@/tasks/trackingTask';

// At module scope, because the task must be defined before its first fix, whether or not a screen is mounted.
const services = createPhoneServices(defineTrackingTask());
const stores = createAppStores(services);
void stores.launch.getState().launchApp();

const app = createElement(App, { environment: { services, stores } });

registerRootComponent(() => createElement(SafeAreaProvider, { initialMetrics: initialWindowMetrics }, app));
