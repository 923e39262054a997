import { StyleSheet, View } from 'react-native';

import { BadgeSheet, SHEET_BADGE_SIZE } from '@/components/badges/BadgeSheet';
import { EventLineControls, IMPORT_LABEL } from '@/components/badges/route/EventLineControls';
import { RouteEntryBadge } from '@/components/badges/route/RouteEntryBadge';
import { RouteFacts } from '@/components/badges/route/RouteFacts';
import { RouteProgressMap } from '@/components/badges/route/RouteProgressMap';
import { RouteProgressSummary } from '@/components/badges/route/RouteProgressSummary';
import { RouteStatusTag } from '@/components/badges/route/RouteStatusTag';
import { StartRouteButton } from '@/components/badges/route/StartRouteButton';
import { MapTopBar } from '@/components/map/MapTopBar';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/Dialog';
import { EmptyView } from '@/components/ui/EmptyView';
import { LoadingView } from '@/components/ui/LoadingView';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { PillButton } from '@/components/ui/PillButton';
import { Section } from '@/components/ui/Section';
import { BOUNDARY_WALK_ID } from '@/data/badgeRoutes';
import { findNextStage } from '@/domain/badges/routeProgress';
import { describeLineSource, formatRouteDetails } from '@/domain/badges/routeWording';
import { joinDetails } from '@/domain/format/text';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useEventLineImport } from '@/hooks/useEventLineImport';
import { useRouteBadgeEntries } from '@/hooks/useRouteBadgeEntries';
import { useUnits } from '@/hooks/useUnits';

export function RouteBadgeScreen({ route: { params } }: ScreenProps<'RouteBadge'>) {
  const units = useUnits();
  const entries = useRouteBadgeEntries();
  const lineImport = useEventLineImport(params.badgeRouteId);
  const entry = entries?.find(({ route }) => route.id === params.badgeRouteId);

  if (!entries || !entry) {
    return (
      <>
        {entries ? (
          <EmptyView
            icon="map"
            title="This route is no longer on the map"
            message="Go back to see your other badges."
          />
        ) : (
          <LoadingView message="Loading the route…" />
        )}
        <MapTopBar />
      </>
    );
  }

  const { route } = entry;
  const hasLine = route.geometry !== null;
  const isEvent = route.publishedLengthM !== undefined;
  const nextStage = route.id === BOUNDARY_WALK_ID ? findNextStage(entries)?.route : undefined;

  return (
    <>
      <View style={styles.fill}>
        <RouteProgressMap entry={entry} />
        <MapTopBar />
        <BadgeSheet
          badge={<RouteEntryBadge entry={entry} size={SHEET_BADGE_SIZE} hasShadow />}
          title={route.name}
          subtitle={joinDetails(route.kind === 'stage' && 'Boundary Walk', formatRouteDetails(route, units))}
          tag={<RouteStatusTag entry={entry} />}
        >
          {hasLine ? (
            <RouteProgressSummary entry={entry} />
          ) : (
            <NoticeCard icon="download-outline" {...describeLineSource(entry)} />
          )}
          <RouteFacts entry={entry} nextStage={nextStage} />
          <Section title="The route">
            <AppText variant="paragraph">{route.description}</AppText>
          </Section>
          {isEvent && hasLine && <EventLineControls entry={entry} lineImport={lineImport} />}
        </BadgeSheet>
      </View>
      <ActionBar>
        {hasLine ? (
          <StartRouteButton badgeRoute={nextStage ?? route} />
        ) : (
          <PillButton
            label={IMPORT_LABEL}
            icon="download-outline"
            isBusy={lineImport.isImporting}
            onPress={lineImport.startImport}
            style={styles.fill}
          />
        )}
      </ActionBar>
      {lineImport.error && (
        <Dialog icon="alert-circle" {...lineImport.error} confirmLabel="OK" onConfirm={lineImport.dismissError} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
