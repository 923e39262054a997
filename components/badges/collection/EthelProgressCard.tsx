import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING } from '@/constants/theme';
import { countEthels, filterByRegion, REGIONS } from '@/domain/badges/ethelEntries';
import { formatDistanceOrigin, formatEthelCounts } from '@/domain/badges/ethelWording';
import { findNearestToClimb } from '@/domain/badges/nearestEthel';
import type { EthelEntry } from '@/domain/badges/types';
import { formatDistance } from '@/domain/format/units';
import type { Region } from '@/domain/park/types';
import type { ReferencePoint } from '@/domain/walks/referencePoint';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFontScale } from '@/hooks/useFontScale';
import { createThemedStyles } from '@/hooks/useTheme';
import { useUnits } from '@/hooks/useUnits';

import { CountHeadline } from './CountHeadline';
import { RegionRing } from './RegionRing';

/** Above this text size, the nearest Ethel's name starts a second line. */
const MAX_SINGLE_LINE_FONT_SCALE = 1.2;

interface EthelProgressCardProps {
  entries: EthelEntry[];
  origin: ReferencePoint;
  selectedRegion: Region | null;
  onSelectRegion: (region: Region | null) => void;
}

export function EthelProgressCard({ entries, origin, selectedRegion, onSelectRegion }: EthelProgressCardProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const counts = countEthels(entries);

  return (
    <SurfaceCard padding="rows">
      <View style={styles.headline}>
        <CountHeadline count={counts.earned} totalCount={counts.total} noun="Ethels" />
        <TextButton label="Show on map" onPress={() => navigation.navigate('EthelMap')} />
      </View>
      <ProgressBar fraction={counts.earned / counts.total} label="Ethels earned" />
      {counts.logged > 0 && (
        <AppText variant="caption" color="textSecondary" style={styles.counts}>
          {formatEthelCounts(counts)}
        </AppText>
      )}
      <View style={styles.regions}>
        {REGIONS.map((region) => (
          <RegionRing
            key={region}
            region={region}
            counts={countEthels(filterByRegion(entries, region))}
            isSelected={region === selectedRegion}
            onPress={() => onSelectRegion(region === selectedRegion ? null : region)}
          />
        ))}
      </View>
      <NearestToClimbRow entries={filterByRegion(entries, selectedRegion)} origin={origin} />
    </SurfaceCard>
  );
}

function NearestToClimbRow({ entries, origin }: Pick<EthelProgressCardProps, 'entries' | 'origin'>) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const units = useUnits();
  const separator = useFontScale() > MAX_SINGLE_LINE_FONT_SCALE ? '\n' : ' ';

  const nearest = findNearestToClimb(entries, origin.point);
  if (!nearest) return null;

  return (
    <Touchable onPress={() => navigation.navigate('Ethel', { summitId: nearest.summit.id })} style={styles.nearestRow}>
      <AppText variant="caption" color="textSecondary" style={styles.nearestText}>
        Nearest to climb:{separator}
        <AppText variant="captionStrong">{nearest.summit.name}</AppText>
        {`, ${formatDistance(nearest.distanceM, units)} ${formatDistanceOrigin(origin)}`}
      </AppText>
      <Icon name="chevron-forward" size={16} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingTop: SPACING.md,
  },
  counts: { marginTop: SPACING.sm },
  regions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -SPACING.sm,
    marginTop: SPACING.sm,
    marginBottom: 6,
  },
  nearestRow: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  nearestText: { flex: 1 },
}));
