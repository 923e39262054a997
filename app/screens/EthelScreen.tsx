import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { BadgePage } from '@/components/badges/BadgePage';
import { SHEET_BADGE_SIZE } from '@/components/badges/BadgeSheet';
import { AscentList } from '@/components/badges/ethel/AscentList';
import { EthelStatusTag } from '@/components/badges/ethel/EthelStatusTag';
import { listSummitFacts } from '@/components/badges/ethel/listSummitFacts';
import { SummitCircle } from '@/components/badges/ethel/SummitCircle';
import { SummitWalks } from '@/components/badges/ethel/SummitWalks';
import { EthelBadge } from '@/components/badges/EthelBadge';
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
const SUMMIT_ZOOM_OFFSET = -0.5;
/** Below this, the summit's circle is too small to see. */
const MIN_SUMMIT_ZOOM = 13;

export function EthelScreen({ navigation, route: { params } }: ScreenProps<'Ethel'>) {
  const units = useUnits();
  const summits = useAppStore('park', (state) => state.summits);
  const { tiles } = useParkManifest();
  const details = useProgressDetails();
  const entry = useEthelEntry(params.summitId);
  const { summit } = entry;
  const isEarned = entry.status === 'earned';
  const closestApproach = isEarned ? undefined : details?.closestApproachesBySummitId[summit.id];
  const zoom = Math.max(MIN_SUMMIT_ZOOM, (tiles.detailZoom ?? tiles.maxZoom) + SUMMIT_ZOOM_OFFSET);
  const mapTarget = useMemo(() => ({ center: summit.point, zoom }), [summit, zoom]);

  return (
    <>
      <BadgePage
        mapTarget={mapTarget}
        mapLayers={<SummitCircle point={summit.point} />}
        badge={<EthelBadge summit={summit} isEarned={isEarned} size={SHEET_BADGE_SIZE} hasShadow />}
        title={summit.name}
        subtitle={formatSummitDetails(summit, summits, units)}
        status={<EthelStatusTag entry={entry} />}
        facts={listSummitFacts(summit, closestApproach, units)}
      >
        <AscentList entry={entry} recordedAscents={details && (details.ascentsBySummitId[summit.id] ?? [])} />
        <SummitWalks summit={summit} />
      </BadgePage>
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
