import { useMemo, type ReactNode } from 'react';

import type { CameraTarget } from '@/components/map/mapController';
import { AppText } from '@/components/ui/AppText';
import { TitledSection } from '@/components/ui/TitledSection';
import { BOUNDARY_WALK_ID } from '@/data/badgeRoutes';
import { DEFAULT_ROUTE_AREA } from '@/domain/badges/badgeLine';
import { formatRouteDetails } from '@/domain/badges/routeWording';
import type { RouteBadgeEntry } from '@/domain/badges/types';
import { joinDetails } from '@/domain/format/text';
import { getBounds } from '@/domain/geo/bounds';
import { useUnits } from '@/hooks/useUnits';

import { BadgePage } from '../BadgePage';
import { SHEET_BADGE_SIZE } from '../BadgeSheet';
import { RouteEntryBadge } from './RouteEntryBadge';
import { RouteProgressLines } from './RouteProgressLines';
import { RouteProgressSummary } from './RouteProgressSummary';
import { RouteStatusTag } from './RouteStatusTag';
import { useRouteFacts } from './useRouteFacts';

const NO_LINE_MAP_TARGET: CameraTarget = { center: DEFAULT_ROUTE_AREA.center, zoom: 10 };

interface RoutePageProps {
  entry: RouteBadgeEntry;
  /** For the whole Boundary Walk, the stage that Start walk follows. */
  nextStage?: RouteBadgeEntry;
  /** Shown at the foot of the sheet. */
  children: ReactNode;
}

export function RoutePage({ entry, nextStage, children }: RoutePageProps) {
  const { route } = entry;
  const { geometry } = route;
  const units = useUnits();
  const facts = useRouteFacts(entry, nextStage);
  const mapTarget = useMemo(
    () => (geometry ? { bounds: getBounds(geometry.coordinates) } : NO_LINE_MAP_TARGET),
    [geometry],
  );

  return (
    <BadgePage
      mapTarget={mapTarget}
      mapLayers={<RouteProgressLines entry={entry} />}
      isMapMuted={geometry !== null}
      hasTallMap={route.id === BOUNDARY_WALK_ID}
      badge={<RouteEntryBadge entry={entry} size={SHEET_BADGE_SIZE} hasShadow />}
      title={route.name}
      subtitle={joinDetails(
        route.kind === 'stage' && 'Boundary Walk',
        formatRouteDetails(route, units),
        nextStage?.earnedAt === null && `Stage ${nextStage.route.stageNumber} is next`,
      )}
      status={
        <>
          <RouteStatusTag entry={entry} />
          {geometry && <RouteProgressSummary entry={entry} />}
        </>
      }
      facts={facts}
    >
      <TitledSection title="The route">
        <AppText variant="paragraph">{route.description}</AppText>
      </TitledSection>
      {children}
    </BadgePage>
  );
}
