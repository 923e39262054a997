import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '@/services/connectivity';

export function createNetInfoConnectivity(): Connectivity {
  // By default NetInfo probes a Google address each minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // isConnected is null while the state is unknown, and Apple Maps can then try for itself.
    isOnline: async () => (await NetInfo.refresh()).isConnected !== false,
  };
}
