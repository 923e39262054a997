import { findProjections } from '@/domain/geo/indexedLine';

import { selectLocalMinima } from './candidates';
import { isValidFix, MAX_ACCURACY_M } from './fixQuality';
import type { IndexedRoute } from './indexedRoute';
import { MAX_RECORDING_GAP_MS, updateOdometer, type Odometer } from './odometer';
import { isOffRoute, OFF_ROUTE_DISTANCE_M, updateDeviation, type Deviation } from './offRoute';
import { holdMatch, reverseMatch, updateMatch, type RouteMatch } from './routeMatch';
import { getCompletedM, getFinishM } from './routePosition';
import type { LocationFix, SessionState, TimeInterval } from './types';

export const WEAK_SIGNAL_TIMEOUT_MS = 30_000;

/** Everything that guidance remembers between fixes. Its size does not grow with the length of the walk. */
export interface GuidanceState {
  state: Exclude<SessionState, 'idle'>;
  /** When fixes were last asked for: at Start, Resume or a relaunch. An older fix is stale. */
  trackingSinceMs: number;
  pausedAtMs: number | null;
  /** The pauses that have ended. */
  pauses: TimeInterval[];
  /** The last fix that was good enough to use. */
  lastFix: LocationFix | null;
  isSignalWeak: boolean;
  signalLossCount: number;
  deviation: Deviation | null;
  departureCount: number;
  /** null until the route is first reached. */
  match: RouteMatch | null;
  odometer: Odometer;
}

export function startGuidance(timeMs: number): GuidanceState {
  return {
    state: 'active',
    trackingSinceMs: timeMs,
    pausedAtMs: null,
    pauses: [],
    lastFix: null,
    isSignalWeak: false,
    signalLossCount: 0,
    deviation: null,
    departureCount: 0,
    match: null,
    odometer: { distanceM: 0, reference: null },
  };
}

export function isRecording({ state }: GuidanceState): boolean {
  return state === 'active' || state === 'offRoute';
}

function isUsableFix({ trackingSinceMs, lastFix }: GuidanceState, fix: LocationFix): boolean {
  const isStale = fix.timestampMs < trackingSinceMs || (lastFix !== null && fix.timestampMs <= lastFix.timestampMs);

  return !isStale && isValidFix(fix) && fix.accuracyM <= MAX_ACCURACY_M;
}

/** Returns guidance itself when fix is ignored. */
export function updateGuidance(route: IndexedRoute, guidance: GuidanceState, fix: LocationFix): GuidanceState {
  if (!isRecording(guidance) || !isUsableFix(guidance, fix)) return guidance;

  const projections = selectLocalMinima(route, findProjections(route.line, fix.point, OFF_ROUTE_DISTANCE_M));
  const distanceFromRouteM = projections.reduce((minM, next) => Math.min(minM, next.distanceFromLineM), Infinity);
  const deviation = updateDeviation(guidance.deviation, distanceFromRouteM, fix.timestampMs);
  const wasOffRoute = isOffRoute(guidance.deviation);
  const isDeparture = isOffRoute(deviation) && !wasOffRoute;

  let { match } = guidance;
  if (!deviation) match = updateMatch(route, match, fix, projections, wasOffRoute);
  else if (match && !guidance.deviation) match = holdMatch(route, match, fix);

  return {
    state: isOffRoute(deviation) ? 'offRoute' : 'active',
    trackingSinceMs: guidance.trackingSinceMs,
    pausedAtMs: null,
    pauses: guidance.pauses,
    lastFix: fix,
    isSignalWeak: false,
    signalLossCount: guidance.signalLossCount,
    deviation,
    departureCount: guidance.departureCount + (isDeparture ? 1 : 0),
    match,
    odometer: updateOdometer(guidance.odometer, fix),
  };
}

function getLastSignalMs({ trackingSinceMs, lastFix }: GuidanceState): number {
  return Math.max(trackingSinceMs, lastFix?.timestampMs ?? trackingSinceMs);
}

/** The time at which the signal becomes weak unless a usable fix arrives. null when no fix is awaited. */
export function getSignalDeadlineMs(guidance: GuidanceState): number | null {
  return isRecording(guidance) && !guidance.isSignalWeak ? getLastSignalMs(guidance) + WEAK_SIGNAL_TIMEOUT_MS : null;
}

/** Returns guidance itself unless the signal has become weak by timeMs. */
export function checkSignal(guidance: GuidanceState, timeMs: number): GuidanceState {
  const deadlineMs = getSignalDeadlineMs(guidance);
  if (deadlineMs === null || timeMs < deadlineMs) return guidance;

  return { ...guidance, isSignalWeak: true, signalLossCount: guidance.signalLossCount + 1 };
}

export function pauseGuidance(guidance: GuidanceState, timeMs: number): GuidanceState {
  if (!isRecording(guidance)) return guidance;

  const odometer = { distanceM: guidance.odometer.distanceM, reference: null };
  return { ...guidance, state: 'paused', pausedAtMs: timeMs, isSignalWeak: false, deviation: null, odometer };
}

export function resumeGuidance(guidance: GuidanceState, timeMs: number): GuidanceState {
  if (guidance.pausedAtMs === null) return guidance;

  const pauses: TimeInterval[] = [...guidance.pauses, [guidance.pausedAtMs, timeMs]];
  return { ...guidance, state: 'active', trackingSinceMs: timeMs, pausedAtMs: null, pauses };
}

export function endGuidance(guidance: GuidanceState, timeMs: number): GuidanceState {
  return { ...resumeGuidance(guidance, timeMs), state: 'ended', isSignalWeak: false, deviation: null };
}

/** Continues stored guidance after a relaunch at timeMs. A long absence becomes a pause, because nothing was recorded. */
export function restoreGuidance(guidance: GuidanceState, timeMs: number): GuidanceState {
  const lastSignalMs = getLastSignalMs(guidance);
  const absenceMs = timeMs - lastSignalMs;
  if (!isRecording(guidance) || absenceMs <= 0) return guidance;

  return absenceMs > MAX_RECORDING_GAP_MS
    ? resumeGuidance(pauseGuidance(guidance, lastSignalMs), timeMs)
    : { ...guidance, trackingSinceMs: timeMs };
}

/** route is the route before it is reversed. */
export function reverseGuidance(route: IndexedRoute, guidance: GuidanceState): GuidanceState {
  return { ...guidance, match: guidance.match && reverseMatch(route, guidance.match) };
}

export function getDistanceRemainingM(route: IndexedRoute, { match }: GuidanceState): number {
  return match ? getFinishM(route, match.position.originM) - getCompletedM(route, match.position) : route.lengthM;
}
