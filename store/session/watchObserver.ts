import type { UnitSystem } from '@/domain/format/units';
import { getDistanceRemainingM } from '@/domain/guidance/guidance';
import { getDistanceToTurnM, getInstructionArrow, type Instruction } from '@/domain/guidance/instruction';
import { getInstructionWording } from '@/domain/guidance/instructionWording';
import type { StoreServices } from '@/services/services';
import type { WatchState } from '@/services/watchLink';

import { isWalkRecording, type ActiveWalk } from './activeWalk';
import type { SessionDependencies, SessionStore } from './types';

export const WATCH_ACKNOWLEDGEMENT_TIMEOUT_MS = 3000;

const WATCH_PHASES = { active: 'walking', offRoute: 'walking', paused: 'paused', ended: 'finished' } as const;

const IDLE_STATE = {
  phase: 'idle',
  distanceToTurnM: null,
  arrow: null,
  offRoute: false,
  offRouteEventId: null,
  weakSignalEventId: null,
  instruction: '',
  distanceRemainingM: null,
} as const;

export interface WatchDelivery {
  /** Resolves to whether the watch confirmed the latest state within WATCH_ACKNOWLEDGEMENT_TIMEOUT_MS. */
  waitForAcknowledgement(): Promise<boolean>;
}

/** The watch's headline is the countdown or "Off route" when there is one, and otherwise this text. */
function getWatchText(instruction: Instruction, units: UnitSystem): string {
  const { title, body } = getInstructionWording(instruction, units);

  return instruction.kind === 'turn' || 'wayBack' in instruction ? body : title;
}

function createWatchState(walk: ActiveWalk | null, units: UnitSystem, timestampMs: number): WatchState {
  if (!walk) return { ...IDLE_STATE, units, timestampMs };

  const { id, indexedRoute, guidance, instruction } = walk;
  const offRoute = guidance.state === 'offRoute';

  return {
    phase: WATCH_PHASES[guidance.state],
    distanceToTurnM: getDistanceToTurnM(instruction),
    offRoute,
    offRouteEventId: offRoute ? `${id}/departure/${guidance.departureCount}` : null,
    weakSignalEventId: guidance.isSignalWeak ? `${id}/signal-loss/${guidance.signalLossCount}` : null,
    distanceRemainingM: getDistanceRemainingM(indexedRoute, guidance),
    units,
    timestampMs,
    arrow: getInstructionArrow(instruction),
    instruction: getWatchText(instruction, units),
  };
}

/** Sends each state of the walk to the watch, and opens the watch app when the walker has agreed to that. */
export function observeWatch(
  { watchLink, clock }: StoreServices,
  store: SessionStore,
  { settings, toast }: SessionDependencies,
): WatchDelivery {
  let latestDelivery = sendWalk(store.getState().activeWalk);

  function sendWalk(walk: ActiveWalk | null): Promise<'acknowledged' | 'queued'> {
    return watchLink.sendState(createWatchState(walk, settings.getState().units, clock.getTimeMs()));
  }

  async function launchWatchApp(): Promise<void> {
    if (!isWalkRecording(store.getState().activeWalk) || settings.getState().watchGuidance !== 'on') return;

    try {
      if ((await watchLink.getStatus()) === 'installed') await watchLink.launchWatchApp();
    } catch {
      toast.getState().showToast('Couldn’t reach your watch. Open Gritstone on it to be guided there.', 'error');
    }
  }

  store.subscribe(({ activeWalk }, { activeWalk: previousWalk }) => {
    // After End the watch keeps showing the finished state.
    if (!activeWalk || activeWalk === previousWalk) return;

    latestDelivery = sendWalk(activeWalk);
    // Resume launches it too, because the watch ends its workout session during a long pause.
    if (!isWalkRecording(previousWalk)) void launchWatchApp();
  });

  settings.subscribe(({ units, watchGuidance }, previous) => {
    const { activeWalk } = store.getState();
    if (!activeWalk) return;

    if (units !== previous.units) latestDelivery = sendWalk(activeWalk);
    if (watchGuidance === previous.watchGuidance) return;

    // The idle state ends the watch's workout session, and so its haptics with the wrist down.
    if (watchGuidance === 'off') void sendWalk(null);
    else void launchWatchApp();
  });

  void launchWatchApp();

  return {
    async waitForAcknowledgement() {
      const timeout = new Promise<void>((resolve) => clock.scheduleTimeout(resolve, WATCH_ACKNOWLEDGEMENT_TIMEOUT_MS));

      return (await Promise.race([latestDelivery, timeout])) === 'acknowledged';
    },
  };
}
