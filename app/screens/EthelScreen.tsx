import { StyleSheet, View } from 'react-native';

import { BadgeSheet, SHEET_BADGE_SIZE, useBadgeSheetInsets } from '@/components/badges/BadgeSheet';
import { AscentList } from '@/components/badges/ethel/AscentList';
import { EthelStatusTag } from '@/components/badges/ethel/EthelStatusTag';
import { SummitCircle } from '@/components/badges/ethel/SummitCircle';
import { SummitFacts } from '@/components/badges/ethel/SummitFacts';
import { SummitWalks } from '@/components/badges/ethel/SummitWalks';
import { EthelBadge } from '@/components/badges/EthelBadge';
import { useMapController } from '@/components/map/mapController';
import { MapTopBar } from '@/components/map/MapTopBar';
import { ParkMap } from '@/components/map/ParkMap';
import { UserPositionMarker } from '@/components/map/UserPositionMarker';
import { ActionBar } from '@/components/ui/ActionBar';
import { PillButton } from '@/components/ui/PillButton';
import { formatSummitDetails } from '@/domain/badges/ethelWording';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useAppStore } from '@/hooks/useAppStore';
import { useEthelEntry } from '@/hooks/useEthelEntries';
import { useParkManifest } from '@/hooks/useParkManifest';
import { useProgressDetails } from '@/hooks/useProgressDetails';
import { useUnits } from '@/hooks/useUnits';

/** Relative to the highest tile zoom. Tiles are at their natural size at -1, and blur if enlarged much more than this. */
const SUMMIT_ZOOM_OFFSET = -0.7;
/** Below this, the summit's circle is too small to see. */
const MIN_SUMMIT_ZOOM = 13;

export function EthelScreen({ navigation, route: { params } }: ScreenProps<'Ethel'>) {
  const units = useUnits();
  const controller = useMapController();
  const mapInsets = useBadgeSheetInsets();
  const summits = useAppStore('park', (state) => state.summits);
  const { tiles } = useParkManifest();
  const details = useProgressDetails();
  const entry = useEthelEntry(params.summitId);
  const { summit } = entry;
  const isEarned = entry.status === 'earned';
  const zoom = Math.max(MIN_SUMMIT_ZOOM, (tiles.detailZoom ?? tiles.maxZoom) + SUMMIT_ZOOM_OFFSET);

  return (
    <>
      <View style={styles.fill}>
        <ParkMap controller={controller} initialTarget={{ center: summit.point, zoom }} {...mapInsets}>
          <SummitCircle point={summit.point} />
          <UserPositionMarker controller={controller} />
        </ParkMap>
        <MapTopBar />
        <BadgeSheet
          badge={<EthelBadge summit={summit} isEarned={isEarned} size={SHEET_BADGE_SIZE} hasShadow />}
          title={summit.name}
          subtitle={formatSummitDetails(summit, summits, units)}
          tag={<EthelStatusTag entry={entry} />}
        >
          <SummitFacts
            summit={summit}
            closestApproach={isEarned ? undefined : details?.closestApproachesBySummitId[summit.id]}
          />
          <AscentList summit={summit} recordedAscents={details && (details.ascentsBySummitId[summit.id] ?? [])} />
          <SummitWalks summit={summit} />
        </BadgeSheet>
      </View>
      <ActionBar>
        <PillButton
          label="Draw a route here"
          icon="pencil"
          variant={summit.access === 'reportedPrivate' ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('DrawRoute', { center: summit.point })}
          style={styles.fill}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
