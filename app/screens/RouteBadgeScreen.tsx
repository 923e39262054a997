import { StyleSheet } from 'react-native';

import { EventLineControls, IMPORT_LABEL } from '@/components/badges/route/EventLineControls';
import { RoutePage } from '@/components/badges/route/RoutePage';
import { StartRouteButton } from '@/components/badges/route/StartRouteButton';
import { MapTopBar } from '@/components/map/MapTopBar';
import { ActionBar } from '@/components/ui/ActionBar';
import { Dialog } from '@/components/ui/Dialog';
import { EmptyScreen } from '@/components/ui/EmptyScreen';
import { LoadingView } from '@/components/ui/LoadingView';
import { PillButton } from '@/components/ui/PillButton';
import { BOUNDARY_WALK_ID } from '@/data/badgeRoutes';
import { findNextStage } from '@/domain/badges/routeProgress';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useEventLineImport } from '@/hooks/useEventLineImport';
import { useRouteBadgeEntries } from '@/hooks/useRouteBadgeEntries';

export function RouteBadgeScreen({ route: { params } }: ScreenProps<'RouteBadge'>) {
  const entries = useRouteBadgeEntries();
  const lineImport = useEventLineImport(params.badgeRouteId);
  const entry = entries?.find(({ route }) => route.id === params.badgeRouteId);

  if (!entries || !entry) {
    return (
      <>
        {entries ? (
          <EmptyScreen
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
  const nextStage = route.id === BOUNDARY_WALK_ID ? findNextStage(entries) : undefined;

  return (
    <>
      <RoutePage entry={entry} nextStage={nextStage}>
        {isEvent && hasLine && <EventLineControls entry={entry} lineImport={lineImport} />}
      </RoutePage>
      <ActionBar>
        {hasLine ? (
          <StartRouteButton badgeRoute={nextStage?.route ?? route} />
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
