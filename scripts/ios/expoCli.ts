import path from 'node:path';

import { PROJECT_DIRECTORY } from '@/scripts/build/projectPaths';

export const EXPO_CLI_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/expo/bin/cli');

/** Without these, Expo contacts its own servers, downloads DevTools and advertises itself over Bonjour. */
export const OFFLINE_EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
