import { createBadge } from '@/domain/progress/badges';
import { EMPTY_LIVE_TRACK, extendLiveTrack } from '@/domain/progress/liveSummits';
import type { EarnedBadge } from '@/domain/progress/types';
import type { ParkStore } from '@/store/parkStore';
import type { SessionStore } from '@/store/session/sessionStore';

/** Reports the badge of each Ethel that the walk in progress reaches, for every track point near the summit. */
export function observeReachedSummits(
  { park, session }: { park: ParkStore; session: SessionStore },
  onReached: (badge: EarnedBadge) => void,
): void {
  let trackedSessionId: string | null = null;
  let track = EMPTY_LIVE_TRACK;

  session.getState().addTrackPointListener((step) => {
    const { activeWalk } = session.getState();
    if (!activeWalk) return;

    const previousTrack = activeWalk.id === trackedSessionId ? track : EMPTY_LIVE_TRACK;
    trackedSessionId = activeWalk.id;
    track = extendLiveTrack(previousTrack, step, park.getState().summits);

    for (const summit of track.reachedSummits) {
      onReached(createBadge('ethel', summit.id, activeWalk.startedAt, activeWalk.id));
    }
  });
}
