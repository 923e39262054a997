import { withEntitlementsPlist, withInfoPlist, withPlugins, type ConfigPlugin } from 'expo/config-plugins';

/** expo-notifications always asks for push notifications, and the app sends only local ones. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

/** expo-task-manager always asks for background fetch, and the app's only task is for location. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const modes = modConfig.modResults.UIBackgroundModes as string[];
    modConfig.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });

/** List it first: Expo applies the changes of plugins in reverse order. */
const withoutUnusedCapabilities: ConfigPlugin = (config) =>
  withPlugins(config, [withoutPushEntitlement, withoutBackgroundFetch]);

export default withoutUnusedCapabilities;
