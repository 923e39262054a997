import { findNewAlert, getAlertWording, hasActiveAlert, type AlertKind } from '@/domain/guidance/alerts';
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
    if (!isAlerting(store.getState().activeWalk)) return;

    try {
      await notifier.sendAlert(getAlertWording(kind, instruction, settings.getState().units));
    } catch {
      haptics.playHaptic('warning');
    }
  }

  store.subscribe(({ activeWalk }, { activeWalk: previousWalk }) => {
    // A warning left on the lock screen would be read as current. Failing to remove it changes nothing else.
    if (isAlerting(previousWalk) && !isAlerting(activeWalk)) void Promise.allSettled([notifier.dismissAlerts()]);
    if (!activeWalk || activeWalk.id !== previousWalk?.id) return;

    const kind = findNewAlert(previousWalk.guidance, activeWalk.guidance);
    if (kind) void raiseAlert(kind, activeWalk);
  });
}

function isAlerting(walk: ActiveWalk | null): boolean {
  return walk !== null && hasActiveAlert(walk.instruction);
}
