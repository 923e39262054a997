import { formatDistance, formatLength, type UnitSystem } from '@/domain/format/units';

import { canSaveDraft, isDraftEmpty, type Draft } from './draft';
import type { SnapFailure } from './routeSections';
import { SNAP_RADIUS_M } from './snapTolerances';

export function describeSnapFailure(draft: Draft, failure: SnapFailure, units: UnitSystem) {
  const titles: Record<SnapFailure, string> = {
    noPath: `No path within ${formatDistance(SNAP_RADIUS_M, units)}`,
    noConnection: 'These paths don’t join up',
    detour: 'The path goes a long way round',
  };

  return {
    title: titles[failure],
    message: canSaveDraft(draft) ? 'Keep the dashed line if you can walk it, or undo.' : 'Start here anyway, or undo.',
  };
}

/** What VoiceOver says after a change. It is one text, because a second announcement would interrupt the first. */
export function describeDraft(draft: Draft, lengthM: number, failure: SnapFailure | null, units: UnitSystem): string {
  if (isDraftEmpty(draft)) return 'Nothing drawn. Choose Move the map to add points.';

  const summary = canSaveDraft(draft) ? `Route length ${formatLength(lengthM, units)}.` : 'Start added.';
  if (!failure) return summary;

  const { title, message } = describeSnapFailure(draft, failure, units);
  return `${summary} ${title}. ${message}`;
}
