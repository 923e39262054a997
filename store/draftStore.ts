import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createLineString } from '@/domain/geo/line';
import type { Coordinate } from '@/domain/geo/types';
import {
  appendStep,
  canReturnToStart,
  createDraftFromRoute,
  EMPTY_DRAFT,
  getStepPoints,
  isDraftEmpty,
  removeLastStep,
  type Draft,
} from '@/domain/routing/draft';
import type { SnapFailure } from '@/domain/routing/routeSections';
import type { RouteLine, UserRoute } from '@/domain/walks/types';
import type { SnapResult } from '@/services/snapper';
import { createTaskQueue } from '@/services/taskQueue';

import type { RecordType } from './records/recordType';
import { coordinateSchema, lineStringSchema, routeLineSchema } from './records/routeSchemas';
import type { StoreContext } from './storeContext';
import type { UserRoutesStore } from './userRoutesStore';

/** The draft of an edit has its route's id, so it never replaces the draft of a new route or of another edit. */
export const NEW_ROUTE_DRAFT_ID = 'new';

const draftSchema = z.object({
  line: routeLineSchema.extend({ geometry: lineStringSchema.extend({ coordinates: z.array(coordinateSchema) }) }),
  stepEndIndexes: z.array(z.number()),
});

const DRAFTS_RECORD: RecordType<Record<string, Draft>> = {
  key: 'drafts',
  label: 'your unfinished routes',
  schema: z.record(z.string(), draftSchema),
};

export interface DraftEntry {
  draft: Draft;
  /** 'restored' is an unsaved draft from an earlier launch, until it is next changed. */
  status: 'unchanged' | 'changed' | 'restored';
  /** Why the last step did not snap. */
  snapFailure: SnapFailure | null;
}

/** The asynchronous actions run one at a time, so each stroke continues from the end of the one before it. */
interface DraftState {
  entries: Partial<Record<string, DraftEntry>>;
  /** The taps and strokes that have been drawn, and are not in their draft yet. */
  pendingStepCount: number;
  isSnappingOn: boolean;
  toggleSnapping(): void;
  /** Resumes the unsaved draft, if any. Otherwise starts from the saved route with that id, or from nothing. */
  openDraft(draftId: string): Promise<void>;
  /** A stroke of one point is a tap. */
  addStroke(draftId: string, stroke: Coordinate[], precisionM: number): Promise<void>;
  returnToStart(draftId: string): Promise<void>;
  undoStep(draftId: string): Promise<void>;
  discardChanges(draftId: string): Promise<void>;
  saveDraft(draftId: string, name: string): Promise<UserRoute>;
}

type DraftStore = StoreApi<DraftState>;

export function hasUnsavedChanges(entry: DraftEntry | undefined): entry is DraftEntry {
  return entry !== undefined && entry.status !== 'unchanged';
}

/** Whether closing the draft now would lose anything that the user has drawn. */
export function hasUnsavedWork({ entries, pendingStepCount }: DraftState, draftId: string): boolean {
  return pendingStepCount > 0 || hasUnsavedChanges(entries[draftId]);
}

export function createDraftStore(
  { services: { snapper }, records }: StoreContext,
  { userRoutes }: { userRoutes: UserRoutesStore },
): DraftStore {
  const enqueueTask = createTaskQueue();
  let hasReadRecord = false;

  const store: DraftStore = createStore<DraftState>((set) => ({
    entries: {},
    pendingStepCount: 0,
    isSnappingOn: true,
    toggleSnapping: () => set(({ isSnappingOn }) => ({ isSnappingOn: !isSnappingOn })),
    openDraft: (draftId) => enqueueTask(() => openDraft(draftId)),
    addStroke,
    returnToStart,
    undoStep: (draftId) => enqueueTask(() => changeDraft(draftId, removeLastStep(getDraft(draftId)), null)),
    discardChanges: (draftId) => enqueueTask(() => storeEntry(draftId, createInitialEntry(draftId))),
    saveDraft: (draftId, name) => enqueueTask(() => saveDraft(draftId, name)),
  }));

  function findSavedRoute(draftId: string): UserRoute | undefined {
    return userRoutes.getState().routes.find((route) => route.id === draftId);
  }

  function getDraft(draftId: string): Draft {
    const entry = store.getState().entries[draftId];
    if (!entry) throw new RangeError(`draftId ${draftId} has not been opened`);

    return entry.draft;
  }

  function createInitialEntry(draftId: string): DraftEntry {
    const route = findSavedRoute(draftId);

    return { draft: route ? createDraftFromRoute(route) : EMPTY_DRAFT, status: 'unchanged', snapFailure: null };
  }

  function setEntry(draftId: string, entry: DraftEntry): void {
    store.setState(({ entries }) => ({ entries: { ...entries, [draftId]: entry } }));
  }

  async function storeEntry(draftId: string, entry: DraftEntry): Promise<void> {
    setEntry(draftId, entry);

    const unsavedDrafts = Object.entries(store.getState().entries).flatMap(([id, storedEntry]) =>
      hasUnsavedChanges(storedEntry) ? [[id, storedEntry.draft]] : [],
    );
    await records.writeRecord(DRAFTS_RECORD, Object.fromEntries(unsavedDrafts));
  }

  function changeDraft(draftId: string, draft: Draft, snapFailure: SnapFailure | null): Promise<void> {
    const isBlankNewRoute = draftId === NEW_ROUTE_DRAFT_ID && isDraftEmpty(draft);

    return storeEntry(draftId, { draft, status: isBlankNewRoute ? 'unchanged' : 'changed', snapFailure });
  }

  async function restoreDrafts(): Promise<void> {
    for (const [draftId, draft] of Object.entries((await records.readRecord(DRAFTS_RECORD)) ?? {})) {
      const isOfDeletedRoute = draftId !== NEW_ROUTE_DRAFT_ID && !findSavedRoute(draftId);
      if (!isOfDeletedRoute) setEntry(draftId, { draft, status: 'restored', snapFailure: null });
    }
    hasReadRecord = true;
  }

  async function openDraft(draftId: string): Promise<void> {
    if (!hasReadRecord) await restoreDrafts();
    if (!hasUnsavedChanges(store.getState().entries[draftId])) setEntry(draftId, createInitialEntry(draftId));

    store.setState({ isSnappingOn: true });
  }

  async function appendSnapResult(draftId: string, result: SnapResult, furtherLegs: RouteLine[] = []): Promise<void> {
    const previousDraft = getDraft(draftId);
    const draft = appendStep(previousDraft, [
      { geometry: result.line, offPathRanges: result.offPathRanges },
      ...furtherLegs,
    ]);

    if (draft !== previousDraft) await changeDraft(draftId, draft, result.failure);
  }

  /** addStep receives the snapping mode in which the step was drawn, which may have changed by the time it runs. */
  function enqueueStep(addStep: (isSnappingOn: boolean) => Promise<void>): Promise<void> {
    const { isSnappingOn, pendingStepCount } = store.getState();
    store.setState({ pendingStepCount: pendingStepCount + 1 });

    return enqueueTask(() => addStep(isSnappingOn)).finally(() =>
      store.setState((state) => ({ pendingStepCount: state.pendingStepCount - 1 })),
    );
  }

  function addStroke(draftId: string, stroke: Coordinate[], precisionM: number): Promise<void> {
    return enqueueStep(async (isSnappingOn) => {
      const points = getStepPoints(getDraft(draftId), stroke, precisionM);

      await appendSnapResult(draftId, await snapper.snap(points, isSnappingOn, precisionM));
    });
  }

  function returnToStart(draftId: string): Promise<void> {
    return enqueueStep(async (isSnappingOn) => {
      const draft = getDraft(draftId);
      if (!canReturnToStart(draft)) return;

      const { coordinates } = draft.line.geometry;
      const result = await snapper.snap([coordinates[coordinates.length - 1], coordinates[0]], isSnappingOn);

      // The start may be beside the path at which the snapped leg ends.
      await appendSnapResult(draftId, result, [{ geometry: createLineString([coordinates[0]]), offPathRanges: [] }]);
    });
  }

  async function saveDraft(draftId: string, name: string): Promise<UserRoute> {
    const draft = getDraft(draftId);
    const { id, source = 'drawn' } = findSavedRoute(draftId) ?? {};
    const route = await userRoutes.getState().saveRoute({ id, name, source, line: draft.line });

    await storeEntry(draftId, { draft, status: 'unchanged', snapFailure: null });
    return route;
  }

  return store;
}
