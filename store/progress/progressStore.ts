import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Coordinate } from '@/domain/geo/types';
import type { RightOfWay } from '@/domain/park/types';
import { validateEventLine, type EventLineResult } from '@/domain/progress/badgeRoutes';
import { listBadges, mergeBadges } from '@/domain/progress/badges';
import { findNearestLine } from '@/domain/progress/lineNetwork';
import { findEarnedBadges, getProgressDetails } from '@/domain/progress/matchResults';
import type { BadgesByRefId, EarnedBadge, EventLine, ProgressDetails, Recording } from '@/domain/progress/types';
import { BADGE_ROUTES_DATASET } from '@/services/parkDatasets';
import { createTaskQueue } from '@/services/taskQueue';
import type { ParkStore } from '@/store/parkStore';
import type { SessionStore } from '@/store/session/sessionStore';
import type { StoreContext } from '@/store/storeContext';

import { observeReachedSummits } from './liveAwards';
import { mergeProgressInputs, readProgressInputs } from './progressBackup';
import { BADGES_RECORD, EVENT_LINES_RECORD, type ProgressBackup } from './progressRecords';
import { measureRouteGainM } from './trackMatching';
import { listTrackIds, openTrackRepository, type TrackRepository } from './trackRepository';

interface ProgressState {
  badgesByRefId: BadgesByRefId;
  /** The Ethel that the walk in progress has just earned. */
  liveAward: { summitId: string } | null;
  /** null until updateDetails first resolves. */
  details: ProgressDetails | null;
  /** Reads the badges alone. Call it after loadPark. */
  loadProgress(): Promise<void>;
  /** Stores and matches a walk. Its results are published by the next updateDetails. */
  addRecording(recording: Recording): Promise<void>;
  /** Brings details and badges up to date with every track, and stores them. It is cheap when nothing has changed. */
  updateDetails(): Promise<void>;
  dismissLiveAward(): void;
  importEventLine(badgeRouteId: string, coordinates: readonly Coordinate[]): Promise<EventLineResult>;
  removeEventLine(badgeRouteId: string): Promise<void>;
  /** The length that coverage would gain from a walk along coordinates. */
  measureGainM(coordinates: readonly Coordinate[]): Promise<number>;
  /** null when there is none within radiusM, or details are not loaded. */
  findRightOfWay(point: Coordinate, radiusM: number): RightOfWay | null;
  exportBackup(): Promise<ProgressBackup>;
  mergeBackup(backup: ProgressBackup): Promise<void>;
}

export type ProgressStore = StoreApi<ProgressState>;

export function createProgressStore(
  context: StoreContext,
  { park, session }: { park: ParkStore; session: SessionStore },
): ProgressStore {
  const { services, records } = context;
  const enqueueTask = createTaskQueue();
  let repository: TrackRepository | null = null;
  /** The repository that details were last computed from. */
  let publishedRepository: TrackRepository | null = null;
  let matchedParkVersion: string | null = null;

  async function getRepository(): Promise<TrackRepository> {
    repository ??= await openTrackRepository(context);
    return repository;
  }

  function getParkVersion(): string | null {
    return park.getState().manifest?.version ?? null;
  }

  async function addBadges(badges: readonly EarnedBadge[], parkVersion = matchedParkVersion): Promise<void> {
    const current = store.getState().badgesByRefId;
    const badgesByRefId = mergeBadges(current, badges);
    if (badgesByRefId === current && parkVersion === matchedParkVersion) return;

    matchedParkVersion = parkVersion;
    store.setState({ badgesByRefId });
    await records.writeRecord(BADGES_RECORD, { parkVersion, badges: listBadges(badgesByRefId) });
  }

  async function publishResults(): Promise<TrackRepository> {
    const current = await getRepository();
    const hasChanged = await current.saveResults();
    if (!hasChanged && current === publishedRepository) return current;

    const details = getProgressDetails(current.targets, current.results);
    // The map is sent the walked lines again whenever this array's identity changes.
    const previousWalked = store.getState().details?.walkedRightsOfWay;
    if (previousWalked && shallow(previousWalked, details.walkedRightsOfWay)) {
      details.walkedRightsOfWay = previousWalked;
    }

    publishedRepository = current;
    store.setState({ details });
    await addBadges(findEarnedBadges(details, current.results), getParkVersion());
    return current;
  }

  /** For a change to the stored tracks or event lines that was not made through the repository. */
  async function reopenRepository(): Promise<void> {
    repository = null;
    await publishResults();
  }

  function replaceEventLine(badgeRouteId: string, replacement: EventLine | null): Promise<void> {
    return enqueueTask(async () => {
      const storedLines = (await records.readRecord(EVENT_LINES_RECORD)) ?? [];
      const otherLines = storedLines.filter((line) => line.badgeRouteId !== badgeRouteId);

      await records.writeRecord(EVENT_LINES_RECORD, replacement ? [...otherLines, replacement] : otherLines);
      await reopenRepository();
    });
  }

  const store = createStore<ProgressState>((set, get) => ({
    badgesByRefId: {},
    liveAward: null,
    details: null,

    async loadProgress() {
      const stored = await records.readRecord(BADGES_RECORD);
      matchedParkVersion = stored?.parkVersion ?? null;
      set({ badgesByRefId: mergeBadges(get().badgesByRefId, stored?.badges ?? []) });

      // Launch does not wait for it. A failure is reported by the first screen that needs details, which tries again.
      const isStale = matchedParkVersion !== getParkVersion() && (await listTrackIds(records)).length > 0;
      if (isStale) void Promise.allSettled([get().updateDetails()]);
    },

    addRecording: (recording) => enqueueTask(async () => (await getRepository()).addRecording(recording)),

    async updateDetails() {
      await enqueueTask(publishResults);
    },

    dismissLiveAward: () => set({ liveAward: null }),

    async importEventLine(badgeRouteId, coordinates) {
      const badgeRoutes = await services.parkData.loadDataset(BADGE_ROUTES_DATASET);
      const publishedLengthM = badgeRoutes.find(({ id }) => id === badgeRouteId)?.publishedLengthM;
      if (publishedLengthM === undefined) throw new RangeError(`badgeRouteId ${badgeRouteId} is not an event`);

      const result = validateEventLine(coordinates, publishedLengthM);
      if (result.ok) {
        const { geometry, lengthM } = result;
        await replaceEventLine(badgeRouteId, { id: services.createUuid(), badgeRouteId, geometry, lengthM });
      }

      return result;
    },

    removeEventLine: (badgeRouteId) => replaceEventLine(badgeRouteId, null),

    measureGainM: (coordinates) =>
      enqueueTask(async () => {
        const { targets, results } = await publishResults();
        return measureRouteGainM(targets, results, coordinates);
      }),

    findRightOfWay: (point, radiusM) =>
      publishedRepository && findNearestLine(publishedRepository.targets.rightOfWayNetwork, point, radiusM),

    exportBackup: () =>
      enqueueTask(async () => ({ ...(await readProgressInputs(records)), badges: listBadges(get().badgesByRefId) })),

    mergeBackup: (backup) =>
      enqueueTask(async () => {
        await addBadges(backup.badges);
        await mergeProgressInputs(records, backup);
        await reopenRepository();
      }),
  }));

  observeReachedSummits({ park, session }, (badge) => {
    if (store.getState().badgesByRefId[badge.refId]) return;

    void addBadges([badge]);
    store.setState({ liveAward: { summitId: badge.refId } });
    services.haptics.playHaptic('success');
  });

  session.subscribe(({ activeWalk }) => {
    if (!activeWalk && store.getState().liveAward) store.getState().dismissLiveAward();
  });

  return store;
}
