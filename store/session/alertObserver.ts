import { findActiveAlert, findNewAlert, getAlertWording, type AlertKind } from '@/domain/guidance/alerts';
import type { StoreServices } from '@/services/services';

import type { ActiveWalk } from './activeWalk';
import type { SessionDependencies, SessionStore } from './types';
import type { WatchDelivery } from './watchObserver';

/** The alerts for which the watch plays a haptic of its own. */
const WATCH_ALERT_KINDS: AlertKind[] = ['departure', 'signalLoss'];

/** Gives each alert once: a haptic in the foreground, and otherwise a notification unless the watch has given it. */
export function observeAlerts(
  { haptics, lifecycle, notifier }: StoreServices,
  store: SessionStore,
  { settings }: SessionDependencies,
  watchDelivery: WatchDelivery,
): void {
  async function raiseAlert(kind: AlertKind, { instruction }: ActiveWalk): Promise<void> {
    if (lifecycle.isInForeground()) return haptics.playHaptic('warning');
    if (WATCH_ALERT_KINDS.includes(kind) && (await watchDelivery.waitForAcknowledgement())) return;

    const latestWalk = store.getState().activeWalk;
    if (!latestWalk || !findActiveAlert(latestWalk.instruction)) return;

    try {
      await notifier.sendAlert(getAlertWording(kind, instruction, settings.getState().units));
    } catch {
      haptics.playHaptic('warning');
    }
  }

  store.subscribe(({ activeWalk }, { activeWalk: previousWalk }) => {
    if (!activeWalk || activeWalk.id !== previousWalk?.id) return;

    const newAlert = findNewAlert(previousWalk.guidance, activeWalk.guidance);
    const previousAlert = findActiveAlert(previousWalk.instruction);

    if (newAlert) {
      void raiseAlert(newAlert, activeWalk);
    } else if (previousAlert && previousAlert !== findActiveAlert(activeWalk.instruction)) {
      // A warning left on the lock screen would be read as current. Failing to remove it changes nothing else.
      void Promise.allSettled([notifier.dismissAlerts()]);
    }
  });
}
