import { MapPin } from '@/components/map/MapPin';
import { MAP_COLORS } from '@/constants/theme';
import { useActiveWalk } from '@/hooks/useActiveWalk';
import { useAppStore } from '@/hooks/useAppStore';

/** Replaces the live position while there is none, as when the phone is unlocked during a loss of GPS. */
export function LastFixMarker() {
  const hasLiveFix = useAppStore('position', (state) => state.fix !== null);
  const point = useActiveWalk(({ guidance }) => (hasLiveFix ? null : guidance.lastFix?.point));
  if (!point) return null;

  return <MapPin point={point} label="Your last known position" icon="person" color={MAP_COLORS.muted} sizePt={30} />;
}
