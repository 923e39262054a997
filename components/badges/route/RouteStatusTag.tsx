import { Tag } from '@/components/ui/Tag';
import { formatRouteStatus } from '@/domain/badges/routeWording';
import type { RouteBadgeEntry } from '@/domain/badges/types';
import { isStarted } from '@/domain/progress/wording';

export function RouteStatusTag({ entry }: { entry: RouteBadgeEntry }) {
  const label = formatRouteStatus(entry);

  if (entry.earnedAt) return <Tag label={label} icon="checkmark-circle" tone="success" />;
  if (!entry.route.geometry) return <Tag label={label} icon="document" tone="warning" />;
  return <Tag label={label} icon="footsteps" tone={isStarted(entry.fraction) ? 'accent' : 'neutral'} />;
}
