import { createStore } from 'zustand/vanilla';

import { roundCoordinate } from '@/domain/geo/line';
import {
  checkSignal,
  endGuidance,
  getSignalDeadlineMs,
  pauseGuidance,
  restoreGuidance,
  resumeGuidance,
  reverseGuidance,
  startGuidance,
  updateGuidance,
  type GuidanceState,
} from '@/domain/guidance/guidance';
import { isTrackPoint } from '@/domain/guidance/odometer';
import type { LocationFix, Session, SessionRecord, TrackPoint } from '@/domain/guidance/types';
import type { FollowableRoute } from '@/domain/walks/types';
import { createListenerSet } from '@/services/listenerSet';
import { reverseRoute } from '@/services/routeAnalysis';
import type { StoreContext } from '@/store/storeContext';

import { createActiveWalk, createSessionRecord, replaceGuidance, type ActiveWalk } from './activeWalk';
import { observeAlerts } from './alertObserver';
import { getRouteRecord, getTrackRecord, SESSIONS_RECORD, type SessionBackup } from './sessionRecords';
import {
  readEndedTrack,
  readSessionBackup,
  readUnfinishedWalk,
  removeLiveRecords,
  writeSessionBackup,
} from './storedSessions';
import { observeTracking } from './trackingObserver';
import type { SessionDependencies, SessionStore, SessionStoreState, TrackPointEvent } from './types';
import { createWalkRecorder, type WalkRecorder } from './walkRecorder';
import { observeWatch } from './watchObserver';

export type { SessionStore };

export function createSessionStore(context: StoreContext, dependencies: SessionDependencies): SessionStore {
  const { records, services } = context;
  const { clock } = services;
  const trackPointListeners = createListenerSet<TrackPointEvent>();
  /** The fixes that arrive before the stored walk is restored; null afterwards. */
  let pendingFixes: LocationFix[] | null = [];
  /** Assigned before activeWalk is first set. */
  let recorder: WalkRecorder;
  let pendingEnd: Promise<string> | null = null;
  let cancelSignalTimer: (() => void) | null = null;

  const store = createStore<SessionStoreState>((_set, get) => ({
    activeWalk: null,
    hasTrackingFailed: false,
    endedSessions: [],
    loadSessions,
    loadSession,
    addTrackPointListener: trackPointListeners.addListener,
    startWalk,
    pauseWalk: () => applyTransition(pauseGuidance),
    resumeWalk: () => applyTransition(resumeGuidance),
    reverseWalk,
    endWalk,
    exportBackup: () => readSessionBackup(records, get().endedSessions),
    mergeBackup,
  }));

  /** The walk in progress, unless it has ended and is being saved. */
  function getOpenWalk(): ActiveWalk | null {
    const { activeWalk } = store.getState();

    return activeWalk?.guidance.state === 'ended' ? null : activeWalk;
  }

  function publishWalk(walk: ActiveWalk): void {
    scheduleSignalCheck(getSignalDeadlineMs(walk.guidance));
    store.setState({ activeWalk: walk });
  }

  function scheduleSignalCheck(deadlineMs: number | null): void {
    cancelSignalTimer?.();
    if (deadlineMs === null) return;

    cancelSignalTimer = clock.scheduleTimeout(
      () => applyTransition((guidance) => checkSignal(guidance, deadlineMs)),
      deadlineMs - clock.getTimeMs(),
    );
  }

  function applyTransition(transition: (guidance: GuidanceState, timeMs: number) => GuidanceState): void {
    const walk = getOpenWalk();
    if (walk) commitGuidance(walk, transition(walk.guidance, clock.getTimeMs()));
  }

  function commitGuidance(walk: ActiveWalk, guidance: GuidanceState): void {
    if (guidance === walk.guidance) return;

    // An alert is saved at once, so that a relaunch neither repeats it nor reuses its event id.
    const isEvent = guidance.state !== walk.guidance.state || guidance.isSignalWeak !== walk.guidance.isSignalWeak;
    if (isEvent) recorder.saveProgress(guidance);
    else recorder.scheduleSave(guidance);

    publishWalk(replaceGuidance(walk, guidance));
  }

  /** Publishes one state for a whole batch, so that a departure that is already over raises no late alert. */
  function handleFixes(fixes: LocationFix[]): void {
    if (pendingFixes) pendingFixes = pendingFixes.concat(fixes);

    const walk = getOpenWalk();
    if (!walk) return;

    const events: TrackPointEvent[] = [];
    let { guidance } = walk;

    for (const fix of fixes) {
      const { odometer } = guidance;
      guidance = updateGuidance(walk.indexedRoute, guidance, fix);
      if (guidance.odometer === odometer || !isTrackPoint(guidance.odometer, fix)) continue;

      const point: TrackPoint = [...roundCoordinate(fix.point), Math.round(fix.timestampMs)];
      const previousPoint = odometer.reference ? (recorder.trackPoints.at(-1) ?? null) : null;
      recorder.addTrackPoint(point);
      events.push({ sessionId: walk.id, point, previousPoint });
    }

    commitGuidance(walk, checkSignal(guidance, clock.getTimeMs()));
    for (const event of events) trackPointListeners.emitEvent(event);
  }

  function writeSessions(endedSessions: SessionRecord[], walk: ActiveWalk | null): Promise<boolean> {
    return records.writeRecord(SESSIONS_RECORD, walk ? [createSessionRecord(walk), ...endedSessions] : endedSessions);
  }

  async function loadSessions(): Promise<void> {
    // A launch that is tried again must not replace the walk in memory with its older stored state.
    if (!pendingFixes) return;

    const sessions = (await records.readRecord(SESSIONS_RECORD)) ?? [];
    const unfinishedRecord = sessions.find(({ state }) => state !== 'ended');
    store.setState({ endedSessions: sessions.filter(({ state }) => state === 'ended') });
    const walk = unfinishedRecord && (await restoreWalk(unfinishedRecord));
    if (walk) publishWalk(walk);

    // The observers start from the restored state, so that an alert given before the relaunch is not repeated.
    observeTracking(services, store, dependencies);
    observeAlerts(services, store, dependencies, observeWatch(services, store, dependencies));

    const fixes = pendingFixes;
    pendingFixes = null;
    handleFixes(fixes);
  }

  async function restoreWalk(record: SessionRecord): Promise<ActiveWalk | null> {
    const stored = await readUnfinishedWalk(records, record);
    if (!stored.canContinue) {
      await addEndedSessions([stored.endedRecord]);
      return null;
    }

    const relaunchMs = pendingFixes?.[0]?.timestampMs ?? clock.getTimeMs();
    recorder = createWalkRecorder(context, record.id, stored.track);
    return createActiveWalk(record, stored.route, restoreGuidance(stored.guidance, relaunchMs));
  }

  async function loadSession(sessionId: string): Promise<Session> {
    const { activeWalk, endedSessions } = store.getState();
    if (activeWalk?.id === sessionId) {
      return { ...createSessionRecord(activeWalk), trackPoints: recorder.trackPoints.slice() };
    }

    const record = endedSessions.find(({ id }) => id === sessionId);
    if (!record) throw new RangeError(`sessionId ${sessionId} is not a known session`);

    return { ...record, trackPoints: await readEndedTrack(records, sessionId) };
  }

  async function startWalk(route: FollowableRoute): Promise<void> {
    while (store.getState().activeWalk) await endWalk();

    const startMs = clock.getTimeMs();
    const identity = { id: services.createUuid(), startedAt: new Date(startMs).toISOString() };
    const walk = createActiveWalk(identity, route, startGuidance(startMs));
    recorder = createWalkRecorder(context, walk.id);
    publishWalk(walk);

    await Promise.all([
      records.writeRecord(getRouteRecord(walk.id), route),
      writeSessions(store.getState().endedSessions, walk),
    ]);
  }

  async function reverseWalk(): Promise<void> {
    const route = getOpenWalk()?.route;
    if (!route) return;

    const reversedRoute = await reverseRoute(services.parkData, route);
    // The walk may have ended, or have been reversed by an earlier call, while the turns were computed.
    const walk = getOpenWalk();
    if (walk?.route !== route) return;

    const guidance = reverseGuidance(walk.indexedRoute, walk.guidance);
    void records.writeRecord(getRouteRecord(walk.id), reversedRoute);
    recorder.saveProgress(guidance);
    publishWalk(createActiveWalk(walk, reversedRoute, guidance));
  }

  async function endWalk(): Promise<string | null> {
    const walk = getOpenWalk();
    if (walk) pendingEnd = saveEndedWalk(walk);

    return pendingEnd;
  }

  async function saveEndedWalk(walk: ActiveWalk): Promise<string> {
    const endMs = clock.getTimeMs();
    const endedWalk = replaceGuidance(walk, endGuidance(walk.guidance, endMs));
    const record = { ...createSessionRecord(endedWalk), endedAt: new Date(endMs).toISOString() };
    // A kill before the sessions key is written restores the walk, in progress, from this save.
    recorder.saveProgress(walk.guidance);
    publishWalk(endedWalk);

    const writeResults = await Promise.all([
      records.writeRecord(getTrackRecord(walk.id), recorder.trackPoints.slice()),
      writeSessions([record, ...store.getState().endedSessions], null),
    ]);

    pendingEnd = null;
    store.setState(({ endedSessions }) => ({ activeWalk: null, endedSessions: [record, ...endedSessions] }));
    // Live records that cannot be listed only occupy space: the whole track is read before them.
    if (writeResults.every(Boolean)) void Promise.allSettled([removeLiveRecords(records, walk.id)]);

    return walk.id;
  }

  async function addEndedSessions(addedSessions: SessionRecord[]): Promise<void> {
    const endedSessions = [...store.getState().endedSessions, ...addedSessions].sort(
      (first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt),
    );

    store.setState({ endedSessions });
    await writeSessions(endedSessions, getOpenWalk());
  }

  async function mergeBackup(backup: SessionBackup): Promise<void> {
    const { activeWalk, endedSessions } = store.getState();
    const entriesById = new Map(backup.map((entry) => [entry.record.id, entry]));
    for (const { id } of activeWalk ? [activeWalk, ...endedSessions] : endedSessions) entriesById.delete(id);

    const newEntries = [...entriesById.values()];
    await writeSessionBackup(records, newEntries);
    await pendingEnd;
    await addEndedSessions(newEntries.map(({ record }) => record));
  }

  services.location.addTrackingListener(handleFixes);

  return store;
}
