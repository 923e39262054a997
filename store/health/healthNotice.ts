import type { HealthSyncState } from './healthSyncStore';

type HealthNoticeKind = 'unavailable' | 'explain' | 'importing' | 'failed' | 'imported' | 'noAccess';

/** null when the walker has nothing to do or to know. */
export function selectHealthNoticeKind(state: HealthSyncState): HealthNoticeKind | null {
  const { access, readStatus, readWalkCount } = state;
  const { firstImport, lastReadAt, walkCount } = state.importState;

  if (access === 'unavailable') return 'unavailable';
  if (access === 'undetermined') return 'explain';
  if (readStatus === 'failed') return 'failed';
  if (firstImport === 'complete') return 'imported';

  // A routine read on returning to the foreground usually finds nothing, and must not make the notice flicker.
  const isRoutineRead = firstImport !== 'pending' || (lastReadAt !== null && readWalkCount === 0);
  if (readStatus === 'reading' && !isRoutineRead) return 'importing';

  // HealthKit hides a denied read, which looks the same as having no workouts.
  return access === 'denied' || (lastReadAt !== null && walkCount === 0) ? 'noAccess' : null;
}
