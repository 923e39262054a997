import { watchLinkModule } from '@/modules/watch-link';
import type { WatchLink } from '@/services/watchLink';
import { createWatchMessage } from '@/services/watchMessage';

export const watchConnectivityLink: WatchLink = {
  getStatus: () => watchLinkModule.getStatus(),
  launchWatchApp: () => watchLinkModule.launchWatchApp(),

  async sendState(state) {
    const isAcknowledged = await watchLinkModule
      .sendMessage(JSON.stringify(createWatchMessage(state)))
      .catch(() => false);

    return isAcknowledged ? 'acknowledged' : 'queued';
  },
};
